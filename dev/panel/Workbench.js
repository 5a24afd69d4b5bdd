import { useState } from "react";
import { useWindowDimensions } from "react-native";

import { colors, fonts } from "@/theme.js";

import Handle from "./Handle.js";
import Panel from "./Panel.js";
import { useLamp } from "./useLamp.js";
import "./workbench.css";

const WIDE_WINDOW_PX = 900;

const TOKENS = Object.fromEntries(
    Object.entries({ ...colors, ...fonts }).map(([name, value]) => [
        `--sim-${name}`,
        value
    ])
);

/** The app in a phone's frame beside the panel, or alone in a narrow window. */
const Workbench = ({ children }) => {
    const isWide = useWindowDimensions().width >= WIDE_WINDOW_PX;
    const [isOpen, setIsOpen] = useState(false);
    const torch = useLamp({ running: "torch" });

    return (
        <div className={isWide ? "sim sim-wide" : "sim sim-narrow"} style={TOKENS}>
            {isWide && <div ref={torch} className="sim-torchlight" />}
            <div className="sim-screen">{children}</div>
            {!isWide && <Handle isOpen={isOpen} onPress={() => setIsOpen(!isOpen)} />}
            {(isWide || isOpen) && <Panel />}
        </div>
    );
};

export default Workbench;
