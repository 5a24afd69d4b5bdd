import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { useDispatch } from "react-redux";

import Column from "@/components/Common/Column";
import IconButton from "@/components/Common/IconButton";
import ListRow from "@/components/Common/ListRow";
import { speedResultDeleted } from "@/state/speedResultsSlice";
import { colors, sizes } from "@/theme";

import { summaryOf } from "./summary";

/** One past test. The list is virtualised, so each row draws its own part of the card. */
const ResultRow = ({ result, formatTimestamp, isFirst, isLast }) => {
    const dispatch = useDispatch();
    const summary = summaryOf(result);
    const timestamp = formatTimestamp(result.startedAt);

    return (
        <Column>
            <View style={[styles.card, isFirst && styles.first, isLast && styles.last]}>
                {!isFirst && <View style={styles.rule} />}
                <ListRow
                    title={summary}
                    detail={timestamp}
                    color={result.status === "failed" && colors.poor}
                >
                    <IconButton
                        icon="trash-can-outline"
                        color={colors.muted}
                        label={`Delete ${summary}, ${timestamp}`}
                        onPress={() => dispatch(speedResultDeleted(result.id))}
                        style={styles.delete}
                    />
                </ListRow>
            </View>
        </Column>
    );
};

const styles = StyleSheet.create({
    card: { paddingHorizontal: sizes.padding, backgroundColor: colors.card },
    first: { borderTopLeftRadius: sizes.radius, borderTopRightRadius: sizes.radius },
    last: { borderBottomLeftRadius: sizes.radius, borderBottomRightRadius: sizes.radius },
    rule: { height: 1, backgroundColor: colors.raised },
    delete: { marginRight: -12 }
});

export default memo(ResultRow);
