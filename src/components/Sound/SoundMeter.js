import { useState } from "react";

import Button from "@/components/Common/Button";
import IconButton from "@/components/Common/IconButton";
import PermissionNotice from "@/components/Common/PermissionNotice";
import Row from "@/components/Common/Row";
import Screen from "@/components/Common/Screen";
import { useFeed } from "@/hooks/useFeed";
import { usePermission } from "@/hooks/usePermission";
import { useSetting } from "@/hooks/useSetting";
import { useSoundLevel } from "@/hooks/useSoundLevel";

import SoundChart from "./SoundChart";
import SoundReadout from "./SoundReadout";
import TrimDialog from "./TrimDialog";

const SoundMeter = () => {
    const permission = usePermission("microphone");
    const [isPaused, setPaused] = useState(false);
    const [isTrimming, setTrimming] = useState(false);
    const trimDb = useFeed(useSetting("soundTrimDb")[0]);
    const { readings, isDeaf, resetPeak } = useSoundLevel(
        trimDb,
        permission.isGranted && !isPaused
    );

    if (permission.isWithheld) {
        return (
            <Screen>
                <PermissionNotice
                    permission={permission}
                    reason="Tenfold needs it to measure how loud it is around you. Nothing is recorded, and nothing leaves your phone."
                />
            </Screen>
        );
    }

    return (
        <Screen
            actions={
                <IconButton
                    icon="tune-variant"
                    label="Calibrate"
                    onPress={() => setTrimming(true)}
                />
            }
            overlay={
                isTrimming && (
                    <TrimDialog
                        readings={readings}
                        onSlide={trimDb.publish}
                        onClose={() => setTrimming(false)}
                    />
                )
            }
        >
            <SoundReadout readings={readings} isPaused={isPaused} isDeaf={isDeaf} />
            <SoundChart readings={readings} />
            <Row>
                <Button icon="restore" label="Reset peak" onPress={resetPeak} />
                <Button
                    wide
                    primary
                    icon={isPaused ? "play" : "pause"}
                    label={isPaused ? "Resume" : "Pause"}
                    onPress={() => setPaused(!isPaused)}
                />
            </Row>
        </Screen>
    );
};

export default SoundMeter;
