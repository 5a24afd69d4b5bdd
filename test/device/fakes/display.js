import { IS_ANDROID } from "./native";

/** Android lets a window override the brightness. iOS changes the system's own. */
export const fakeDisplay = (StatusBar) => {
    const awakeTags = new Set();
    const hidden = { status: false, navigation: false };
    let windowLevel = null;
    StatusBar.setHidden = (value) => (hidden.status = value);

    const display = {
        systemLevel: 0.3,
        brightness: () => windowLevel ?? display.systemLevel,
        hiddenBars: () => Object.keys(hidden).filter((bar) => hidden[bar]),
        staysAwake: () => awakeTags.size > 0,
        isRunning: () => display.staysAwake() || display.brightness() === 1,
        modules: {
            ExpoBrightness: {
                getBrightnessAsync: async () => display.brightness(),
                setBrightnessAsync: async (level) => {
                    if (IS_ANDROID) windowLevel = level;
                    else display.systemLevel = level;
                },
                restoreSystemBrightnessAsync: async () => (windowLevel = null)
            },
            ExpoKeepAwake: {
                activate: async (tag) => awakeTags.add(tag),
                deactivate: async (tag) => awakeTags.delete(tag)
            },
            ExpoNavigationBar: { setHidden: async (value) => (hidden.navigation = value) }
        }
    };
    return display;
};
