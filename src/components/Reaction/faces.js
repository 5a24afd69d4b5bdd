import { colors } from "@/theme";

const MISS = {
    icon: "timer-sand-complete",
    iconColor: colors.fair,
    title: "Too slow",
    text: "Over two seconds doesn’t count · tap to continue"
};

const FACES = {
    idle: {
        icon: "lightning-bolt",
        title: "Tap to start",
        text: "Then tap again when it turns green"
    },
    waiting: {
        icon: "dots-horizontal",
        title: "Wait…",
        text: "Tap when it turns green",
        fill: "#3A3F47",
        ink: colors.text
    },
    go: {
        icon: "gesture-tap",
        title: "Tap!",
        text: "Now",
        fill: colors.good,
        ink: colors.background
    },
    falseStart: {
        icon: "hand-back-right-outline",
        iconColor: colors.poor,
        title: "Too soon",
        text: "Wait for green · tap to continue"
    },
    overdue: MISS,
    miss: MISS
};

const comparisonOf = ({ ms, bestBeforeMs }) => {
    if (bestBeforeMs === null || ms < bestBeforeMs) {
        return { icon: "trophy", words: "New personal best" };
    }
    const words =
        ms === bestBeforeMs
            ? "Equal to your best"
            : `${ms - bestBeforeMs} ms slower than your best`;
    return { icon: "lightning-bolt", words };
};

/** What the pad shows at each point of a round. */
export const faceOf = (round) => {
    if (round.phase !== "result") return FACES[round.phase];
    const { icon, words } = comparisonOf(round);
    return { icon, title: round.ms, unit: "ms", text: `${words} · tap to continue` };
};
