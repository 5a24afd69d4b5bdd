import { StyleSheet } from "react-native";

import List from "@/components/Common/List";
import ListRow from "@/components/Common/ListRow";
import Text from "@/components/Common/Text";
import { colors } from "@/theme";

const PROMISES = [
    {
        icon: "heart-outline",
        title: "Free, with no ads",
        detail: "Nothing to buy or unlock."
    },
    {
        icon: "account-off-outline",
        title: "No account, no analytics",
        detail: "Tenfold doesn’t know who you are."
    },
    {
        icon: "shield-check-outline",
        title: "Your readings stay here",
        detail: "Only the speed test uses the network."
    }
];

const OurPromise = () => (
    <>
        <Text
            role="heading"
            aria-level={2}
            muted
            variant="caption"
            style={styles.heading}
        >
            Our promise
        </Text>
        <List>
            {PROMISES.map((promise) => (
                <ListRow
                    key={promise.icon}
                    accessible
                    iconColor={colors.good}
                    {...promise}
                />
            ))}
        </List>
    </>
);

const styles = StyleSheet.create({
    heading: { marginTop: 8 }
});

export default OurPromise;
