import { usePhoneSetting } from "./usePhoneSetting.js";

/** A chip for each boolean in a group. `options` gives each key its words. */
const Flags = ({ path, options }) => {
    const [flags, setFlags] = usePhoneSetting(path);

    return (
        <div className="sim-chips">
            {Object.entries(options).map(([key, text]) => (
                <button
                    key={key}
                    className="sim-chip"
                    aria-pressed={flags[key]}
                    onClick={() => setFlags({ [key]: !flags[key] })}
                >
                    {text}
                </button>
            ))}
        </div>
    );
};

export default Flags;
