// Never DeviceMotion here: once used, it restarts by itself at every return to the app.
import { Accelerometer, Gyroscope, Magnetometer } from "expo-sensors";

import { hasSensor, watchSensor } from "../support/sensors";
import { followSensor } from "./followSensor";

const STANDARD_GRAVITY = 9.80665;

// Events are dropped until MORE than this has passed, so 20 would halve a 50 Hz sensor.
const INTERVAL_MS = 18;

const watchGravity = (onSample) =>
    watchSensor(Accelerometer, INTERVAL_MS, ({ x, y, z, timestamp }) =>
        onSample({
            t: timestamp * 1000,
            accel: [x, y, z].map((g) => g * STANDARD_GRAVITY)
        })
    );

const watchAttitude = (onSample) => {
    const gyro = followSensor(Gyroscope, INTERVAL_MS);
    const field = followSensor(Magnetometer, INTERVAL_MS);
    const stopGravity = watchGravity(({ t, accel }) =>
        onSample({ t, accel, gyro: gyro.read(), field: field.read() })
    );
    return () => {
        stopGravity();
        gyro.stop();
        field.stop();
    };
};

const motion = {
    hasTilt: () => hasSensor(Accelerometer),
    hasCompass: async () => (await hasSensor(Accelerometer)) && hasSensor(Magnetometer),
    hasGyroscope: () => hasSensor(Gyroscope),
    watchGravity,
    watchAttitude
};

export default motion;
