import { DarkTheme, Stack, ThemeProvider } from "expo-router";

import { colors } from "@/theme";

import CrashGuard from "./CrashGuard";
import StorageWarning from "./StorageWarning";

const THEME = {
    ...DarkTheme,
    colors: { ...DarkTheme.colors, background: colors.background }
};

// iOS 26 would swipe back from anywhere on the screen, and fight the sliders.
const OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

const guarded = ({ children }) => <CrashGuard>{children}</CrashGuard>;

const Navigator = () => (
    <ThemeProvider value={THEME}>
        <Stack screenOptions={OPTIONS} screenLayout={guarded} />
        <StorageWarning />
    </ThemeProvider>
);

export default Navigator;
