import Altimeter from "@/components/Altimeter/Altimeter";
import Tool from "@/components/Shell/Tool";
import { toolById } from "@/tools";

const AltimeterRoute = () => (
    <Tool tool={toolById("altimeter")}>
        <Altimeter />
    </Tool>
);

export default AltimeterRoute;
