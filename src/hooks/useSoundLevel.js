import { useCallback, useState } from "react";

import { createSoundMeter } from "@/utils/soundMeter";

import { useDevice } from "./useDevice";
import { useFeed } from "./useFeed";
import { useWhileLive } from "./useLifecycle";

/**
 * Measures the sound while `isListening`.
 *
 * @param trimDb a feed, so that a new trim shows at once and restarts no microphone
 */
export const useSoundLevel = (trimDb, isListening) => {
    const { microphone } = useDevice();
    const [meter] = useState(createSoundMeter);
    const [isDeaf, setDeaf] = useState(false);
    const readings = useFeed(meter.read());

    const show = useCallback(
        () => readings.publish(meter.read(trimDb.latest())),
        [readings, meter, trimDb]
    );
    useWhileLive(useCallback(() => trimDb.subscribe(show), [trimDb, show]));

    const listen = useCallback(
        () =>
            microphone.listen({
                onBuffer: (buffer) => {
                    setDeaf(false);
                    if (meter.hear(buffer)) show();
                },
                onError: () => setDeaf(true)
            }),
        [microphone, meter, show]
    );
    useWhileLive(listen, isListening);

    const resetPeak = () => {
        meter.resetPeak();
        show();
    };

    return { readings, isDeaf, resetPeak };
};
