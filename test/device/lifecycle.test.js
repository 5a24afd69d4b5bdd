import { launch } from "./launch";

let device, app, states, stop;
beforeEach(() => {
    ({ device, app } = launch());
    states = [];
    stop = device.lifecycle.watch((state) => states.push(state));
});

test("the shade or Control Centre is an interruption, not the background", () => {
    app.cover();
    expect(device.lifecycle.current()).toBe("interrupted");
    app.uncover();
    expect(states).toEqual(["interrupted", "active"]);
});

test("leaving and coming back are each reported once", () => {
    app.leave();
    expect(device.lifecycle.current()).toBe("background");
    app.comeBack();
    expect(states.filter((state) => state !== "interrupted")).toEqual([
        "background",
        "active"
    ]);
});

test("knows the state while nobody watches", () => {
    stop();
    app.cover();
    expect(device.lifecycle.current()).toBe("interrupted");
    expect(states).toEqual([]);
});

test("a first state of unknown counts as active", () => {
    require("react-native").AppState.currentState = "unknown";
    expect(device.lifecycle.current()).toBe("active");
});
