import { createContext, use } from "react";

export const DeviceContext = createContext(null);

/** The device that the entry handed in. src/device/index.js lists its members. */
export const useDevice = () => use(DeviceContext);
