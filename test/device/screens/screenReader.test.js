import { happen, openApp, pass, phone } from "./openApp";

// Required after `openApp` has reset the module registry.
const { AccessibilityInfo } = require("react-native");

const announceMock = AccessibilityInfo.announceForAccessibilityWithOptions;
const getLastAnnouncement = () => announceMock.mock.lastCall[0];

const openScreen = async (path) => {
    const app = await openApp(path);
    await pass(100);
    return app;
};

const performAction = (app, label, actionName) =>
    app.send(label, "accessibilityAction", { nativeEvent: { actionName } });

beforeEach(() => {
    announceMock.mockClear();
    for (const name of phone.device.permissions.names) {
        phone.permissions.set(name, "granted");
    }
});

describe("announcements", () => {
    test("a dialog announces its title and text", async () => {
        const app = await openScreen("/settings");
        await app.tap("Delete all data");
        expect(getLastAnnouncement()).toMatch(/^Delete all data\?\sThis removes/);
    });

    test("a camera failure is announced", async () => {
        await openScreen("/magnifier");
        await happen(phone.camera.fail);
        expect(getLastAnnouncement()).toMatch(/^The camera didn’t start/);
    });

    test("an out-of-range number is announced when its field loses focus", async () => {
        const app = await openScreen("/altimeter");
        await app.send("Sea-level pressure (hPa)", "changeText", "29.92");
        await app.send("Sea-level pressure (hPa)", "blur");
        expect(getLastAnnouncement()).toBe("Enter a number from 850 to 1100 hPa.");
    });

    test("the reaction timer's go signal interrupts other speech", async () => {
        const app = await openScreen("/reaction");
        await app.tap(/^Tap to start/);
        await happen(() => {}, 5000);
        expect(announceMock).toHaveBeenLastCalledWith("Tap!. Now", { queue: false });
    });
});

describe("a slider", () => {
    test("is an adjustable element with a label and a value", async () => {
        const { screen } = await openScreen("/magnifier");
        const slider = screen.getByRole("adjustable", { name: "Zoom" });
        expect(slider).toHaveAccessibilityValue({ text: "1.0×" });
    });

    test("increases on the increment action", async () => {
        const app = await openScreen("/magnifier");
        await performAction(app, "Zoom", "increment");
        expect(app.find("Zoom")).toHaveAccessibilityValue({ text: "1.5×" });
    });

    test("stops at its minimum on the decrement action", async () => {
        const app = await openScreen("/magnifier");
        await performAction(app, "Zoom", "decrement");
        expect(app.find("Zoom")).toHaveAccessibilityValue({ text: "1.0×" });
    });
});
