import { createAudioPlayer, setAudioModeAsync } from "expo-audio";

import beepFile from "../../../assets/beep.wav";
import { inTurn } from "./inTurn";

// Without this, each beep would pause the user's music.
const MIXING = { interruptionMode: "mixWithOthers" };

let player = null;
let inPlaybackMode = false;

/** The microphone leaves iOS's shared audio session in a mode that plays nothing. */
export const forgetPlaybackMode = () => {
    inPlaybackMode = false;
};

const enterPlaybackMode = async () => {
    if (inPlaybackMode) return;
    // Only the first of these ends the microphone's quiet "measurement" mode.
    await setAudioModeAsync({ ...MIXING, playsInSilentMode: false });
    await setAudioModeAsync({ ...MIXING, playsInSilentMode: true });
    inPlaybackMode = true;
};

export const playBeep = async () => {
    await inTurn(enterPlaybackMode);
    // A player stays at the end of its sound.
    await player?.seekTo(0);
    // iOS would otherwise end the session after the beep, even under a live microphone.
    player ??= createAudioPlayer(beepFile, { keepAudioSessionActive: true });
    player.play();
};
