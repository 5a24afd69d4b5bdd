import { usePhoneSetting } from "./usePhoneSetting.js";

const Switch = ({ label, path }) => {
    const [isOn, setIsOn] = usePhoneSetting(path);

    return (
        <label className="sim-row">
            {label}
            <input
                type="checkbox"
                role="switch"
                className="sim-switch"
                checked={isOn}
                onChange={() => setIsOn(!isOn)}
            />
        </label>
    );
};

export default Switch;
