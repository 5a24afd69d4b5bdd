import { useCallback } from "react";

import { watchLog } from "../phone/activity.js";
import Choice from "./controls/Choice.js";
import Flags from "./controls/Flags.js";
import Presets from "./controls/Presets.js";
import Slider from "./controls/Slider.js";
import Switch from "./controls/Switch.js";
import "./controls/controls.css";

const CONTROLS = {
    choice: Choice,
    flags: Flags,
    presets: Presets,
    slider: Slider,
    switch: Switch
};

/** A card of controls. A log entry named by `openedBy` brings it into view. */
const Group = ({ title, controls, openedBy }) => {
    const focusWhenOpened = useCallback(
        (card) => watchLog(({ what }) => what === openedBy && card.focus()),
        [openedBy]
    );

    return (
        <section ref={focusWhenOpened} tabIndex={openedBy && -1} className="sim-group">
            <h3>{title}</h3>
            {controls.map(({ kind, ...control }, index) => {
                const Control = CONTROLS[kind];
                return <Control key={index} {...control} />;
            })}
        </section>
    );
};

export default Group;
