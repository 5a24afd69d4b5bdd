import { launch, wait } from "./launch";

let device, audio;
beforeEach(() => {
    ({ device, audio } = launch());
});

const listen = () => {
    const handlers = { onBuffer: jest.fn(), onError: jest.fn() };
    return { ...handlers, stop: device.microphone.listen(handlers) };
};

const makeNoiseFor = async (ms) => {
    for (let elapsed = 0; elapsed < ms; elapsed += 100) {
        await wait(100);
        audio.hear([0.5, -0.5]);
    }
};

test("gives one channel at the rate that the phone chose, and never uses the recorder", async () => {
    const { onBuffer } = listen();
    await wait(100);
    audio.hear([0.5, -0.25, 1, 1], { sampleRate: 44_100, channels: 2 });
    expect(onBuffer.mock.calls).toEqual([
        [{ samples: Float32Array.of(0.5, -0.25), sampleRate: 44_100 }]
    ]);
    expect(audio.AudioRecorder).not.toHaveBeenCalled();
});

test("loses no buffer of a healthy stream", async () => {
    const { onBuffer, onError } = listen();
    await makeNoiseFor(5000);
    expect(onBuffer).toHaveBeenCalledTimes(50);
    expect(onError).not.toHaveBeenCalled();
});

test("reports each phone call once, and listens again after it", async () => {
    const { onBuffer, onError } = listen();
    await makeNoiseFor(500);
    for (const calls of [1, 2]) {
        audio.startCall();
        onBuffer.mockClear();
        await makeNoiseFor(5000);
        expect(onBuffer).not.toHaveBeenCalled();

        audio.endCall();
        await makeNoiseFor(1200);
        expect(onBuffer).toHaveBeenCalled();
        expect(onError).toHaveBeenCalledTimes(calls);
    }
});

test("recovers from a brief interruption without a word", async () => {
    const { onBuffer, onError } = listen();
    await wait(100);
    audio.startCall();
    audio.endCall();
    await makeNoiseFor(1200);
    expect(onBuffer).toHaveBeenCalled();
    expect(onError).not.toHaveBeenCalled();
});

test("reports a stream that opens and never gives a buffer", async () => {
    const { onError } = listen();
    await wait(10_000);
    expect(onError).toHaveBeenCalledTimes(1);
});

test("stays shut after a call if it was stopped during it", async () => {
    audio.startCall();
    const { stop } = listen();
    await wait(2500);
    stop();
    audio.endCall();
    await wait(5000);
    expect(audio.isRunning()).toBe(false);
    expect(jest.getTimerCount()).toBe(0);
});

test("a stream stopped in mid-start does not silence the next", async () => {
    const first = listen();
    await wait(10);
    first.stop();
    const second = listen();
    await wait(100);
    await makeNoiseFor(300);
    expect(first.onBuffer).not.toHaveBeenCalled();
    expect(second.onBuffer).toHaveBeenCalledTimes(3);
});
