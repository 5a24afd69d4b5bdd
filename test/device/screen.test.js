import { IS_ANDROID } from "./fakes/native";
import { launch, wait } from "./launch";

let device, app, display;
beforeEach(() => {
    ({ device, app, display } = launch());
});

const brightness = async () => {
    await wait();
    return display.brightness();
};

test("the floodlight is at full brightness with no bars, and leaving restores 0.3", async () => {
    const stop = device.screen.floodlight();
    expect(await brightness()).toBe(1);
    expect(display.hiddenBars()).toEqual(
        IS_ANDROID ? ["status", "navigation"] : ["status"]
    );
    stop();
    expect(await brightness()).toBe(0.3);
    expect(display.hiddenBars()).toEqual([]);
});

test("backgrounding restores 0.3, and coming back brightens again", async () => {
    device.screen.floodlight();
    await wait();
    app.leave();
    expect(await brightness()).toBe(0.3);
    app.comeBack();
    expect(await brightness()).toBe(1);
});

test("losing focus restores the brightness on iOS only", async () => {
    device.screen.floodlight();
    await wait();
    app.cover();
    expect(await brightness()).toBe(IS_ANDROID ? 1 : 0.3);
});

test("a quick off and on does not take full brightness for the user's", async () => {
    const stopFirst = device.screen.floodlight();
    await wait();
    stopFirst();
    const stopSecond = device.screen.floodlight();
    expect(await brightness()).toBe(1);
    stopSecond();
    expect(await brightness()).toBe(0.3);
});

test("a level chosen in the shade meanwhile is the one restored", async () => {
    const stop = device.screen.floodlight();
    app.cover();
    await wait();
    display.systemLevel = 0.6;
    app.uncover();
    expect(await brightness()).toBe(1);
    stop();
    expect(await brightness()).toBe(0.6);
});

test("automatic brightness works again afterwards", async () => {
    device.screen.floodlight()();
    await wait();
    display.systemLevel = 0.8;
    expect(await brightness()).toBe(0.8);
});

test("the screen stays awake until its last holder lets go", async () => {
    const releases = [device.screen.keepAwake(), device.screen.keepAwake()];
    releases[0]();
    await wait();
    expect(display.staysAwake()).toBe(true);
    releases[1]();
    await wait();
    expect(display.staysAwake()).toBe(false);
});

test("a screen reader is reported at the start and on each change", async () => {
    const { AccessibilityInfo } = require("react-native");
    AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(true);
    const onChange = jest.fn();
    device.screen.watchScreenReader(onChange);
    await wait();
    const [event, announce] = AccessibilityInfo.addEventListener.mock.lastCall;
    announce(false);
    expect(event).toBe("screenReaderChanged");
    expect(onChange.mock.calls).toEqual([[true], [false]]);
});
