const wave = (t, seconds) => Math.sin((2 * Math.PI * t) / (seconds * 1000));

/** A smooth drift between −1 and 1 at `t` ms, which swings about once in `seconds`. */
export const wander = (t, seconds) =>
    0.7 * wave(t, seconds) + 0.3 * wave(t, seconds / Math.E);
