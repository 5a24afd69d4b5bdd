/** Everything that `phone.set` takes, as it is while nobody has touched it. */
export const DEFAULTS = {
    pose: { heading: 52, pitch: -1.5, roll: 3 },
    sway: true,
    // In µT. A `field` is a vector in the phone's axes that replaces the magnetometer's.
    magnet: 0,
    field: null,
    sensorOffsetDeg: { pitch: 0, roll: 0 },

    // Null lets these two wander. A number is exact, and `micRms` then drowns `sound`.
    pressureHpa: null,
    micRms: null,
    sound: "room",

    gps: { status: "fix", altitudeM: 118, accuracyM: 6 },
    battery: {
        levelPct: 78,
        state: "unplugged",
        lowPowerMode: false,
        tempC: null,
        voltageV: null,
        chargeMah: null,
        healthRaw: null
    },
    online: true,
    line: { mbps: 96, delayMs: 18, fault: "none" },

    background: false,
    interrupted: false,
    screenReader: false,

    permissions: {
        camera: "undetermined",
        microphone: "undetermined",
        location: "undetermined",
        motion: "undetermined"
    },
    promptAnswer: "granted",
    promptMs: 0,
    promptBackgrounds: false,

    missing: {
        camera: false,
        microphone: false,
        tilt: false,
        compass: false,
        gyroscope: false,
        barometer: false,
        location: false,
        battery: false
    },
    cameraFault: false,
    micFault: false,
    storageFails: false
};
