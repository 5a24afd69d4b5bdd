import {
    AndroidConfig,
    withAndroidManifest,
    withInfoPlist,
    withPlugins
} from "expo/config-plugins";

// On iOS, Expo's "portrait" includes upside down.
const neverUpsideDown = (mod) => {
    mod.modResults.UISupportedInterfaceOrientations = ["UIInterfaceOrientationPortrait"];
    return mod;
};

// Android would swap left and right on a phone set to Arabic or Hebrew.
const neverMirrored = (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$["android:supportsRtl"] = "false";
    return mod;
};

// Android 16 otherwise ignores the portrait lock on screens of 600 dp or wider.
const keepOrientationLock = (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    const name = "android.window.PROPERTY_COMPAT_ALLOW_RESTRICTED_RESIZABILITY";
    application.property = [{ $: { "android:name": name, "android:value": "true" } }];
    return mod;
};

/** Keeps the screen's top and left where the sensors have them. */
const withFixedAxes = (config) =>
    withPlugins(config, [
        [withInfoPlist, neverUpsideDown],
        [withAndroidManifest, neverMirrored],
        [withAndroidManifest, keepOrientationLock]
    ]);

export default withFixedAxes;
