import { Platform } from "react-native";

import { bestEffort } from "../support/promises";

// Android never answers if the camera closes meanwhile.
const CAPTURE_TIMEOUT_MS = 5000;

const IOS_TURNS_DEG = { landscapeLeft: 90, portraitUpsideDown: 180, landscapeRight: 270 };

// Stills follow the way the phone is held, but the screen is locked to portrait.
const turnToMatchScreen = ({ width, height }, heldAs) => {
    if (Platform.OS === "ios") return IOS_TURNS_DEG[heldAs] ?? 0;
    return width > height ? 90 : 0;
};

const takeFrame = async (camera, heldAs) => {
    const picture = await camera.takePictureAsync({
        // Every other kind of result is written to a file first.
        pictureRef: true,
        shutterSound: false,
        // Has Android leave the picture as the sensor saw it, however the phone is held.
        exif: Platform.OS === "android"
    });
    return {
        picture,
        turnDeg: turnToMatchScreen(picture, heldAs),
        release: () => picture.release()
    };
};

/**
 * Takes a silent still, in memory only.
 *
 * @param camera a mounted CameraView
 * @param heldAs the orientation that it last reported, on iOS
 */
export const captureFrame = (camera, heldAs) =>
    new Promise((resolve, reject) => {
        const taking = takeFrame(camera, heldAs);
        const timer = setTimeout(() => {
            reject(new Error("The camera gave no picture"));
            bestEffort(taking.then((lateFrame) => lateFrame.release()));
        }, CAPTURE_TIMEOUT_MS);
        taking.then(resolve, reject).finally(() => clearTimeout(timer));
    });
