import { router, useFocusEffect } from "expo-router";
import { useCallback, useRef } from "react";

/** Opens a route. Taps that land while it is still opening open nothing more. */
export const useOpenScreen = () => {
    const isLeaving = useRef(false);

    useFocusEffect(
        useCallback(() => {
            isLeaving.current = false;
        }, [])
    );

    return (route) => {
        if (!isLeaving.current) router.push(route);
        isLeaving.current = true;
    };
};
