import { configureStore } from "@reduxjs/toolkit";

import levelReference from "./levelReferenceSlice";
import { loadData } from "./loadData";
import persistence, { dataLoaded } from "./persistenceSlice";
import reactionAttempts from "./reactionAttemptsSlice";
import { holdUntilLoaded, saveChanges } from "./saveChanges";
import settings from "./settingsSlice";
import speedResults from "./speedResultsSlice";

// Walking two full histories is slow enough to set off this development check's warning.
const serializableCheck = {
    ignoredActions: [dataLoaded.type],
    ignoredPaths: ["speedResults", "reactionAttempts"]
};

/**
 * Makes the store, and starts to fill it from storage.
 * @param storage `get(key)`, `set(key, text)` and `remove(key)`, each returning a promise
 */
export const createStore = (storage) => {
    const store = configureStore({
        reducer: {
            settings,
            levelReference,
            speedResults,
            reactionAttempts,
            persistence
        },
        middleware: (getDefaults) =>
            getDefaults({ serializableCheck }).concat(
                holdUntilLoaded,
                saveChanges(storage)
            )
    });

    loadData(storage).then((loaded) => store.dispatch(dataLoaded(loaded)));
    return store;
};
