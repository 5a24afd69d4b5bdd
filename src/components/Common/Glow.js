import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet } from "react-native";

import { faded } from "@/theme";

/** The wash of colour behind the top of a screen. */
const Glow = ({ color }) => (
    <LinearGradient colors={[faded(color, 0.12), faded(color, 0)]} style={styles.glow} />
);

const styles = StyleSheet.create({
    glow: { position: "absolute", top: 0, left: 0, right: 0, height: 280 }
});

export default Glow;
