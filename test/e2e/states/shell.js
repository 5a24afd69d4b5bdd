export const SHELL_STATES = {
    home: { path: "/", shows: "Free. No ads. No account." },
    "home-missing": {
        path: "/",
        phone: { missing: { camera: true, compass: true } },
        shows: "Not available on this device"
    },
    "tool-missing": {
        path: "/compass",
        phone: { missing: { compass: true } },
        shows: "Not available on this device"
    },
    "not-found": { path: "/nowhere", shows: "There’s no tool here" },
    settings: { path: "/settings", shows: "Our promise" },
    "settings-delete": {
        path: "/settings",
        taps: ["Delete all data"],
        shows: "Delete all data?"
    },
    "settings-unsaved": {
        path: "/settings",
        phone: { storageFails: true },
        taps: ["Haptics"],
        shows: "Couldn’t save"
    },
    permissions: {
        path: "/settings/permissions",
        phone: { permissions: { camera: "granted", microphone: "denied" } },
        shows: "Not allowed"
    }
};
