import { AndroidConfig, withAndroidManifest, withInfoPlist } from "expo/config-plugins";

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

/** Keeps the screen's top and left where the sensors have them. */
const withFixedAxes = (config) =>
    withAndroidManifest(withInfoPlist(config, neverUpsideDown), neverMirrored);

export default withFixedAxes;
