import { usePhoneSetting } from "./usePhoneSetting.js";

/** `options` gives each value its words. */
const Choice = ({ label, path, options }) => {
    const [chosen, choose] = usePhoneSetting(path);

    return (
        <label className="sim-row">
            {label}
            <select value={chosen} onChange={({ target }) => choose(target.value)}>
                {Object.entries(options).map(([value, text]) => (
                    <option key={value} value={value}>
                        {text}
                    </option>
                ))}
            </select>
        </label>
    );
};

export default Choice;
