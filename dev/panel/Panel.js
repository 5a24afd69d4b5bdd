import { DEFAULTS } from "../phone/defaults.js";
import phone from "../phone/phone.js";
import { getState } from "../phone/state.js";
import Group from "./Group.js";
import Lamp from "./Lamp.js";
import Running from "./Running.js";
import { SURROUNDINGS } from "./groups/surroundings.js";
import { SYSTEM } from "./groups/system.js";
import "./panel.css";

// Answers to prompts stay, or the open tool would lose its camera or microphone.
const restoreDefaults = () =>
    phone.set({ ...DEFAULTS, permissions: getState().permissions });

const Panel = () => (
    <aside aria-label="Simulated phone" className="sim-panel">
        <div className="sim-heading">
            <h2>Simulated phone</h2>
            <button className="sim-chip" onClick={restoreDefaults}>
                Restore defaults
            </button>
        </div>
        <ul className="sim-lamps">
            <Lamp label="Torch LED" running="torch" />
            <Lamp label="Speaker" logged="beep" />
            <Lamp label="Vibration" logged="haptic" />
        </ul>
        <Running />
        <div className="sim-groups">
            {[SURROUNDINGS, SYSTEM].map((column, index) => (
                <div key={index}>
                    {column.map((group) => (
                        <Group key={group.title} {...group} />
                    ))}
                </div>
            ))}
        </div>
    </aside>
);

export default Panel;
