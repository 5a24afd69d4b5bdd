import * as Location from "expo-location";
import { Platform } from "react-native";

import { bestEffort } from "../support/promises";
import { fromEllipsoidFix, fromSeaLevelFix } from "./fixes";

const OPTIONS = {
    accuracy: Location.Accuracy.Highest,
    // By default a phone that stays put gets no more fixes.
    distanceInterval: 0,
    timeInterval: 1000,
    // Saying no to Google's dialog would fail the watch even with GPS on.
    mayShowUserSettingsDialog: false
};

// Removing a watch straight after it has started leaves the GPS running on iOS.
const SETTLE_MS = 500;

// Location can be switched on or off from the shade, and no event says so.
const RECHECK_MS = 2000;

const fixOf = Platform.OS === "ios" ? fromSeaLevelFix : fromEllipsoidFix;

const findObstacle = async () => {
    if (!(await Location.hasServicesEnabledAsync())) return "off";
    const { android, ios } = await Location.getForegroundPermissionsAsync();
    return android?.accuracy === "coarse" || ios?.accuracy === "reduced"
        ? "approximate"
        : null;
};

const watchFixes = (onFix, onFailure) => {
    let stopped = false;
    const receive = ({ coords }) => stopped || onFix(fixOf(coords));
    const fail = () => stopped || onFailure();
    const settled = Location.watchPositionAsync(OPTIONS, receive, fail).then(
        (subscription) =>
            new Promise((resolve) => setTimeout(resolve, SETTLE_MS, subscription))
    );
    settled.catch(fail);
    return () => {
        stopped = true;
        bestEffort(settled.then((subscription) => subscription.remove()));
    };
};

const watch = (onUpdate) => {
    let stopped = false;
    let lastObstacle = null;
    let stopFixes = null;
    let timer;

    // A watch that has failed stays dead, so the next check starts another.
    const dropFixes = () => {
        stopFixes?.();
        stopFixes = null;
    };
    const check = async () => {
        const obstacle = await bestEffort(findObstacle());
        if (stopped) return;
        timer = setTimeout(check, RECHECK_MS);
        if (!obstacle) {
            stopFixes ??= watchFixes(onUpdate, dropFixes);
        } else if (obstacle !== lastObstacle) {
            dropFixes();
            onUpdate({ status: obstacle });
        }
        lastObstacle = obstacle;
    };

    check();
    return () => {
        stopped = true;
        clearTimeout(timer);
        dropFixes();
    };
};

// Expo cannot tell a phone with no GPS from one whose GPS is switched off.
const location = { isAvailable: async () => true, watch };

export default location;
