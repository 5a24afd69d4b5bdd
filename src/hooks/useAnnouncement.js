import { useEffect } from "react";
import { AccessibilityInfo, Platform } from "react-native";

/**
 * Announces `text` to TalkBack or VoiceOver whenever it changes to a non-empty string.
 * The "status" and "alert" roles do this on the web, but create no native live region.
 *
 * @param options.isUrgent interrupts current speech instead of queueing behind it
 */
export const useAnnouncement = (text, { isUrgent = false } = {}) => {
    useEffect(() => {
        if (!text || Platform.OS === "web") return;
        AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: !isUrgent });
    }, [text, isUrgent]);
};
