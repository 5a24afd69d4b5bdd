import { useState } from "react";
import { StyleSheet } from "react-native";

import Button from "@/components/Common/Button";
import CameraNotice from "@/components/Common/CameraNotice";
import Card from "@/components/Common/Card";
import Icon from "@/components/Common/Icon";
import Picture from "@/components/Common/Picture";
import Row from "@/components/Common/Row";
import Screen from "@/components/Common/Screen";
import Stage from "@/components/Common/Stage";
import { useCamera } from "@/hooks/useCamera";
import { useDevice } from "@/hooks/useDevice";
import { useReadout } from "@/hooks/useFeed";
import { useHardware } from "@/hooks/useHardware";
import { useHeading } from "@/hooks/useHeading";

import BearingAdvice from "./BearingAdvice";
import Dial from "./Dial";
import HeadingReadout from "./HeadingReadout";
import Tape from "./Tape";

const Compass = () => {
    const { Preview } = useDevice().camera;
    const hardware = useHardware();
    const [wantsAr, setWantsAr] = useState(false);
    const camera = useCamera(wantsAr);
    const isAr = wantsAr && !camera.isBlocked;
    const { headingDeg, readings } = useHeading(isAr ? "camera" : "dial");
    const hasHeading = useReadout(readings, ({ deg }) => deg !== null);
    const [bearingDeg, setBearingDeg] = useState(null);
    const isHolding = bearingDeg !== null;
    const instrument = { headingDeg, bearingDeg, hasHeading };

    const advice = <BearingAdvice readings={readings} bearingDeg={bearingDeg} />;
    const view = isAr && (
        <Picture top={230} bottom={330}>
            {camera.isOpen && <Preview {...camera.events} />}
            <Icon name="crosshairs" size={48} />
        </Picture>
    );

    return (
        <Screen backdrop={view}>
            {isAr ? (
                <Stage style={styles.stage}>
                    <Tape {...instrument} />
                    {advice}
                    <Stage />
                    <HeadingReadout isOverPicture readings={readings} />
                </Stage>
            ) : (
                <Stage style={styles.stage}>
                    <HeadingReadout readings={readings} />
                    <Dial {...instrument} />
                    {advice}
                </Stage>
            )}
            {wantsAr && camera.isBlocked && (
                <Card style={styles.note}>
                    <CameraNotice
                        compact
                        camera={camera}
                        reason="The AR view shows your heading over the camera’s picture. The dial works without it."
                    />
                </Card>
            )}
            <Row>
                <Button
                    wide
                    icon={isHolding ? "lock-open-variant-outline" : "lock-outline"}
                    label={isHolding ? "Release bearing" : "Hold bearing"}
                    disabled={!isHolding && !hasHeading}
                    onPress={() =>
                        setBearingDeg(isHolding ? null : readings.latest().deg)
                    }
                />
                {hardware.camera && (
                    <Button
                        icon={isAr ? "camera" : "camera-outline"}
                        label="AR"
                        checked={isAr}
                        onPress={() => setWantsAr(!wantsAr)}
                    />
                )}
            </Row>
        </Screen>
    );
};

const styles = StyleSheet.create({
    stage: { gap: 4 },
    note: { paddingTop: 4 }
});

export default Compass;
