import { StyleSheet } from "react-native";

import Icon from "./Icon";
import Tappable from "./Tappable";

const IconButton = ({ icon, size, color, style, ...props }) => (
    <Tappable style={[styles.centred, style]} {...props}>
        <Icon name={icon} size={size} color={color} />
    </Tappable>
);

const styles = StyleSheet.create({
    centred: { alignItems: "center", justifyContent: "center" }
});

export default IconButton;
