import { colors } from "@/theme";

import Badge from "./Badge";

const GRADES = {
    good: { word: "Good", icon: "check", color: colors.good },
    fair: { word: "Fair", icon: "alert-outline", color: colors.fair },
    poor: { word: "Poor", icon: "alert-octagon-outline", color: colors.poor },
    unknown: { word: "Unknown", icon: "help", color: colors.muted }
};

const GradeBadge = ({ grade, detail }) => {
    const { word, ...look } = GRADES[grade];
    return <Badge label={detail ? `${word} · ${detail}` : word} {...look} />;
};

export default GradeBadge;
