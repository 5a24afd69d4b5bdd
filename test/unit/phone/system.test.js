import barometer from "../../../dev/phone/barometer.js";
import battery from "../../../dev/phone/battery.js";
import lifecycle from "../../../dev/phone/lifecycle.js";
import location from "../../../dev/phone/location.js";
import microphone from "../../../dev/phone/microphone.js";
import motion from "../../../dev/phone/motion.js";
import permissions from "../../../dev/phone/permissions.js";
import screen from "../../../dev/phone/screen.js";
import { phone, untilTestEnds } from "./freshPhone.js";

const logged = (name) =>
    phone.log.filter(({ what }) => what === name).map(({ value }) => value);

test.each([
    ["barometer", barometer.watch],
    ["battery", battery.watch],
    ["location", location.watch],
    ["microphone", (onBuffer) => microphone.listen({ onBuffer })],
    ["motion", motion.watchAttitude]
])("once stopped, %s leaves no timer and never calls back", async (name, watch) => {
    phone.set({ permissions: { location: "granted", microphone: "granted" } });
    const listener = jest.fn();
    const stop = watch(listener);
    expect(phone.active()).toEqual([name]);

    stop();
    phone.set({ pressureHpa: 900, gps: { altitudeM: 5 }, battery: { levelPct: 5 } });
    await jest.advanceTimersByTimeAsync(2000);
    expect(listener).not.toHaveBeenCalled();
    expect(phone.active()).toEqual([]);
    expect(jest.getTimerCount()).toBe(0);
});

test("an Android prompt returns to the app before it answers, and a refusal is final", async () => {
    const events = [];
    phone.set({ promptBackgrounds: true, promptAnswer: "denied", promptMs: 300 });
    untilTestEnds(lifecycle.watch((state) => events.push(state)));
    permissions.request("camera").then((answer) => events.push(answer));
    await jest.runAllTimersAsync();

    expect(events).toEqual(["background", "active", "denied"]);
    expect(await permissions.request("camera")).toBe("denied");
    expect(logged("prompt")).toEqual(["camera"]);
});

test("the floodlight gives the brightness back while the app is away, and after", () => {
    const restore = screen.floodlight();
    phone.set({ interrupted: true });
    phone.set({ interrupted: false });
    restore();
    expect(logged("brightness")).toEqual([1, 0.3, 1, 0.3]);
});

test("the log keeps its last 500 entries", () => {
    for (let count = 0; count < 600; count++) permissions.openSettings();
    expect(phone.log).toHaveLength(500);
});

test("a mistyped setting throws", () => {
    expect(() => phone.set({ pose: { yaw: 10 } })).toThrow('no "yaw"');
});
