import { StyleSheet, View } from "react-native";

import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useTool } from "@/hooks/useTool";
import { faded } from "@/theme";

import Icon from "./Icon";
import ListRow from "./ListRow";
import Square from "./Square";
import Stage from "./Stage";
import Text from "./Text";

/** Says why there is nothing to show. It fills the screen's middle unless `compact`. */
const Message = ({ icon, title, text, compact }) => {
    const { tint } = useTool();
    useAnnouncement(`${title}\n${text}`);

    if (compact) {
        return (
            <ListRow
                role="status"
                icon={icon}
                iconColor={tint}
                title={title}
                detail={text}
            />
        );
    }

    return (
        <Stage role="status" style={styles.stage}>
            <Square min={64} max={112} style={styles.room}>
                {(side) => (
                    <View style={[styles.disc, { backgroundColor: faded(tint, 0.13) }]}>
                        <Icon name={icon} size={0.46 * side} color={tint} />
                    </View>
                )}
            </Square>
            <Text centred variant="title">
                {title}
            </Text>
            <Text centred muted style={styles.text}>
                {text}
            </Text>
        </Stage>
    );
};

const styles = StyleSheet.create({
    stage: { paddingVertical: 8 },
    room: { marginBottom: 8 },
    disc: {
        width: "100%",
        height: "100%",
        alignItems: "center",
        justifyContent: "center",
        borderRadius: 56
    },
    text: { maxWidth: 320 }
});

export default Message;
