import { batterySnapshot } from "../../src/device/support/batterySnapshot.js";
import { markRunning } from "./activity.js";
import { getState, has } from "./state.js";
import { follow, stopAll } from "./streams.js";

const watch = (onSnapshot) =>
    stopAll(
        markRunning("battery"),
        follow(["battery", "missing"], () =>
            onSnapshot(has("battery") ? { ...getState().battery } : batterySnapshot({}))
        )
    );

const battery = { isAvailable: async () => has("battery"), watch };

export default battery;
