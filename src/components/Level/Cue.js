import Badge from "@/components/Common/Badge";
import { useReadout } from "@/hooks/useFeed";
import { colors } from "@/theme";
import { sideToRaise } from "@/utils/level";
import { isEdge } from "@/utils/levelSides";

import { SIDE_WORDS } from "./words";

const cueOf = (reading) => reading && (reading.isLevel ? "level" : sideToRaise(reading));

/** Says "Level", or what to do to get there. */
const Cue = ({ side, readings }) => {
    const cue = useReadout(readings, cueOf);

    if (cue === "level") return <Badge icon="check" label="Level" color={colors.good} />;
    if (cue) return <Badge icon="arrow-up" label={`Raise the ${cue} side`} />;
    return <Badge label={isEdge(side) && `Stand the phone ${SIDE_WORDS[side]}`} />;
};

export default Cue;
