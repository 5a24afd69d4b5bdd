/** A battery snapshot from a level of 0–1, which is negative when unknown. */
export const batterySnapshot = ({
    level = -1,
    state = "unknown",
    lowPowerMode = null
}) => ({
    levelPct: level >= 0 ? Math.round(level * 100) : null,
    state,
    lowPowerMode,
    // Neither Expo nor any browser exposes these.
    tempC: null,
    voltageV: null,
    chargeMah: null,
    healthRaw: null
});
