import { useSyncExternalStore } from "react";

import phone from "../../phone/phone.js";
import { getState, watchState } from "../../phone/state.js";

/** The value at a path such as `"pose.heading"`, and the function that sets it. */
export const usePhoneSetting = (path) => {
    const keys = path.split(".");
    const read = () => keys.reduce((group, key) => group[key], getState());
    const write = (value) =>
        phone.set(keys.reduceRight((inner, key) => ({ [key]: inner }), value));

    return [useSyncExternalStore(watchState, read), write];
};
