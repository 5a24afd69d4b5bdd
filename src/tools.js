import { tints } from "@/theme";

/**
 * The ten tools, in the order of the home grid. Each `id` is also a route.
 *
 * `worksWith` takes what `useHardware` has found, and gives undefined until that is known.
 * A tool without one works on every phone. `missing` is what its greyed tile opens to.
 */
export const TOOLS = [
    {
        id: "flashlight",
        name: "Flashlight",
        blurb: "Torch, strobe, SOS",
        icon: "flashlight"
    },
    {
        id: "compass",
        name: "Compass",
        blurb: "Find a heading",
        icon: "compass-outline",
        worksWith: ({ compass }) => compass,
        missing: "The compass needs a magnetic sensor, and Tenfold can’t find one."
    },
    {
        id: "level",
        name: "Spirit level",
        blurb: "Flat or on edge",
        icon: "spirit-level",
        worksWith: ({ tilt }) => tilt,
        missing: "The spirit level needs a tilt sensor, and Tenfold can’t find one."
    },
    {
        id: "magnifier",
        name: "Magnifier",
        blurb: "Zoom up to 8×",
        icon: "magnify-plus-outline",
        worksWith: ({ camera }) => camera,
        missing: "The magnifier needs a camera, and Tenfold can’t find one."
    },
    {
        id: "ruler",
        name: "AR ruler",
        icon: "ruler",
        // Expo has no plane detection. The ruler's route explains, and offers an estimate.
        worksWith: () => false
    },
    {
        id: "sound",
        name: "Sound meter",
        blurb: "How loud is it?",
        icon: "waveform",
        worksWith: ({ microphone }) => microphone,
        missing: "The sound meter needs a microphone, and Tenfold can’t find one."
    },
    {
        id: "altimeter",
        name: "Altimeter",
        blurb: "GPS and barometer",
        icon: "image-filter-hdr",
        worksWith: ({ location, barometer }) => location || barometer,
        missing:
            "The altimeter needs GPS or a pressure sensor, and Tenfold can’t find either."
    },
    {
        id: "speed",
        name: "Network speed",
        blurb: "Download and ping",
        icon: "speedometer"
    },
    {
        id: "battery",
        name: "Battery health",
        blurb: "Level and charging",
        icon: "battery-heart-variant",
        worksWith: ({ battery }) => battery,
        missing: "This device doesn’t report on its battery."
    },
    {
        id: "reaction",
        name: "Reaction timer",
        blurb: "Beat your best",
        icon: "lightning-bolt"
    }
].map((tool) => ({ tint: tints[tool.id], worksWith: () => true, ...tool }));

export const toolById = (id) => TOOLS.find((tool) => tool.id === id);

/** What the ruler offers in place of AR. */
export const TILT_ESTIMATE = {
    ...toolById("ruler"),
    name: "Estimate by tilt",
    worksWith: ({ camera, tilt, gyroscope, compass }) =>
        camera && tilt && (gyroscope || compass),
    missing:
        "The estimate needs a camera and motion sensors, and Tenfold can’t find them all."
};
