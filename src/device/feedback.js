import * as Haptics from "expo-haptics";

import { playBeep } from "./audio/beep";
import { bestEffort } from "./support/promises";

const HAPTICS = {
    tick: () => Haptics.selectionAsync(),
    success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
    warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning)
};

const feedback = {
    beep: () => {
        bestEffort(playBeep());
    },
    haptic: (kind) => {
        bestEffort(HAPTICS[kind]());
    }
};

export default feedback;
