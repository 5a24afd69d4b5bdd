import light from "@expo-google-fonts/roboto/300Light/Roboto_300Light.ttf";
import regular from "@expo-google-fonts/roboto/400Regular/Roboto_400Regular.ttf";
import medium from "@expo-google-fonts/roboto/500Medium/Roboto_500Medium.ttf";
import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { useFonts } from "expo-font";
import { hide as hideSplash } from "expo-splash-screen";
import { useEffect } from "react";
import { useSelector } from "react-redux";

import { selectIsLoaded } from "@/state/persistenceSlice";
import { fonts } from "@/theme";

const FONT_FILES = {
    [fonts.light]: light,
    [fonts.regular]: regular,
    [fonts.medium]: medium,
    ...MaterialCommunityIcons.font
};

/** Holds the splash screen until the fonts and the saved data are in. */
const WhenLoaded = ({ children }) => {
    const [hasFonts, fontError] = useFonts(FONT_FILES);
    const hasData = useSelector(selectIsLoaded);
    const isReady = hasData && (hasFonts || Boolean(fontError));

    useEffect(() => {
        if (isReady) hideSplash();
    }, [isReady]);

    return isReady && children;
};

export default WhenLoaded;
