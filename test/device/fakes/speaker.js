import { IS_ANDROID, after } from "./native";

const MODE_CHANGE_MS = 30;

/** expo-audio's player, on a phone set to silent. `heard` says how each sound came out. */
export const fakeSpeaker = (session) => {
    const heard = [];
    let audioMode = {};

    const setAudioModeAsync = async (mode) => {
        await after(MODE_CHANGE_MS);
        audioMode = mode;
        session.category = mode.playsInSilentMode ? "playback" : "ambient";
        if (!mode.playsInSilentMode) session.mode = "default";
    };

    const outcome = () => {
        const { playsInSilentMode = IS_ANDROID, interruptionMode } = audioMode;
        if (session.category === "record" || !playsInSilentMode) return "silent";
        if (session.mode === "measurement") return "faint";
        return interruptionMode === "mixWithOthers" ? "clear" : "stopped the music";
    };

    class AudioPlayer {
        finished = false;
        async seekTo(seconds) {
            this.finished = seconds > 0;
        }
        play() {
            heard.push(this.finished ? "silent" : outcome());
            this.finished = true;
        }
    }

    return { AudioPlayer, setAudioModeAsync, heard };
};
