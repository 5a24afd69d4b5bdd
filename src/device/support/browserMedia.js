import { bestEffort } from "./promises";

/** Whether the browser has a "videoinput" or an "audioinput". Never prompts. */
export const hasMediaDevice = async (kind) => {
    // Pages served over plain HTTP have no media devices.
    if (!navigator.mediaDevices) return false;
    const devices = await bestEffort(navigator.mediaDevices.enumerateDevices());
    return devices?.some((device) => device.kind === kind) ?? false;
};

export const closeStream = (stream) =>
    stream?.getTracks().forEach((track) => track.stop());
