import { useCallback, useState } from "react";

import { useDevice } from "./useDevice";
import { useHardware } from "./useHardware";
import { useScreenState, useWhileLive } from "./useLifecycle";
import { usePermission } from "./usePermission";

const NEEDS = {
    torch: ["camera"],
    strobe: ["camera"],
    sos: ["camera"],
    music: ["camera", "microphone"],
    screen: []
};

/**
 * Decides whether the light is on. Only `switchOn` can lead there: after a refusal, a
 * failure or a spell in the background, the light stays off until it is asked for again.
 *
 * @returns among others the `obstacle` to explain, if any: `{ missing }` or `{ failed }`,
 *     which name hardware, or `{ permission }`
 */
export const useFlashlight = () => {
    const { screen } = useDevice();
    const hardware = useHardware();
    // The wish is "off", "on", or "refused" once a permission has been denied.
    const [{ mode, wish, failed }, setState] = useState({ mode: "torch", wish: "off" });

    const needs = NEEDS[mode];
    const missing = needs.find((name) => hardware[name] === false);
    const wants = (name) => wish === "on" && !missing && needs.includes(name);
    const camera = usePermission("camera", wants("camera"));
    const microphone = usePermission(
        "microphone",
        wants("microphone") && camera.isGranted
    );
    const permission = [camera, microphone].find(
        ({ name, isGranted }) => needs.includes(name) && !isGranted
    );

    if (wish === "on" && (missing || permission?.status === "denied")) {
        setState({ mode, wish: "refused" });
    }

    // Android's prompt sends the app to the background, which must not cancel the tap.
    const isPrompting = wish === "on" && permission?.status === "undetermined";
    const switchOffWhenAway = useCallback(
        (state) => {
            if (state !== "background" || isPrompting) return;
            setState((now) => (now.wish === "on" ? { ...now, wish: "off" } : now));
        },
        [isPrompting]
    );
    useScreenState(switchOffWhenAway);

    const isOn = wish === "on" && !permission;
    // Auto-lock would end the light, and with it a call for help.
    useWhileLive(screen.keepAwake, isOn);
    useWhileLive(screen.floodlight, isOn && mode === "screen");

    const fail = useCallback(
        (name) => setState((now) => ({ ...now, wish: "off", failed: name })),
        []
    );

    const findObstacle = () => {
        if (missing) return { missing };
        if (failed) return { failed };
        return wish !== "off" && permission?.isWithheld ? { permission } : null;
    };

    return {
        mode,
        isOn,
        obstacle: findObstacle(),
        switchOn: (next) => setState({ mode: next, wish: "on" }),
        switchOff: (next) => setState({ mode: next, wish: "off" }),
        fail
    };
};
