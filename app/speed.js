import Tool from "@/components/Shell/Tool";
import NetworkSpeed from "@/components/Speed/NetworkSpeed";
import { toolById } from "@/tools";

const NetworkSpeedRoute = () => (
    <Tool tool={toolById("speed")}>
        <NetworkSpeed />
    </Tool>
);

export default NetworkSpeedRoute;
