import { useEffect, useState } from "react";

import { useDevice } from "@/hooks/useDevice";
import { HardwareContext } from "@/hooks/useHardware";

const probesOf = (device) => ({
    barometer: device.barometer.isAvailable,
    battery: device.battery.isAvailable,
    camera: device.camera.isAvailable,
    compass: device.motion.hasCompass,
    gyroscope: device.motion.hasGyroscope,
    location: device.location.isAvailable,
    microphone: device.microphone.isAvailable,
    tilt: device.motion.hasTilt
});

/** Finds out what hardware there is, at the start and at each return to the app. */
const HardwareProvider = ({ children }) => {
    const device = useDevice();
    const [hardware, setHardware] = useState({});

    useEffect(() => {
        // Each answer lands alone, so a slow probe holds up only its own tool.
        const probe = async ([name, isAvailable]) => {
            const exists = await isAvailable();
            setHardware((known) =>
                known[name] === exists ? known : { ...known, [name]: exists }
            );
        };
        const probeAll = () => Object.entries(probesOf(device)).forEach(probe);

        probeAll();
        return device.lifecycle.watch((state) => state === "active" && probeAll());
    }, [device]);

    return <HardwareContext value={hardware}>{children}</HardwareContext>;
};

export default HardwareProvider;
