import { IS_ANDROID } from "./fakes/native";
import { launch, wait } from "./launch";

const NAMES = ["camera", "microphone", "location", ...(IS_ANDROID ? [] : ["motion"])];

let device, system;
beforeEach(() => {
    ({ device, permissions: system } = launch());
});

const answer = async (status) => {
    await wait();
    system.answer(status);
    await wait(10);
};

const requestAndAnswer = async (name, status) => {
    const result = device.permissions.request(name);
    await answer(status);
    return result;
};

test("reading a permission, or asking what hardware there is, never prompts", async () => {
    const { barometer, battery, camera, location, microphone, motion } = device;
    expect(device.permissions.names).toEqual(NAMES);
    for (const name of NAMES)
        expect(await device.permissions.read(name)).toBe("undetermined");
    for (const part of [barometer, battery, camera, location, microphone])
        expect(await part.isAvailable()).toBe(true);
    expect(await motion.hasCompass()).toBe(true);
    expect(system.prompts).toEqual([]);
});

test.each(["granted", "denied"])("each prompt's answer of %s is kept", async (status) => {
    for (const name of NAMES) {
        expect(await requestAndAnswer(name, status)).toBe(status);
        expect(await device.permissions.read(name)).toBe(status);
    }
    expect(system.prompts).toEqual(NAMES);
});

test.each(["granted", "denied"])(
    "asks once and keeps %s, though the prompt takes the app away and back",
    async (status) => {
        const states = [];
        const results = [];
        const ensure = async () => {
            const known = await device.permissions.read("camera");
            results.push(
                known === "undetermined"
                    ? await device.permissions.request("camera")
                    : known
            );
        };
        device.lifecycle.watch((state) => {
            states.push(state);
            if (state === "active") ensure();
        });
        ensure();
        await answer(status);
        await wait(1000);

        expect(states).toContain(IS_ANDROID ? "background" : "interrupted");
        expect(system.prompts).toEqual(["camera"]);
        expect(results).toEqual([status, status]);
    }
);

test("two requests for one permission share a prompt", async () => {
    const first = device.permissions.request("camera");
    expect(await requestAndAnswer("camera", "granted")).toBe("granted");
    expect(await first).toBe("granted");
    expect(system.prompts).toEqual(["camera"]);
});

test("a second permission's prompt waits for the first to be answered", async () => {
    const results = ["location", "microphone"].map(device.permissions.request);
    await wait(1000);
    expect(system.prompts).toEqual(["location"]);
    await answer("denied");
    await answer("granted");
    expect(await Promise.all(results)).toEqual(["denied", "granted"]);
});

test("requesting what is already granted leaves the app in front", async () => {
    const onChange = jest.fn();
    device.lifecycle.watch(onChange);
    system.set("camera", "granted");
    const result = device.permissions.request("camera");
    await wait(1000);
    expect(await result).toBe("granted");
    expect(onChange).not.toHaveBeenCalled();
});

const visitSettings = () => {
    const { Linking } = require("react-native");
    Linking.openSettings.mockResolvedValue();
    device.permissions.openSettings();
    expect(Linking.openSettings).toHaveBeenCalled();
};

test("a grant made in the system's settings is read on return", async () => {
    await requestAndAnswer("camera", "denied");
    visitSettings();
    system.set("camera", "granted");
    expect(await device.permissions.read("camera")).toBe("granted");
});

test("a final refusal from an earlier run is denied", async () => {
    system.set("camera", "denied");
    expect(await device.permissions.read("camera")).toBe("denied");
});

if (IS_ANDROID) {
    test("motion needs no permission", async () => {
        expect(await device.permissions.read("motion")).toBe("granted");
        expect(await device.permissions.request("motion")).toBe("granted");
        expect(system.prompts).toEqual([]);
    });

    test("an expired 'Only this time' can be asked for again", async () => {
        system.set("camera", "denied", { canAskAgain: true });
        expect(await device.permissions.read("camera")).toBe("undetermined");
    });

    test("a final refusal is worth one more try after a visit to the settings", async () => {
        system.set("camera", "denied");
        visitSettings();
        expect(await device.permissions.read("camera")).toBe("undetermined");
        device.permissions.request("camera");
        await wait(1000);
        expect(await device.permissions.read("camera")).toBe("denied");
    });
}
