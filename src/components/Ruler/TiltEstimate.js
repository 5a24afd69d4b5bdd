import { StyleSheet } from "react-native";

import Button from "@/components/Common/Button";
import CameraNotice from "@/components/Common/CameraNotice";
import Picture from "@/components/Common/Picture";
import Row from "@/components/Common/Row";
import Screen from "@/components/Common/Screen";
import Segments from "@/components/Common/Segments";
import { useCamera } from "@/hooks/useCamera";
import { useDevice } from "@/hooks/useDevice";
import { useSetting } from "@/hooks/useSetting";
import { useTiltRuler } from "@/hooks/useTiltRuler";

import AimArea from "./AimArea";
import GapReadout from "./GapReadout";
import HeightCard from "./HeightCard";
import Marks from "./Marks";

const UNITS = { cm: "cm", m: "m" };

const TiltEstimate = () => {
    const { Preview } = useDevice().camera;
    const camera = useCamera();
    const [heightM] = useSetting("rulerHeightM");
    const [unit, setUnit] = useSetting("rulerUnit");
    const ruler = useTiltRuler(heightM, !camera.isBlocked);

    if (camera.isBlocked) {
        return (
            <Screen>
                <CameraNotice
                    camera={camera}
                    reason="Tenfold needs it so that you can aim at the two points. No picture is saved, and nothing leaves your phone."
                />
            </Screen>
        );
    }

    const picture = (
        <Picture top={280} bottom={200}>
            {camera.isOpen && <Preview {...camera.events} />}
            <Marks places={ruler.places} />
        </Picture>
    );

    return (
        <Screen backdrop={picture}>
            <GapReadout gap={ruler.gap} unit={unit} isHalfDone={ruler.markCount === 1} />
            <AimArea
                aiming={ruler.aiming}
                heightM={heightM}
                markCount={ruler.markCount}
                onMark={ruler.mark}
            />
            <HeightCard />
            <Row>
                <Segments
                    label="Unit"
                    options={UNITS}
                    value={unit}
                    onChange={setUnit}
                    style={styles.units}
                />
                <Button wide icon="restore" label="Reset" onPress={ruler.reset} />
            </Row>
        </Screen>
    );
};

const styles = StyleSheet.create({
    // Without a basis, Yoga sizes a parent of growing children to the full row.
    units: { flexGrow: 1, flexBasis: "40%" }
});

export default TiltEstimate;
