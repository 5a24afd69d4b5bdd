import { toDecibels } from "@/utils/soundLevel.js";

import { USUAL_HPA } from "../../phone/barometer.js";
import { DEFAULTS } from "../../phone/defaults.js";
import { rmsOf } from "../../phone/microphone.js";
import { choice, presets, slider, toggle } from "./declare.js";

const FINE = { step: 0.1 };

/** What the phone senses. */
export const SURROUNDINGS = [
    {
        title: "Pose",
        controls: [
            presets({
                "In the hand": { pose: DEFAULTS.pose, sway: true },
                "Lying flat": { pose: { pitch: 0, roll: 0 } },
                Upright: { pose: { pitch: 90, roll: 0 } },
                "On its left edge": { pose: { pitch: 0, roll: 90 } },
                "Aimed at the floor": { pose: { pitch: 15, roll: 0 } }
            }),
            slider("Heading", "pose.heading", [0, 359], "°"),
            slider("Pitch", "pose.pitch", [-90, 90], "°", FINE),
            slider("Roll", "pose.roll", [-90, 90], "°", FINE),
            toggle("The hand sways", "sway")
        ]
    },
    {
        title: "Sensor errors",
        controls: [
            slider("Magnet", "magnet", [0, 200], " µT"),
            slider("Pitch error", "sensorOffsetDeg.pitch", [-3, 3], "°", FINE),
            slider("Roll error", "sensorOffsetDeg.roll", [-3, 3], "°", FINE)
        ]
    },
    {
        title: "Noise",
        controls: [
            presets({
                "Room noise": { sound: "room", micRms: null },
                "Drum loop": { sound: "drums", micRms: null }
            }),
            slider("Hiss", "micRms", [20, 94], " dB", {
                scale: { toSlider: (rms) => toDecibels(rms ** 2), toPhone: rmsOf }
            })
        ]
    },
    {
        title: "Air and satellites",
        controls: [
            slider("Pressure", "pressureHpa", [600, 1060], " hPa", {
                unset: { position: USUAL_HPA, text: "Drifting" }
            }),
            choice("GPS signal", "gps.status", {
                fix: "Has a fix",
                searching: "No fix yet",
                approximate: "Coarse only",
                off: "Switched off"
            }),
            slider("Altitude", "gps.altitudeM", [-400, 4000], " m"),
            slider("Accuracy", "gps.accuracyM", [1, 60], " m")
        ]
    },
    {
        title: "Connection",
        controls: [
            toggle("Online", "online"),
            slider("Line rate", "line.mbps", [1, 500], " Mbps"),
            slider("Delay", "line.delayMs", [0, 600], " ms"),
            choice("Server", "line.fault", {
                none: "Works",
                hang: "Never answers",
                stall: "Sends nothing",
                error: "Answers 500",
                drop: "Breaks off",
                portal: "Wi-Fi login page"
            })
        ]
    }
];
