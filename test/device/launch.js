import appJson from "../../app.json";
import { fakeAppState } from "./fakes/appState";
import { fakeAudio } from "./fakes/audio";
import { fakeBattery } from "./fakes/battery";
import { fakeCamera } from "./fakes/camera";
import { fakeDisplay } from "./fakes/display";
import { fakeHaptics } from "./fakes/haptics";
import { fakeLocation } from "./fakes/location";
import { fakeNetwork } from "./fakes/network";
import { fakePermissions } from "./fakes/permissions";
import { fakeSensors } from "./fakes/sensors";

jest.mock("@react-native-async-storage/async-storage", () =>
    require("@react-native-async-storage/async-storage/jest/async-storage-mock")
);

// Expo's own, as on a phone, but loaded late so that it finds the fake beneath it.
globalThis.fetch = (...request) => require("expo/fetch").fetch(...request);

export const wait = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

// Only the native side is replaced, so the libraries' own JavaScript runs as on a phone.
const install = (modules) => {
    const core = require("expo-modules-core");
    const preset = { ...core };
    core.requireNativeModule = (name) =>
        modules[name] ?? preset.requireNativeModule(name);
    core.requireOptionalNativeModule = (name) => modules[name] ?? null;
    core.requireNativeViewManager = (name) => modules[name]?.View ?? name;
};

/**
 * Starts afresh on a new phone with a fake clock.
 *
 * @returns the real `device`, the fakes beneath it, and `running()` to list those in use
 */
export const launch = () => {
    jest.resetModules();
    jest.useFakeTimers();
    const { AppState, StatusBar } = require("react-native");
    const app = fakeAppState(AppState);
    const permissions = fakePermissions(app);
    const hardware = {
        audio: fakeAudio(permissions),
        battery: fakeBattery(),
        camera: fakeCamera(permissions, require("react")),
        display: fakeDisplay(StatusBar),
        gps: fakeLocation(permissions),
        haptics: fakeHaptics(),
        network: fakeNetwork(),
        sensors: fakeSensors(permissions)
    };
    install(
        Object.assign(
            { ExponentConstants: { manifest: appJson.expo } },
            ...Object.values(hardware).map(({ modules }) => modules)
        )
    );

    return {
        ...hardware,
        app,
        permissions,
        device: require("@/device").default,
        running: () =>
            Object.keys(hardware).filter((name) => hardware[name].isRunning?.())
    };
};
