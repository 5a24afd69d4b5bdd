import Button from "@/components/Common/Button";
import Dialog from "@/components/Common/Dialog";
import Figure from "@/components/Common/Figure";
import LabelledSlider from "@/components/Common/LabelledSlider";
import Row from "@/components/Common/Row";
import { useReadout } from "@/hooks/useFeed";
import { useSetting } from "@/hooks/useSetting";
import { formatNumber } from "@/utils/format";
import { SOUND_TRIM_DB } from "@/utils/limits";

const formatTrim = (db) => `${db > 0 ? "+" : ""}${formatNumber(db)} dB`;

const TrimDialog = ({ readings, onSlide, onClose }) => {
    const [trimDb, saveTrimDb] = useSetting("soundTrimDb");
    const db = useReadout(readings, (reading) => reading.db && Math.round(reading.db));

    const reset = () => {
        onSlide(0);
        saveTrimDb(0);
    };

    return (
        <Dialog
            title="Calibrate"
            text="Microphones differ. Hold the phone beside a meter that you trust, and slide until the two agree."
            onClose={onClose}
        >
            <Figure centred variant="figure" value={db} unit="dB" />
            <LabelledSlider
                label="Trim"
                value={trimDb}
                range={SOUND_TRIM_DB}
                step={1}
                format={formatTrim}
                onSlide={onSlide}
                onSettle={saveTrimDb}
            />
            <Row>
                <Button wide label="Reset" onPress={reset} />
                <Button wide primary label="Done" onPress={onClose} />
            </Row>
        </Dialog>
    );
};

export default TrimDialog;
