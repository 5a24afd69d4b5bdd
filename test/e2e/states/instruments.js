const posed = (heading, pitch, roll = 0) => ({ pose: { heading, pitch, roll } });

const compass = { path: "/compass" };
const level = { path: "/level" };
const estimate = { path: "/ruler/estimate", phone: posed(46, 35) };

export const INSTRUMENT_STATES = {
    compass: { ...compass, shows: "NE" },
    "compass-bearing": {
        ...compass,
        phone: posed(70, 0),
        taps: ["Hold bearing"],
        steps: (app) => app.turnTo({ heading: 52 }),
        shows: /turn \d+° right/
    },
    "compass-disturbed": { ...compass, phone: { magnet: 120 }, shows: /figure of eight/ },
    "compass-no-field": {
        ...compass,
        phone: { field: [0, 0, 0] },
        shows: /figure of eight/
    },
    "compass-ar": {
        ...compass,
        phone: posed(64, 90),
        taps: ["AR", "Hold bearing"],
        steps: (app) => app.turnTo({ heading: 52, pitch: 90 }),
        shows: "Release bearing"
    },
    "compass-ar-denied": {
        ...compass,
        phone: { promptAnswer: "denied" },
        taps: ["AR"],
        shows: "The camera is off"
    },

    level: { ...level, phone: posed(0, -1.5, 3), shows: "Raise the left side" },
    "level-reference": {
        ...level,
        phone: posed(0, -12.5, -24),
        taps: ["Lock reference"],
        shows: "Level"
    },
    "level-held": {
        ...level,
        phone: posed(0, -22.5, -24),
        taps: ["Hold"],
        shows: /^Raise/
    },
    "level-upright": { ...level, phone: posed(0, 90), shows: "Level" },
    "level-sideways": { ...level, phone: posed(0, 1.5, 90), shows: "1.5°" },
    "level-calibration": {
        ...level,
        stored: {
            settings: { levelCalibration: { flat: { rollDeg: 1.4, pitchDeg: 0 } } }
        },
        taps: ["Calibrate"],
        shows: "Saved corrections"
    },
    "level-calibration-turn": {
        ...level,
        phone: posed(0, 0, 2),
        taps: ["Calibrate", "Measure"],
        shows: "Calibrate: step 2 of 2"
    },

    ruler: { path: "/ruler", shows: "You can still estimate a gap" },
    "ruler-no-surface": {
        ...estimate,
        phone: posed(52, 85),
        taps: ["Place point A"],
        shows: "No surface here"
    },
    "ruler-measured": {
        ...estimate,
        steps: async (app) => {
            await app.text("Tap to place point A").waitFor();
            await app.tap("Place point A");
            await app.turnTo({ heading: 62, pitch: 38 });
            await app.tap("Place point B");
        },
        shows: /^estimate/
    },
    "ruler-height": { ...estimate, taps: [/^Phone’s height/], shows: /straight up/ }
};
