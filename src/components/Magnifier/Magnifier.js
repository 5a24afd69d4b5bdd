import CameraNotice from "@/components/Common/CameraNotice";
import Screen from "@/components/Common/Screen";
import { useCamera } from "@/hooks/useCamera";

import Lens from "./Lens";

const Magnifier = () => {
    const camera = useCamera();
    if (!camera.isBlocked) return <Lens camera={camera} />;

    return (
        <Screen>
            <CameraNotice
                camera={camera}
                reason="Tenfold needs it to magnify what is in front of you. No picture is saved, and nothing leaves your phone."
            />
        </Screen>
    );
};

export default Magnifier;
