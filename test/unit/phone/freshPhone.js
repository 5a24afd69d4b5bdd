import { DEFAULTS } from "../../../dev/phone/defaults.js";
import phone from "../../../dev/phone/phone.js";
import { setState } from "../../../dev/phone/state.js";

const stops = [];

/** Has a watcher stopped once the test is over. */
export const untilTestEnds = (stop) => stops.push(stop);

beforeEach(() => {
    jest.useFakeTimers();
    setState(DEFAULTS);
    phone.log.length = 0;
});

afterEach(() => {
    stops.splice(0).forEach((stop) => stop());
    jest.runAllTimers();
});

export { phone };
