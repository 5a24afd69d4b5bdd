/** Whether the phone has one of expo-sensors' sensors. */
export const hasSensor = (sensor) => sensor.isAvailableAsync().catch(() => false);

/** Listens to one of expo-sensors' sensors, and returns the stop function. */
export const watchSensor = (sensor, intervalMs, onEvent) => {
    // The interval belongs to the sensor and outlives its listeners.
    sensor.setUpdateInterval(intervalMs);
    const subscription = sensor.addListener(onEvent);
    return () => subscription.remove();
};
