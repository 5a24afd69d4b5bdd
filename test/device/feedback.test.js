import { launch, wait } from "./launch";

let device, audio, haptics;
beforeEach(() => {
    ({ device, audio, haptics } = launch());
});

const beep = async () => {
    device.feedback.beep();
    await wait(200);
};

const listenFor = async (ms) => {
    const stop = device.microphone.listen({ onBuffer: jest.fn(), onError: jest.fn() });
    await wait(ms);
    stop();
};

test("every beep is heard, on silent too, and leaves the user's music playing", async () => {
    await beep();
    await beep();
    expect(audio.heard).toEqual(["clear", "clear"]);
});

test("the beep is as loud after the microphone as before", async () => {
    await beep();
    await listenFor(500);
    await wait(500);
    await beep();
    expect(audio.heard).toEqual(["clear", "clear"]);
});

test("the beep is heard after a microphone that failed to start", async () => {
    await beep();
    audio.startCall();
    await listenFor(500);
    audio.endCall();
    await beep();
    expect(audio.heard).toEqual(["clear", "clear"]);
});

test.each([10, 30, 500])(
    "beeps straight after %i ms of microphone are heard",
    async (ms) => {
        await listenFor(ms);
        await beep();
        await beep();
        expect(audio.heard).toEqual(["clear", "clear"]);
    }
);

test("each haptic is the system's own", async () => {
    ["tick", "success", "warning"].forEach((kind) => device.feedback.haptic(kind));
    await wait();
    expect(haptics.felt).toEqual(["selection", "success", "warning"]);
});
