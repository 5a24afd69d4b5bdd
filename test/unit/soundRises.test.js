import * as fc from "fast-check";

import { createSoundRises } from "@/utils/soundRises";

import { whiteNoise } from "../../dev/phone/sounds";
import { buffersOf, clipOf, inTurn, tone } from "../support/listening";

const SAMPLE_RATES = [16_000, 22_050, 44_100, 48_000];

const risesOf = (buffers) => {
    const risesIn = createSoundRises(buffers[0].sampleRate);
    return buffers.flatMap(({ samples }) => risesIn(samples));
};

test("a rise is measured from the mean level of the second before", () => {
    const note = (ms, db) => clipOf(tone, { hz: 1000, ms, db });
    const notes = inTurn(note(500, 80), note(500, 40), note(500, 60), note(50, 65));
    expect(risesOf(notes).at(-1).overall.riseDb).toBeCloseTo(15);
});

describe.each(SAMPLE_RATES)("at %i samples a second", (sampleRate) => {
    // The gains of analogue filters: a high-pass at 100 Hz and two low-passes at 80 Hz.
    test.each([
        [20, -28.0],
        [80, -11.4],
        [160, -25.2]
    ])("the bass band passes %i Hz at %d dB", (hz, gainDb) => {
        const { bass } = risesOf([clipOf(tone, { hz, sampleRate, ms: 200, db: 80 })]).at(
            -1
        );
        expect(Math.abs(bass.db - 80 - gainDb)).toBeLessThan(1);
    });

    test("buffers of any size give the same levels", () => {
        const clip = clipOf(whiteNoise, { sampleRate, ms: 420, db: 60 });
        const levelsOf = (buffers) =>
            risesOf(buffers).flatMap(({ overall, bass }) => [overall.db, bass.db]);
        const uncut = levelsOf([clip]).map((db) => expect.closeTo(db, 6));

        expect(uncut).toHaveLength(16);
        fc.assert(
            fc.property(fc.integer({ min: 1, max: 3000 }), (tenthsOfMs) => {
                expect(levelsOf(buffersOf(clip, tenthsOfMs / 10))).toEqual(uncut);
            }),
            { numRuns: 25 }
        );
    });
});
