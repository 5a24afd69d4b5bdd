import * as fc from "fast-check";

import { happen, openApp, pass, phone } from "./openApp";

const { app: system, audio, camera, permissions } = phone;

const MODES = ["Torch", "Strobe", "SOS", "Music", "Screen"];

let answered = 0;
const answerPrompt = (status) => {
    if (answered === permissions.prompts.length) return;
    answered++;
    permissions.answer(status);
};

const step = fc.oneof(
    {
        weight: 4,
        arbitrary: fc.record({ tap: fc.constantFrom(...MODES, "Light", "Try again") })
    },
    fc.record({
        slide: fc.constant("Frequency"),
        value: fc.integer({ min: 1, max: 20 })
    }),
    fc.record({ slide: fc.constant("Sensitivity"), value: fc.constantFrom(0, 0.5, 1) }),
    {
        weight: 2,
        arbitrary: fc.record({ answer: fc.constantFrom("granted", "granted", "denied") })
    },
    fc.record({ system: fc.constantFrom("leave", "comeBack") }),
    fc.record({ waitMs: fc.integer({ min: 0, max: 300 }) })
);

// The camera opens as soon as it can, and a drum beats four times a second.
const runHardware = () => {
    if (camera.view()) camera.open();
    audio.hear(
        Array.from(
            { length: 160 },
            (_, i) => (performance.now() % 250 < 50 ? 0.5 : 0.001) * (-1) ** i
        ),
        { sampleRate: 8000 }
    );
};

const take = async (app, { tap, slide, value, answer, system: event, waitMs = 0 }) => {
    const isInFront = phone.device.lifecycle.current() === "active";
    if (tap && isInFront && app.find(tap)) await app.tap(tap);
    if (slide && isInFront && app.find(slide)) {
        await app.sendSliderEvent(slide, "rNCSliderValueChange", value);
    }
    if (answer) await happen(() => answerPrompt(answer));
    if (event) await happen(system[event]);
    await pass(waitMs + 20, runHardware);
};

const expectAllOff = () => {
    expect(camera.lit).toBe(false);
    expect(phone.running()).toEqual([]);
    expect(jest.getTimerCount()).toBe(0);
};

test("whatever happens, leaving ends dark, with no timer, camera or microphone", async () => {
    await phone.device.storage.set(
        "settings",
        JSON.stringify({ flashWarningSeen: true })
    );
    let litRuns = 0;

    const run = async (steps, ending, status) => {
        ["camera", "microphone"].forEach((name) => permissions.set(name, status));
        const app = await openApp("/flashlight");
        let wasLit = false;
        for (const next of steps) {
            await take(app, next);
            wasLit ||= camera.lit;
            if (phone.device.lifecycle.current() === "background")
                expect(camera.lit).toBe(false);
        }
        if (wasLit) litRuns++;

        const isPrompting = answered < permissions.prompts.length;
        if (ending === "background" && !isPrompting) {
            await happen(system.leave);
            await pass(100);
            expectAllOff();

            await happen(system.comeBack);
            await pass(100, runHardware);
            expect(camera.isRunning()).toBe(false);
            expect(phone.display.brightness()).toBe(0.3);
        }

        await happen(system.comeBack);
        await app.tap("Back");
        await take(app, { answer: "granted", waitMs: 100 });
        await take(app, { answer: "granted", waitMs: 100 });
        expectAllOff();
        app.screen.unmount();
    };

    await fc.assert(
        fc.asyncProperty(
            fc.array(step, { minLength: 3, maxLength: 14 }),
            fc.constantFrom("background", "back"),
            fc.constantFrom("undetermined", "granted"),
            run
        ),
        { numRuns: 40 }
    );
    expect(litRuns).toBeGreaterThan(10);
});
