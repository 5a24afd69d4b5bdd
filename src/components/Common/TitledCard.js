import { StyleSheet, View } from "react-native";

import { useTool } from "@/hooks/useTool";
import { sizes } from "@/theme";

import Card from "./Card";
import Icon from "./Icon";
import Row from "./Row";
import Text from "./Text";

const TitledCard = ({ icon, title, aside, style, children }) => (
    <Card role="group" aria-label={title} style={[styles.card, style]}>
        <Row style={styles.top}>
            <View style={styles.title}>
                <Icon name={icon} size={22} color={useTool().tint} />
                <Text role="heading" aria-level={2} variant="heading">
                    {title}
                </Text>
            </View>
            {aside}
        </Row>
        {children}
    </Card>
);

const styles = StyleSheet.create({
    card: { gap: 8 },
    top: { minHeight: 30 },
    title: { flexShrink: 1, flexDirection: "row", alignItems: "center", gap: sizes.gap }
});

export default TitledCard;
