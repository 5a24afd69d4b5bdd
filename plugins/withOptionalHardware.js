import { withAndroidManifest } from "expo/config-plugins";

// Google Play infers each of these from a permission, from the portrait lock or from
// nothing at all, and hides the app from any phone that lacks one.
const IMPLIED_FEATURES = [
    "android.hardware.camera",
    "android.hardware.camera.autofocus",
    "android.hardware.location",
    "android.hardware.location.gps",
    "android.hardware.location.network",
    "android.hardware.microphone",
    "android.hardware.screen.portrait",
    "android.hardware.touchscreen"
];

/** Lets a phone install the app whatever hardware it lacks: each tool says what is missing. */
const withOptionalHardware = (config) =>
    withAndroidManifest(config, (mod) => {
        const { manifest } = mod.modResults;
        const declared = (manifest["uses-feature"] ?? []).map(
            ({ $ }) => $["android:name"]
        );
        manifest["uses-feature"] = [...new Set([...declared, ...IMPLIED_FEATURES])].map(
            (name) => ({ $: { "android:name": name, "android:required": "false" } })
        );
        return mod;
    });

export default withOptionalHardware;
