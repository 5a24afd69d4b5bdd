import { SOS, strobe } from "./lightPatterns.js";
import { followMusic } from "./musicSync.js";
import { playPattern } from "./patternPlayer.js";

/**
 * How each mode drives the torch. Each returns the function that stops it and leaves the
 * torch dark. `strobeHz` and `sensitivity` are feeds from the sliders, and `sosMark` is a
 * feed to the screen.
 */
export const TORCH_MODES = {
    torch: ({ onLight }) => {
        onLight(true);
        return () => onLight(false);
    },

    strobe: ({ onLight, strobeHz }) => {
        const player = playPattern(strobe(strobeHz.latest()), (isLit) => onLight(isLit));
        const stopTuning = strobeHz.subscribe(() =>
            player.retime(strobe(strobeHz.latest()))
        );
        return () => {
            stopTuning();
            player.stop();
        };
    },

    sos: ({ onLight, sosMark }) => {
        const player = playPattern(SOS, (isLit, mark) => {
            onLight(isLit);
            if (isLit) sosMark.publish(mark);
        });
        return () => {
            player.stop();
            sosMark.publish(null);
        };
    },

    music: ({ onLight, sensitivity, microphone, onRise, onDeaf }) => {
        const music = followMusic({
            sensitivity: sensitivity.latest(),
            onLight,
            onLevel: ({ riseDb }) => onRise(riseDb)
        });
        const stopTuning = sensitivity.subscribe(() =>
            music.setSensitivity(sensitivity.latest())
        );
        const stopListening = microphone.listen({
            onBuffer: music.hear,
            onError: onDeaf
        });
        return () => {
            stopListening();
            stopTuning();
            music.stop();
            onRise(0);
        };
    }
};
