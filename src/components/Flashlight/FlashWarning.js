import Confirm from "@/components/Common/Confirm";
import { useSetting } from "@/hooks/useSetting";

const FlashWarning = ({ onAccept, onClose }) => {
    const [, setSeen] = useSetting("flashWarningSeen");

    return (
        <Confirm
            title="Flashing light"
            text="Fast flashes can cause seizures in people with photosensitive epilepsy. Point the light away from faces, and stop if anyone feels unwell."
            action="Continue"
            onConfirm={() => {
                setSeen(true);
                onAccept();
            }}
            onClose={onClose}
        />
    );
};

export default FlashWarning;
