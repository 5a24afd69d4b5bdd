import Figure from "@/components/Common/Figure";
import Message from "@/components/Common/Message";
import NumberField from "@/components/Common/NumberField";
import PermissionNotice from "@/components/Common/PermissionNotice";
import Text from "@/components/Common/Text";
import TitledCard from "@/components/Common/TitledCard";
import { useDevice } from "@/hooks/useDevice";
import { useLatest } from "@/hooks/useLatest";
import { useSetting } from "@/hooks/useSetting";
import { DEFAULT_SETTINGS } from "@/state/settingsSlice";
import { barometricAltitude, heightIn } from "@/utils/altitude";
import { formatNumber } from "@/utils/format";
import { SEA_LEVEL_HPA } from "@/utils/limits";

const TITLE = { icon: "gauge", title: "Barometer" };

const BarometerCard = ({ exists, permission, unit }) => {
    const { barometer } = useDevice();
    const pressureHpa = useLatest(barometer.watch, exists && permission.isGranted);
    const [seaLevelHpa, setSeaLevelHpa] = useSetting("seaLevelHpa");

    if (!exists) {
        return (
            <TitledCard {...TITLE}>
                <Message
                    compact
                    icon="gauge-empty"
                    title="No pressure sensor"
                    text="This device can’t tell its height from the air pressure."
                />
            </TitledCard>
        );
    }

    if (permission.isWithheld) {
        return (
            <TitledCard {...TITLE}>
                <PermissionNotice
                    compact
                    permission={permission}
                    reason="An iPhone shares its pressure sensor only with this permission. Tenfold reads no fitness data."
                />
            </TitledCard>
        );
    }

    const hasReading = pressureHpa > 0;
    const altitude = heightIn(unit, barometricAltitude(pressureHpa, seaLevelHpa));
    const pressure = hasReading && (
        <Text muted>{`${formatNumber(pressureHpa, 1)} hPa`}</Text>
    );

    return (
        <TitledCard {...TITLE} aside={pressure}>
            <Figure value={hasReading ? formatNumber(altitude) : null} unit={unit} />
            <NumberField
                label="Sea-level pressure"
                hint="Use today’s value from a weather report."
                unit="hPa"
                range={SEA_LEVEL_HPA}
                value={seaLevelHpa}
                resetTo={DEFAULT_SETTINGS.seaLevelHpa}
                onChange={setSeaLevelHpa}
            />
        </TitledCard>
    );
};

export default BarometerCard;
