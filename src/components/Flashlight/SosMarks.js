import { StyleSheet, View } from "react-native";

import Text from "@/components/Common/Text";
import { useReadout } from "@/hooks/useFeed";
import { colors, faded, tints } from "@/theme";
import { SOS_LETTERS } from "@/utils/lightPatterns";

const MARKS_PER_LETTER = 3;

const colorOf = (mark, current) => {
    if (mark === current) return tints.flashlight;
    return mark < current ? faded(tints.flashlight, 0.4) : colors.line;
};

/** The signal in dots and dashes, with the one being sent picked out. */
const SosMarks = ({ sosMark }) => {
    const current = useReadout(sosMark) ?? -1;
    const currentLetter = Math.floor(current / MARKS_PER_LETTER);

    return (
        <View
            accessible
            role="img"
            aria-label="SOS in Morse code: three short flashes, three long, three short"
            style={styles.signal}
        >
            {SOS_LETTERS.map(({ letter, marks }, place) => (
                <View key={place} style={styles.letter}>
                    <View style={styles.marks}>
                        {marks.map((mark, index) => {
                            const backgroundColor = colorOf(
                                place * MARKS_PER_LETTER + index,
                                current
                            );
                            return (
                                <View
                                    key={index}
                                    style={[styles[mark], { backgroundColor }]}
                                />
                            );
                        })}
                    </View>
                    <Text
                        variant="heading"
                        color={place === currentLetter ? tints.flashlight : colors.muted}
                    >
                        {letter}
                    </Text>
                </View>
            ))}
        </View>
    );
};

const styles = StyleSheet.create({
    signal: { flexDirection: "row", justifyContent: "space-evenly", paddingTop: 8 },
    letter: { alignItems: "center", gap: 14 },
    marks: { flexDirection: "row", gap: 6 },
    dot: { width: 12, height: 12, borderRadius: 6 },
    dash: { width: 30, height: 12, borderRadius: 6 }
});

export default SosMarks;
