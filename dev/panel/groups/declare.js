// Shorthands for the panel's data. A path names a value in dev/phone/defaults.js.

export const slider = (label, path, [min, max], unit, more) => ({
    kind: "slider",
    label,
    path,
    min,
    max,
    unit,
    ...more
});

export const toggle = (label, path) => ({ kind: "switch", label, path });

export const choice = (label, path, options) => ({
    kind: "choice",
    label,
    path,
    options
});

export const flags = (path, options) => ({ kind: "flags", path, options });

export const presets = (options) => ({ kind: "presets", options });
