import { Asset } from "expo-asset";

import beepFile from "../../assets/beep.wav";
import { bestEffort } from "./support/promises";

const VIBRATIONS_MS = { tick: [10], success: [20, 80, 20], warning: [50, 100, 50] };

// Loaded now, so that it still plays once the network has gone.
const tone = new Audio(Asset.fromModule(beepFile).uri);

const feedback = {
    beep: () => {
        tone.currentTime = 0;
        bestEffort(tone.play());
    },
    haptic: (kind) => {
        // Before the first touch, browsers refuse to vibrate and log that they did.
        if (navigator.userActivation?.hasBeenActive)
            navigator.vibrate?.(VIBRATIONS_MS[kind]);
    }
};

export default feedback;
