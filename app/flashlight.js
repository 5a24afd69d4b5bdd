import Flashlight from "@/components/Flashlight/Flashlight";
import Tool from "@/components/Shell/Tool";
import { toolById } from "@/tools";

const FlashlightRoute = () => (
    <Tool tool={toolById("flashlight")}>
        <Flashlight />
    </Tool>
);

export default FlashlightRoute;
