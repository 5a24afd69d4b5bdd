import { createKeyWriter } from "./keyWriter";
import { STORED_KEYS } from "./loadData";
import {
    allDataDeleted,
    dataLoaded,
    selectIsLoaded,
    selectIsWritable,
    writeFailed,
    writeSucceeded
} from "./persistenceSlice";

/** Middleware that applies early actions after loading, on top of what was stored. */
export const holdUntilLoaded = (store) => (next) => {
    const held = [];

    return (action) => {
        if (selectIsLoaded(store.getState())) return next(action);

        if (dataLoaded.match(action)) [action, ...held].forEach((each) => next(each));
        else held.push(action);
        return action;
    };
};

/** Middleware that writes each slice to its key whenever it changes. */
export const saveChanges = (storage) => (store) => {
    const writers = STORED_KEYS.map((key) =>
        createKeyWriter(storage, key, (isSaved) =>
            store.dispatch(isSaved ? writeSucceeded(key) : writeFailed(key))
        )
    );

    const saveDifferences = (before, after) => {
        const changed = writers.filter(
            ({ key }) => before[key] !== after[key] && selectIsWritable(after, key)
        );
        changed.forEach(({ key, save }) => save(after[key]));
        // A failed key may never change again, so a write to any key gives it another try.
        if (changed.length > 0) writers.forEach(({ retry }) => retry());
    };

    return (next) => (action) => {
        const before = store.getState();
        const result = next(action);

        if (allDataDeleted.match(action)) writers.forEach(({ save }) => save(null));
        else if (!dataLoaded.match(action)) saveDifferences(before, store.getState());
        return result;
    };
};
