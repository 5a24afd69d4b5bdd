import { choice, flags, presets, slider, toggle } from "./declare.js";

const ANSWERS = { granted: "Granted", denied: "Denied" };
const STATUSES = { undetermined: "Undetermined", ...ANSWERS };

const cell = (healthRaw, tempC, voltageV, chargeMah) => ({
    battery: { healthRaw, tempC, voltageV, chargeMah }
});

/** What the phone itself has, allows and does. */
export const SYSTEM = [
    {
        title: "System",
        controls: [
            toggle("Another app is in front", "background"),
            toggle("A call or panel interrupts", "interrupted"),
            toggle("A screen reader is on", "screenReader")
        ]
    },
    {
        title: "System permissions",
        openedBy: "settings",
        controls: [
            choice("Camera access", "permissions.camera", STATUSES),
            choice("Mic access", "permissions.microphone", STATUSES),
            choice("Location access", "permissions.location", STATUSES),
            choice("Motion access", "permissions.motion", STATUSES),
            choice("Prompts are", "promptAnswer", ANSWERS)
        ]
    },
    {
        title: "Missing hardware",
        controls: [
            flags("missing", {
                camera: "No camera",
                microphone: "No mic",
                location: "No GPS",
                tilt: "No accelerometer",
                compass: "No magnetometer",
                gyroscope: "No gyro",
                barometer: "No barometer",
                battery: "No battery"
            })
        ]
    },
    {
        title: "Faults",
        controls: [
            toggle("The camera fails", "cameraFault"),
            toggle("The microphone fails", "micFault"),
            toggle("Storage is full", "storageFails")
        ]
    },
    {
        title: "Power",
        controls: [
            slider("Remaining", "battery.levelPct", [0, 100], "%"),
            choice("Charger", "battery.state", {
                unplugged: "Unplugged",
                charging: "Plugged in",
                full: "Finished",
                notCharging: "On hold",
                unknown: "Not reported"
            }),
            toggle("Power saving", "battery.lowPowerMode"),
            presets({
                "No details": cell(null, null, null, null),
                Healthy: cell("good", 29.5, 4.05, 3510),
                Hot: cell("overheat", 47, 4.21, 3480),
                Dead: cell("dead", 33, 3.42, 1240)
            })
        ]
    }
];
