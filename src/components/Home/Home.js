import { StyleSheet, View } from "react-native";

import Column from "@/components/Common/Column";
import IconButton from "@/components/Common/IconButton";
import Screen from "@/components/Common/Screen";
import Text from "@/components/Common/Text";
import { useHardware } from "@/hooks/useHardware";
import { useOpenScreen } from "@/hooks/useOpenScreen";
import { sizes } from "@/theme";
import { TOOLS } from "@/tools";

import Tile from "./Tile";

const Home = () => {
    const hardware = useHardware();
    const open = useOpenScreen();

    const header = (
        <Column style={styles.header}>
            <View style={styles.name}>
                <Text role="heading" aria-level={1} variant="brand">
                    Tenfold
                </Text>
                <Text muted variant="caption">
                    Free. No ads. No account.
                </Text>
            </View>
            <IconButton
                icon="cog-outline"
                size={26}
                label="Settings"
                onPress={() => open("/settings")}
            />
        </Column>
    );

    return (
        <Screen header={header} backdrop={<View />}>
            <View style={styles.grid}>
                {TOOLS.map((tool) => (
                    <Tile
                        key={tool.id}
                        tool={tool}
                        isGreyed={tool.worksWith(hardware) === false}
                        onPress={() => open(`/${tool.id}`)}
                    />
                ))}
            </View>
        </Screen>
    );
};

const styles = StyleSheet.create({
    header: {
        flexDirection: "row",
        alignItems: "center",
        paddingRight: 10,
        paddingVertical: sizes.padding
    },
    name: { flex: 1 },
    grid: {
        flexGrow: 1,
        flexDirection: "row",
        flexWrap: "wrap",
        alignContent: "stretch",
        gap: sizes.gap
    }
});

export default Home;
