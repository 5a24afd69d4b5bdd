import { nativeModule } from "./native";

const EVENTS = [
    "Expo.batteryLevelDidChange",
    "Expo.batteryStateDidChange",
    "Expo.powerModeDidChange"
];

/** As on Android, a change of `level` alone sends no event. */
export const fakeBattery = () => {
    let batteryState = 1;
    const module = nativeModule({
        isSupported: true,
        getBatteryLevelAsync: async () => Math.fround(battery.level),
        getBatteryStateAsync: async () => batteryState,
        isLowPowerModeEnabledAsync: async () => false
    });
    const battery = {
        level: 0.57,
        setState: (state) => {
            batteryState = state;
            module.emit("Expo.batteryStateDidChange", { batteryState });
        },
        isRunning: () => EVENTS.some((event) => module.listenerCount(event) > 0),
        modules: { ExpoBattery: module }
    };
    return battery;
};
