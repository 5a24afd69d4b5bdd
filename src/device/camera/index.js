import { Platform } from "react-native";

import { hasMediaDevice } from "../support/browserMedia";
import Frame from "./Frame";
import HighContrast from "./HighContrast";
import Preview from "./Preview";
import Torch from "./Torch";

const camera = {
    // A phone cannot be asked. One with no camera ends in the preview's `onError`.
    isAvailable: async () => Platform.OS !== "web" || hasMediaDevice("videoinput"),
    Frame,
    HighContrast,
    Preview,
    Torch
};

export default camera;
