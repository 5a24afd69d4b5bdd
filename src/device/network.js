import Constants from "expo-constants";
import { getNetworkStateAsync } from "expo-network";

import { bestEffort } from "./support/promises";

const network = {
    // "Internet reachable" is false wherever the system's probe is blocked, so any
    // connection at all is worth a try.
    isOffline: async () =>
        (await bestEffort(getNetworkStateAsync()))?.isConnected === false,

    get: (url, signal) =>
        fetch(url, {
            signal,
            credentials: "omit",
            headers: {
                // Android inflates compressed bodies silently, which would inflate the speed.
                "Accept-Encoding": "identity",
                "User-Agent": `Tenfold/${Constants.expoConfig.version}`
            }
        })
};

export default network;
