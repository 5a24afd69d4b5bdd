import * as Audio from "expo-audio";
import { Camera } from "expo-camera";
import * as Location from "expo-location";
import { DeviceMotion } from "expo-sensors";
import { Linking, Platform } from "react-native";

import { bestEffort, createQueue } from "./support/promises";

const SYSTEM = {
    camera: {
        get: Camera.getCameraPermissionsAsync,
        ask: Camera.requestCameraPermissionsAsync
    },
    microphone: {
        get: Audio.getRecordingPermissionsAsync,
        ask: Audio.requestRecordingPermissionsAsync
    },
    location: {
        get: Location.getForegroundPermissionsAsync,
        ask: Location.requestForegroundPermissionsAsync
    },
    // The iOS barometer needs Motion & Fitness, though its own calls always say granted.
    ...(Platform.OS === "ios" && {
        motion: {
            get: () => DeviceMotion.getPermissionsAsync(),
            ask: () => DeviceMotion.requestPermissionsAsync()
        }
    })
};

const openPrompts = new Map();
const justRefused = new Set();
let visitedSettings = false;

// Once asked, Android says "denied" for all that is not granted: an expired "Only this
// time" and "Ask every time" too. Its `canAskAgain` dates from the last prompt, so a visit
// to the system's settings may have outdated it.
const isWorthAsking = (name, { canAskAgain }) =>
    Platform.OS === "android" &&
    !justRefused.has(name) &&
    (canAskAgain || visitedSettings);

const read = async (name) => {
    if (!SYSTEM[name]) return "granted";
    // Android returns to the app before it delivers the prompt's answer.
    if (openPrompts.has(name)) return openPrompts.get(name);
    const response = await bestEffort(SYSTEM[name].get());
    if (response?.status === "granted") return "granted";
    return !response || isWorthAsking(name, response) ? "undetermined" : response.status;
};

// Android pauses the app for any request, even a needless one, and that stops the tools.
const askUnlessGranted = async ({ get, ask }) => {
    const response = await get();
    return response.status === "granted" ? response : ask();
};

// One prompt at a time: on iOS the altimeter needs two permissions at once.
const inTurn = createQueue();

const prompt = async (name) => {
    const response = await bestEffort(inTurn(() => askUnlessGranted(SYSTEM[name])));
    openPrompts.delete(name);
    if (response?.status === "granted") {
        justRefused.delete(name);
        return "granted";
    }
    justRefused.add(name);
    return "denied";
};

const request = async (name) => {
    if (!SYSTEM[name]) return "granted";
    if (!openPrompts.has(name)) openPrompts.set(name, prompt(name));
    return openPrompts.get(name);
};

const openSettings = () => {
    visitedSettings = true;
    justRefused.clear();
    bestEffort(Linking.openSettings());
};

const permissions = { names: Object.keys(SYSTEM), read, request, openSettings };

export default permissions;
