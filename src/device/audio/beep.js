import { createAudioPlayer, setAudioModeAsync } from "expo-audio";

import beepFile from "../../../assets/beep.wav";

// Without this, each beep would pause the user's music.
const MIXING = { interruptionMode: "mixWithOthers" };

let player = null;
let inPlaybackMode = false;

/** The microphone leaves iOS's shared audio session in a mode that plays nothing. */
export const forgetPlaybackMode = () => {
    inPlaybackMode = false;
};

export const playBeep = async () => {
    if (!inPlaybackMode) {
        // Only the first of these ends the microphone's quiet "measurement" mode.
        await setAudioModeAsync({ ...MIXING, playsInSilentMode: false });
        await setAudioModeAsync({ ...MIXING, playsInSilentMode: true });
        inPlaybackMode = true;
    }
    // iOS would otherwise end the session after the beep, even under a live microphone.
    player ??= createAudioPlayer(beepFile, { keepAudioSessionActive: true });
    await player.seekTo(0);
    player.play();
};
