import { useLamp } from "./useLamp.js";

const Lamp = ({ label, running, logged }) => {
    const lamp = useLamp({ running, logged });

    return (
        <li ref={lamp} className="sim-lamp">
            {label}
        </li>
    );
};

export default Lamp;
