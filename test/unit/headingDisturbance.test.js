import * as fc from "fast-check";
import { vec3 } from "gl-matrix";

import { toRadians } from "@/utils/angles";

import { EARTH_FIELD } from "../../dev/phone/pose";
import {
    hintChanges,
    lookAround,
    simulateCompass,
    trackHeading,
    worstError
} from "../support/compassMotion";
import { wrongField } from "../support/motion";

const during = (fromS, toS, field) => (s) =>
    s >= fromS && s < toS ? field : EARTH_FIELD;

const follow = (scene) => trackHeading(simulateCompass(scene));

describe.each([
    ["held still", () => 100],
    ["turning", lookAround]
])("%s", (_, headingAt) => {
    test("it ignores metal for 15 s, and shows the hint meanwhile", () => {
        const fieldAt = during(30, 45, wrongField(60, 1.3));
        const track = follow({ seconds: 55, headingAt, fieldAt });
        expect(worstError(track, 1)).toBeLessThan(2.5);
        expect(hintChanges(track).map(Math.floor)).toEqual([30, 46]);
    });

    test.each([0.7, 1, 1.1, 1.3, 2])(
        "opened for 20 s in a field 40° wrong and %f times as strong, it recovers in 10 s",
        (scale) => {
            const fieldAt = during(0, 20, wrongField(40, scale));
            const track = follow({ seconds: 80, headingAt, fieldAt });
            expect(worstError(track, 1, 20)).toBeGreaterThan(35);
            expect(worstError(track, 30)).toBeLessThan(5);
            expect(track.filter(({ s, hint }) => s > 31 && hint)).toEqual([]);
        }
    );

    test("after any disturbance it is within 5° in 25 s", () => {
        const fields = fc.tuple(
            fc.integer({ min: -180, max: 180 }),
            fc.constantFrom(0.3, 0.8, 1, 1.2, 3)
        );
        fc.assert(
            fc.property(fc.nat(40), fc.nat(50), fields, (fromS, lengthS, field) => {
                const toS = fromS + lengthS;
                const fieldAt = during(fromS, toS, wrongField(...field));
                const track = follow({ seconds: toS + 45, hz: 20, headingAt, fieldAt });
                expect(worstError(track, toS + 25)).toBeLessThan(5);
            }),
            { numRuns: 20 }
        );
    });

    test("after the system recalibrates it is within 5° in 25 s", () => {
        const samples = simulateCompass({ seconds: 110, headingAt }).map((sample) =>
            sample.t < 60000
                ? { ...sample, field: vec3.add([], sample.field, [5, 12, 8]) }
                : sample
        );
        const track = trackHeading(samples);
        expect(worstError(track, 50, 60)).toBeGreaterThan(15);
        expect(worstError(track, 85)).toBeLessThan(5);
    });

    test("it learns the gyroscope's bias, and allows for it beside a magnet", () => {
        const gyroBias = [0.5, -0.5, 0.6].map(toRadians);
        const fieldAt = during(150, 180, wrongField(90, 3));
        const track = follow({ seconds: 180, headingAt, fieldAt, gyroBias });
        expect(worstError(track, 1)).toBeLessThan(7);
        expect(worstError(track, 140)).toBeLessThan(4);
    });
});

describe("the hint", () => {
    test("stays away when a magnet only flits past", () => {
        const fieldAt = during(5, 5.5, wrongField(90, 3));
        expect(hintChanges(follow({ seconds: 10, fieldAt }))).toEqual([]);
    });

    test.each([
        ["disturbed", 1.16],
        ["too strong", 1.4]
    ])("comes once and stays while the field hovers at %s", (_, scale) => {
        const fieldAt = (s) => wrongField(0, s < 30 ? 1 : scale + 0.02 * Math.sin(2 * s));
        expect(hintChanges(follow({ seconds: 45, fieldAt }))).toHaveLength(1);
    });

    test("shows for at least a second each time, whatever the field does", () => {
        const scales = fc.array(fc.constantFrom(0, 1, 1, 1.2, 3), {
            minLength: 40,
            maxLength: 40
        });
        fc.assert(
            fc.property(scales, fc.boolean(), (spells, hasGyro) => {
                const fieldAt = (s) =>
                    wrongField(0, s < 1 ? 1 : spells[Math.floor(s * 3)]);
                const noise = { accel: 0, gyro: 0.002, field: 0 };
                const changes = hintChanges(
                    follow({ seconds: 13, fieldAt, hasGyro, noise })
                );
                const blinks = changes.filter(
                    (s, i) => i % 2 === 1 && s - changes[i - 1] < 1
                );
                expect(blinks).toEqual([]);
            })
        );
    });

    test.each([
        ["the South Atlantic", [0, 17, 15]],
        ["Tasmania", [0, 18, 60]],
        ["the equator", [0, 40, 0]]
    ])("stays away in the field of %s", (_, field) => {
        const track = follow({
            seconds: 30,
            headingAt: lookAround,
            fieldAt: () => field
        });
        expect(track.filter(({ hint }) => hint)).toEqual([]);
        expect(worstError(track, 1)).toBeLessThan(2);
    });
});
