import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import Card from "@/components/Common/Card";
import Row from "@/components/Common/Row";
import StatCard from "@/components/Common/StatCard";
import Text from "@/components/Common/Text";
import TextButton from "@/components/Common/TextButton";
import { RECENT_ATTEMPTS } from "@/config";
import { selectAverageMs, selectBestAttempt } from "@/state/reactionAttemptsSlice";
import { sizes } from "@/theme";

import AttemptChip from "./AttemptChip";

const ReactionStats = ({ onReset }) => {
    const attempts = useSelector((state) => state.reactionAttempts);
    const best = useSelector(selectBestAttempt);
    const averageMs = useSelector(selectAverageMs);
    const isEmpty = attempts.length === 0;

    return (
        <>
            <Row>
                <StatCard label="Personal best" value={best?.ms} unit="ms" />
                <StatCard label="Average" value={averageMs} unit="ms" />
            </Row>
            <Card style={styles.card}>
                <Row style={styles.heading}>
                    <Text muted>{`Last ${RECENT_ATTEMPTS} attempts`}</Text>
                    {!isEmpty && <TextButton label="Reset stats" onPress={onReset} />}
                </Row>
                {isEmpty ? (
                    <View style={[styles.room, styles.centred]}>
                        <Text centred>No attempts yet</Text>
                        <Text centred muted variant="caption">
                            Your times will appear here, newest first.
                        </Text>
                    </View>
                ) : (
                    <View role="list" style={[styles.room, styles.chips]}>
                        {attempts.slice(0, RECENT_ATTEMPTS).map((attempt) => (
                            <AttemptChip
                                key={attempt.id}
                                {...attempt}
                                isBest={attempt === best}
                            />
                        ))}
                    </View>
                )}
            </Card>
        </>
    );
};

const styles = StyleSheet.create({
    card: { paddingTop: 2, paddingBottom: sizes.gap },
    heading: { minHeight: sizes.target },
    // Room for all twenty from the start, so the pad never changes size between rounds.
    room: { minHeight: 170 },
    centred: { justifyContent: "center", paddingBottom: sizes.gutter },
    chips: {
        flexDirection: "row",
        flexWrap: "wrap",
        alignContent: "flex-start",
        marginHorizontal: -3
    }
});

export default ReactionStats;
