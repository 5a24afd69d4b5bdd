const LONGEST_HOLD = { ms: 500, samples: 25 };

const ALPHA = 0.15;
const ALPHA_HZ = 50;

/** Makes a function that passes results on, and covers a moment of nulls with the last. */
export const createBriefHold = () => {
    let last = { result: null, t: 0 };
    let missed = 0;

    return (result, t) => {
        missed = result ? 0 : missed + 1;
        // Samples are counted too, because it may be the clock that is broken.
        const waitedMs = Number.isFinite(t) ? Math.abs(t - last.t) : 0;
        const isStale = missed > LONGEST_HOLD.samples || waitedMs > LONGEST_HOLD.ms;
        if (result || isStale) last = { result, t };
        return last.result;
    };
};

/** How much of the way a smoothed value moves in an interval: α per sample at 50 Hz. */
export const smoothingShare = (seconds) => 1 - (1 - ALPHA) ** (seconds * ALPHA_HZ);
