import StatCard from "@/components/Common/StatCard";
import { useReadout, useSpoken } from "@/hooks/useFeed";
import { formatAngle } from "@/utils/format";

import { formatSlope, spokenAngle } from "./words";

const AxisCard = ({ axis, readings }) => {
    const degrees = useReadout(readings, (reading) => reading?.[axis]);
    const spoken = useSpoken(readings, (reading) => spokenAngle(reading?.[axis]));
    const figures = degrees !== undefined && {
        value: formatAngle(degrees),
        aside: formatSlope(degrees)
    };

    return <StatCard label={axis.toUpperCase()} spoken={spoken} {...figures} />;
};

export default AxisCard;
