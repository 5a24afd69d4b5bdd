import Constants from "expo-constants";
import { useState } from "react";
import { View } from "react-native";
import { useDispatch } from "react-redux";

import Confirm from "@/components/Common/Confirm";
import Icon from "@/components/Common/Icon";
import List from "@/components/Common/List";
import ListRow from "@/components/Common/ListRow";
import Screen from "@/components/Common/Screen";
import Segments from "@/components/Common/Segments";
import Tappable from "@/components/Common/Tappable";
import Text from "@/components/Common/Text";
import { useOpenScreen } from "@/hooks/useOpenScreen";
import { useSetting } from "@/hooks/useSetting";
import { allDataDeleted } from "@/state/persistenceSlice";
import { colors } from "@/theme";

import OurPromise from "./OurPromise";
import SettingSwitch from "./SettingSwitch";

const UNIT_SYSTEMS = { metric: "Metric", imperial: "Imperial" };

const Settings = () => {
    const dispatch = useDispatch();
    const open = useOpenScreen();
    const [unitSystem, setUnitSystem] = useSetting("unitSystem");
    const [isConfirming, setConfirming] = useState(false);

    const confirmation = isConfirming && (
        <Confirm
            danger
            title="Delete all data?"
            text="This removes your settings, calibrations, level reference, speed results and reaction times. It can’t be undone."
            action="Delete"
            onConfirm={() => dispatch(allDataDeleted())}
            onClose={() => setConfirming(false)}
        />
    );

    return (
        <Screen title="Settings" backdrop={<View />} overlay={confirmation}>
            <Text aria-hidden muted variant="caption">
                Default units
            </Text>
            <Segments
                label="Default units"
                options={UNIT_SYSTEMS}
                value={unitSystem}
                onChange={setUnitSystem}
            />
            <List>
                <SettingSwitch name="soundOn" icon="volume-high" title="Sound" />
                <SettingSwitch name="hapticsOn" icon="vibrate" title="Haptics" />
                <SettingSwitch
                    name="keepAwake"
                    icon="white-balance-sunny"
                    title="Keep screen awake"
                />
            </List>
            <OurPromise />
            <List>
                <Tappable
                    label="Permissions"
                    onPress={() => open("/settings/permissions")}
                >
                    <ListRow icon="key-outline" title="Permissions">
                        <Icon name="chevron-right" color={colors.muted} />
                    </ListRow>
                </Tappable>
            </List>
            <List>
                <Tappable label="Delete all data" onPress={() => setConfirming(true)}>
                    <ListRow
                        icon="trash-can-outline"
                        title="Delete all data"
                        color={colors.poor}
                    />
                </Tappable>
            </List>
            <Text centred muted variant="caption">
                Tenfold {Constants.expoConfig.version}
            </Text>
        </Screen>
    );
};

export default Settings;
