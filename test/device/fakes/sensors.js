import { toDegrees } from "@/utils/angles";

import { IS_ANDROID, nativeModule } from "./native";

const G = 9.80665;

const fakeSensor = (name, members) => {
    const event = `${name}DidUpdate`;
    let intervalMs = 100;
    let sentAt = -Infinity;
    const sensor = {
        present: true,
        module: nativeModule({
            isAvailableAsync: async () => sensor.present,
            setUpdateInterval: async (ms) => (intervalMs = ms),
            ...members
        }),
        isRunning: () => sensor.module.listenerCount(event) > 0,
        send: (reading) => {
            const elapsedMs = Date.now() - sentAt;
            const due = IS_ANDROID ? elapsedMs > intervalMs : elapsedMs >= intervalMs;
            if (!sensor.present || !due) return;
            sentAt = Date.now();
            sensor.module.emit(event, reading);
        }
    };
    jest.spyOn(sensor.module, "addListener");
    return sensor;
};

const stamped = ([x, y, z], scale = 1) => ({
    x: x * scale,
    y: y * scale,
    z: z * scale,
    timestamp: performance.now() / 1000
});

export const fakeSensors = (permissions) => {
    const sensors = {
        accelerometer: fakeSensor("accelerometer"),
        gyroscope: fakeSensor("gyroscope"),
        magnetometer: fakeSensor("magnetometer"),
        barometer: fakeSensor("barometer"),
        deviceMotion: fakeSensor("deviceMotion", {
            getPermissionsAsync: () => permissions.get("motion"),
            requestPermissionsAsync: () => permissions.ask("motion")
        })
    };

    /** Reports what the phone feels (m/s², rad/s, µT) in each system's signs and units. */
    const feel = ({ accel, gyro, field }) => {
        const [x, y, z] = gyro.map(toDegrees);
        const gyroBias = IS_ANDROID ? 0 : 0.1;
        sensors.magnetometer.send(stamped(field));
        sensors.gyroscope.send(stamped(gyro.map((rate) => rate + gyroBias)));
        sensors.accelerometer.send(stamped(accel, IS_ANDROID ? 1 / G : -1 / G));
        sensors.deviceMotion.send({
            accelerationIncludingGravity: stamped(accel, -1),
            rotationRate: IS_ANDROID
                ? { alpha: x, beta: y, gamma: z }
                : { alpha: z, beta: y, gamma: x }
        });
    };

    return {
        ...sensors,
        feel,
        isRunning: () => Object.values(sensors).some((sensor) => sensor.isRunning()),
        modules: {
            ExponentAccelerometer: sensors.accelerometer.module,
            ExponentGyroscope: sensors.gyroscope.module,
            ExponentMagnetometer: sensors.magnetometer.module,
            ExponentDeviceMotion: sensors.deviceMotion.module,
            ExpoBarometer: sensors.barometer.module,
            ExpoLightSensor: {},
            ExponentMagnetometerUncalibrated: {},
            ExponentPedometer: {}
        }
    };
};
