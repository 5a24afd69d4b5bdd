import { useEffect, useRef } from "react";

import { useTool } from "@/hooks/useTool";
import { colors, sizes } from "@/theme";

import "./Slider.css";

// The browser's own control, because the library's web slider takes no keys.
const Slider = ({ label, value, valueText, range, step, onSlide, onSettle }) => {
    const inputRef = useRef(null);

    // React's onChange fires at every step. The DOM's own event waits for the release.
    useEffect(() => {
        inputRef.current.onchange = ({ target }) => onSettle(target.valueAsNumber);
    }, [onSettle]);

    return (
        <input
            ref={inputRef}
            type="range"
            className="slider"
            aria-label={label}
            aria-valuetext={valueText}
            {...range}
            step={step}
            value={value}
            onChange={({ target }) => onSlide(target.valueAsNumber)}
            style={{
                height: sizes.target,
                "--share": (value - range.min) / (range.max - range.min),
                "--filled": useTool().tint,
                "--empty": colors.line,
                "--thumb": colors.text
            }}
        />
    );
};

export default Slider;
