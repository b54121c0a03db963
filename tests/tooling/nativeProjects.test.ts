import assert from "node:assert/strict";
import { createHash } from "node:crypto";
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { after, before, describe, it } from "node:test";
import type { BundleRequest } from "@/plugins/withBundledFiles";
import { expoCli, projectRoot } from "./expoCli";

const scratch = mkdtempSync(path.join(tmpdir(), "hearth-native-"));
const read = (...parts: string[]) => readFileSync(path.resolve(...parts), "utf8");
const matches = (text: string, pattern: RegExp) => [...text.matchAll(pattern)].map((match) => match[1] ?? "");

function fakeFile(name: string): string {
	writeFileSync(path.join(scratch, name), `bytes of ${name}`);
	return path.join(scratch, name);
}

const sets = {
	model: { id: "qwen3.5-0.8b", files: { weights: fakeFile("w.gguf"), projector: fakeFile("p.gguf") } },
	reader: { id: "reader", files: { alphabet: fakeFile("a.txt") } },
};
const placed = {
	"model-weights.gguf": "w.gguf",
	"model-projector.gguf": "p.gguf",
	"reader-alphabet.txt": "a.txt",
};

async function prebuild(platform: string, request?: BundleRequest): Promise<string> {
	const copy = mkdtempSync(path.join(scratch, "app-"));
	for (const name of ["app.config.ts", "package.json", "assets", "plugins", "modules"]) {
		cpSync(path.join(projectRoot, name), path.join(copy, name), { recursive: true });
	}
	symlinkSync(path.join(projectRoot, "node_modules"), path.join(copy, "node_modules"));
	const env = { HEARTH_BUNDLE: request ? JSON.stringify(request) : "" };
	await expoCli("cli", ["prebuild", "--no-install", "--platform", platform], copy, env);
	return copy;
}

function assertHoldsFiles(folder: string): void {
	for (const [name, source] of Object.entries(placed)) assert.equal(read(folder, name), `bytes of ${source}`);
	const { model } = JSON.parse(read(folder, "bundled-files.json"));
	assert.equal(model.id, "qwen3.5-0.8b");
	const sha256 = createHash("sha256").update("bytes of p.gguf").digest("hex");
	assert.deepEqual(model.files.projector, { name: "model-projector.gguf", bytes: 15, sha256 });
}

/** The folder of each native library that a build would link, by package name. */
async function linkedLibraries(platform: "ios" | "android"): Promise<Map<string, string>> {
	const ask = async (command: string) =>
		JSON.parse(await expoCli("autolinking", [command, "--json", "--platform", platform], projectRoot));
	const [expo, community] = await Promise.all([ask("resolve"), ask("react-native-config")]);
	const libraries = new Map<string, string>();
	for (const { packageName, projects, pods } of expo.modules) {
		libraries.set(packageName, projects?.[0]?.sourceDir ?? pods?.[0]?.podspecDir ?? "");
	}
	for (const name of Object.keys(community.dependencies)) {
		const linked = community.dependencies[name].platforms[platform];
		if (linked) libraries.set(name, linked.sourceDir ?? linked.podspecPath);
	}
	return libraries;
}

let app = "";
let androidLibraries = new Map<string, string>();

before(async () => {
	app = await prebuild("all", { sets, assetPacks: false });
	androidLibraries = await linkedLibraries("android");
});
after(() => rmSync(scratch, { recursive: true, force: true }));

describe("the iOS project", () => {
	it("copies every bundled file into the app", () => {
		assertHoldsFiles(path.join(app, "ios/BundledFiles"));
		const project = read(app, "ios/Hearth.xcodeproj/project.pbxproj");
		const [resources = ""] = matches(project, /Begin PBXResourcesBuildPhase(.*)End PBXResourcesBuildPhase/gs);
		for (const name of [...Object.keys(placed), "bundled-files.json"]) {
			assert.ok(resources.includes(`${name} in Resources`), name);
			assert.ok(project.includes(`path = "BundledFiles/${name}"`), name);
		}
	});

	it("has the memory entitlements and file protection, and no others", () => {
		const entitlements = read(app, "ios/Hearth/Hearth.entitlements");
		assert.deepEqual(matches(entitlements, /<key>com\.apple\.developer\.(.*)<\/key>/g).sort(), [
			"default-data-protection",
			"kernel.extended-virtual-addressing",
			"kernel.increased-memory-limit",
		]);
		assert.equal(matches(entitlements, /<key>(.*)<\/key>/g).length, 3);
		assert.match(entitlements, /<string>NSFileProtectionComplete<\/string>/);
	});

	it("asks for four permissions, and has no background mode, file sharing or updater", () => {
		const info = read(app, "ios/Hearth/Info.plist");
		const asked = matches(info, /<key>NS(\w+)UsageDescription<\/key>\s*<string>Hearth /g);
		assert.deepEqual(asked.sort(), ["Camera", "Microphone", "PhotoLibrary", "SpeechRecognition"]);
		assert.equal(matches(info, /(UsageDescription)/g).length, 4);
		assert.doesNotMatch(info, /UIBackgroundModes|UIFileSharingEnabled/);
		assert.match(read(app, "ios/Hearth/Supporting/Expo.plist"), /EXUpdatesEnabled<\/key>\s*<false\/>/);
	});

	it("builds llama.rn from source, by the switch that its podspec reads", () => {
		const podfile = read(app, "ios/Podfile");
		assert.match(podfile, /^ENV\['RNLLAMA_BUILD_FROM_SOURCE'\] = '1'$/m);
		assert.ok(podfile.includes("'$(inherited) */arch/x86/*'"));
		assert.match(
			read(app, "node_modules/llama.rn/llama-rn.podspec"),
			/ENV\["RNLLAMA_BUILD_FROM_SOURCE"\] == "1"/,
		);
	});

	it("registers the backup exclusion, the empty HTTP cache and the time to save", async () => {
		const { modules } = JSON.parse(
			await expoCli("autolinking", ["resolve", "--json", "-p", "apple"], projectRoot),
		);
		const ours = modules.find((module: { packageName: string }) => module.packageName === "hearth-device");
		assert.deepEqual(ours.appDelegateSubscribers, ["BackupExclusion", "NoHttpCache", "TimeToSave"]);
	});
});

