import { launch, wait } from "./launch";

let battery, snapshot;
beforeEach(async () => {
    const phone = launch();
    battery = phone.battery;
    phone.device.battery.watch((latest) => (snapshot = latest));
    await wait();
});

test("gives a whole percentage at once, and null for what Expo does not expose", () => {
    expect(snapshot).toEqual({
        levelPct: 57,
        state: "unplugged",
        lowPowerMode: false,
        tempC: null,
        voltageV: null,
        chargeMah: null,
        healthRaw: null
    });
});

test.each([
    [0, "unknown"],
    [2, "charging"],
    [3, "full"],
    [4, "notCharging"]
])("state %i is %s", async (code, state) => {
    battery.setState(code);
    await wait();
    expect(snapshot.state).toBe(state);
});

test.each([
    [0.56, 56],
    [0, 0],
    [-1, null]
])("a level that becomes %s with no event reads %s", async (level, levelPct) => {
    battery.level = level;
    await wait(15_000);
    expect(snapshot.levelPct).toBe(levelPct);
});

test("a failed read is unknown, not the last value", async () => {
    battery.modules.ExpoBattery.getBatteryLevelAsync = () => Promise.reject(new Error());
    await wait(15_000);
    expect(snapshot).toMatchObject({ levelPct: null, state: "unknown" });
});
