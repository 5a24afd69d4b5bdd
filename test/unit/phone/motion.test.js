import * as fc from "fast-check";
import { quat, vec3 } from "gl-matrix";

import motion from "../../../dev/phone/motion.js";
import { EARTH_FIELD, GRAVITY, attitudeOf } from "../../../dev/phone/pose.js";
import { phone, untilTestEnds } from "./freshPhone.js";

const angle = fc.integer({ min: -180, max: 180 });
const anyPose = fc.record({ heading: angle, pitch: angle, roll: angle });

const near = (vector) => vector.map((value) => expect.closeTo(value, 3));

const firstSample = (changes) => {
    phone.set(changes);
    return new Promise((resolve) => untilTestEnds(motion.watchAttitude(resolve)));
};

test("a phone lying flat and facing east has north on its left", async () => {
    const { accel, field } = await firstSample({
        pose: { heading: 90, pitch: 0, roll: 0 }
    });
    expect(accel).toEqual(near([0, 0, 9.81]));
    expect(field).toEqual(near([-20, 0, -45]));
});

test.each([
    ["pitch raises the top edge", { pose: { pitch: 90, roll: 0 } }, [0, 9.81, 0]],
    ["roll raises the right edge", { pose: { pitch: 0, roll: 90 } }, [9.81, 0, 0]],
    [
        "a mis-mounted accelerometer reads a tilt that is not there",
        { pose: { pitch: 0, roll: 0 }, sensorOffsetDeg: { pitch: 30 } },
        [0, 4.905, 8.4957]
    ]
])("%s", async (_, changes, accel) => {
    expect((await firstSample(changes)).accel).toEqual(near(accel));
});

test("the gyroscope adds up to the turn that the other sensors see, however late the timers", async () => {
    const timerNow = performance.now.bind(performance);
    let blockedMs = 0;
    jest.spyOn(performance, "now").mockImplementation(() => timerNow() + blockedMs);
    const delays = fc.array(fc.nat(700), { minLength: 25, maxLength: 25 });

    await fc.assert(
        fc.asyncProperty(anyPose, anyPose, delays, async (from, to, delaysMs) => {
            const samples = [];
            phone.set({ pose: from });
            const stop = motion.watchAttitude((sample) => samples.push(sample));
            await jest.advanceTimersByTimeAsync(0);
            phone.set({ pose: to });
            for (const delayMs of delaysMs) {
                blockedMs += delayMs;
                jest.advanceTimersByTime(20);
            }
            stop();

            const attitude = attitudeOf(from);
            const misses = samples
                .slice(1)
                .flatMap(({ t, accel, gyro, field }, index) => {
                    const turned = (vec3.length(gyro) * (t - samples[index].t)) / 1000;
                    const turn = quat.setAxisAngle([], vec3.normalize([], gyro), turned);
                    quat.multiply(attitude, attitude, turn);
                    return [
                        vec3.distance(vec3.transformQuat([], accel, attitude), GRAVITY),
                        vec3.distance(
                            vec3.transformQuat([], field, attitude),
                            EARTH_FIELD
                        )
                    ];
                });
            expect(Math.max(...misses)).toBeLessThan(1e-4);
            expect(Math.abs(quat.dot(attitude, attitudeOf(to)))).toBeCloseTo(1, 8);
        }),
        { numRuns: 25 }
    );
});

test("samples come at 50 Hz, and a turn is gradual and over in half a second", async () => {
    const pushes = [];
    phone.set({ pose: { pitch: 0, roll: 0 } });
    untilTestEnds(motion.watchGravity(({ accel }) => pushes.push(accel[1])));
    phone.set({ pose: { pitch: 90 } });
    await jest.advanceTimersByTimeAsync(500);

    expect(pushes).toHaveLength(26);
    expect(pushes[1]).toBeLessThan(2);
    expect(pushes.at(-1)).toBeCloseTo(9.81, 8);
});

test("missing sensors read null", async () => {
    const sample = await firstSample({ missing: { gyroscope: true, compass: true } });
    expect(sample).toMatchObject({ gyro: null, field: null });
});
