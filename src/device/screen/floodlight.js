import * as Brightness from "expo-brightness";
import { NavigationBar } from "expo-navigation-bar";
import { StatusBar } from "expo-status-bar";
import { Platform } from "react-native";

import lifecycle from "../lifecycle";
import { createQueue } from "../support/promises";

const holders = new Set();
let restoreBrightness = null;

// In turn, or a quick off and on would save our own full brightness as the user's.
const inTurn = createQueue();

const saveBrightness = async () => {
    // Android overrides one window, and writing a level back would end auto-brightness.
    if (Platform.OS === "android") return Brightness.restoreSystemBrightnessAsync;
    const level = await Brightness.getBrightnessAsync();
    return () => Brightness.setBrightnessAsync(level);
};

const brighten = async () => {
    restoreBrightness ??= await saveBrightness();
    await Brightness.setBrightnessAsync(1);
};

const dim = async () => {
    await restoreBrightness?.();
    restoreBrightness = null;
};

const ENABLED_STATES = Platform.select({
    // The brightness is system-wide, and cannot be restored from the background.
    ios: ["active"],
    // Hiding the navigation bar raises a system notice, which takes the window's focus.
    android: ["active", "interrupted"]
});

const update = () => {
    const lit = holders.size > 0 && ENABLED_STATES.includes(lifecycle.current());
    StatusBar.setHidden(lit, "fade");
    if (Platform.OS === "android") NavigationBar.setHidden(lit);
    inTurn(lit ? brighten : dim);
};

/** Full brightness and no system bars while the app is in front. Returns the undo. */
export const floodlight = () => {
    const stopWatching = lifecycle.watch(update);
    const restore = () => {
        stopWatching();
        holders.delete(restore);
        update();
    };
    holders.add(restore);
    update();
    return restore;
};
