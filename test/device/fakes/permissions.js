import { IS_ANDROID, after } from "./native";

/** The system's record of permissions, and its prompts, which wait for `answer()`. */
export const fakePermissions = (app) => {
    const records = {};
    const prompts = [];
    const waiting = [];

    const set = (name, status, details) => {
        records[name] = { status, canAskAgain: status !== "denied", ...details };
    };
    const get = async (name) =>
        records[name] ?? { status: "undetermined", canAskAgain: true };

    const prompt = async (name, refusedBefore) => {
        prompts.push(name);
        const status = await new Promise((resolve) => waiting.push(resolve));
        // Android allows a second prompt, and iOS only the one.
        set(name, status, IS_ANDROID && !refusedBefore && { canAskAgain: true });
    };

    const ask = async (name) => {
        const { status, canAskAgain } = await get(name);
        // Android pauses the app even when it has no prompt to show.
        if (IS_ANDROID) app.leave();
        if (status !== "granted" && canAskAgain) {
            app.cover();
            await prompt(name, status === "denied");
        }
        app.comeBack();
        await after(10);
        return get(name);
    };

    return { set, get, ask, prompts, answer: (status) => waiting.shift()(status) };
};
