import ReactionTimer from "@/components/Reaction/ReactionTimer";
import Tool from "@/components/Shell/Tool";
import { toolById } from "@/tools";

const ReactionTimerRoute = () => (
    <Tool tool={toolById("reaction")}>
        <ReactionTimer />
    </Tool>
);

export default ReactionTimerRoute;
