import { useCallback, useState } from "react";

import { useDevice } from "@/hooks/useDevice";
import { useWhileLive } from "@/hooks/useLifecycle";
import { TORCH_MODES } from "@/utils/torchModes";

/** The one owner of the torch. A flash renders this leaf and nothing else. */
const Led = ({ mode, signals, onFail }) => {
    const { camera, microphone } = useDevice();
    const [isReady, setReady] = useState(false);
    const [isLit, setLit] = useState(false);

    const play = useCallback(
        () =>
            TORCH_MODES[mode]({
                ...signals,
                microphone,
                onLight: setLit,
                onRise: (db) => signals.riseDb.set(db),
                onDeaf: () => onFail("microphone")
            }),
        [mode, signals, microphone, onFail]
    );
    // A pattern that began before the camera had opened would lose its first flashes.
    useWhileLive(play, isReady);

    return (
        <camera.Torch
            on={isLit}
            onReady={() => setReady(true)}
            onError={() => onFail("camera")}
        />
    );
};

export default Led;
