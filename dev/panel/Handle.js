import { useLamp } from "./useLamp.js";

const Handle = ({ isOpen, onPress }) => {
    const lamp = useLamp({ running: "torch", logged: "settings" });

    return (
        <button
            ref={lamp}
            className="sim-handle"
            aria-label="Simulator panel"
            aria-expanded={isOpen}
            onClick={onPress}
        />
    );
};

export default Handle;
