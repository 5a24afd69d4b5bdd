import { launch, wait } from "../launch";

jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));
jest.mock("expo-font", () => ({ isLoaded: () => true }));

export const phone = launch();

// Loaded after the launch, to share its copy of React.
const { act, fireEvent, renderRouter } = require("expo-router/testing-library");
// That replaces Reanimated with a mock whose shared values do not outlive a render.
jest.dontMock("react-native-reanimated");
const Providers = require("@/components/Shell/Providers").default;

const LAYOUT = {
    persist: () => {},
    nativeEvent: { layout: { width: 350, height: 350 } }
};

const wrapper = ({ children }) => <Providers device={phone.device}>{children}</Providers>;

/** Does something to the phone, then lets time pass. */
export const happen = (event, ms = 0) =>
    act(async () => {
        event();
        await wait(ms);
    });

/** Lets time pass a frame at a time, so that React renders in between as it really would. */
export const pass = async (ms, eachFrame = () => {}) => {
    for (let passed = 0; passed <= ms; passed += 20) await happen(eachFrame, 20);
};

/** Opens the app's real routes on the real adapters, over the fakes of `launch`. */
export const openApp = async (path) => {
    const screen = renderRouter("./app", { initialUrl: path, wrapper });
    await pass(0);

    // Jest lays nothing out, and instruments are drawn only once they know their size.
    const layOut = () =>
        screen.UNSAFE_root.findAll(
            ({ type, props }) => type === "View" && props.onLayout
        ).forEach((view) => fireEvent(view, "layout", LAYOUT));
    const find = (label) => {
        layOut();
        return screen.queryByLabelText(label);
    };
    const send = async (label, ...event) => {
        fireEvent(find(label), ...event);
        await happen(() => {});
    };

    const sendSliderEvent = async (label, eventName, value) => {
        const nativeSlider = find(label).findByType("RNCSlider");
        fireEvent(nativeSlider, eventName, { nativeEvent: { value } });
        await happen(() => {});
    };

    return {
        screen,
        layOut,
        find,
        send,
        sendSliderEvent,
        tap: (label) => send(label, "press")
    };
};
