import { useState } from "react";
import { FlatList, StyleSheet } from "react-native";
import { useDispatch, useSelector } from "react-redux";

import Column from "@/components/Common/Column";
import Confirm from "@/components/Common/Confirm";
import List from "@/components/Common/List";
import ListRow from "@/components/Common/ListRow";
import Row from "@/components/Common/Row";
import Screen from "@/components/Common/Screen";
import Text from "@/components/Common/Text";
import TextButton from "@/components/Common/TextButton";
import { speedResultsCleared } from "@/state/speedResultsSlice";
import { sizes } from "@/theme";
import { createTimestampFormatter } from "@/utils/format";

import ResultRow from "./ResultRow";
import SpeedTest from "./SpeedTest";

const NetworkSpeed = () => {
    const dispatch = useDispatch();
    const results = useSelector((state) => state.speedResults);
    const [isConfirming, setConfirming] = useState(false);
    const [formatTimestamp] = useState(createTimestampFormatter);

    const confirmation = isConfirming && (
        <Confirm
            danger
            title="Clear all results?"
            text="This removes every past speed test. It can’t be undone."
            action="Clear"
            onConfirm={() => dispatch(speedResultsCleared())}
            onClose={() => setConfirming(false)}
        />
    );

    const top = (
        <Column>
            <SpeedTest />
            <Row style={styles.heading}>
                <Text role="heading" aria-level={2} variant="heading">
                    Past results
                </Text>
                {results.length > 0 && (
                    <TextButton label="Clear all" onPress={() => setConfirming(true)} />
                )}
            </Row>
            {results.length === 0 && (
                <List>
                    <ListRow
                        icon="history"
                        title="No results yet"
                        detail="Tap Start, and your result will be kept here."
                    />
                </List>
            )}
        </Column>
    );

    return (
        <Screen isList overlay={confirmation}>
            <FlatList
                data={results}
                ListHeaderComponent={top}
                renderItem={({ item, index }) => (
                    <ResultRow
                        result={item}
                        formatTimestamp={formatTimestamp}
                        isFirst={index === 0}
                        isLast={index === results.length - 1}
                    />
                )}
                initialNumToRender={6}
                maxToRenderPerBatch={3}
                windowSize={5}
                contentContainerStyle={styles.list}
            />
        </Screen>
    );
};

const styles = StyleSheet.create({
    heading: { minHeight: sizes.target, marginTop: sizes.gap },
    list: { paddingBottom: sizes.padding }
});

export default NetworkSpeed;
