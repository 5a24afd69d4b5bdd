import { vec3 } from "./glMatrix.cjs";
import { createNorthEstimate } from "./northEstimate.js";
import { couldBeEarths } from "./usualField.js";

// A steady field stays this near its own mean, as a share of its strength.
const STEADY_WITHIN = 0.1;
const MISS_TOLERANCE_DEG = 4;
const CLEAR_LEAD = 1;
const LEAD_SETTLE_S = 4;

const TRIAL_S = 20;
// A young estimate may have been born in a disturbance, so its rival is heard sooner.
const YOUNG_S = 25;
const EARLY_HEARING_S = 8;

/** A fresh estimate, on trial for as long as the field that it began in stays steady. */
const startTrial = (field) => ({
    estimate: createNorthEstimate(),
    meanField: [...field],
    seconds: 0,
    lead: 0,
    hasLed: false
});

const isSteady = ({ meanField }, field) =>
    vec3.distance(meanField, field) < STEADY_WITHIN * vec3.length(field);

/** How badly an estimate explains the field, in tolerances. */
const misfit = ({ missDeg, stray }) => Math.abs(missDeg) / MISS_TOLERANCE_DEG + stray;

const advanceTrial = (trial, step, northToBeat) => {
    const north = trial.estimate.update(step);
    const lead = misfit(northToBeat) - misfit(north);
    trial.seconds += step.seconds;
    trial.lead += ((lead - trial.lead) * step.seconds) / LEAD_SETTLE_S;
    trial.hasLed ||= trial.seconds >= EARLY_HEARING_S && trial.lead > CLEAR_LEAD;
    vec3.lerp(trial.meanField, trial.meanField, step.field, step.seconds / trial.seconds);
    return north;
};

/**
 * Finds north, and can change its mind. An estimate ignores fields unlike the one that it
 * knows, so alone it would stay loyal to a wrong one. Each steady field therefore gets a
 * rival estimate, which takes over if it fits clearly better and the field lasts.
 * `update(step)` gives what the estimate in charge gives.
 */
export const createNorthFinder = () => {
    let trusted = { estimate: createNorthEstimate(), seconds: 0 };
    let trial = null;

    const update = (step) => {
        const north = trusted.estimate.update(step);
        if (!step.carried) trial = null;
        if (!north || !step.carried || !couldBeEarths(step.field)) return north;

        trusted.seconds += step.seconds;
        if (!trial || !isSteady(trial, step.field)) trial = startTrial(step.field);
        const rivalNorth = advanceTrial(trial, step, north);
        const isHeard = trial.hasLed && trusted.seconds - trial.seconds < YOUNG_S;

        if (trial.seconds >= TRIAL_S) {
            if (trial.lead > CLEAR_LEAD) trusted = trial;
            trial = null;
        }
        return isHeard ? rivalNorth : north;
    };

    return { update };
};
