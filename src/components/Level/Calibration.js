import Button from "@/components/Common/Button";
import Dialog from "@/components/Common/Dialog";
import ListRow from "@/components/Common/ListRow";
import Row from "@/components/Common/Row";
import Text from "@/components/Common/Text";
import TextButton from "@/components/Common/TextButton";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useLevelCalibration } from "@/hooks/useLevelCalibration";
import { colors } from "@/theme";
import { formatAngle } from "@/utils/format";

import HalfTurnPicture from "./HalfTurnPicture";
import { SIDE_WORDS } from "./words";

const STEPS = {
    before: {
        title: "Calibrate: step 1 of 2",
        text: "Rest the phone on a firm surface, flat or on an edge. The surface needn’t be level."
    },
    after: {
        title: "Calibrate: step 2 of 2",
        text: "Turn the phone half round on the same spot, with the same side down."
    }
};

const PROBLEMS = {
    moving: "The phone was moving. Let it rest, and measure again.",
    otherSide: "The phone was on a different side the second time. Start again.",
    notTurned: "The phone doesn’t seem to have been turned. Start again."
};

const correctionOf = ({ rollDeg, pitchDeg }) =>
    formatAngle(Math.hypot(rollDeg, pitchDeg));

const Calibration = ({ onClose }) => {
    const { step, side, problem, isMeasuring, saved, measure, reset } =
        useLevelCalibration();
    useAnnouncement(PROBLEMS[problem]);
    const corrections = Object.entries(saved).map(
        ([savedSide, offset]) => `${correctionOf(offset)} ${SIDE_WORDS[savedSide]}`
    );

    if (step === "done") {
        const text = `Readings ${SIDE_WORDS[side]} are now corrected by ${correctionOf(saved[side])}.`;
        return (
            <Dialog title="Calibrated" text={text} onClose={onClose}>
                <Button primary label="Done" onPress={onClose} />
            </Dialog>
        );
    }

    return (
        <Dialog {...STEPS[step]} onClose={onClose}>
            <HalfTurnPicture isTurned={step === "after"} />
            {problem && (
                <Text role="alert" color={colors.poor}>
                    {PROBLEMS[problem]}
                </Text>
            )}
            {step === "before" && corrections.length > 0 && (
                <ListRow title="Saved corrections" detail={corrections.join("\n")}>
                    <TextButton label="Reset" onPress={reset} />
                </ListRow>
            )}
            <Row>
                <Button label="Cancel" onPress={onClose} />
                <Button
                    wide
                    primary
                    label={isMeasuring ? "Keep still…" : "Measure"}
                    disabled={isMeasuring}
                    onPress={measure}
                />
            </Row>
        </Dialog>
    );
};

export default Calibration;
