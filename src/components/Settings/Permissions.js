import { View } from "react-native";

import OpenSettings from "@/components/Common/OpenSettings";
import Screen from "@/components/Common/Screen";
import Stage from "@/components/Common/Stage";
import Text from "@/components/Common/Text";
import { useDevice } from "@/hooks/useDevice";

import PermissionCard from "./PermissionCard";

const Permissions = () => (
    <Screen title="Permissions" backdrop={<View />}>
        <Text muted>
            Tenfold asks for each of these only when a tool first needs it, and uses it
            only while that tool is on screen.
        </Text>
        {useDevice().permissions.names.map((name) => (
            <PermissionCard key={name} name={name} />
        ))}
        <Stage />
        <OpenSettings primary />
    </Screen>
);

export default Permissions;
