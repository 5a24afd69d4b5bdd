import * as Location from "expo-location";
import { Platform } from "react-native";

import { bestEffort } from "../support/promises";
import { NO_ALTITUDE, fromEllipsoidFix, fromSeaLevelFix } from "./fixes";

const OPTIONS = {
    accuracy: Location.Accuracy.Highest,
    // By default a phone that stays put gets no more fixes.
    distanceInterval: 0,
    timeInterval: 1000,
    // Saying no to Google's dialog would fail the watch even with GPS on.
    mayShowUserSettingsDialog: false
};

const IS_IOS = Platform.OS === "ios";
const SETTLE_MS = 500;

// Location can be switched on or off from the shade, and no event says so.
const RECHECK_MS = 2000;

const fixOf = IS_IOS ? fromSeaLevelFix : fromEllipsoidFix;

const findObstacle = async () => {
    if (!(await Location.hasServicesEnabledAsync())) return "off";
    const { android, ios } = await Location.getForegroundPermissionsAsync();
    return android?.accuracy === "coarse" || ios?.accuracy === "reduced"
        ? "approximate"
        : null;
};

// Removing a watch straight after it has started leaves the GPS running on iOS. Android
// must not wait, because its timers halt in the background.
const onceRemovable = (subscription) =>
    IS_IOS
        ? new Promise((resolve) => setTimeout(resolve, SETTLE_MS, subscription))
        : subscription;

const watchFixes = (onFix, onFailure) => {
    let stopped = false;
    const receive = ({ coords }) => stopped || onFix(fixOf(coords));
    const fail = () => stopped || onFailure();
    const settled = Location.watchPositionAsync(OPTIONS, receive, fail).then(
        onceRemovable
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
        if (obstacle) dropFixes();
        else stopFixes ??= watchFixes(onUpdate, dropFixes);

        if (obstacle === lastObstacle) return;
        lastObstacle = obstacle;
        // Indoors, no fix may ever come to show that the obstacle has gone.
        onUpdate(obstacle ? { status: obstacle } : NO_ALTITUDE);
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
