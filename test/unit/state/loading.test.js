import { selectIsLoaded, selectStorageProblem } from "@/state/persistenceSlice";
import { attemptAdded } from "@/state/reactionAttemptsSlice";
import { settingsChanged } from "@/state/settingsSlice";
import { createStore } from "@/state/store";

import release1 from "../../fixtures/stored-1.0.json";
import {
    dataAfterRestart,
    dataOf,
    finishWrites,
    openStore,
    settle,
    slowStorageWith,
    storageWith
} from "./helpers";

const load = (data) => dataAfterRestart(storageWith(data));

// The fixture is what people have on their phones. A new format gets a new fixture.
test("what release 1.0 stored opens whole, and opening writes nothing", async () => {
    const storage = slowStorageWith(release1);
    const store = await openStore(storage);

    expect(dataOf(store)).toMatchObject(release1);
    expect(selectStorageProblem(store.getState())).toBeNull();
    expect(storage.writes).toEqual([]);
});

test("changes made while loading wait for it, then join what was stored", async () => {
    const storage = slowStorageWith(release1);
    const store = createStore(storage);
    store.dispatch(settingsChanged({ strobeHz: 2 }));
    const { payload: early } = store.dispatch(
        attemptAdded({ ms: 200, falseStart: false })
    );
    expect(selectIsLoaded(store.getState())).toBe(false);
    expect(storage.writes).toEqual([]);

    await settle();
    await finishWrites(storage);

    const { settings, reactionAttempts } = await dataAfterRestart(storage);
    expect(selectIsLoaded(store.getState())).toBe(true);
    expect(settings).toEqual({ ...release1.settings, strobeHz: 2 });
    expect(new Set(reactionAttempts)).toEqual(
        new Set([early, ...release1.reactionAttempts])
    );
});

test("histories come out newest first, whatever order they were stored in", async () => {
    const { speedResults, reactionAttempts } = release1;
    const loaded = await load({
        speedResults: speedResults.toReversed(),
        reactionAttempts: reactionAttempts.toReversed()
    });

    expect(loaded).toMatchObject({ speedResults, reactionAttempts });
});

test("a row that was stored twice comes out once", async () => {
    const { speedResults } = release1;
    const loaded = await load({ speedResults: [...speedResults, speedResults[1]] });

    expect(loaded.speedResults).toEqual(speedResults);
});

test("a reference without a side is one for a phone lying flat", async () => {
    const { side, ...levelReference } = release1.levelReference;
    const loaded = await load({ levelReference });

    expect(loaded.levelReference).toEqual({ ...levelReference, side: "flat" });
});

test("a row that claims a result but holds no figure is left out", async () => {
    const [result] = release1.speedResults;
    const [attempt] = release1.reactionAttempts;
    const loaded = await load({
        speedResults: [
            { ...result, downloadMbps: null },
            { ...result, pingMs: null }
        ],
        reactionAttempts: [null, 79, 2001].map((ms) => ({ ...attempt, ms }))
    });

    expect(loaded).toMatchObject({ speedResults: [], reactionAttempts: [] });
});

test("fields that the app does not know stay out of its state", async () => {
    const { settings } = release1;
    const levelCalibration = {
        ...settings.levelCalibration,
        corner: { pitchDeg: 0, rollDeg: 0 }
    };
    const loaded = await load({
        settings: { ...settings, levelCalibration, theme: "light" }
    });

    expect(loaded.settings).toEqual(settings);
});
