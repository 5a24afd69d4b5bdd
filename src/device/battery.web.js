import { batterySnapshot } from "./support/batterySnapshot";
import { bestEffort } from "./support/promises";

const findBattery = async () =>
    navigator.getBattery && bestEffort(navigator.getBattery());

const stateOf = ({ charging, level }) => {
    if (!charging) return "unplugged";
    return level === 1 ? "full" : "charging";
};

const watch = (onSnapshot) => {
    const watching = new AbortController();
    const { signal } = watching;
    findBattery().then((manager) => {
        if (signal.aborted) return;
        const report = () =>
            onSnapshot(
                batterySnapshot(
                    manager ? { level: manager.level, state: stateOf(manager) } : {}
                )
            );
        manager?.addEventListener("levelchange", report, { signal });
        manager?.addEventListener("chargingchange", report, { signal });
        report();
    });
    return () => watching.abort();
};

const battery = { isAvailable: async () => Boolean(await findBattery()), watch };

export default battery;
