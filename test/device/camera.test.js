import { IS_ANDROID } from "./fakes/native";
import { launch, wait } from "./launch";

let appState, camera;
let Frame, HighContrast, Preview, Torch, act, fireEvent, render, handlers;
beforeEach(() => {
    const phone = launch();
    appState = phone.app;
    camera = phone.camera;
    ({ Frame, HighContrast, Preview, Torch } = phone.device.camera);
    // Loaded after the launch, to share its copy of React.
    ({ act, fireEvent, render } = require("@testing-library/react-native/pure"));
    handlers = { onReady: jest.fn(), onError: jest.fn() };
});

describe("the torch", () => {
    test("is asked for only once the camera is ready, then follows its prop", () => {
        const { rerender } = render(<Torch on />);
        expect(camera.view().props.enableTorch).toBe(false);
        act(camera.open);
        expect(camera.lit).toBe(true);
        rerender(<Torch on={false} />);
        expect(camera.lit).toBe(false);
        rerender(<Torch on />);
        expect(camera.lit).toBe(true);
    });

    test("turns off on Android's pause event, without waiting for an unmount", () => {
        render(<Torch on />);
        act(camera.open);
        appState.leave();
        // iOS stops the capture session itself, which the fake does not model.
        expect(camera.lit).toBe(!IS_ANDROID);
    });

    test("turns on again if it is still mounted when the app resumes", () => {
        render(<Torch on />);
        act(camera.open);
        appState.leave();
        act(appState.comeBack);
        expect(camera.lit).toBe(true);
    });

    test("says ready once, however often the camera reopens", async () => {
        render(<Torch on {...handlers} />);
        act(camera.open);
        act(camera.open);
        await act(() => wait(60_000));
        expect(handlers.onReady).toHaveBeenCalledTimes(1);
        expect(handlers.onError).not.toHaveBeenCalled();
    });

    test("fails, and lets go of the camera, if it is never ready", async () => {
        render(<Torch on {...handlers} />);
        await act(() => wait(5999));
        expect(handlers.onError).not.toHaveBeenCalled();
        await act(() => wait(1));
        expect(handlers.onError).toHaveBeenCalledTimes(1);
        expect(camera.isRunning()).toBe(false);
    });

    test("does not believe a 'ready' that follows an error", () => {
        render(<Torch on {...handlers} />);
        act(() => {
            camera.fail();
            camera.open();
        });
        expect(handlers.onError).toHaveBeenCalledTimes(1);
        expect(handlers.onReady).not.toHaveBeenCalled();
        expect(camera.lit).toBe(false);
    });

    test("says nothing once unmounted in mid-start", async () => {
        render(<Torch on {...handlers} />).unmount();
        await wait(100);
        expect(jest.getTimerCount()).toBe(0);
        expect(camera.isRunning()).toBe(false);
        expect(handlers.onError).not.toHaveBeenCalled();
    });
});

describe("a frozen frame", () => {
    const ref = { current: null };
    beforeEach(() => {
        render(<Preview ref={ref} />);
    });

    const capture = async () => {
        act(camera.open);
        const frame = ref.current.capture();
        await wait(camera.captureMs);
        return frame;
    };

    test("is taken with no file, click or flash, and can be released", async () => {
        const frame = await capture();
        expect(camera.sideEffects).toEqual([]);
        await wait(60_000);
        expect(camera.lastPicture.release).not.toHaveBeenCalled();
        frame.release();
        expect(camera.lastPicture.release).toHaveBeenCalled();
    });

    test("is refused before the camera is ready, when Android would never answer", async () => {
        await expect(ref.current.capture()).rejects.toThrow("not ready");
    });

    test("is given up after five seconds, and a late picture is released", async () => {
        act(camera.open);
        camera.captureMs = 60_000;
        const onFailure = jest.fn();
        ref.current.capture().catch(onFailure);
        await wait(5000);
        expect(onFailure).toHaveBeenCalled();
        await wait(camera.captureMs);
        expect(camera.lastPicture.release).toHaveBeenCalled();
    });

    test.each([
        ["portrait", 0],
        ["landscapeLeft", 90],
        ["portraitUpsideDown", 180],
        ["landscapeRight", 270]
    ])(
        "taken in %s is turned to cover the preview, and is not cached",
        async (heldAs, iosDeg) => {
            camera.hold(heldAs);
            const { root } = render(<Frame frame={await capture()} />);
            fireEvent(root, "layout", {
                nativeEvent: { layout: { width: 300, height: 600 } }
            });

            const deg = IS_ANDROID ? 90 : iosDeg;
            const [width, height] = deg % 180 ? [600, 300] : [300, 600];
            expect(root.findByType("ExpoImage").props).toMatchObject({
                source: camera.lastPicture.__expo_shared_object_id__,
                cachePolicy: "none",
                style: { width, height, transform: [{ rotate: `${deg}deg` }] }
            });
        }
    );
});

test("high contrast comes and goes without restarting the camera", () => {
    const picture = (enabled) => (
        <HighContrast enabled={enabled}>
            <Preview />
        </HighContrast>
    );
    const greyscale = IS_ANDROID ? "grayscale(1)" : '"mixBlendMode":"saturation"';
    const { rerender, toJSON } = render(picture(true));
    const view = camera.view();
    expect(JSON.stringify(toJSON())).toContain(greyscale);
    rerender(picture(false));
    expect(JSON.stringify(toJSON())).not.toContain(greyscale);
    expect(camera.view()).toBe(view);
});
