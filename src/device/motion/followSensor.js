import { watchSensor } from "../support/sensors";

// 300 ms. Counted in reads, not by the clock, so a busy thread is not taken for silence.
const MAX_READS_PER_EVENT = 15;

/**
 * Keeps a sensor's newest vector, to be read with each accelerometer sample. Sensors that
 * are missing or have failed just stay silent, and then `read()` gives null.
 */
export const followSensor = (sensor, intervalMs) => {
    let vector = null;
    let reads = 0;
    const stop = watchSensor(sensor, intervalMs, ({ x, y, z }) => {
        vector = [x, y, z];
        reads = 0;
    });
    return { read: () => (++reads > MAX_READS_PER_EVENT ? null : vector), stop };
};
