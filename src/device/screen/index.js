import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

import { bestEffort } from "../support/promises";
import { floodlight } from "./floodlight";
import { watchScreenReader } from "./screenReader";

let lastHolder = 0;

const keepAwake = () => {
    // The screen stays on while any tag is held.
    const tag = `tenfold-${++lastHolder}`;
    const held = bestEffort(activateKeepAwakeAsync(tag));
    return () => {
        bestEffort(held.then(() => deactivateKeepAwake(tag)));
    };
};

const screen = { keepAwake, floodlight, watchScreenReader };

export default screen;
