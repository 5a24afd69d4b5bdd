import { ExpoRoot } from "expo-router";
import { preventAutoHideAsync } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { Provider } from "react-redux";

import HardwareProvider from "@/components/Shell/HardwareProvider";
import WhenLoaded from "@/components/Shell/WhenLoaded";
import { DeviceContext } from "@/hooks/useDevice";
import { createStore } from "@/state/store";
import { colors } from "@/theme";

preventAutoHideAsync();

const routes = require.context("../app");

/** The whole app, on whichever device its entry hands in. */
const App = ({ device }) => {
    const [store] = useState(() => createStore(device.storage));

    return (
        <GestureHandlerRootView style={styles.app}>
            <StatusBar style="light" />
            <DeviceContext value={device}>
                <Provider store={store}>
                    <HardwareProvider>
                        <WhenLoaded>
                            <ExpoRoot context={routes} />
                        </WhenLoaded>
                    </HardwareProvider>
                </Provider>
            </DeviceContext>
        </GestureHandlerRootView>
    );
};

const styles = StyleSheet.create({
    app: { flex: 1, backgroundColor: colors.background }
});

export default App;
