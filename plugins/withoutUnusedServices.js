import { AndroidConfig, withAndroidManifest } from "expo/config-plugins";

const { ensureToolsAvailable, getMainApplicationOrThrow } = AndroidConfig.Manifest;

const UNUSED = [
    // From expo-camera. It has Google Play download ML Kit's scanner with the app.
    { tag: "meta-data", name: "com.google.mlkit.vision.DEPENDENCIES" },
    // From expo-location, for following the phone in the background.
    { tag: "service", name: "expo.modules.location.services.LocationTaskService" }
];

/** Tells Gradle to leave these out when it merges the libraries' manifests into ours. */
const withoutUnusedServices = (config) =>
    withAndroidManifest(config, (mod) => {
        const application = getMainApplicationOrThrow(
            ensureToolsAvailable(mod.modResults)
        );
        for (const { tag, name } of UNUSED) {
            application[tag] = [
                ...(application[tag] ?? []).filter(({ $ }) => $["android:name"] !== name),
                { $: { "android:name": name, "tools:node": "remove" } }
            ];
        }
        return mod;
    });

export default withoutUnusedServices;
