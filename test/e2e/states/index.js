import { INSTRUMENT_STATES } from "./instruments.js";
import { LIGHT_STATES } from "./lights.js";
import { METER_STATES } from "./meters.js";
import { SHELL_STATES } from "./shell.js";

/**
 * Every state of every screen, by name, for the accessibility tests and the screenshots.
 * Each opens a `path` with a `phone` and `stored` data, makes its `taps`, takes any further
 * `steps`, and then `shows` some words.
 */
export const STATES = {
    ...SHELL_STATES,
    ...LIGHT_STATES,
    ...INSTRUMENT_STATES,
    ...METER_STATES
};

export const reachState = async (
    app,
    { path, phone, stored, taps = [], steps, shows }
) => {
    await app.open(path, { phone, stored });
    await app.tap(...taps);
    await steps?.(app);
    await app.text(shows).first().waitFor();
};
