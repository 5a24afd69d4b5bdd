import { useState } from "react";

import Screen from "@/components/Common/Screen";
import Segments from "@/components/Common/Segments";
import { useHardware } from "@/hooks/useHardware";
import { usePermission } from "@/hooks/usePermission";
import { useSetting } from "@/hooks/useSetting";

import BarometerCard from "./BarometerCard";
import GpsCard from "./GpsCard";

const UNITS = { m: "m", ft: "ft" };

const Altimeter = () => {
    const { location: hasGps = false, barometer: hasBarometer = false } = useHardware();
    const [unitSystem] = useSetting("unitSystem");
    const [unit, setUnit] = useState(unitSystem === "imperial" ? "ft" : "m");

    // An iPhone has a second prompt, for the barometer, which waits for the first.
    const location = usePermission("location", hasGps);
    const isAnswered = !hasGps || location.isGranted || location.status === "denied";
    const motion = usePermission("motion", hasBarometer && isAnswered);

    return (
        <Screen>
            <GpsCard exists={hasGps} permission={location} unit={unit} />
            <BarometerCard exists={hasBarometer} permission={motion} unit={unit} />
            <Segments label="Unit" options={UNITS} value={unit} onChange={setUnit} />
        </Screen>
    );
};

export default Altimeter;
