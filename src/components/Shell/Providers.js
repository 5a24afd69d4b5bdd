import { useState } from "react";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { Provider } from "react-redux";

import { DeviceContext } from "@/hooks/useDevice";
import { createStore } from "@/state/store";
import { colors } from "@/theme";

import HardwareProvider from "./HardwareProvider";

const Providers = ({ device, children }) => {
    const [store] = useState(() => createStore(device.storage));

    return (
        <GestureHandlerRootView style={styles.app}>
            <DeviceContext value={device}>
                <Provider store={store}>
                    <HardwareProvider>{children}</HardwareProvider>
                </Provider>
            </DeviceContext>
        </GestureHandlerRootView>
    );
};

const styles = StyleSheet.create({
    app: { flex: 1, backgroundColor: colors.background }
});

export default Providers;
