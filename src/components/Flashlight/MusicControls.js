import LabelledSlider from "@/components/Common/LabelledSlider";
import { useSetting } from "@/hooks/useSetting";
import { MUSIC_SENSITIVITY } from "@/utils/limits";

import BeatMeter from "./BeatMeter";

const MusicControls = ({ sensitivity, riseDb }) => {
    const [saved, save] = useSetting("musicSensitivity");

    return (
        <>
            <BeatMeter sensitivity={sensitivity} riseDb={riseDb} />
            <LabelledSlider
                label="Sensitivity"
                value={saved}
                range={MUSIC_SENSITIVITY}
                step={0.05}
                format={(share) => `${Math.round(share * 100)}%`}
                onSlide={sensitivity.publish}
                onSettle={save}
            />
        </>
    );
};

export default MusicControls;
