import { toRadians } from "@/utils/angles";

import { followMagnetometer, hasMagnetometer } from "./browserMagnetometer";

// With no sensors, Chromium sends one empty event at once. Other browsers send nothing.
const FIRST_EVENT_MS = 1500;

const vectorOrNull = (values) => (values.every(Number.isFinite) ? values : null);

const sampleOf = ({
    timeStamp,
    accelerationIncludingGravity: push,
    rotationRate: turn
}) => ({
    t: timeStamp,
    accel: vectorOrNull([push?.x, push?.y, push?.z]),
    gyro: vectorOrNull([turn?.alpha, turn?.beta, turn?.gamma])?.map(toRadians) ?? null
});

// Unlike the Generic Sensor API, this event keeps coming while the phone lies still.
// The browser chooses its rate, usually 60 Hz.
const watchEvents = (onSample) => {
    const listener = (event) => onSample(sampleOf(event));
    window.addEventListener("devicemotion", listener);
    return () => window.removeEventListener("devicemotion", listener);
};

const hasReading = (name) =>
    new Promise((resolve) => {
        const finish = (sample) => {
            stop();
            clearTimeout(timer);
            resolve(Boolean(sample?.[name]));
        };
        const stop = watchEvents(finish);
        const timer = setTimeout(finish, FIRST_EVENT_MS);
    });

const watchGravity = (onSample) =>
    watchEvents(({ t, accel }) => accel && onSample({ t, accel }));

const watchAttitude = (onSample) => {
    const field = followMagnetometer();
    const stopMotion = watchEvents(
        (sample) => sample.accel && onSample({ ...sample, field: field.read() })
    );
    return () => {
        stopMotion();
        field.stop();
    };
};

const motion = {
    hasTilt: () => hasReading("accel"),
    hasCompass: async () => (await hasMagnetometer()) && hasReading("accel"),
    hasGyroscope: () => hasReading("gyro"),
    watchGravity,
    watchAttitude
};

export default motion;
