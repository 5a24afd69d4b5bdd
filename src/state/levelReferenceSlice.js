import { createSlice, nanoid } from "@reduxjs/toolkit";

import { allDataDeleted, dataLoaded } from "./persistenceSlice";

const levelReferenceSlice = createSlice({
    name: "levelReference",
    initialState: null,
    reducers: {
        referenceLocked: {
            prepare: ({ side, pitchDeg, rollDeg }) => ({
                payload: {
                    id: nanoid(),
                    createdAt: new Date().toISOString(),
                    side,
                    pitchDeg,
                    rollDeg
                }
            }),
            reducer: (_, { payload: reference }) => reference
        },
        referenceCleared: () => null
    },
    extraReducers: (builder) =>
        builder
            .addCase(dataLoaded, (_, { payload }) => payload.data.levelReference)
            .addCase(allDataDeleted, () => null)
});

export const { referenceCleared, referenceLocked } = levelReferenceSlice.actions;

export default levelReferenceSlice.reducer;
