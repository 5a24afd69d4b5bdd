import { registerRootComponent } from "expo";

import App from "@/App";

import Workbench from "./panel/Workbench.js";
import device from "./phone/device.js";
import phone from "./phone/phone.js";
import { setState } from "./phone/state.js";

// Browser tests leave this here, to arrange the phone before the app first looks at it.
setState(globalThis.phoneAtStart ?? {});
globalThis.phone = phone;

const Root = () => (
    <Workbench>
        <App device={device} />
    </Workbench>
);

registerRootComponent(Root);
