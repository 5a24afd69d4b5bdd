import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet, View, useWindowDimensions } from "react-native";

import Icon from "@/components/Common/Icon";
import Tappable from "@/components/Common/Tappable";
import Text from "@/components/Common/Text";
import { colors, faded, sizes } from "@/theme";

/** Room for the longest word of a name. Large text outgrows it, and gets one column. */
const LEAST_WIDTH = 112;

const Tile = ({ tool: { name, blurb, icon, tint }, isGreyed, onPress }) => {
    const { fontScale } = useWindowDimensions();
    const detail = isGreyed ? "Not available on this device" : blurb;

    return (
        <Tappable
            label={`${name}. ${detail}`}
            onPress={onPress}
            style={[
                styles.tile,
                isGreyed && styles.greyed,
                { minWidth: Math.min(2, fontScale) * LEAST_WIDTH }
            ]}
        >
            {!isGreyed && (
                <LinearGradient
                    colors={[faded(tint, 0.14), faded(tint, 0)]}
                    start={{ x: 0, y: 0 }}
                    end={{ x: 0.8, y: 0.8 }}
                    locations={[0, 0.7]}
                    style={StyleSheet.absoluteFill}
                />
            )}
            <Icon name={icon} size={32} color={isGreyed ? colors.faint : tint} />
            <View>
                <Text variant="heading" muted={isGreyed}>
                    {name}
                </Text>
                <Text muted variant="caption">
                    {detail}
                </Text>
            </View>
        </Tappable>
    );
};

const styles = StyleSheet.create({
    tile: {
        flexGrow: 1,
        flexBasis: "40%",
        // As tall as a greyed tile needs, so that every row is alike.
        minHeight: 120,
        justifyContent: "space-between",
        padding: 14,
        paddingRight: 4,
        borderRadius: sizes.radius,
        backgroundColor: colors.card,
        overflow: "hidden"
    },
    greyed: {
        backgroundColor: colors.background,
        boxShadow: `inset 0 0 0 1px ${colors.line}`
    }
});

export default Tile;
