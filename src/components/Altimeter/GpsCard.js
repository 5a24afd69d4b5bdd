import { StyleSheet, View } from "react-native";

import Figure from "@/components/Common/Figure";
import GradeBadge from "@/components/Common/GradeBadge";
import Message from "@/components/Common/Message";
import OpenSettings from "@/components/Common/OpenSettings";
import PermissionNotice from "@/components/Common/PermissionNotice";
import Text from "@/components/Common/Text";
import TitledCard from "@/components/Common/TitledCard";
import { useGpsFix } from "@/hooks/useGpsFix";
import { accuracyGrade, heightIn } from "@/utils/altitude";
import { formatNumber } from "@/utils/format";

import Hills from "./Hills";

const MESSAGES = {
    missing: {
        icon: "map-marker-off",
        title: "No GPS",
        text: "This device can’t find its height from satellites."
    },
    searching: {
        icon: "radar",
        title: "Searching for satellites…",
        text: "This is quickest under open sky."
    },
    noFix: {
        icon: "crosshairs-question",
        title: "No fix yet",
        text: "Go outside, or near a window. Tenfold is still searching."
    },
    off: {
        icon: "map-marker-off",
        title: "Location is switched off",
        text: "Switch it on in your phone’s settings to see your height."
    },
    approximate: {
        icon: "map-marker-radius-outline",
        title: "Location is only approximate",
        text: "Height needs your precise location. You can allow that in settings."
    }
};

const GpsCard = ({ exists, permission, unit }) => {
    const isAllowed = exists && permission.isGranted;
    const { status, altitudeM, accuracyM } = useGpsFix(isAllowed);
    const inUnit = (metres) => formatNumber(heightIn(unit, metres));

    const accuracy = isAllowed && status === "fix" && (
        <GradeBadge
            grade={accuracyGrade(accuracyM)}
            detail={accuracyM > 0 && `±${inUnit(accuracyM)} ${unit}`}
        />
    );

    const renderBody = () => {
        if (!exists) return <Message compact {...MESSAGES.missing} />;
        if (!isAllowed) {
            return (
                <PermissionNotice
                    compact
                    permission={permission}
                    reason="Tenfold needs it to read your height from GPS. Where you are is never saved or sent."
                />
            );
        }
        if (status !== "fix") return <Message compact {...MESSAGES[status]} />;
        return (
            <View>
                <Figure value={inUnit(altitudeM)} unit={unit} />
                <Text muted>above sea level</Text>
            </View>
        );
    };

    return (
        <TitledCard
            icon="satellite-variant"
            title="GPS"
            aside={accuracy}
            style={styles.card}
        >
            {renderBody()}
            {isAllowed && status === "approximate" && <OpenSettings />}
            <Hills />
        </TitledCard>
    );
};

const styles = StyleSheet.create({
    card: { flexGrow: 1, minHeight: 176, paddingBottom: 0 }
});

export default GpsCard;
