import * as v from "valibot";

import { SIDES } from "@/utils/levelSides";
import {
    MUSIC_SENSITIVITY,
    REACTION_MS,
    RULER_HEIGHT_M,
    SCREEN_COLORS,
    SEA_LEVEL_HPA,
    SOUND_TRIM_DB,
    STROBE_HZ
} from "@/utils/limits";
import { isWithin } from "@/utils/numbers";

const within = ({ min, max }) => v.pipe(v.number(), v.minValue(min), v.maxValue(max));

const tiltUpTo = (degrees) => {
    const angle = within({ min: -degrees, max: degrees });
    return { pitchDeg: angle, rollDeg: angle };
};

const Id = v.pipe(v.string(), v.nonEmpty());
const Amount = v.pipe(v.number(), v.finite(), v.minValue(0));
const Time = v.pipe(
    v.string(),
    v.isoTimestamp(),
    v.check((text) => !Number.isNaN(Date.parse(text)))
);

/** Every setting but `levelCalibration`, which holds a `Calibration` for each side. */
export const SETTING_FIELDS = {
    unitSystem: v.picklist(["metric", "imperial"]),
    soundOn: v.boolean(),
    hapticsOn: v.boolean(),
    keepAwake: v.boolean(),
    screenTorchColor: v.picklist(SCREEN_COLORS),
    strobeHz: within(STROBE_HZ),
    musicSensitivity: within(MUSIC_SENSITIVITY),
    seaLevelHpa: within(SEA_LEVEL_HPA),
    rulerUnit: v.picklist(["cm", "m"]),
    soundTrimDb: within(SOUND_TRIM_DB),
    rulerHeightM: within(RULER_HEIGHT_M),
    flashWarningSeen: v.boolean()
};

const Calibration = v.object(tiltUpTo(10));

export const CALIBRATION_FIELDS = Object.fromEntries(
    Object.keys(SIDES).map((side) => [side, Calibration])
);

export const LevelReference = v.object({
    id: Id,
    createdAt: Time,
    side: v.optional(v.picklist(Object.keys(SIDES)), "flat"),
    ...tiltUpTo(180)
});

export const SpeedResult = v.pipe(
    v.object({
        id: Id,
        startedAt: Time,
        downloadMbps: v.nullable(Amount),
        pingMs: v.nullable(Amount),
        bytesTransferred: v.pipe(v.number(), v.integer(), v.minValue(0)),
        status: v.picklist(["complete", "failed", "cancelled"]),
        errorCode: v.nullable(v.string())
    }),
    v.check(
        ({ status, downloadMbps, pingMs }) =>
            status !== "complete" || (downloadMbps !== null && pingMs !== null)
    )
);

export const ReactionAttempt = v.pipe(
    v.object({
        id: Id,
        at: Time,
        ms: v.nullable(v.pipe(v.number(), v.integer())),
        falseStart: v.boolean()
    }),
    v.check(({ ms, falseStart }) => falseStart || isWithin(ms, REACTION_MS))
);
