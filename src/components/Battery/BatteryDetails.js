import GradeBadge from "@/components/Common/GradeBadge";
import List from "@/components/Common/List";
import ListRow from "@/components/Common/ListRow";
import Text from "@/components/Common/Text";
import { healthGrade } from "@/utils/batteryHealth";
import { NO_VALUE, formatNumber } from "@/utils/format";

const DETAILS = [
    {
        field: "lowPowerMode",
        icon: "leaf",
        title: "Low power mode",
        format: (isOn) => (isOn ? "On" : "Off")
    },
    {
        field: "tempC",
        icon: "thermometer",
        title: "Temperature",
        format: (celsius) => `${formatNumber(celsius, 1)} °C`
    },
    {
        field: "voltageV",
        icon: "sine-wave",
        title: "Voltage",
        format: (volts) => `${formatNumber(volts, 2)} V`
    },
    {
        field: "chargeMah",
        icon: "battery-outline",
        title: "Charge",
        format: (mah) => `${formatNumber(mah)} mAh`
    }
];

const BatteryDetails = ({ snapshot }) => {
    const grade = healthGrade(snapshot.healthRaw);
    const isKnown = ({ field }) => (snapshot[field] ?? null) !== null;

    return (
        <>
            <List>
                {grade && (
                    <ListRow accessible icon="heart-pulse" title="Health">
                        <GradeBadge grade={grade} />
                    </ListRow>
                )}
                {DETAILS.map(({ field, icon, title, format }) => (
                    <ListRow key={field} accessible icon={icon} title={title}>
                        <Text>
                            {isKnown({ field }) ? format(snapshot[field]) : NO_VALUE}
                        </Text>
                    </ListRow>
                ))}
            </List>
            {!DETAILS.every(isKnown) && (
                <Text centred muted variant="caption">
                    A dash marks a value that this version can’t read.
                </Text>
            )}
        </>
    );
};

export default BatteryDetails;
