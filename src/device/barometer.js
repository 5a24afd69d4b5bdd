import { Barometer } from "expo-sensors";

import { hasSensor, watchSensor } from "./support/sensors";

// iOS ignores this, and reports about once a second.
const INTERVAL_MS = 500;

const barometer = {
    isAvailable: () => hasSensor(Barometer),
    watch: (onPressure) =>
        watchSensor(Barometer, INTERVAL_MS, ({ pressure }) => onPressure(pressure))
};

export default barometer;
