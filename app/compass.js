import Compass from "@/components/Compass/Compass";
import Tool from "@/components/Shell/Tool";
import { toolById } from "@/tools";

const CompassRoute = () => (
    <Tool tool={toolById("compass")}>
        <Compass />
    </Tool>
);

export default CompassRoute;
