import * as v from "valibot";

import { newestFirst, withoutRepeats } from "./history";
import { DEFAULT_SETTINGS } from "./settingsSlice";
import {
    CALIBRATION_FIELDS,
    LevelReference,
    ReactionAttempt,
    SETTING_FIELDS,
    SpeedResult
} from "./storedFormat";

const Json = v.pipe(v.string(), v.parseJson());

const validOrNull = (schema, value) => {
    const { success, output } = v.safeParse(schema, value);
    return success ? output : null;
};

const validFields = (schemas, stored) =>
    Object.fromEntries(
        Object.entries(schemas)
            .map(([name, schema]) => [name, validOrNull(schema, stored?.[name])])
            .filter(([, value]) => value !== null)
    );

const validRows = (schema, stored) =>
    Array.isArray(stored)
        ? withoutRepeats(stored.map((row) => validOrNull(schema, row)).filter(Boolean))
        : [];

// Each takes any value at all and keeps what is sound, so damage costs only its own part.
const READERS = {
    settings: (stored) => ({
        ...DEFAULT_SETTINGS,
        ...validFields(SETTING_FIELDS, stored),
        levelCalibration: validFields(CALIBRATION_FIELDS, stored?.levelCalibration)
    }),
    levelReference: (stored) => validOrNull(LevelReference, stored),
    speedResults: (stored) => newestFirst(validRows(SpeedResult, stored), "startedAt"),
    reactionAttempts: (stored) => newestFirst(validRows(ReactionAttempt, stored), "at")
};

/** The keys in storage. Each is also the name of the slice that holds its value. */
export const STORED_KEYS = Object.keys(READERS);

/**
 * Reads every key, and never rejects.
 * @returns `data` by key, and the `unreadableKeys`, whose data is that of a fresh install
 */
export const loadData = async (storage) => {
    const unreadableKeys = [];

    const readText = async (key) => {
        try {
            return await storage.get(key);
        } catch {
            unreadableKeys.push(key);
            return null;
        }
    };
    const load = async (key) => [
        key,
        READERS[key](validOrNull(Json, await readText(key)))
    ];

    const data = Object.fromEntries(await Promise.all(STORED_KEYS.map(load)));
    return { data, unreadableKeys };
};
