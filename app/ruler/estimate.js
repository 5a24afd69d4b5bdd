import TiltEstimate from "@/components/Ruler/TiltEstimate";
import Tool from "@/components/Shell/Tool";
import { TILT_ESTIMATE } from "@/tools";

const TiltEstimateRoute = () => (
    <Tool tool={TILT_ESTIMATE}>
        <TiltEstimate />
    </Tool>
);

export default TiltEstimateRoute;
