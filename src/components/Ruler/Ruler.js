import { StyleSheet } from "react-native";

import Button from "@/components/Common/Button";
import Card from "@/components/Common/Card";
import Message from "@/components/Common/Message";
import Screen from "@/components/Common/Screen";
import Text from "@/components/Common/Text";
import { useHardware } from "@/hooks/useHardware";
import { useOpenScreen } from "@/hooks/useOpenScreen";
import { ToolContext } from "@/hooks/useTool";
import { TILT_ESTIMATE, toolById } from "@/tools";

import AimPicture from "./AimPicture";

/** Says why there is no AR ruler, and offers the estimate where that can work. */
const Ruler = () => {
    const canEstimate = TILT_ESTIMATE.worksWith(useHardware());
    const open = useOpenScreen();

    return (
        <ToolContext value={toolById("ruler")}>
            <Screen>
                <Message
                    icon="cube-scan"
                    title="AR measuring isn’t available"
                    text="It needs plane detection, which this version of Tenfold doesn’t include."
                />
                {canEstimate && (
                    <>
                        <Card style={styles.offer}>
                            <AimPicture />
                            <Text variant="heading">You can still estimate a gap</Text>
                            <Text muted>
                                Aim at two points on a floor or table. Tenfold works it
                                out from the phone’s tilt and height.
                            </Text>
                        </Card>
                        <Button
                            primary
                            icon="angle-acute"
                            label={TILT_ESTIMATE.name}
                            onPress={() => open("/ruler/estimate")}
                        />
                    </>
                )}
            </Screen>
        </ToolContext>
    );
};

const styles = StyleSheet.create({
    offer: { gap: 4 }
});

export default Ruler;
