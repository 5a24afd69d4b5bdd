import { StyleSheet, View } from "react-native";

import { useSetting } from "@/hooks/useSetting";

import { SCREEN_LIGHTS } from "./modes";

const ScreenLight = () => {
    const [light] = useSetting("screenTorchColor");
    const backgroundColor = SCREEN_LIGHTS[light].color;
    return <View style={[StyleSheet.absoluteFill, { backgroundColor }]} />;
};

export default ScreenLight;
