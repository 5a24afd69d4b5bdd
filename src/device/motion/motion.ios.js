// DeviceMotion removes the gyroscope's bias, which the single sensor leaves in.
import { DeviceMotion, Magnetometer } from "expo-sensors";

import { toRadians } from "@/utils/angles";

import { hasSensor, watchSensor } from "../support/sensors";
import { followSensor } from "./followSensor";

const INTERVAL_MS = 20;

// iOS reports the pull of gravity, and our convention is the push against it.
const gravityOf = ({ accelerationIncludingGravity: { x, y, z, timestamp } }) => ({
    t: timestamp * 1000,
    accel: [-x, -y, -z]
});

// Whatever Expo's docs say, on iOS alpha is about z and gamma about x.
const gyroOf = ({ rotationRate: { alpha, beta, gamma } }) =>
    [gamma, beta, alpha].map(toRadians);

const watchGravity = (onSample) =>
    watchSensor(DeviceMotion, INTERVAL_MS, (event) => onSample(gravityOf(event)));

const watchAttitude = (onSample) => {
    const field = followSensor(Magnetometer, INTERVAL_MS);
    const stopMotion = watchSensor(DeviceMotion, INTERVAL_MS, (event) =>
        onSample({ ...gravityOf(event), gyro: gyroOf(event), field: field.read() })
    );
    return () => {
        stopMotion();
        field.stop();
    };
};

const motion = {
    hasTilt: () => hasSensor(DeviceMotion),
    hasCompass: () => hasSensor(Magnetometer),
    hasGyroscope: () => hasSensor(DeviceMotion),
    watchGravity,
    watchAttitude
};

export default motion;
