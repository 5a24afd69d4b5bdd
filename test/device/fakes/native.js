import { Platform } from "react-native";

export const IS_ANDROID = Platform.OS === "android";

export const after = (ms) => new Promise((resolve) => setTimeout(resolve, ms));

/** An event emitter with these members, as each of Expo's native modules is. */
export const nativeModule = (members) =>
    Object.assign(new globalThis.expo.NativeModule(), members);
