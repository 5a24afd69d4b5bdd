import Level from "@/components/Level/Level";
import Tool from "@/components/Shell/Tool";
import { toolById } from "@/tools";

const LevelRoute = () => (
    <Tool tool={toolById("level")}>
        <Level />
    </Tool>
);

export default LevelRoute;
