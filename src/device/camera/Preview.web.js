import { useEffect, useImperativeHandle, useRef } from "react";

import { closeStream } from "../support/browserMedia";
import { bestEffort } from "../support/promises";
import { COVER } from "./browserCover";
import { useCameraStatus } from "./useCameraStatus";

const openCamera = async (torchOnly) =>
    navigator.mediaDevices.getUserMedia({
        video: { facingMode: "environment", width: torchOnly ? 640 : 1920 }
    });

const trackOf = (video) => video.srcObject.getVideoTracks()[0];
const hasTorch = (track) => Boolean(track.getCapabilities?.().torch);

// Not expo-camera's web view, which leaves the camera open if unmounted while starting.
const Preview = ({ ref, torch = false, torchOnly = false, onReady, onError }) => {
    const videoRef = useRef(null);
    const [status, setStatus] = useCameraStatus({ onReady, onError });
    const ready = status === "ready";
    const failed = status === "failed";

    useEffect(() => {
        if (failed) return;
        const video = videoRef.current;
        let closed = false;
        const fail = () => closed || setStatus("failed");
        const show = async (stream) => {
            if (closed) return;
            video.srcObject = stream;
            trackOf(video).onended = fail;
            await video.play();
            setStatus(torchOnly && !hasTorch(trackOf(video)) ? "failed" : "ready");
        };
        const opening = openCamera(torchOnly);
        opening.then(show).catch(fail);
        return () => {
            closed = true;
            bestEffort(opening.then(closeStream));
        };
    }, [failed, torchOnly, setStatus]);

    useEffect(() => {
        if (!ready) return;
        const track = trackOf(videoRef.current);
        if (hasTorch(track))
            bestEffort(track.applyConstraints({ advanced: [{ torch }] }));
    }, [ready, torch]);

    useImperativeHandle(ref, () => ({
        capture: async () => {
            const bitmap = await createImageBitmap(videoRef.current);
            return { bitmap, release: () => bitmap.close() };
        }
    }));

    return <video ref={videoRef} aria-hidden muted playsInline style={COVER} />;
};

export default Preview;
