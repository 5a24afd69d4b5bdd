import {
    allDataDeleted,
    problemDismissed,
    selectStorageProblem
} from "@/state/persistenceSlice";
import { attemptAdded, attemptsCleared } from "@/state/reactionAttemptsSlice";
import { settingsChanged } from "@/state/settingsSlice";

import stored from "../../fixtures/stored-1.0.json";
import {
    dataAfterRestart,
    dataOf,
    finishWrites,
    openStore,
    slowStorageWith,
    withUnreadable
} from "./helpers";

const open = async (unreadableKeys = []) => {
    const storage = withUnreadable(unreadableKeys, slowStorageWith(stored));
    const store = await openStore(storage);
    return { storage, store, problem: () => selectStorageProblem(store.getState()) };
};

test("a write starts at once, and a burst of changes behind it makes one more", async () => {
    const { storage, store } = await open();
    const set = jest.spyOn(storage, "set");

    for (let strobeHz = 1; strobeHz <= 20; strobeHz++) {
        store.dispatch(settingsChanged({ strobeHz }));
        expect(set).toHaveBeenCalledTimes(1);
    }
    await finishWrites(storage);

    expect(set).toHaveBeenCalledTimes(2);
    expect((await dataAfterRestart(storage)).settings.strobeHz).toBe(20);
});

test("setting what is already set writes nothing", async () => {
    const { storage, store } = await open();
    store.dispatch(settingsChanged({ strobeHz: stored.settings.strobeHz }));

    expect(storage.writes).toEqual([]);
});

test("a failed write is shown, kept in memory and made good by a write to any key", async () => {
    const { storage, store, problem } = await open();
    store.dispatch(settingsChanged({ strobeHz: 3 }));
    await storage.writes[0].fail();
    expect(problem()).toBe("writeFailed");
    expect(store.getState().settings.strobeHz).toBe(3);
    expect(storage.writes).toEqual([]);

    store.dispatch(attemptsCleared());
    await finishWrites(storage);
    expect(problem()).toBeNull();
    expect((await dataAfterRestart(storage)).settings.strobeHz).toBe(3);
});

test("problems are dismissed one at a time, and a new failure shows again", async () => {
    const { storage, store, problem } = await open(["speedResults"]);
    store.dispatch(settingsChanged({ strobeHz: 3 }));
    await storage.writes[0].fail();

    store.dispatch(problemDismissed());
    expect(problem()).toBe("unreadable");
    store.dispatch(problemDismissed());
    expect(problem()).toBeNull();

    store.dispatch(settingsChanged({ strobeHz: 4 }));
    await storage.writes[0].fail();
    expect(problem()).toBe("writeFailed");
});

test("a key that could not be read is left alone, while the others are saved", async () => {
    const { storage, store, problem } = await open(["reactionAttempts"]);
    store.dispatch(attemptAdded({ ms: 200, falseStart: false }));
    store.dispatch(settingsChanged({ strobeHz: 3 }));
    await finishWrites(storage);

    expect(problem()).toBe("unreadable");
    expect(store.getState().reactionAttempts).toHaveLength(1);
    expect(await dataAfterRestart(storage)).toEqual({
        ...stored,
        settings: { ...stored.settings, strobeHz: 3 }
    });
});

describe("deleting all data", () => {
    test("resets memory, and a write in flight brings nothing back", async () => {
        const { storage, store } = await open();
        store.dispatch(settingsChanged({ strobeHz: 3 }));
        store.dispatch(settingsChanged({ strobeHz: 4 }));
        store.dispatch(allDataDeleted());
        while (storage.writes.length > 0) await storage.writes.at(-1).succeed();

        expect(storage.texts.size).toBe(0);
        expect(dataOf(store)).toEqual(dataOf(await openStore()));
    });

    test("removes an unreadable key, which is then saved again", async () => {
        const { storage, store, problem } = await open(["settings"]);
        store.dispatch(allDataDeleted());
        await finishWrites(storage);
        expect(storage.texts.size).toBe(0);
        expect(problem()).toBeNull();

        store.dispatch(settingsChanged({ strobeHz: 3 }));
        await finishWrites(storage);
        expect((await dataAfterRestart(storage)).settings.strobeHz).toBe(3);
    });

    test("says so when a key stays, and removes it at the next write", async () => {
        const { storage, store, problem } = await open();
        store.dispatch(allDataDeleted());
        await storage.writes.find(({ key }) => key === "speedResults").fail();
        await finishWrites(storage);
        expect(problem()).toBe("writeFailed");

        store.dispatch(settingsChanged({ strobeHz: 3 }));
        await finishWrites(storage);
        expect([...storage.texts.keys()]).toEqual(["settings"]);
    });
});
