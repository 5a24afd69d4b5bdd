import { AccessibilityInfo } from "react-native";

import { bestEffort } from "../support/promises";

export const watchScreenReader = (onChange) => {
    let awaitingFirst = true;
    const report = (enabled) => {
        awaitingFirst = false;
        onChange(Boolean(enabled));
    };
    const subscription = AccessibilityInfo.addEventListener(
        "screenReaderChanged",
        report
    );
    bestEffort(AccessibilityInfo.isScreenReaderEnabled()).then(
        (enabled) => awaitingFirst && report(enabled)
    );
    return () => {
        awaitingFirst = false;
        subscription.remove();
    };
};
