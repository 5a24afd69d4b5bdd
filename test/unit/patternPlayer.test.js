import * as fc from "fast-check";

import { SOS, SOS_LETTERS, strobe } from "@/utils/lightPatterns";
import { STROBE_HZ } from "@/utils/limits";
import { playPattern } from "@/utils/patternPlayer";

import { FRAME_MS, createFrameClock, createManualClock } from "../support/frameClock";

const anyRate = fc.integer(STROBE_HZ);

const play = (pattern, clock = createManualClock()) => {
    const ons = [];
    const offs = [];
    const indexes = [];
    const onEdge = (isLit, index) => {
        (isLit ? ons : offs).push(clock.now());
        if (isLit) indexes.push(index);
    };
    return { ...playPattern(pattern, onEdge, clock), clock, ons, offs, indexes };
};

describe("SOS", () => {
    test("lights at the times of Morse code, then repeats", () => {
        const { clock, ons } = play(SOS);
        clock.advance(7000);
        expect(ons).toEqual([0, 400, 800, 1600, 2400, 3200, 4400, 4800, 5200, 6800]);
    });

    test("names each mark, and holds it 200 ms for a dot or 600 ms for a dash", () => {
        const marks = SOS_LETTERS.flatMap((letter) => letter.marks);
        const { clock, ons, offs, indexes } = play(SOS);
        clock.advance(7000);

        expect(indexes).toEqual([0, 1, 2, 3, 4, 5, 6, 7, 8, 0]);
        expect(offs.map((off, i) => off - ons[i])).toEqual(
            indexes.map((index) => (marks[index] === "dot" ? 200 : 600))
        );
    });

    test("is still within a frame after ten minutes of late timers", () => {
        const clock = createFrameClock();
        clock.advance(5);
        const { ons } = play(SOS, clock);
        clock.advance(90 * 6800 + 100);

        expect(ons).toHaveLength(90 * 9 + 1);
        expect(Math.abs(ons.at(-1) - 5 - 90 * 6800)).toBeLessThan(FRAME_MS);
    });
});

describe("a strobe", () => {
    test("is lit for the first half of each period", () => {
        const { clock, ons, offs } = play(strobe(4));
        clock.advance(700);
        expect({ ons, offs }).toEqual({ ons: [0, 250, 500], offs: [125, 375, 625] });
    });

    test.each([
        [1, 60],
        [7, 420],
        [13, 780],
        [20, 1200]
    ])("at %i Hz gives %i flashes a minute on 60 Hz frames", (hz, flashes) => {
        const { clock, ons } = play(strobe(hz), createFrameClock());
        clock.advance(59_999);
        expect(ons).toHaveLength(flashes);
    });

    test("keeps its rate through dropped frames, and holds each flash for a frame", () => {
        let timers = 0;
        const clock = createFrameClock(() => ++timers % 7 === 0);
        const { ons, offs } = play(strobe(20), clock);
        clock.advance(59_999);

        expect(ons).toHaveLength(1200);
        expect(Math.min(...offs.map((off, i) => off - ons[i]))).toBeCloseTo(FRAME_MS);
    });

    test("skips the flashes that a stall swallowed, and stays in time", () => {
        const { clock, ons } = play(strobe(10));
        clock.advance(60);
        clock.stall(1020);
        clock.advance(150);
        expect(ons).toEqual([0, 1100, 1200]);
    });

    test("takes a new rate at once, from the same share of its cycle", () => {
        const { clock, retime, ons, offs } = play(strobe(1));
        clock.advance(250);
        retime(strobe(10));
        clock.advance(200);
        expect({ ons, offs }).toEqual({ ons: [0, 325, 425], offs: [275, 375] });
    });

    test("neither stalls nor stutters while the slider is dragged", () => {
        fc.assert(
            fc.property(fc.array(anyRate, { minLength: 100 }), (rates) => {
                const { clock, retime, ons } = play(strobe(8), createFrameClock());
                let cycles = 0;
                for (const hz of rates) {
                    retime(strobe(hz));
                    clock.advance(FRAME_MS);
                    cycles += (hz * FRAME_MS) / 1000;
                }
                expect(Math.abs(ons.length - Math.ceil(cycles))).toBeLessThanOrEqual(1);
            })
        );
    });
});

test("stopping at any moment ends dark, with no timer and no way back", () => {
    const anyPattern = fc.oneof(fc.constant(SOS), anyRate.map(strobe));
    fc.assert(
        fc.property(anyPattern, fc.nat(8000), (pattern, ms) => {
            const { clock, stop, retime, ons, offs } = play(pattern, createFrameClock());
            clock.advance(ms);
            const flashes = ons.length;
            stop();
            stop();
            retime(strobe(20));

            expect(clock.timerCount()).toBe(0);
            expect([ons.length, offs.length]).toEqual([flashes, flashes]);
        })
    );
});

test("it runs on the system's timers unless given a clock", () => {
    jest.useFakeTimers();
    const onEdge = jest.fn();
    const { stop } = playPattern(strobe(5), onEdge);
    jest.advanceTimersByTime(250);
    stop();

    expect(onEdge.mock.calls.map(([isLit]) => isLit)).toEqual([true, false, true, false]);
    expect(jest.getTimerCount()).toBe(0);
    jest.useRealTimers();
});
