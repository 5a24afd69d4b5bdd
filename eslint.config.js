import expo from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";

const standIns = {
    regex: "(^|/)(dev|test|bench)/",
    message: "The app never imports a stand-in: the dev entry hands them in."
};
const hardware = {
    regex: "^(expo-(audio|battery|brightness|camera|haptics|image|keep-awake|location|navigation-bar|network|sensors)|@react-native-async-storage|@/device|\\.[./]*/device)",
    message: "Only src/device/ touches hardware. Reach it with useDevice()."
};
const aboveTheRules = {
    regex: "^(react|@?expo|@react|@reduxjs|@/|\\.\\./)",
    message: "The rules in src/utils/ are pure, and run in plain Node."
};

const forbid = (...patterns) => ({ "no-restricted-imports": ["error", { patterns }] });

export default defineConfig([
    globalIgnores(["**/dist", "**/.expo", "android", "ios", "test-results"]),
    expo,
    {
        settings: { "import/resolver": { typescript: { project: "jsconfig.json" } } },
        rules: { "no-empty": "error", "no-shadow": "error", "prefer-const": "error" }
    },
    {
        files: ["app/**", "src/**"],
        rules: {
            ...forbid(standIns, hardware),
            "no-restricted-globals": ["error", "__DEV__"]
        }
    },
    { files: ["index.js", "src/device/**"], rules: forbid(standIns) },
    { files: ["src/utils/**"], rules: forbid(aboveTheRules) },
    {
        files: ["{bench,dev/server,plugins,scripts,test}/**", "**/*.cjs"],
        languageOptions: { globals: globals.node }
    },
    {
        files: ["test/**"],
        ignores: ["test/e2e/**"],
        languageOptions: { globals: globals.jest }
    }
]);
