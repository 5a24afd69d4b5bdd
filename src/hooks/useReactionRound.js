import { useCallback, useEffect, useLayoutEffect, useRef, useState } from "react";
import { useDispatch, useSelector } from "react-redux";

import { attemptAdded, selectBestAttempt } from "@/state/reactionAttemptsSlice";
import { REACTION_MS } from "@/utils/limits";
import { judgeTouch, randomWaitMs } from "@/utils/reaction";

import { useFeedback } from "./useFeedback";
import { useScreenState } from "./useLifecycle";

/** A touch that was in time may still be on its way to us. */
const DELIVERY_MS = 250;

const IDLE = { phase: "idle" };

// "overdue" already shows the miss, but takes the late tap so that it does not dismiss it.
const LEFT_ALONE = {
    waiting: { becomes: "go", afterMs: randomWaitMs },
    go: { becomes: "overdue", afterMs: () => REACTION_MS.max + DELIVERY_MS },
    overdue: { becomes: "miss", afterMs: () => 1000 }
};

/** One round: idle, waiting, go, and then result, falseStart or miss. */
export const useReactionRound = () => {
    const dispatch = useDispatch();
    const feedback = useFeedback();
    const best = useSelector(selectBestAttempt);
    const [round, setRound] = useState(IDLE);
    const greenAtRef = useRef(null);
    const { phase } = round;

    useEffect(() => {
        const next = LEFT_ALONE[phase];
        if (!next) return;
        const timer = setTimeout(() => setRound({ phase: next.becomes }), next.afterMs());
        return () => clearTimeout(timer);
    }, [phase]);

    // The clock starts with the frame that shows green, however late that is drawn.
    useLayoutEffect(() => {
        if (phase === "waiting") greenAtRef.current = null;
        if (phase !== "go") return;
        const frame = requestAnimationFrame(
            () => (greenAtRef.current = performance.now())
        );
        return () => cancelAnimationFrame(frame);
    }, [phase]);

    const cancelIfInterrupted = useCallback((state) => {
        if (state !== "active") setRound((now) => (now.phase in LEFT_ALONE ? IDLE : now));
    }, []);
    useScreenState(cancelIfInterrupted);

    const react = (touchedAt) => {
        const verdict = judgeTouch(greenAtRef.current, touchedAt);
        const falseStart = verdict.phase === "falseStart";
        if (verdict.phase !== "miss")
            dispatch(attemptAdded({ ms: verdict.ms, falseStart }));
        feedback.haptic(verdict.phase === "result" ? "success" : "warning");
        setRound({ ...verdict, bestBeforeMs: best?.ms ?? null });
    };

    return {
        round,
        isTiming: phase in LEFT_ALONE,
        react,
        moveOn: () => setRound(phase === "idle" ? { phase: "waiting" } : IDLE)
    };
};
