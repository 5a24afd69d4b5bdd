import { useEffect, useEffectEvent, useReducer } from "react";

// Android drops the errors of a camera that is busy or disabled, and just never opens.
const READY_TIMEOUT_MS = 6000;

// iOS says ready even after an error, and Android says it again at every reopening.
const nextStatus = (status, event) => (status === "failed" ? status : event);

/**
 * Turns a camera's events into at most one `onReady` and one `onError` per mount.
 *
 * @returns "starting", "ready" or "failed", and a function to call with the last two
 */
export const useCameraStatus = ({ onReady, onError }) => {
    const [status, setStatus] = useReducer(nextStatus, "starting");
    const announce = useEffectEvent(() => (status === "ready" ? onReady : onError)?.());

    useEffect(() => {
        if (status !== "starting") {
            announce();
            return;
        }
        const timer = setTimeout(() => setStatus("failed"), READY_TIMEOUT_MS);
        return () => clearTimeout(timer);
    }, [status]);

    return [status, setStatus];
};
