import * as fc from "fast-check";
import { quat, vec3 } from "gl-matrix";

import { toDegrees, toRadians } from "@/utils/angles";
import { createAttitudeFilter } from "@/utils/attitude";

import { GRAVITY, attitudeOf, inPhoneAxes } from "../../dev/phone/pose";
import { simulateMotion, wrongField } from "../support/motion";

const TILTED = attitudeOf({ heading: 70, pitch: 35, roll: -20 });

const tumbling = (s) => attitudeOf({ heading: 90 * s, pitch: 130 * s, roll: 50 * s });

const lastAttitude = (samples) =>
    samples.map(createAttitudeFilter().update).at(-1).attitude;

const tiltErrorDeg = (samples, truth) =>
    toDegrees(
        vec3.angle(
            inPhoneAxes(GRAVITY, lastAttitude(samples)),
            inPhoneAxes(GRAVITY, truth)
        )
    );

test("one sample gives the attitude in any pose, face down included", () => {
    const angle = fc.integer({ min: -12, max: 12 }).map((step) => 15 * step);
    fc.assert(
        fc.property(fc.record({ heading: angle, pitch: angle, roll: angle }), (pose) => {
            const truth = attitudeOf(pose);
            const found = lastAttitude(
                simulateMotion({ seconds: 0.02, attitudeAt: () => truth })
            );
            expect(Math.abs(quat.dot(found, truth))).toBeCloseTo(1, 9);
        }),
        { examples: [[{ heading: 0, pitch: 180, roll: 0 }]] }
    );
});

test("it keeps up with a tumbling phone", () => {
    const samples = simulateMotion({ seconds: 10, attitudeAt: tumbling });
    expect(tiltErrorDeg(samples, tumbling(samples.at(-1).t / 1000))).toBeLessThan(0.01);
});

test("with a gyroscope, no later field turns it", () => {
    const motion = { seconds: 3, attitudeAt: tumbling };
    const fieldAt = (s) => wrongField(50 * s, 1 + s);
    expect(lastAttitude(simulateMotion({ ...motion, fieldAt }))).toEqual(
        lastAttitude(simulateMotion(motion))
    );
});

test("the 12° jolts of a walk barely tilt it, even when it starts on one", () => {
    const samples = simulateMotion({
        seconds: 2,
        attitudeAt: () => TILTED,
        gyroBias: [1e-4, 0, 0]
    }).map((sample) => ({
        ...sample,
        accel: vec3.add([], sample.accel, [2 * Math.cos(sample.t / 80), 0, 0])
    }));
    expect(tiltErrorDeg(samples, TILTED)).toBeLessThan(0.5);
});

test("it learns away the tilt that a gyroscope's bias causes", () => {
    const samples = simulateMotion({
        seconds: 180,
        attitudeAt: () => TILTED,
        gyroBias: [toRadians(1), 0, 0]
    });
    expect(tiltErrorDeg(samples.slice(0, 500), TILTED)).toBeLessThan(3);
    expect(tiltErrorDeg(samples, TILTED)).toBeLessThan(0.2);
});
