import { IS_ANDROID, nativeModule } from "./native";

export const fakeAppState = (AppState) => {
    const events = nativeModule({});
    AppState.currentState = "active";
    AppState.addEventListener = (name, listener) => events.addListener(name, listener);

    const become = (state) => {
        AppState.currentState = state;
        events.emit("change", state);
    };
    /** The notification shade, Control Centre or a system alert. */
    const cover = () => (IS_ANDROID ? events.emit("blur") : become("inactive"));
    const uncover = () => (IS_ANDROID ? events.emit("focus") : become("active"));

    return {
        cover,
        uncover,
        leave: () => {
            cover();
            become("background");
        },
        comeBack: () => {
            become("active");
            uncover();
        }
    };
};
