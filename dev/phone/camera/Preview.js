import { useImperativeHandle } from "react";

import { markRunning } from "../activity.js";
import { attitudeAt } from "../hand.js";
import Scene from "../scene/Scene.js";
import { useCamera } from "./useCamera.js";

const Preview = ({ ref, torch = false, onReady, onError }) => {
    const ready = useCamera({ torch, onReady, onError });

    useImperativeHandle(ref, () => ({
        capture: async () => {
            if (!ready) throw new Error("The camera is not ready");
            return {
                attitude: attitudeAt(performance.now()),
                torch,
                release: markRunning("frame")
            };
        }
    }));

    return ready && <Scene torch={torch} />;
};

export default Preview;
