import Badge from "@/components/Common/Badge";
import { useReadout } from "@/hooks/useFeed";
import { turnOnto } from "@/utils/compass";

const adviceFor = (bearingDeg, headingDeg) => {
    if (bearingDeg === null) return null;
    const bearing = `Bearing ${bearingDeg}°`;
    if (headingDeg === null) return { label: bearing };

    const turn = turnOnto(bearingDeg, headingDeg);
    return turn
        ? {
              icon: `arrow-${turn.way}-top`,
              label: `${bearing} · turn ${turn.deg}° ${turn.way}`
          }
        : { icon: "check", label: `${bearing} · on course` };
};

const BearingAdvice = ({ readings, bearingDeg }) => {
    const headingDeg = useReadout(readings, ({ deg }) =>
        bearingDeg === null ? null : deg
    );
    return <Badge {...adviceFor(bearingDeg, headingDeg)} />;
};

export default BearingAdvice;
