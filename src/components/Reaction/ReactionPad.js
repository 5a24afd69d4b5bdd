import { useRef } from "react";
import { Platform, Pressable, StyleSheet } from "react-native";

import Figure from "@/components/Common/Figure";
import Icon from "@/components/Common/Icon";
import Text from "@/components/Common/Text";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useReactionRound } from "@/hooks/useReactionRound";
import { colors, sizes, tints } from "@/theme";
import { touchTime } from "@/utils/reaction";

import { faceOf } from "./faces";

const ReactionPad = () => {
    const { round, isTiming, react, moveOn } = useReactionRound();
    const { icon, title, unit, text, fill = colors.card, ink, iconColor } = faceOf(round);
    const isCountedRef = useRef(false);
    const label = `${title}${unit ? ` ${unit}` : ""}. ${text}`;
    useAnnouncement(label, { isUrgent: round.phase === "go" });

    // A reaction counts when the finger lands. Everything else waits for it to lift.
    const pressIn = ({ nativeEvent, timeStamp }) => {
        isCountedRef.current = isTiming;
        if (isTiming)
            react(touchTime(nativeEvent.timestamp ?? timeStamp, performance.now()));
    };
    // A screen reader's tap comes here alone.
    const press = () => {
        if (isCountedRef.current) isCountedRef.current = false;
        else if (isTiming) react(performance.now());
        else moveOn();
    };

    return (
        <Pressable
            testID="reaction-pad"
            role="button"
            aria-label={label}
            aria-live={Platform.select({ web: "assertive" })}
            // The web would otherwise hold the touch back for 50 ms.
            delayPressIn={0}
            onPressIn={pressIn}
            onPress={press}
            style={[styles.pad, { backgroundColor: fill }]}
        >
            <Icon name={icon} size={44} color={ink ?? iconColor ?? tints.reaction} />
            <Figure
                variant={unit ? "hero" : "figure"}
                value={title}
                unit={unit}
                color={ink}
                style={styles.title}
            />
            <Text centred muted color={ink} style={styles.text}>
                {text}
            </Text>
        </Pressable>
    );
};

const styles = StyleSheet.create({
    pad: {
        flexGrow: 1,
        minHeight: 260,
        alignItems: "center",
        justifyContent: "center",
        padding: sizes.gap,
        borderRadius: 28,
        userSelect: "none"
    },
    // Every face takes the same room, so nothing but the colour can catch the eye.
    title: { lineHeight: 84 },
    text: { minHeight: 42 }
});

export default ReactionPad;
