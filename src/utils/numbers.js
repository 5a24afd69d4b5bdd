/** Keeps a value within a `{ min, max }` range. */
export const clamp = (value, { min, max }) => {
    "worklet";
    return Math.min(max, Math.max(min, value));
};

export const isWithin = (value, { min, max }) => value >= min && value <= max;

export const mean = (values) =>
    values.reduce((sum, value) => sum + value, 0) / values.length;

export const median = (values) => {
    const sorted = [...values].sort((a, b) => a - b);
    const middle = (sorted.length - 1) / 2;
    return (sorted[Math.floor(middle)] + sorted[Math.ceil(middle)]) / 2;
};

/** The numbers from `start` up to, but not including, `end`. */
export const range = (start, end, step = 1) =>
    Array.from({ length: Math.ceil((end - start) / step) }, (_, i) => start + i * step);

export const roundTo = (value, decimals) => Number(value.toFixed(decimals));
