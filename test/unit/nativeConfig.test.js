import { execSync } from "node:child_process";
import { existsSync, readFileSync } from "node:fs";

const DARK = "#07090C";
const ALLOWED = [
    "ACCESS_COARSE_LOCATION",
    "ACCESS_FINE_LOCATION",
    "ACCESS_NETWORK_STATE",
    "CAMERA",
    "HIGH_SAMPLING_RATE_SENSORS",
    "INTERNET",
    "MODIFY_AUDIO_SETTINGS",
    "RECORD_AUDIO",
    "VIBRATE"
].map((name) => `android.permission.${name}`);

const config = JSON.parse(
    execSync("npx expo config --type introspect --json", {
        env: { ...process.env, EXPO_OFFLINE: "1" }
    })
);
const { android, ios } = config._internal.modResults;
const { manifest } = android.manifest;
const [application] = manifest.application;

const read = (path) => readFileSync(path, "utf8");
const nameOf = ({ $ }) => $["android:name"];
const isRemoval = ({ $ }) => $["tools:node"] === "remove";
const kept = (elements) => elements.filter((element) => !isRemoval(element)).map(nameOf);
const removed = (elements) => elements.filter(isRemoval).map(nameOf);
const gradle = Object.fromEntries(
    android.gradleProperties.map(({ key, value }) => [key, value])
);

// Gradle merges these into ours, which Expo's own view of the config does not show.
const libraryManifests = Object.keys(JSON.parse(read("package-lock.json")).packages)
    .flatMap((folder) => [`${folder}/android`, `${folder}/ReactAndroid`])
    .map((folder) => `${folder}/src/main/AndroidManifest.xml`)
    .filter(existsSync)
    .map(read)
    .join("");
const declaredByLibraries = (tag) =>
    [...libraryManifests.matchAll(`<${tag}[^>]*android:name="([^"]+)"`)].map(
        ([, name]) => name
    );

