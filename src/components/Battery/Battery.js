import Badge from "@/components/Common/Badge";
import Figure from "@/components/Common/Figure";
import Gauge from "@/components/Common/Gauge";
import List from "@/components/Common/List";
import ListRow from "@/components/Common/ListRow";
import Screen from "@/components/Common/Screen";
import Stage from "@/components/Common/Stage";
import { useDevice } from "@/hooks/useDevice";
import { useLatest } from "@/hooks/useLatest";
import { colors, tints } from "@/theme";
import { isTooHot } from "@/utils/batteryHealth";

import BatteryDetails from "./BatteryDetails";

const LOW_PCT = 20;

const STATES = {
    unplugged: { icon: "battery-outline", label: "On battery", color: colors.muted },
    charging: { icon: "lightning-bolt", label: "Charging" },
    full: { icon: "check", label: "Fully charged" },
    notCharging: {
        icon: "power-plug-outline",
        label: "Plugged in, not charging",
        color: colors.fair
    }
};
const RUNNING_LOW = {
    icon: "battery-low",
    label: "On battery, running low",
    color: colors.poor
};

const Battery = () => {
    const { battery } = useDevice();
    const snapshot = useLatest(battery.watch) ?? {};
    const { levelPct = null, state, tempC } = snapshot;
    const isLow = state === "unplugged" && levelPct !== null && levelPct <= LOW_PCT;

    return (
        <Screen>
            <Stage>
                <Gauge share={levelPct / 100} color={isLow ? colors.poor : tints.battery}>
                    <Figure value={levelPct} unit="%" />
                </Gauge>
                <Badge {...(isLow ? RUNNING_LOW : STATES[state])} />
            </Stage>
            {isTooHot(tempC) && (
                <List>
                    <ListRow
                        role="alert"
                        icon="thermometer-alert"
                        color={colors.poor}
                        title="The battery is too hot"
                        detail="Unplug the phone, and let it cool in the shade."
                    />
                </List>
            )}
            <BatteryDetails snapshot={snapshot} />
        </Screen>
    );
};

export default Battery;
