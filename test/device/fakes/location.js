import { IS_ANDROID, nativeModule } from "./native";

// iOS starts the GPS a moment after it has answered, and misses a removal made before that.
const START_MS = IS_ANDROID ? 0 : 100;

export const fakeLocation = (permissions) => {
    const watches = new Map();

    const module = nativeModule({
        getForegroundPermissionsAsync: () => permissions.get("location"),
        requestForegroundPermissionsAsync: () => permissions.ask("location"),
        hasServicesEnabledAsync: async () => gps.switchedOn,
        watchPositionImplAsync: async (watchId, options) => {
            if (IS_ANDROID && options.mayShowUserSettingsDialog !== false)
                throw new Error("The user said no to Google's dialog");
            watches.set(watchId, { ...options, startsAt: performance.now() + START_MS });
        },
        removeWatchAsync: async (watchId) => {
            if (performance.now() >= watches.get(watchId)?.startsAt)
                watches.delete(watchId);
        }
    });

    const gps = {
        switchedOn: true,
        /** A fix from a phone that stays put, which any distance filter would drop. */
        fix: (coords) =>
            watches.forEach(({ distanceInterval }, watchId) => {
                if (distanceInterval === 0)
                    module.emit("Expo.locationChanged", {
                        watchId,
                        location: { coords }
                    });
            }),
        /** On iOS, an error ends every watch. */
        fail: () =>
            watches.forEach((_, watchId) => {
                watches.delete(watchId);
                module.emit("Expo.locationError", { watchId, reason: "Unavailable" });
            }),
        isRunning: () => watches.size > 0,
        modules: { ExpoLocation: module }
    };
    return gps;
};
