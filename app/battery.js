import Battery from "@/components/Battery/Battery";
import Tool from "@/components/Shell/Tool";
import { toolById } from "@/tools";

const BatteryRoute = () => (
    <Tool tool={toolById("battery")}>
        <Battery />
    </Tool>
);

export default BatteryRoute;
