import { StyleSheet } from "react-native";

import { useTool } from "@/hooks/useTool";

import Tappable from "./Tappable";
import Text from "./Text";

const TextButton = ({ label, ...props }) => (
    <Tappable label={label} style={styles.centred} {...props}>
        <Text variant="label" color={useTool().tint}>
            {label}
        </Text>
    </Tappable>
);

const styles = StyleSheet.create({
    centred: { justifyContent: "center" }
});

export default TextButton;
