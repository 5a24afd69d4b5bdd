import Tool from "@/components/Shell/Tool";
import SoundMeter from "@/components/Sound/SoundMeter";
import { toolById } from "@/tools";

const SoundMeterRoute = () => (
    <Tool tool={toolById("sound")}>
        <SoundMeter />
    </Tool>
);

export default SoundMeterRoute;
