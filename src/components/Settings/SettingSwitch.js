import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import ListRow from "@/components/Common/ListRow";
import Tappable from "@/components/Common/Tappable";
import { useSetting } from "@/hooks/useSetting";
import { colors } from "@/theme";

/** An on-or-off setting. The whole row is the switch. */
const SettingSwitch = ({ name, icon, title }) => {
    const [isOn, setOn] = useSetting(name);
    const slid = useAnimatedStyle(() => ({
        transform: [{ translateX: withTiming(isOn ? 20 : 0, { duration: 150 }) }]
    }));

    return (
        <Tappable role="switch" label={title} checked={isOn} onPress={() => setOn(!isOn)}>
            <ListRow icon={icon} title={title}>
                <View style={[styles.track, isOn && styles.trackOn]}>
                    <Animated.View style={[styles.thumb, isOn && styles.thumbOn, slid]} />
                </View>
            </ListRow>
        </Tappable>
    );
};

const styles = StyleSheet.create({
    track: { width: 50, padding: 3, borderRadius: 15, backgroundColor: colors.line },
    trackOn: { backgroundColor: colors.brand },
    thumb: { width: 24, height: 24, borderRadius: 12, backgroundColor: colors.muted },
    thumbOn: { backgroundColor: colors.background }
});

export default SettingSwitch;
