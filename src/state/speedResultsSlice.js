import { createSlice, nanoid, original } from "@reduxjs/toolkit";

import { HISTORY_LIMIT } from "./history";
import { allDataDeleted, dataLoaded } from "./persistenceSlice";

const trimmed = (results) => results.slice(0, HISTORY_LIMIT);

// The reducers read `original` rows, which spares Immer from drafting a thousand of them.
const speedResultsSlice = createSlice({
    name: "speedResults",
    initialState: [],
    reducers: {
        speedResultAdded: {
            prepare: (result) => ({ payload: { id: nanoid(), ...result } }),
            reducer: (results, { payload }) => trimmed([payload, ...original(results)])
        },
        speedResultDeleted: (results, { payload: id }) =>
            original(results).filter((result) => result.id !== id),
        speedResultsCleared: () => []
    },
    extraReducers: (builder) =>
        builder
            .addCase(dataLoaded, (_, { payload }) => trimmed(payload.data.speedResults))
            .addCase(allDataDeleted, () => [])
});

export const { speedResultAdded, speedResultDeleted, speedResultsCleared } =
    speedResultsSlice.actions;

export default speedResultsSlice.reducer;
