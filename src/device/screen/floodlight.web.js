/** A page controls neither the brightness nor the system bars. */
export const floodlight = () => () => {};
