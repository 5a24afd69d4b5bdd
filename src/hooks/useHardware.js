import { createContext, use } from "react";

export const HardwareContext = createContext({});

/** Which hardware exists, by name. Each is undefined until the device has answered. */
export const useHardware = () => use(HardwareContext);
