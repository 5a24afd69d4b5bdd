import { launch, wait } from "./launch";

const WATCHERS = {
    gravity: (device, callback) => device.motion.watchGravity(callback),
    attitude: (device, callback) => device.motion.watchAttitude(callback),
    barometer: (device, callback) => device.barometer.watch(callback),
    location: (device, callback) => device.location.watch(callback),
    battery: (device, callback) => device.battery.watch(callback),
    microphone: (device, callback) =>
        device.microphone.listen({ onBuffer: callback, onError: callback }),
    floodlight: (device) => device.screen.floodlight(),
    keepAwake: (device) => device.screen.keepAwake()
};

const promiseSteps = async (count) => {
    for (let step = 0; step < count; step++) await null;
};

// Between any two of the promises that a start waits for, then ever later.
const PAUSES = [
    ...Array.from({ length: 30 }, (_, count) => () => promiseSteps(count)),
    ...[1, 49, 50, 99, 499, 1050, 1075, 2000].map((ms) => () => wait(ms))
];

const stirEverything = ({ app, audio, battery, gps, sensors }) => {
    sensors.feel({ accel: [0, 0, 9.81], gyro: [0, 0, 0], field: [0, 20, -45] });
    sensors.barometer.send({ pressure: 1000 });
    gps.fix({ latitude: 0, longitude: 0, altitude: 50, altitudeAccuracy: 4 });
    battery.setState(2);
    audio.hear([0.5]);
    app.leave();
    app.comeBack();
};

test.each(Object.keys(WATCHERS))(
    "%s, stopped at any moment, leaves nothing running and says no more",
    async (name) => {
        const phone = launch();
        const callback = jest.fn();
        let hasRun = false;

        for (const pause of [null, ...PAUSES]) {
            const stop = WATCHERS[name](phone.device, callback);
            if (pause) await pause();
            hasRun ||= phone.running().length > 0;
            stop();
            callback.mockClear();
            stirEverything(phone);
            await wait(500);
            expect(phone.running()).toEqual([]);
            expect(jest.getTimerCount()).toBe(0);

            // A second stop is harmless.
            stop();
            stirEverything(phone);
            await wait();
            expect(callback).not.toHaveBeenCalled();
        }
        expect(hasRun).toBe(true);
    }
);

test("the screen reader's first answer is dropped once stopped", async () => {
    const onChange = jest.fn();
    launch().device.screen.watchScreenReader(onChange)();
    await wait();
    expect(onChange).not.toHaveBeenCalled();
});
