/**
 * One loop of a blinking light. Times count from the start of the loop.
 *
 * @typedef {{ periodMs: number, flashes: { onMs: number, offMs: number }[] }} Pattern
 */

const MARK_MS = { dot: 200, dash: 600 };
const GAP_MS = { mark: 200, letter: 600, loop: 1400 };

/** @returns {Pattern} A light that is on for the first half of every period. */
export const strobe = (hz) => ({
    periodMs: 1000 / hz,
    flashes: [{ onMs: 0, offMs: 500 / hz }]
});

/** @returns {Pattern} */
const morse = (letters) => {
    const flashes = [];
    let onMs = 0;
    let offMs = 0;

    for (const { marks } of letters) {
        for (const mark of marks) {
            offMs = onMs + MARK_MS[mark];
            flashes.push({ onMs, offMs });
            onMs = offMs + GAP_MS.mark;
        }
        onMs = offMs + GAP_MS.letter;
    }
    return { periodMs: offMs + GAP_MS.loop, flashes };
};

export const SOS_LETTERS = [
    { letter: "S", marks: ["dot", "dot", "dot"] },
    { letter: "O", marks: ["dash", "dash", "dash"] },
    { letter: "S", marks: ["dot", "dot", "dot"] }
];

export const SOS = morse(SOS_LETTERS);
