import Magnifier from "@/components/Magnifier/Magnifier";
import Tool from "@/components/Shell/Tool";
import { toolById } from "@/tools";

const MagnifierRoute = () => (
    <Tool tool={toolById("magnifier")}>
        <Magnifier />
    </Tool>
);

export default MagnifierRoute;
