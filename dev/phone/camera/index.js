import HighContrast from "@/device/camera/HighContrast.js";

import { has } from "../state.js";
import Frame from "./Frame.js";
import Preview from "./Preview.js";
import Torch from "./Torch.js";

const camera = {
    isAvailable: async () => has("camera"),
    Frame,
    HighContrast,
    Preview,
    Torch
};

export default camera;
