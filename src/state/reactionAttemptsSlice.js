import { createSelector, createSlice, nanoid, original } from "@reduxjs/toolkit";

import { mean } from "@/utils/numbers";

import { HISTORY_LIMIT } from "./history";
import { allDataDeleted, dataLoaded } from "./persistenceSlice";

const isValid = (attempt) => !attempt.falseStart;

// Attempts run from newest to oldest, so a tie goes to the one that set the time first.
const bestOf = (attempts) =>
    attempts
        .filter(isValid)
        .reduce((best, attempt) => (best && best.ms < attempt.ms ? best : attempt), null);

// The personal best is stored nowhere else, so it stays however old it grows.
const trimmed = (attempts) => {
    const best = bestOf(attempts);
    return attempts.indexOf(best) < HISTORY_LIMIT
        ? attempts.slice(0, HISTORY_LIMIT)
        : [...attempts.slice(0, HISTORY_LIMIT - 1), best];
};

const reactionAttemptsSlice = createSlice({
    name: "reactionAttempts",
    initialState: [],
    reducers: {
        attemptAdded: {
            prepare: ({ ms = null, falseStart = false }) => ({
                payload: {
                    id: nanoid(),
                    at: new Date().toISOString(),
                    ms: ms === null ? null : Math.round(ms),
                    falseStart
                }
            }),
            reducer: (attempts, { payload }) => trimmed([payload, ...original(attempts)])
        },
        attemptsCleared: () => []
    },
    extraReducers: (builder) =>
        builder
            .addCase(dataLoaded, (_, { payload }) =>
                trimmed(payload.data.reactionAttempts)
            )
            .addCase(allDataDeleted, () => [])
});

export const { attemptAdded, attemptsCleared } = reactionAttemptsSlice.actions;

const selectAttempts = (state) => state.reactionAttempts;

export const selectBestAttempt = createSelector([selectAttempts], bestOf);

export const selectAverageMs = createSelector([selectAttempts], (attempts) => {
    const times = attempts.filter(isValid).map(({ ms }) => ms);
    return times.length > 0 ? Math.round(mean(times)) : null;
});

export default reactionAttemptsSlice.reducer;
