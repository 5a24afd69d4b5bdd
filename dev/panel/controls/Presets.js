import { useSyncExternalStore } from "react";

import phone from "../../phone/phone.js";
import { getState, watchState } from "../../phone/state.js";

const holds = (state, wanted) =>
    wanted instanceof Object
        ? Object.keys(wanted).every((key) => holds(state[key], wanted[key]))
        : state === wanted;

/** `options` gives each chip's words the changes that it makes. */
const Presets = ({ options }) => {
    const state = useSyncExternalStore(watchState, getState);

    return (
        <div className="sim-chips">
            {Object.entries(options).map(([text, changes]) => (
                <button
                    key={text}
                    className="sim-chip"
                    aria-pressed={holds(state, changes)}
                    onClick={() => phone.set(changes)}
                >
                    {text}
                </button>
            ))}
        </div>
    );
};

export default Presets;
