import path from "node:path";
import {
	AndroidConfig,
	type ConfigPlugin,
	withAndroidManifest,
	withDangerousMod,
	XML,
} from "expo/config-plugins";

const RULES = "data_extraction_rules";

// Android walks each domain by itself, so excluding "root" does not cover the folders inside it.
const DOMAINS = [
	"root",
	"file",
	"database",
	"sharedpref",
	"external",
	"device_root",
	"device_file",
	"device_database",
	"device_sharedpref",
];

/** From Android 12, `allowBackup="false"` still lets a new phone copy the app's data. These rules do not. */
const withoutAndroidBackup: ConfigPlugin = (config) => {
	withAndroidManifest(config, (mod) => {
		const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
		application.$["android:fullBackupContent"] = "false";
		application.$["android:dataExtractionRules"] = `@xml/${RULES}`;
		return mod;
	});
	return withDangerousMod(config, [
		"android",
		async (mod) => {
			const nothing = { exclude: DOMAINS.map((domain) => ({ $: { domain, path: "." } })) };
			await XML.writeXMLAsync({
				path: path.join(mod.modRequest.platformProjectRoot, `app/src/main/res/xml/${RULES}.xml`),
				xml: { "data-extraction-rules": { "cloud-backup": nothing, "device-transfer": nothing } },
			});
			return mod;
		},
	]);
};

export default withoutAndroidBackup;
