import { usePhoneSetting } from "./usePhoneSetting.js";

const SAME_UNITS = { toSlider: (value) => value, toPhone: (position) => position };

/** `unset` gives the thumb's position and the words to show while the value is null. */
const Slider = ({ label, path, unit, unset, scale = SAME_UNITS, ...range }) => {
    const [value, setValue] = usePhoneSetting(path);
    const position =
        value === null ? (unset?.position ?? range.min) : scale.toSlider(value);
    const figure = position.toFixed(range.step < 1 ? 1 : 0).replace("-", "−");
    const reading = value === null ? (unset?.text ?? "None") : figure + unit;

    return (
        <label className="sim-row sim-slider">
            {label}
            <input
                type="range"
                {...range}
                value={position}
                aria-valuetext={reading}
                onChange={({ target }) => setValue(scale.toPhone(target.valueAsNumber))}
            />
            <span aria-hidden>{reading}</span>
        </label>
    );
};

export default Slider;
