import { ExpoRoot } from "expo-router";
import { preventAutoHideAsync } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";

import Providers from "@/components/Shell/Providers";
import WhenLoaded from "@/components/Shell/WhenLoaded";

preventAutoHideAsync();

const routes = require.context("../app");

/** The whole app, on whichever device its entry hands in. */
const App = ({ device }) => (
    <Providers device={device}>
        <StatusBar style="light" />
        <WhenLoaded>
            <ExpoRoot context={routes} />
        </WhenLoaded>
    </Providers>
);

export default App;
