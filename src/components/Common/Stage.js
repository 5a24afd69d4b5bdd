import { StyleSheet, View } from "react-native";

import { sizes } from "@/theme";

/** The middle of a screen: takes the room that the controls leave, and centres in it. */
const Stage = ({ style, ...props }) => <View style={[styles.stage, style]} {...props} />;

const styles = StyleSheet.create({
    stage: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: sizes.gap }
});

export default Stage;
