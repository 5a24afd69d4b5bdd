import * as fc from "fast-check";

import { referenceCleared, referenceLocked } from "@/state/levelReferenceSlice";
import { allDataDeleted, selectStorageProblem } from "@/state/persistenceSlice";
import { attemptAdded, attemptsCleared } from "@/state/reactionAttemptsSlice";
import { settingsChanged } from "@/state/settingsSlice";
import { speedResultAdded, speedResultDeleted } from "@/state/speedResultsSlice";
import { REACTION_MS, STROBE_HZ } from "@/utils/limits";

import {
    attemptHistory,
    dataAfterRestart,
    dataOf,
    finishWrites,
    openStore,
    slowStorageWith,
    speedHistory,
    speedResult,
    storageWith
} from "./helpers";

const stored = {
    speedResults: speedHistory(3),
    reactionAttempts: attemptHistory([300, null, 250])
};

const anyAction = fc.oneof(
    fc.integer(STROBE_HZ).map((strobeHz) => settingsChanged({ strobeHz })),
    fc.nat(90).map((rollDeg) => referenceLocked({ side: "top", pitchDeg: 1, rollDeg })),
    fc.integer(REACTION_MS).map((ms) => attemptAdded({ ms, falseStart: false })),
    fc.nat(500).map((pingMs) => speedResultAdded({ ...speedResult(0), pingMs })),
    fc.constantFrom(
        referenceCleared(),
        attemptsCleared(),
        speedResultDeleted("result 1"),
        allDataDeleted()
    )
);

const anyStep = fc.oneof(
    fc.record({ action: anyAction }),
    fc.record({ write: fc.nat(3), outcome: fc.constantFrom("succeed", "fail") })
);

test("however writes fail or overtake each other, nothing is lost or goes unsaid", async () => {
    await fc.assert(
        fc.asyncProperty(
            fc.array(anyStep, { minLength: 4, maxLength: 24 }),
            async (steps) => {
                const storage = slowStorageWith(stored);
                const { writes } = storage;
                const store = await openStore(storage);
                const untroubled = await openStore(storageWith(stored));

                for (const { action, write, outcome } of steps) {
                    if (action)
                        [store, untroubled].forEach(({ dispatch }) => dispatch(action));
                    else await writes[write % writes.length]?.[outcome]();
                    expect(new Set(writes.map(({ key }) => key)).size).toBe(
                        writes.length
                    );
                }
                await finishWrites(storage);
                expect(dataOf(store)).toEqual(dataOf(untroubled));

                if (selectStorageProblem(store.getState())) {
                    store.dispatch(settingsChanged({ soundTrimDb: 5 }));
                    await finishWrites(storage);
                }
                expect(selectStorageProblem(store.getState())).toBeNull();
                expect(await dataAfterRestart(storage)).toEqual(dataOf(store));
            }
        ),
        { numRuns: 1000 }
    );
}, 60_000);
