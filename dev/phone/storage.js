import browserStorage from "@/device/storage.js";

import { getState } from "./state.js";

const unlessFull =
    (write) =>
    async (...args) => {
        if (getState().storageFails) throw new Error("The simulated storage is full");
        return write(...args);
    };

const storage = {
    get: browserStorage.get,
    set: unlessFull(browserStorage.set),
    remove: unlessFull(browserStorage.remove)
};

export default storage;
