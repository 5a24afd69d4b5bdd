/** The most rows that a history keeps. Android cannot read back a value over 2 MB. */
export const HISTORY_LIMIT = 1000;

/** The rows, ordered by the ISO time in one of their fields. Equal times keep their order. */
export const newestFirst = (rows, timeField) =>
    rows
        .map((row) => ({ row, time: Date.parse(row[timeField]) }))
        .sort((a, b) => b.time - a.time)
        .map(({ row }) => row);

/** The rows without any whose id has come before: lists and deleting both go by id. */
export const withoutRepeats = (rows) => {
    const seen = new Set();
    return rows.filter(({ id }) => !seen.has(id) && seen.add(id));
};
