import { listRunning, log } from "./activity.js";
import { coverApp } from "./lifecycle.js";
import { setState } from "./state.js";

// Long enough for React to render in between, or the app would never see that it had left.
const AWAY_MS = 30;

const set = (changes) => {
    // On a phone these change only while the user is away, so the app looks on its return.
    const needsReturn = "missing" in changes || "permissions" in changes;
    if (needsReturn) setTimeout(coverApp("interrupted"), AWAY_MS);
    setState(changes);
};

/** What the panel and the browser tests drive. defaults.js lists all that `set` takes. */
const phone = { set, active: listRunning, log };

export default phone;
