import { listRunning, watchRunning } from "../phone/activity.js";

// The torch has its own lamp, and a strobe would make this line unreadable.
const keepListed = (element) => {
    const list = () => {
        const names = listRunning().filter((name) => name !== "torch");
        element.textContent = names.join(", ") || "nothing";
    };

    list();
    return watchRunning(list);
};

const Running = () => (
    <p className="sim-running">
        Running: <span ref={keepListed} />
    </p>
);

export default Running;
