// These publish untranspiled or ES module code.
const TRANSFORMED_PACKAGES = [
    "@?react-native",
    "@?expo",
    "standard-navigation",
    "@reduxjs",
    "react-redux",
    "immer"
];

const shared = {
    moduleNameMapper: { "^@/(.*)$": "<rootDir>/src/$1" },
    setupFilesAfterEnv: ["<rootDir>/test/support/seedProperties.js"],
    transformIgnorePatterns: [
        `/node_modules/(?!${TRANSFORMED_PACKAGES.join("|")})`,
        "/node_modules/(react-native-worklets/plugin|@react-native/babel-preset)/"
    ]
};

const onPlatform = (platform) => ({
    ...shared,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/test/device/**/*.test.js"]
});

export default {
    // With a cold cache, a test that loads the app waits for Babel to transform all of it.
    testTimeout: 180_000,
    projects: [
        {
            ...shared,
            displayName: "unit",
            testMatch: ["<rootDir>/test/unit/**/*.test.js"]
        },
        onPlatform("ios"),
        onPlatform("android")
    ]
};
