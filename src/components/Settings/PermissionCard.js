import Badge from "@/components/Common/Badge";
import Text from "@/components/Common/Text";
import TitledCard from "@/components/Common/TitledCard";
import { usePermission } from "@/hooks/usePermission";
import { PERMISSIONS } from "@/permissions";
import { colors } from "@/theme";

const BADGES = {
    granted: { label: "Allowed", icon: "check", color: colors.good },
    denied: { label: "Not allowed", icon: "close", color: colors.poor },
    undetermined: { label: "Asks when needed", color: colors.muted }
};

const PermissionCard = ({ name }) => {
    const { status } = usePermission(name, false);
    const words = PERMISSIONS[name];

    return (
        <TitledCard
            icon={words.icon}
            title={words.name}
            aside={<Badge {...BADGES[status]} />}
        >
            <Text muted>{words.usedFor}</Text>
        </TitledCard>
    );
};

export default PermissionCard;
