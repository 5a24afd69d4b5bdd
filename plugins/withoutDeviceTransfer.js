import {
    AndroidConfig,
    XML,
    withAndroidManifest,
    withDangerousMod
} from "expo/config-plugins";
import { join } from "node:path";

const RESOURCE = "data_extraction_rules";

const NOTHING = {
    exclude: ["root", "file", "database", "sharedpref", "external"].map((domain) => ({
        $: { domain, path: "." }
    }))
};
const RULES = {
    "data-extraction-rules": { "cloud-backup": NOTHING, "device-transfer": NOTHING }
};

const writeRules = async (mod) => {
    const folder = join(mod.modRequest.platformProjectRoot, "app/src/main/res/xml");
    await XML.writeXMLAsync({ path: join(folder, `${RESOURCE}.xml`), xml: RULES });
    return mod;
};

const nameRules = (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$["android:dataExtractionRules"] = `@xml/${RESOURCE}`;
    return mod;
};

/** From Android 12, `allowBackup: false` alone lets the data be copied to a new phone. */
const withoutDeviceTransfer = (config) =>
    withAndroidManifest(withDangerousMod(config, ["android", writeRules]), nameRules);

export default withoutDeviceTransfer;
