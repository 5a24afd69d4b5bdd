// What each value may be. Controls, typed input and stored data all check against these.

export const STROBE_HZ = { min: 1, max: 20 };
export const MUSIC_SENSITIVITY = { min: 0, max: 1 };
export const ZOOM = { min: 1, max: 8 };
export const RULER_HEIGHT_M = { min: 0.1, max: 3 };
export const SOUND_TRIM_DB = { min: -20, max: 36 };
export const SEA_LEVEL_HPA = { min: 850, max: 1100 };
export const REACTION_MS = { min: 80, max: 2000 };

export const SCREEN_COLORS = ["white", "red", "green", "blue"];
