import { StyleSheet, View } from "react-native";

import Icon from "@/components/Common/Icon";
import Tappable from "@/components/Common/Tappable";
import Text from "@/components/Common/Text";
import { useSetting } from "@/hooks/useSetting";
import { colors } from "@/theme";

import { SCREEN_LIGHTS } from "./modes";

const ColorChoice = () => {
    const [chosen, choose] = useSetting("screenTorchColor");

    return (
        <View role="radiogroup" aria-label="Colour" style={styles.choices}>
            {Object.entries(SCREEN_LIGHTS).map(([light, { name, color, ink }]) => (
                <Tappable
                    key={light}
                    role="radio"
                    label={name}
                    checked={light === chosen}
                    onPress={() => choose(light)}
                    style={styles.choice}
                >
                    <View style={[styles.ring, light === chosen && styles.chosenRing]}>
                        <View style={[styles.swatch, { backgroundColor: color }]}>
                            {light === chosen && <Icon name="check" color={ink} />}
                        </View>
                    </View>
                    <Text variant="caption" muted={light !== chosen}>
                        {name}
                    </Text>
                </Tappable>
            ))}
        </View>
    );
};

const styles = StyleSheet.create({
    choices: { flexDirection: "row", flexWrap: "wrap" },
    choice: { flexGrow: 1, alignItems: "center", gap: 2 },
    ring: { padding: 3, borderWidth: 2, borderRadius: 29, borderColor: "transparent" },
    chosenRing: { borderColor: colors.text },
    swatch: {
        width: 48,
        height: 48,
        alignItems: "center",
        justifyContent: "center",
        borderRadius: 24
    }
});

export default ColorChoice;
