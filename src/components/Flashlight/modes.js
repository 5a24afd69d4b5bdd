export const MODE_NAMES = {
    torch: "Torch",
    strobe: "Strobe",
    sos: "SOS",
    music: "Music",
    screen: "Screen"
};

/** Fast enough to bring on a seizure. SOS is not, and must never wait for a warning. */
export const FLASHING_MODES = ["strobe", "music"];

export const SCREEN_LIGHTS = {
    white: { name: "White", color: "#FFFFFF", ink: "#000000" },
    red: { name: "Red", color: "#FF0000", ink: "#FFFFFF" },
    green: { name: "Green", color: "#00FF00", ink: "#000000" },
    blue: { name: "Blue", color: "#0000FF", ink: "#FFFFFF" }
};
