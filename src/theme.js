export const colors = {
    background: "#07090C",
    card: "#12161C",
    raised: "#1C222B",
    line: "#2A323E",
    /** For marks and outlines. Too dim for text. */
    faint: "#6B7686",
    muted: "#9AA5B4",
    text: "#EDF0F4",
    brand: "#FFC94D",
    good: "#5BE49B",
    fair: "#FFB648",
    poor: "#FF7A70"
};

export const tints = {
    flashlight: colors.brand,
    compass: "#FF8567",
    level: "#B8F052",
    magnifier: "#62CCFF",
    ruler: "#E3B58A",
    sound: "#B69CFF",
    altimeter: "#4FE0CB",
    speed: "#7FA8FF",
    battery: colors.good,
    reaction: "#FF8FC2"
};

/** A #RRGGBB colour at an opacity from 0 to 1. */
export const faded = (color, opacity) =>
    color +
    Math.round(opacity * 255)
        .toString(16)
        .padStart(2, "0");

export const fonts = {
    light: "Roboto-Light",
    regular: "Roboto-Regular",
    medium: "Roboto-Medium"
};

export const type = {
    hero: { fontFamily: fonts.light, fontSize: 76, lineHeight: 84, letterSpacing: -2 },
    figure: { fontFamily: fonts.light, fontSize: 44, lineHeight: 52, letterSpacing: -1 },
    brand: { fontFamily: fonts.medium, fontSize: 30, lineHeight: 36 },
    title: { fontFamily: fonts.medium, fontSize: 20, lineHeight: 26 },
    heading: { fontFamily: fonts.medium, fontSize: 17, lineHeight: 22 },
    label: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 20 },
    body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
    tag: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18 },
    caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 }
};

export const sizes = {
    gutter: 20,
    gap: 12,
    padding: 16,
    radius: 20,
    button: 52,
    target: 48,
    column: 480
};