describe("identity", () => {
    test("has its own name, ids and link scheme, and the package's version", () => {
        expect(config).toMatchObject({
            name: "Tenfold",
            scheme: "tenfold",
            version: JSON.parse(read("package.json")).version,
            android: { package: "app.tenfold.toolkit" },
            ios: { bundleIdentifier: "app.tenfold.toolkit", supportsTablet: false },
            web: { output: "single" },
            extra: { router: { sitemap: false } }
        });
    });

    test("has every icon", () => {
        const { foregroundImage, monochromeImage } = config.android.adaptiveIcon;
        const [, splash] = config.plugins.find(([name]) => name === "expo-splash-screen");
        const icons = [
            config.icon,
            foregroundImage,
            monochromeImage,
            splash.image,
            config.web.favicon
        ];
        expect(icons.filter(existsSync)).toHaveLength(5);
    });

    test("never turns or mirrors the screen", () => {
        expect(application.activity[0].$["android:screenOrientation"]).toBe("portrait");
        expect(application.$["android:supportsRtl"]).toBe("false");
        expect(ios.infoPlist.UISupportedInterfaceOrientations).toEqual([
            "UIInterfaceOrientationPortrait"
        ]);
    });

    test("keeps the portrait lock on large Android 16 screens", () => {
        expect(application.property.map(({ $ }) => $)).toContainEqual({
            "android:name":
                "android.window.PROPERTY_COMPAT_ALLOW_RESTRICTED_RESIZABILITY",
            "android:value": "true"
        });
    });

    test("starts dark on Android", () => {
        const colours = android.colors.resources.color.map(({ $, _ }) => [$.name, _]);
        expect(Object.fromEntries(colours)).toMatchObject({
            splashscreen_background: DARK,
            activityBackground: DARK,
            iconBackground: DARK
        });
        expect(config.userInterfaceStyle).toBe("dark");
    });

    test("starts dark on iOS", () => {
        const [splash] = ios.splashScreenStoryboard.document.resources[0].namedColor;
        const { red, green, blue } = splash.color[0].$;
        expect([red, green, blue].map((share) => Math.round(share * 255))).toEqual([
            7, 9, 12
        ]);
        expect(ios.infoPlist).toMatchObject({
            RCTRootViewBackgroundColor: 0xff07090c,
            UIUserInterfaceStyle: "Dark"
        });
    });

    test("starts dark, titled and in English on the web", () => {
        const page = read("public/index.html");
        expect(page).toContain('<html lang="en-GB">');
        expect(page).toContain("<title>Tenfold</title>");
        expect(page).toMatch(/html {\s+background: #07090c/);
    });
});

describe("privacy on Android", () => {
    test("asks for exactly nine permissions", () => {
        expect(kept(manifest["uses-permission"]).sort()).toEqual(ALLOWED);
    });

    test("blocks every other permission that a library brings, and the advertising id", () => {
        const others = declaredByLibraries("uses-permission").filter(
            (name) => !ALLOWED.includes(name)
        );
        expect(others).toContain("android.permission.ACTIVITY_RECOGNITION");
        expect(removed(manifest["uses-permission"])).toEqual(
            expect.arrayContaining([
                ...others,
                // From Media3, which Gradle fetches. It plays the beep without it.
                "android.permission.WAKE_LOCK",
                "com.google.android.gms.permission.AD_ID"
            ])
        );
    });

    test("has no service, of its own or from a library", () => {
        const classOf = (name) => name.split(".").at(-1);
        expect(kept(application.service)).toEqual([]);
        expect(removed(application.service).map(classOf)).toEqual(
            declaredByLibraries("service").map(classOf)
        );
    });

    test("is neither backed up nor copied to a new phone", () => {
        expect(application.$).toMatchObject({
            "android:allowBackup": "false",
            "android:dataExtractionRules": "@xml/data_extraction_rules"
        });
    });

    test("leaves ML Kit out", () => {
        expect(gradle["expo.camera.barcode-scanner-enabled"]).toBe("false");
        // The prebuilt library ignores that switch.
        expect(
            JSON.parse(read("package.json")).expo.autolinking.android.buildFromSource
        ).toContain("expo-camera");
        expect(removed(application["meta-data"])).toEqual(
            declaredByLibraries("meta-data").filter((name) => name.includes("google"))
        );
    });

    test("is minified and shrunk, with the rules that this needs without ML Kit", () => {
        const [, build] = config.plugins.find(
            ([name]) => name === "expo-build-properties"
        );
        expect(gradle).toMatchObject({
            "android.enableMinifyInReleaseBuilds": "true",
            "android.enableShrinkResourcesInReleaseBuilds": "true"
        });
        expect(build.android.extraProguardRules.split("\n")).toEqual([
            "-dontwarn com.google.mlkit.vision.**",
            "-dontwarn com.google.android.gms.tasks.**"
        ]);
    });

    test("requires no hardware, not even what its permissions and portrait imply", () => {
        const optional = manifest["uses-feature"].filter(
            ({ $ }) => $["android:required"] === "false"
        );
        const implied = [
            "camera",
            "camera.autofocus",
            "location",
            "location.gps",
            "location.network",
            "microphone",
            "screen.portrait"
        ];
        expect(optional).toEqual(manifest["uses-feature"]);
        expect(optional.map(nameOf)).toEqual(
            expect.arrayContaining(implied.map((name) => `android.hardware.${name}`))
        );
        expect(declaredByLibraries("uses-feature")).toEqual([]);
    });
});

describe("privacy on iOS", () => {
    test("explains four permissions in its own words, and names no other", () => {
        const texts = Object.entries(ios.infoPlist).filter(([key]) =>
            key.endsWith("UsageDescription")
        );
        expect(Object.fromEntries(texts)).toEqual({
            NSCameraUsageDescription: expect.stringMatching(/^Tenfold .*magnifier/),
            NSLocationWhenInUseUsageDescription:
                expect.stringMatching(/^Tenfold .*altimeter/),
            NSMicrophoneUsageDescription: expect.stringMatching(/^Tenfold .*loudness/),
            NSMotionUsageDescription: expect.stringMatching(/^Tenfold .*pressure/)
        });
    });

    test("has no background mode, entitlement or scanner, and requires no hardware", () => {
        expect(ios.infoPlist.UIBackgroundModes).toBeUndefined();
        expect(ios.entitlements).toEqual({});
        expect(ios.podfileProperties["expo.camera.barcode-scanner-enabled"]).toBe(
            "false"
        );
        expect(ios.infoPlist.UIRequiredDeviceCapabilities).toEqual([
            expect.stringMatching(/^arm/)
        ]);
    });

    test("declares no tracking and no collected data", () => {
        expect(config.ios.privacyManifests).toMatchObject({
            NSPrivacyTracking: false,
            NSPrivacyTrackingDomains: [],
            NSPrivacyCollectedDataTypes: []
        });
    });
});

test("takes no over-the-air update", () => {
    expect(ios.expoPlist.EXUpdatesEnabled).toBe(false);
    expect(application["meta-data"]).toContainEqual({
        $: { "android:name": "expo.modules.updates.ENABLED", "android:value": "false" }
    });
});
