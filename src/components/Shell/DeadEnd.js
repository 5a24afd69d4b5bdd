import { router } from "expo-router";

import Button from "@/components/Common/Button";
import Message from "@/components/Common/Message";
import Screen from "@/components/Common/Screen";

/** A screen with nothing to offer but the way back to the grid. */
const DeadEnd = (message) => (
    <Screen>
        <Message {...message} />
        <Button
            primary
            icon="view-grid-outline"
            label="See all tools"
            onPress={() => router.dismissTo("/")}
        />
    </Screen>
);

export default DeadEnd;
