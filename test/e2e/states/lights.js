const flashlight = {
    path: "/flashlight",
    stored: { settings: { flashWarningSeen: true } }
};
const magnifier = { path: "/magnifier" };

export const LIGHT_STATES = {
    "torch-off": { ...flashlight, shows: "Torch is off" },
    "torch-on": { ...flashlight, taps: ["Light"], shows: "Torch is on" },
    "torch-asking": {
        ...flashlight,
        phone: { promptMs: 60_000 },
        taps: ["Light"],
        shows: "Allow the camera"
    },
    "torch-denied": {
        ...flashlight,
        phone: { promptAnswer: "denied" },
        taps: ["Light"],
        shows: "The camera is off"
    },
    "torch-failed": {
        ...flashlight,
        phone: { cameraFault: true },
        taps: ["Light"],
        shows: "The torch didn’t light"
    },
    "flash-warning": { path: "/flashlight", taps: ["Strobe"], shows: "Flashing light" },
    strobe: { ...flashlight, taps: ["Strobe"], shows: "Strobe is on" },
    sos: { ...flashlight, taps: ["SOS"], shows: "Signalling SOS" },
    music: {
        ...flashlight,
        phone: { sound: "drums" },
        taps: ["Music"],
        shows: "Flashing to the beat"
    },
    "screen-light": {
        ...flashlight,
        phone: { screenReader: true },
        taps: ["Screen", "Red"],
        shows: "Red"
    },
    "screen-light-white": {
        ...flashlight,
        phone: { screenReader: true },
        taps: ["Screen"],
        shows: "White"
    },
    "screen-light-off": {
        ...flashlight,
        taps: ["Screen", "Switch off"],
        shows: "Screen light is off"
    },

    magnifier: { ...magnifier, shows: "Freeze" },
    "magnifier-zoomed": {
        ...magnifier,
        steps: (app) => app.control("Zoom").fill("5"),
        shows: "Freeze for a sharper picture"
    },
    "magnifier-frozen": {
        ...magnifier,
        taps: ["Freeze", "High contrast"],
        steps: (app) => app.control("Zoom").fill("8"),
        shows: "Unfreeze"
    },
    "magnifier-failed": {
        ...magnifier,
        phone: { cameraFault: true },
        shows: "The camera didn’t start"
    }
};
