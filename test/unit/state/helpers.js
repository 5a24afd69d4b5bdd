import { createStore } from "@/state/store";

import { createMemoryStorage } from "../../support/memoryStorage";

/** Lets every promise that is ready run to its end. */
export const settle = () => new Promise((resolve) => setImmediate(resolve));

export const textsOf = (data) =>
    Object.fromEntries(
        Object.entries(data).map(([key, value]) => [key, JSON.stringify(value)])
    );

export const storageWith = (data) => createMemoryStorage(textsOf(data));

export const openStore = async (storage = createMemoryStorage()) => {
    const store = createStore(storage);
    await settle();
    return store;
};

/** The part of the store's state that is saved. */
export const dataOf = (store) => {
    const { persistence, ...data } = store.getState();
    return data;
};

export const dataAfterRestart = async ({ texts }) =>
    dataOf(await openStore(createMemoryStorage(Object.fromEntries(texts))));

/** Storage in which each write waits, in `writes`, for the test to `succeed` or `fail` it. */
export const slowStorageWith = (data) => {
    const memory = storageWith(data);
    const writes = [];

    const held = (method) => async (key, text) => {
        const write = { key };
        const outcome = new Promise((resolve, reject) => {
            write.succeed = () => {
                resolve();
                return settle();
            };
            write.fail = () => {
                reject(new Error("The disk is full"));
                return settle();
            };
        });
        writes.push(write);
        await outcome.finally(() => writes.splice(writes.indexOf(write), 1));
        await memory[method](key, text);
    };

    return { ...memory, writes, set: held("set"), remove: held("remove") };
};

export const finishWrites = async ({ writes }) => {
    while (writes.length > 0) await writes[0].succeed();
};

export const withUnreadable = (keys, storage) => ({
    ...storage,
    get: (key) =>
        keys.includes(key) ? Promise.reject(new Error("Locked")) : storage.get(key)
});

const minutesAgo = (minutes) =>
    new Date(Date.UTC(2026, 0, 1) - minutes * 60_000).toISOString();

export const speedResult = (age) => ({
    startedAt: minutesAgo(age),
    downloadMbps: 96,
    pingMs: 18,
    bytesTransferred: 36_000_000,
    status: "complete",
    errorCode: null
});

export const speedHistory = (length) =>
    Array.from({ length }, (_, age) => ({ id: `result ${age}`, ...speedResult(age) }));

export const attemptHistory = (times) =>
    times.map((ms, age) => ({
        id: `attempt ${age}`,
        at: minutesAgo(age),
        ms,
        falseStart: ms === null
    }));
