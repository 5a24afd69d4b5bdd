// Only Chromium has one, and only with its "Generic Sensor Extra Classes" flag on.
const startMagnetometer = () => {
    if (!window.Magnetometer) return null;
    const sensor = new window.Magnetometer({ frequency: 10 });
    sensor.start();
    return sensor;
};

export const hasMagnetometer = async () => {
    const sensor = startMagnetometer();
    if (!sensor) return false;
    const started = await new Promise((resolve) => {
        sensor.onactivate = () => resolve(true);
        sensor.onerror = () => resolve(false);
    });
    sensor.stop();
    return started;
};

/** Runs the magnetometer. `read()` gives the field in µT, or null while there is none. */
export const followMagnetometer = () => {
    const sensor = startMagnetometer();
    return {
        read: () => (sensor?.hasReading ? [sensor.x, sensor.y, sensor.z] : null),
        stop: () => sensor?.stop()
    };
};
