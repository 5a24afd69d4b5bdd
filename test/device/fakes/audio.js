import { fakeMicrophone } from "./microphone";
import { fakeSpeaker } from "./speaker";

export const fakeAudio = (permissions) => {
    const session = { active: false, category: "soloAmbient", mode: "default" };
    const { AudioStream, ...microphone } = fakeMicrophone(session);
    const { heard, ...speaker } = fakeSpeaker(session);
    const AudioRecorder = jest.fn();

    return {
        ...microphone,
        heard,
        AudioRecorder,
        modules: {
            ExpoAudio: {
                ...speaker,
                AudioStream,
                AudioRecorder,
                getRecordingPermissionsAsync: () => permissions.get("microphone"),
                requestRecordingPermissionsAsync: () => permissions.ask("microphone")
            }
        }
    };
};
