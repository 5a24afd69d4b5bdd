import * as fc from "fast-check";

import { STORED_KEYS } from "@/state/loadData";
import { DEFAULT_SETTINGS } from "@/state/settingsSlice";

import sound from "../../fixtures/stored-1.0.json";
import { createMemoryStorage } from "../../support/memoryStorage";
import { dataAfterRestart, textsOf } from "./helpers";

const FRESH = {
    settings: DEFAULT_SETTINGS,
    levelReference: null,
    speedResults: [],
    reactionAttempts: []
};
const FREE_TEXT_FIELDS = ["id", "errorCode"];
const OUT_OF_RANGE = {
    strobeHz: [0, 20.5],
    musicSensitivity: [-0.01, 1.01],
    seaLevelHpa: [29.92, 849, 1101],
    soundTrimDb: [-21, 37],
    rulerHeightM: [0, 140],
    pitchDeg: [-181, 1e300],
    rollDeg: [181, -1e300],
    flat: [{ pitchDeg: 10.1, rollDeg: 0 }],
    left: [{ pitchDeg: 0, rollDeg: -10.1 }],
    downloadMbps: [-1],
    pingMs: [-1],
    bytesTransferred: [-1, 0.5],
    ms: [250.5],
    at: ["2027-13-01T00:00:00.000Z"],
    startedAt: ["2027"],
    createdAt: ["yesterday"],
    id: [""]
};

const badValueFor = (field, value) =>
    fc.oneof(
        fc.array(fc.jsonValue({ maxDepth: 1 })),
        fc.constantFrom({}, typeof value === "boolean" ? 1 : true),
        fc.constantFrom(...(OUT_OF_RANGE[field] ?? [-7])),
        FREE_TEXT_FIELDS.includes(field)
            ? fc.integer()
            : fc.string().map((text) => `?${text}`)
    );

/** An object with one field spoilt, and that field's name. */
const spoil = (object) =>
    fc
        .constantFrom(...Object.keys(object))
        .chain((field) =>
            badValueFor(field, object[field]).map((bad) => [
                { ...object, [field]: bad },
                field
            ])
        );

// Each kind of damage gives the key that it hits, the text left there, and what survives.
const damage = (key, value, survivor) => ({ key, text: JSON.stringify(value), survivor });

const badText = fc.constantFrom(...STORED_KEYS).chain((key) => {
    const whole = JSON.stringify(sound[key]);
    const cut = fc.nat(whole.length - 1).map((length) => whole.slice(0, length));
    return fc
        .oneof(cut, fc.string({ unit: "binary" }), fc.json())
        .map((text) => ({ key, text, survivor: FRESH[key] }));
});

const badSetting = spoil(sound.settings).map(([settings, field]) =>
    damage("settings", settings, { ...settings, [field]: DEFAULT_SETTINGS[field] })
);

const badCalibration = spoil(sound.settings.levelCalibration).map(([sides, side]) =>
    damage(
        "settings",
        { ...sound.settings, levelCalibration: sides },
        { ...sound.settings, levelCalibration: { ...sides, [side]: undefined } }
    )
);

const badReference = spoil(sound.levelReference).map(([reference]) =>
    damage("levelReference", reference, null)
);

const badRowIn = (key) =>
    fc
        .nat(sound[key].length - 1)
        .chain((index) =>
            spoil(sound[key][index]).map(([row]) =>
                damage(key, sound[key].with(index, row), sound[key].toSpliced(index, 1))
            )
        );

test("damage costs only the field, row or key that it is in", async () => {
    const anyDamage = fc.oneof(
        badText,
        badSetting,
        badCalibration,
        badReference,
        badRowIn("speedResults"),
        badRowIn("reactionAttempts")
    );

    await fc.assert(
        fc.asyncProperty(anyDamage, async ({ key, text, survivor }) => {
            const storage = createMemoryStorage({ ...textsOf(sound), [key]: text });

            expect(await dataAfterRestart(storage)).toEqual({
                ...sound,
                [key]: survivor
            });
        }),
        { numRuns: 1000 }
    );
}, 60_000);
