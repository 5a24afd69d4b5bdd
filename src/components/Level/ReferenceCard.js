import { useDispatch } from "react-redux";

import List from "@/components/Common/List";
import ListRow from "@/components/Common/ListRow";
import TextButton from "@/components/Common/TextButton";
import { useSetting } from "@/hooks/useSetting";
import { referenceCleared } from "@/state/levelReferenceSlice";
import { tints } from "@/theme";
import { formatAngle } from "@/utils/format";
import { isEdge } from "@/utils/levelSides";

import { SIDE_WORDS } from "./words";

const describe = ({ side, rollDeg, pitchDeg }) =>
    isEdge(side)
        ? `${formatAngle(Math.abs(rollDeg))} ${SIDE_WORDS[side]}`
        : `X ${formatAngle(rollDeg)}, Y ${formatAngle(pitchDeg)}`;

/** Says what zero means. It is always there, so locking a reference moves nothing. */
const ReferenceCard = ({ reference, side }) => {
    const dispatch = useDispatch();
    const [calibration] = useSetting("levelCalibration");

    return (
        <List>
            {reference ? (
                <ListRow
                    icon="lock-outline"
                    iconColor={tints.level}
                    title="From your reference"
                    detail={describe(reference)}
                >
                    <TextButton
                        label="Clear"
                        onPress={() => dispatch(referenceCleared())}
                    />
                </ListRow>
            ) : (
                <ListRow
                    icon="spirit-level"
                    title="From the horizontal"
                    detail={`${calibration[side] ? "Calibrated" : "Not calibrated"} ${SIDE_WORDS[side]}`}
                />
            )}
        </List>
    );
};

export default ReferenceCard;
