import { EARTH_FIELD, GRAVITY, attitudeOf, inPhoneAxes } from "../../../dev/phone/pose";
import { happen, openApp, pass, phone } from "./openApp";

const { audio, camera, gps, permissions, sensors } = phone;

const holdAt = (pose) => {
    const [accel, field] = [GRAVITY, EARTH_FIELD].map((vector) =>
        inPhoneAxes(vector, attitudeOf(pose))
    );
    return pass(400, () => sensors.feel({ accel, field, gyro: [0, 0, 0] }));
};

// The browser tests cannot reach the phones' own views and adapters, so each tool is used
// once here, from its native module up to its words.
const USES = {
    Flashlight: {
        use: async ({ tap, sendSliderEvent }) => {
            await tap("Strobe");
            await tap("Continue");
            await happen(camera.open);
            await sendSliderEvent("Frequency", "rNCSliderSlidingComplete", 12.0000001);
        },
        shows: "12 Hz"
    },
    Compass: {
        use: async ({ tap }) => {
            await holdAt({ heading: 120, pitch: 80 });
            await tap("Hold bearing");
            await tap("AR");
        },
        shows: "Bearing 120° · on course"
    },
    "Spirit level": {
        use: async ({ tap }) => {
            await holdAt({ roll: 3 });
            await tap("Calibrate");
            await tap("Cancel");
            await holdAt({ pitch: -1.5, roll: 90 });
        },
        shows: "Raise the left side"
    },
    Magnifier: {
        use: async ({ tap }) => {
            await happen(camera.open);
            await tap("Freeze");
            await pass(camera.captureMs);
            await tap("High contrast");
        },
        shows: "Zoom · frozen"
    },
    "AR ruler": {
        use: async ({ tap, screen }) => {
            await tap("Estimate by tilt");
            await holdAt({ pitch: 30 });
            await tap("Place point A");
            expect(screen.getByText("Tap to place point B")).toBeOnTheScreen();
            await tap("Back");
        },
        shows: "AR measuring isn’t available"
    },
    "Sound meter": {
        use: () => happen(() => audio.hear(Array(9600).fill(0.01))),
        shows: "54 dB"
    },
    Altimeter: {
        use: () =>
            happen(() => {
                gps.fix({
                    latitude: 0,
                    longitude: 0,
                    altitude: 540,
                    altitudeAccuracy: 4
                });
                sensors.barometer.send({ pressure: 1000 });
            }),
        shows: "111 m"
    },
    "Network speed": { use: ({ tap }) => tap("Start"), shows: "Testing…" },
    "Battery health": { use: () => {}, shows: /^\d+%$/ },
    "Reaction timer": {
        use: async ({ tap, send }) => {
            await tap(/^Tap to start/);
            await send(/^Wait/, "pressIn", {
                nativeEvent: { timestamp: performance.now() }
            });
        },
        shows: /^Wait for green/
    }
};

beforeAll(() =>
    phone.device.permissions.names.forEach((name) => permissions.set(name, "granted"))
);

test.each(Object.keys(USES))("%s works, and leaves nothing running", async (name) => {
    const complaints = ["error", "warn"].map((level) => jest.spyOn(console, level));
    const app = await openApp("/");
    await app.tap(new RegExp(`^${name}\\.`));
    await pass(100);

    await USES[name].use(app);
    app.layOut();
    expect(app.screen.getByText(USES[name].shows, { hidden: true })).toBeOnTheScreen();

    await app.tap("Back");
    await pass(600);
    expect(phone.running()).toEqual([]);
    expect(complaints.flatMap((spy) => spy.mock.calls)).toEqual([]);
});
