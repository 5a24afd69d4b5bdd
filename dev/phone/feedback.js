import browserFeedback from "@/device/feedback.web.js";

import { addToLog } from "./activity.js";

const feedback = {
    beep: () => {
        addToLog("beep");
        browserFeedback.beep();
    },
    haptic: (kind) => addToLog("haptic", kind)
};

export default feedback;
