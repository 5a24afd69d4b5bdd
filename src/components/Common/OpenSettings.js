import { useDevice } from "@/hooks/useDevice";

import Button from "./Button";
import Text from "./Text";

/** The way to the system's permissions. A page cannot open a browser's, so it says how. */
const OpenSettings = ({ primary }) => {
    const { openSettings } = useDevice().permissions;

    return openSettings ? (
        <Button
            primary={primary}
            icon="cog-outline"
            label="Open settings"
            onPress={() => openSettings()}
        />
    ) : (
        <Text centred muted variant="caption">
            You can change this in your browser’s settings for this site.
        </Text>
    );
};

export default OpenSettings;
