import LabelledSlider from "@/components/Common/LabelledSlider";
import { useSetting } from "@/hooks/useSetting";
import { STROBE_HZ } from "@/utils/limits";

const StrobeControls = ({ strobeHz }) => {
    const [savedHz, saveHz] = useSetting("strobeHz");

    return (
        <LabelledSlider
            label="Frequency"
            value={savedHz}
            range={STROBE_HZ}
            step={1}
            format={(hz) => `${hz} Hz`}
            onSlide={strobeHz.publish}
            onSettle={saveHz}
        />
    );
};

export default StrobeControls;
