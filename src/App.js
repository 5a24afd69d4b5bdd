import { preventAutoHideAsync } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";

import Providers from "@/components/Shell/Providers";
import Router from "@/components/Shell/Router";
import WhenLoaded from "@/components/Shell/WhenLoaded";

preventAutoHideAsync();

/** The whole app, on whichever device its entry hands in. */
const App = ({ device }) => (
    <Providers device={device}>
        <StatusBar style="light" />
        <WhenLoaded>
            <Router />
        </WhenLoaded>
    </Providers>
);

export default App;
