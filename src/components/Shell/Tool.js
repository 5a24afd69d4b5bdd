import { useDevice } from "@/hooks/useDevice";
import { useHardware } from "@/hooks/useHardware";
import { useWhileLive } from "@/hooks/useLifecycle";
import { useSetting } from "@/hooks/useSetting";
import { ToolContext } from "@/hooks/useTool";

import DeadEnd from "./DeadEnd";

/** What every tool shares: its name and tint, its hardware check, and keep-awake. */
const Tool = ({ tool, children }) => {
    const { screen } = useDevice();
    const works = tool.worksWith(useHardware());
    const [keepAwake] = useSetting("keepAwake");
    useWhileLive(screen.keepAwake, keepAwake && works === true);

    return (
        <ToolContext value={tool}>
            {works && children}
            {works === false && (
                <DeadEnd
                    icon={tool.icon}
                    title="Not available on this device"
                    text={tool.missing}
                />
            )}
        </ToolContext>
    );
};

export default Tool;
