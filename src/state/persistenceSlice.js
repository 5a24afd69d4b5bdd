import { createSlice } from "@reduxjs/toolkit";

const problemOf = ({ unsavedKeys, unreadableKeys, dismissed }) => {
    if (unsavedKeys.length > 0 && !dismissed.writeFailed) return "writeFailed";
    if (unreadableKeys.length > 0 && !dismissed.unreadable) return "unreadable";
    return null;
};

const persistenceSlice = createSlice({
    name: "persistence",
    initialState: {
        isLoaded: false,
        unreadableKeys: [],
        unsavedKeys: [],
        dismissed: { unreadable: false, writeFailed: false }
    },
    reducers: {
        dataLoaded: (state, { payload }) => {
            state.isLoaded = true;
            state.unreadableKeys = payload.unreadableKeys;
        },
        // The user has given up whatever an unreadable key held, so it needs no more care.
        allDataDeleted: (state) => {
            state.unreadableKeys = [];
        },
        writeSucceeded: (state, { payload: key }) => {
            if (!state.unsavedKeys.includes(key)) return;
            state.unsavedKeys = state.unsavedKeys.filter((other) => other !== key);
        },
        writeFailed: (state, { payload: key }) => {
            if (!state.unsavedKeys.includes(key)) state.unsavedKeys.push(key);
            state.dismissed.writeFailed = false;
        },
        problemDismissed: (state) => {
            const problem = problemOf(state);
            if (problem) state.dismissed[problem] = true;
        }
    },
    selectors: {
        selectIsLoaded: (state) => state.isLoaded,
        selectIsWritable: (state, key) => !state.unreadableKeys.includes(key),
        selectStorageProblem: problemOf
    }
});

export const {
    allDataDeleted,
    dataLoaded,
    problemDismissed,
    writeFailed,
    writeSucceeded
} = persistenceSlice.actions;
export const { selectIsLoaded, selectIsWritable, selectStorageProblem } =
    persistenceSlice.selectors;

export default persistenceSlice.reducer;
