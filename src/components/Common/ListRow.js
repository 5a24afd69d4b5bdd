import { StyleSheet, View } from "react-native";

import { colors, sizes } from "@/theme";

import Icon from "./Icon";
import Text from "./Text";

/** An icon and words, with `children` at the far end. */
const ListRow = ({
    icon,
    title,
    detail,
    color,
    iconColor = color,
    children,
    ...props
}) => (
    <View style={styles.row} {...props}>
        {icon && <Icon name={icon} size={22} color={iconColor ?? colors.muted} />}
        <View style={styles.words}>
            <Text color={color}>{title}</Text>
            {detail && (
                <Text muted variant="caption">
                    {detail}
                </Text>
            )}
        </View>
        {children}
    </View>
);

const styles = StyleSheet.create({
    row: { minHeight: 54, flexDirection: "row", alignItems: "center", gap: sizes.gap },
    words: { flex: 1, minWidth: "45%", paddingVertical: 11 }
});

export default ListRow;
