import * as fc from "fast-check";

import { followMusic } from "@/utils/musicSync";

import { createManualClock } from "../support/frameClock";
import { clipOf, flashTimes, inTurn, silence, tone } from "../support/listening";

const note = (ms, db, sampleRate) => clipOf(tone, { hz: 1000, ms, db, sampleRate });
const quiet = note(1000, 40);
const loud = note(100, 80);

const listen = (sensitivity = 0.9) => {
    const clock = createManualClock();
    const edges = [];
    const onLight = (isLit) => edges.push(`${isLit ? "on" : "off"} ${clock.now()}`);
    const onLevel = jest.fn();
    const music = followMusic({ sensitivity, onLight, onLevel }, clock);
    const beat = (clip = loud) => [quiet, clip].forEach(music.hear);
    return { ...music, beat, clock, edges, onLevel };
};

test("a beat gives an 80 ms flash", () => {
    const { beat, clock, edges } = listen();
    beat();
    clock.advance(1000);
    expect(edges).toEqual(["on 0", "off 80"]);
});

test("beats that arrive in a rush flash 150 ms apart, and leave no backlog", () => {
    const { beat, clock, edges } = listen();
    for (let i = 0; i < 5; i++) beat();
    clock.advance(1000);
    expect(edges).toEqual(["on 0", "off 80", "on 150", "off 230"]);
});

test("a new sensitivity applies to the next buffer, and the level shows why", () => {
    const { beat, setSensitivity, edges, onLevel } = listen(0);
    const level = (riseDb, thresholdDb) => ({
        riseDb: expect.closeTo(riseDb, 0),
        thresholdDb
    });

    beat(note(50, 46));
    expect(onLevel).toHaveBeenLastCalledWith(level(6, 13));
    expect(edges).toEqual([]);

    setSensitivity(1);
    beat(note(50, 46));
    expect(onLevel).toHaveBeenLastCalledWith(level(5.7, 3));
    expect(edges).toEqual(["on 0"]);
});

test("stopping at any moment ends dark, and a late buffer does nothing", () => {
    fc.assert(
        fc.property(fc.nat(300), (ms) => {
            const { beat, stop, clock, edges, onLevel } = listen();
            beat();
            beat();
            clock.advance(ms);
            stop();
            onLevel.mockClear();
            beat();

            expect(edges.at(-1)).toMatch(/^off/);
            expect(clock.timerCount()).toBe(0);
            expect(onLevel).not.toHaveBeenCalled();
        }),
        { numRuns: 30 }
    );
});

test.each([NaN, Infinity, -Infinity])("it still hears after a sample of %d", (broken) => {
    const { hear, beat, edges, onLevel } = listen();
    const spoilt = note(500, 40);
    spoilt.samples[4] = broken;
    hear(spoilt);
    beat();

    expect(edges).toEqual(["on 0"]);
    expect(onLevel.mock.calls.map(([{ riseDb }]) => riseDb)).not.toContainEqual(NaN);
});

test("a change of sample rate or an empty buffer is no beat, and loses none", () => {
    const buffers = [
        ...inTurn(note(1000, 40, 48_000)),
        silence(0),
        ...inTurn(note(1000, 60, 16_000), note(100, 80, 16_000))
    ];
    expect(flashTimes(buffers)).toEqual([2100]);
});
