import "@expo/metro-runtime";
import { registerRootComponent } from "expo";

import App from "@/App";
import device from "@/device";

registerRootComponent(() => <App device={device} />);
