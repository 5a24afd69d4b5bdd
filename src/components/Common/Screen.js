import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { usePageTitle } from "@/hooks/usePageTitle";
import { useTool } from "@/hooks/useTool";
import { colors } from "@/theme";

import Glow from "./Glow";
import Header from "./Header";
import Page from "./Page";

/**
 * The frame of every screen.
 *
 * @param props.actions buttons at the end of the header
 * @param props.backdrop drawn behind everything, in place of the tool's glow
 * @param props.overlay drawn over everything, which is then out of reach
 * @param props.isList whether the children do their own scrolling
 */
const Screen = ({ title, header, actions, backdrop, overlay, isList, children }) => {
    const { name, tint } = useTool();
    const { top, bottom } = useSafeAreaInsets();
    const isCovered = Boolean(overlay);
    usePageTitle(title ?? name);

    return (
        <KeyboardAvoidingView role="main" behavior="padding" style={styles.screen}>
            {backdrop || <Glow color={tint} />}
            <View style={styles.fill}>
                <View
                    inert={isCovered}
                    aria-hidden={isCovered}
                    collapsable={false}
                    style={[styles.fill, { paddingTop: top, paddingBottom: bottom }]}
                >
                    {header ?? <Header title={title ?? name}>{actions}</Header>}
                    {isList ? children : <Page>{children}</Page>}
                </View>
                {overlay}
            </View>
        </KeyboardAvoidingView>
    );
};

const styles = StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
    fill: { flex: 1 }
});

export default Screen;
