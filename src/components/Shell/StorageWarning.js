import { StyleSheet } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { useDispatch, useSelector } from "react-redux";

import Column from "@/components/Common/Column";
import IconButton from "@/components/Common/IconButton";
import ListRow from "@/components/Common/ListRow";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { problemDismissed, selectStorageProblem } from "@/state/persistenceSlice";
import { colors } from "@/theme";

const WORDS = {
    writeFailed: {
        title: "Couldn’t save",
        detail: "Your change holds for now. Check that the phone has free space."
    },
    unreadable: {
        title: "Some saved data couldn’t be opened",
        detail: "Changes to it aren’t being saved. Restart Tenfold to try again."
    }
};

const StorageWarning = () => {
    const dispatch = useDispatch();
    const problem = useSelector(selectStorageProblem);
    useAnnouncement(WORDS[problem]?.title);
    if (!problem) return null;

    return (
        <SafeAreaView role="alert" edges={["bottom"]} style={styles.bar}>
            <Column>
                <ListRow icon="alert-outline" iconColor={colors.fair} {...WORDS[problem]}>
                    <IconButton
                        icon="close"
                        label="Dismiss"
                        onPress={() => dispatch(problemDismissed())}
                    />
                </ListRow>
            </Column>
        </SafeAreaView>
    );
};

const styles = StyleSheet.create({
    bar: { backgroundColor: colors.raised }
});

export default StorageWarning;