describe("the Android project", () => {
	const manifest = () => read(app, "android/app/src/main/AndroidManifest.xml");

	it("holds every bundled file as an uncompressed asset", () => {
		assertHoldsFiles(path.join(app, "android/app/src/main/assets"));
		const [list = ""] = matches(read(app, "android/app/build.gradle"), /noCompress\.addAll\(\[(.*)\]\)/g);
		assert.deepEqual(matches(list, /'(.*?)'/g), Object.keys(placed));
	});

	it("moves the files into install-time asset packs for a bundle", async () => {
		const android = path.join(await prebuild("android", { sets, assetPacks: true }), "android");
		assert.equal(read(android, "model_weights/src/main/assets/model-weights.gguf"), "bytes of w.gguf");
		assert.match(read(android, "model_weights/build.gradle"), /deliveryType = 'install-time'/);
		const packs = "':model_weights', ':model_projector', ':reader_alphabet'";
		assert.ok(read(android, "settings.gradle").includes(`include ${packs}`));
		assert.ok(read(android, "app/build.gradle").includes(`assetPacks.addAll([${packs}])`));
		assert.ok(existsSync(path.join(android, "app/src/main/assets/bundled-files.json")));
		assert.ok(!existsSync(path.join(android, "app/src/main/assets/model-weights.gguf")));
	});

	it("asks for the fewest permissions, with those of its libraries counted", () => {
		const libraries = [...androidLibraries.values()].map((folder) =>
			path.join(folder, "src/main/AndroidManifest.xml"),
		);
		const all = [manifest(), ...libraries.filter(existsSync).map((file) => read(file))].join("\n");
		const tags = matches(all, /(<uses-permission[^>]*>)/g);
		const names = (some: string[]) => matches(some.join(), /android:name="(?:android\.permission\.)?(.*?)"/g);
		const removed = names(tags.filter((tag) => tag.includes('tools:node="remove"')));
		assert.deepEqual([...new Set(names(tags))].filter((name) => !removed.includes(name)).sort(), [
			"ACCESS_NETWORK_STATE",
			"CAMERA",
			"INTERNET",
			"MODIFY_AUDIO_SETTINGS",
			"RECORD_AUDIO",
			"VIBRATE",
		]);
	});

	it("allows no backup, device transfer, background service or updater", () => {
		assert.match(manifest(), /android:allowBackup="false"/);
		assert.match(manifest(), /android:dataExtractionRules="@xml\/data_extraction_rules"/);
		assert.match(manifest(), /updates\.ENABLED" android:value="false"/);
		assert.doesNotMatch(manifest(), /<service/);
		const rules = read(app, "android/app/src/main/res/xml/data_extraction_rules.xml");
		for (const section of ["cloud-backup", "device-transfer"]) {
			const [body = ""] = matches(rules, new RegExp(`<${section}>(.*)</${section}>`, "gs"));
			const excluded = matches(body, /<exclude domain="(\w+)" path="\."/g);
			for (const domain of ["root", "file", "database", "sharedpref", "external"]) {
				assert.ok(excluded.includes(domain), `${section} ${domain}`);
			}
		}
	});

	it("builds llama.rn from source, by the switch that its build reads, with the GPU driver in reach", () => {
		assert.match(read(app, "android/gradle.properties"), /^rnllamaBuildFromSource=true$/m);
		assert.match(
			read(app, "node_modules/llama.rn/android/build.gradle"),
			/findProperty\("rnllamaBuildFromSource"\)/,
		);
		assert.match(manifest(), /<uses-native-library android:name="libOpenCL.so" android:required="false"/);
	});
});

describe("both projects", () => {
	it("link the engine and our module, and no updater or development client", async () => {
		for (const libraries of [androidLibraries, await linkedLibraries("ios")]) {
			for (const name of ["llama.rn", "hearth-device", "expo-sqlite", "expo-speech-recognition"]) {
				assert.ok(libraries.has(name), name);
			}
			assert.doesNotMatch([...libraries.keys()].join(), /expo-(updates|insights|dev-(client|launcher|menu))/);
		}
	});

	it("link ONNX Runtime as a React Native module, which is what registers it", async () => {
		const linked = async (platform: string) => {
			const args = ["react-native-config", "--json", "--platform", platform];
			const { dependencies } = JSON.parse(await expoCli("autolinking", args, projectRoot));
			return dependencies["onnxruntime-react-native"]?.platforms[platform];
		};
		assert.equal((await linked("android"))?.packageInstance, "new OnnxruntimePackage()");
		assert.match((await linked("ios"))?.podspecPath ?? "", /onnxruntime-react-native\.podspec$/);
	});

	it("leave package.json as it is", () => {
		assert.equal(read(app, "package.json"), read(projectRoot, "package.json"));
	});

	it("are not generated without the model", async () => {
		await assert.rejects(prebuild("ios"), /needs the model inside it/);
		const gone = { model: { id: "qwen3.5-0.8b", files: { weights: path.join(scratch, "gone.gguf") } } };
		await assert.rejects(prebuild("android", { sets: gone, assetPacks: false }), /weights file is missing/);
	});
});
