import { StyleSheet, View } from "react-native";

import { colors, sizes } from "@/theme";

const Card = ({ style, ...props }) => <View style={[styles.card, style]} {...props} />;

const styles = StyleSheet.create({
    card: {
        padding: sizes.padding,
        borderRadius: sizes.radius,
        backgroundColor: colors.card
    }
});

export default Card;
