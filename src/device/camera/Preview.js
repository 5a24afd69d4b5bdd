import { CameraView } from "expo-camera";
import { useImperativeHandle, useRef } from "react";
import { Platform, StyleSheet, View } from "react-native";

import { captureFrame } from "./captureFrame";
import { useCameraStatus } from "./useCameraStatus";
import { usePauseInBackground } from "./usePauseInBackground";

// Android defaults to the sensor's largest picture, which can be too big to draw.
const STILL_SIZE = Platform.select({ android: "4032x3024" });
const UNSEEN_SIZE = "640x480";

/** The back camera's live picture. `torchOnly` says that nobody will look at it. */
const Preview = ({ ref, torch = false, torchOnly = false, onReady, onError }) => {
    const camera = useRef(null);
    const heldAs = useRef("portrait");
    const [status, setStatus] = useCameraStatus({ onReady, onError });
    const ready = status === "ready";
    usePauseInBackground(camera);

    useImperativeHandle(ref, () => ({
        capture: async () => {
            if (!ready) throw new Error("The camera is not ready");
            return captureFrame(camera.current, heldAs.current);
        }
    }));

    // Left mounted, a camera that was only slow or busy would open later, unused.
    if (status === "failed") return null;

    return (
        // If this view were flattened, a style above could move the camera, which ends it.
        <View collapsable={false} style={StyleSheet.absoluteFill}>
            <CameraView
                ref={camera}
                style={StyleSheet.absoluteFill}
                animateShutter={false}
                // iOS forgets a torch that was set before its session started.
                enableTorch={ready && torch}
                pictureSize={torchOnly ? UNSEEN_SIZE : STILL_SIZE}
                // iOS turns its stills either way, but only with this does it say how.
                responsiveOrientationWhenOrientationLocked={!torchOnly}
                onResponsiveOrientationChanged={({ orientation }) => {
                    heldAs.current = orientation;
                }}
                onCameraReady={() => setStatus("ready")}
                onMountError={() => setStatus("failed")}
            />
        </View>
    );
};

export default Preview;
