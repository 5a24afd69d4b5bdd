import { createSlice } from "@reduxjs/toolkit";

import { allDataDeleted, dataLoaded } from "./persistenceSlice";

export const DEFAULT_SETTINGS = {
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
};

const settingsSlice = createSlice({
    name: "settings",
    initialState: DEFAULT_SETTINGS,
    reducers: {
        settingsChanged: (settings, { payload: patch }) => {
            Object.assign(settings, patch);
        }
    },
    extraReducers: (builder) =>
        builder
            .addCase(dataLoaded, (_, { payload }) => payload.data.settings)
            .addCase(allDataDeleted, () => DEFAULT_SETTINGS)
});

export const { settingsChanged } = settingsSlice.actions;

export default settingsSlice.reducer;
