import { StyleSheet } from "react-native";

import Card from "./Card";
import Figure from "./Figure";
import Row from "./Row";
import Text from "./Text";

/** A named figure, to share a row with another. */
const StatCard = ({ label, aside, ...figure }) => (
    <Card role="group" aria-label={label} style={styles.card}>
        <Row style={styles.labels}>
            <Text muted variant="caption">
                {label}
            </Text>
            {aside && (
                <Text aria-hidden muted variant="caption">
                    {aside}
                </Text>
            )}
        </Row>
        <Figure variant="figure" style={styles.figure} {...figure} />
    </Card>
);

const styles = StyleSheet.create({
    // On a small phone, "−22.5°" needs all the room up to the card's right edge.
    card: { flex: 1, alignSelf: "stretch", paddingVertical: 12, paddingRight: 0 },
    labels: { paddingRight: 16 },
    figure: { fontSize: 40 }
});

export default StatCard;
