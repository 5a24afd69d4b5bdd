import { useState } from "react";
import { useDispatch, useSelector } from "react-redux";

import Button from "@/components/Common/Button";
import Glow from "@/components/Common/Glow";
import IconButton from "@/components/Common/IconButton";
import Row from "@/components/Common/Row";
import Screen from "@/components/Common/Screen";
import { useReadout } from "@/hooks/useFeed";
import { useLevel } from "@/hooks/useLevel";
import { useSetting } from "@/hooks/useSetting";
import { referenceLocked } from "@/state/levelReferenceSlice";
import { colors, tints } from "@/theme";
import { isEdge } from "@/utils/levelSides";

import Calibration from "./Calibration";
import EdgeLevel from "./EdgeLevel";
import FlatLevel from "./FlatLevel";
import ReferenceCard from "./ReferenceCard";

const Level = () => {
    const dispatch = useDispatch();
    const reference = useSelector((state) => state.levelReference);
    const [soundOn, setSoundOn] = useSetting("soundOn");
    const [isHeld, setHeld] = useState(false);
    const [isCalibrating, setCalibrating] = useState(false);
    const { bubble, readings } = useLevel({ reference, isHeld, isPaused: isCalibrating });

    const readSide = useReadout(readings, (reading) => reading?.side);
    const side = reference?.side ?? readSide ?? "flat";
    const isLevel = useReadout(readings, (reading) => reading?.isLevel);
    const color = isLevel ? colors.good : tints.level;
    const Instrument = isEdge(side) ? EdgeLevel : FlatLevel;

    const lock = () =>
        dispatch(referenceLocked({ side: readSide, ...readings.latest().tilt }));

    const actions = (
        <>
            <IconButton
                icon="tune-variant"
                label="Calibrate"
                onPress={() => setCalibrating(true)}
            />
            <IconButton
                role="switch"
                icon={soundOn ? "volume-high" : "volume-off"}
                label="Sound"
                checked={soundOn}
                onPress={() => setSoundOn(!soundOn)}
            />
        </>
    );

    return (
        <Screen
            actions={actions}
            backdrop={<Glow color={color} />}
            overlay={
                isCalibrating && <Calibration onClose={() => setCalibrating(false)} />
            }
        >
            <Instrument side={side} readings={readings} bubble={bubble} color={color} />
            <ReferenceCard reference={reference} side={side} />
            <Row>
                <Button
                    wide
                    primary
                    icon="lock-outline"
                    label="Lock reference"
                    disabled={!readSide}
                    onPress={lock}
                />
                <Button
                    icon="pause"
                    label="Hold"
                    checked={isHeld}
                    onPress={() => setHeld(!isHeld)}
                />
            </Row>
        </Screen>
    );
};

export default Level;
