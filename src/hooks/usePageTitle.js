import { useFocusEffect } from "expo-router";
import { useCallback } from "react";
import { Platform } from "react-native";

const APP_NAME = "Tenfold";

/** Names the browser's tab. Not expo-router's Head, which on iOS tells Siri each visit. */
export const usePageTitle = (title) =>
    useFocusEffect(
        useCallback(() => {
            if (Platform.OS !== "web") return;
            document.title = title === APP_NAME ? title : `${title} · ${APP_NAME}`;
        }, [title])
    );
