import * as Battery from "expo-battery";

import { batterySnapshot } from "./support/batterySnapshot";
import { bestEffort } from "./support/promises";

// In the order of Expo's BatteryState.
const STATES = ["unknown", "unplugged", "charging", "full", "notCharging"];

// Android's level event fires only around "battery low".
const REREAD_MS = 15_000;

const watch = (onSnapshot) => {
    let stopped = false;
    const read = async () => {
        const power = await bestEffort(Battery.getPowerStateAsync());
        if (stopped) return;
        onSnapshot(
            batterySnapshot({
                level: power?.batteryLevel,
                state: STATES[power?.batteryState],
                lowPowerMode: power?.lowPowerMode
            })
        );
    };
    const subscriptions = [
        Battery.addBatteryLevelListener(read),
        Battery.addBatteryStateListener(read),
        Battery.addLowPowerModeListener(read)
    ];
    const timer = setInterval(read, REREAD_MS);
    read();

    return () => {
        stopped = true;
        clearInterval(timer);
        subscriptions.forEach((subscription) => subscription.remove());
    };
};

const battery = { isAvailable: () => Battery.isAvailableAsync(), watch };

export default battery;
