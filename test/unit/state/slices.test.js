import * as fc from "fast-check";

import { referenceCleared, referenceLocked } from "@/state/levelReferenceSlice";
import {
    attemptAdded,
    attemptsCleared,
    selectAverageMs,
    selectBestAttempt
} from "@/state/reactionAttemptsSlice";
import { settingsChanged } from "@/state/settingsSlice";
import {
    speedResultAdded,
    speedResultDeleted,
    speedResultsCleared
} from "@/state/speedResultsSlice";

import {
    attemptHistory,
    dataAfterRestart,
    dataOf,
    openStore,
    settle,
    speedHistory,
    speedResult,
    storageWith
} from "./helpers";

const attempt = (ms) => attemptAdded({ ms, falseStart: false });

test("a fresh install has the default settings and nothing else", async () => {
    const store = await openStore();

    expect(dataOf(store)).toEqual({
        settings: {
            unitSystem: "metric",
            soundOn: true,
            hapticsOn: true,
            keepAwake: true,
            screenTorchColor: "white",
            strobeHz: 8,
            musicSensitivity: 0.9,
            seaLevelHpa: 1013.25,
            rulerUnit: "cm",
            levelCalibration: {},
            soundTrimDb: 0,
            rulerHeightM: 1.4,
            flashWarningSeen: false
        },
        levelReference: null,
        speedResults: [],
        reactionAttempts: []
    });
    expect(selectBestAttempt(store.getState())).toBeNull();
    expect(selectAverageMs(store.getState())).toBeNull();
});

test("clearing the level's reference removes its key and keeps the calibration", async () => {
    const storage = storageWith({});
    const store = await openStore(storage);
    const levelCalibration = { flat: { pitchDeg: 1.4, rollDeg: 0 } };
    const reference = { side: "left", pitchDeg: 3, rollDeg: -179 };

    store.dispatch(settingsChanged({ levelCalibration }));
    store.dispatch(referenceLocked(reference));
    expect((await dataAfterRestart(storage)).levelReference).toMatchObject(reference);

    store.dispatch(referenceCleared());
    expect([...storage.texts.keys()]).toEqual(["settings"]);
    expect((await dataAfterRestart(storage)).settings).toMatchObject({
        levelCalibration
    });
});

test("a speed result heads its history, pushes out the oldest, and can be deleted", async () => {
    const history = speedHistory(1000);
    const store = await openStore(storageWith({ speedResults: history }));

    const { payload: added } = store.dispatch(speedResultAdded(speedResult(-1)));
    expect(store.getState().speedResults).toEqual([added, ...history.slice(0, 999)]);

    store.dispatch(speedResultDeleted(added.id));
    expect(store.getState().speedResults).toEqual(history.slice(0, 999));

    store.dispatch(speedResultsCleared());
    expect(store.getState().speedResults).toEqual([]);
});

test("the best and the average leave out false starts, and go with the history", async () => {
    const store = await openStore();
    [300, 250.4, 411].forEach((ms) => store.dispatch(attempt(ms)));
    [null, 79].forEach((ms) => store.dispatch(attemptAdded({ ms, falseStart: true })));

    expect(store.getState().reactionAttempts.map(({ ms }) => ms)).toEqual([
        79,
        null,
        411,
        250,
        300
    ]);
    expect(selectBestAttempt(store.getState()).ms).toBe(250);
    expect(selectAverageMs(store.getState())).toBe(320);

    store.dispatch(attemptsCleared());
    expect(store.getState().reactionAttempts).toEqual([]);
    expect(selectBestAttempt(store.getState())).toBeNull();
});

test("equalling the best does not take it", async () => {
    const store = await openStore();
    const { payload: first } = store.dispatch(attempt(250));
    store.dispatch(attempt(250));

    expect(selectBestAttempt(store.getState())).toBe(first);
});

test("trimming keeps 1,000 attempts: the latest, and always the best", async () => {
    const bestAges = fc.integer({ min: 990, max: 1009 });

    await fc.assert(
        fc.asyncProperty(bestAges, fc.nat(15), async (bestAge, addedCount) => {
            const history = attemptHistory(Array(1010).fill(400).with(bestAge, 150));
            const store = await openStore(storageWith({ reactionAttempts: history }));
            const added = Array.from(
                { length: addedCount },
                () => store.dispatch(attempt(300)).payload
            );

            const ids = (attempts) => attempts.slice(0, 999).map(({ id }) => id);
            const { reactionAttempts } = store.getState();
            expect(reactionAttempts).toHaveLength(1000);
            expect(ids(reactionAttempts)).toEqual(ids([...added.reverse(), ...history]));
            expect(selectBestAttempt(store.getState())).toEqual(history[bestAge]);
        }),
        {
            numRuns: 25,
            examples: [
                [999, 0],
                [999, 1],
                [1000, 0]
            ]
        }
    );
});

test("full histories set off none of Redux Toolkit's warnings", async () => {
    const printers = [jest.spyOn(console, "warn"), jest.spyOn(console, "error")];
    const store = await openStore(
        storageWith({
            speedResults: speedHistory(1000),
            reactionAttempts: attemptHistory(Array(1000).fill(300))
        })
    );
    store.dispatch(attempt(200));
    store.dispatch(speedResultAdded(speedResult(-1)));
    await settle();

    printers.forEach((printer) => expect(printer).not.toHaveBeenCalled());
});
