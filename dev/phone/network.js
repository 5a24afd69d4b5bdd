import browserNetwork from "../../src/device/network.web.js";
import { markRunning } from "./activity.js";
import { getState, watchState } from "./state.js";
import { stopAll } from "./streams.js";

const noConnection = () => new TypeError("The simulated phone is offline");

const get = async (url, signal) => {
    signal.throwIfAborted();
    if (!getState().online) throw noConnection();

    const line = new AbortController();
    // The body outlives this call, so only an abort says that the request is over.
    line.signal.onabort = stopAll(
        markRunning("network"),
        watchState(() => getState().online || line.abort(noConnection()))
    );
    signal.addEventListener("abort", () => line.abort(signal.reason));
    return browserNetwork.get(url, line.signal);
};

const network = { isOffline: async () => !getState().online, get };

export default network;
