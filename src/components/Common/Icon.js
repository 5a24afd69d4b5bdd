import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";

import { colors } from "@/theme";

const Icon = ({ name, size = 24, color = colors.text }) => (
    <MaterialCommunityIcons aria-hidden name={name} size={size} color={color} />
);

export default Icon;
