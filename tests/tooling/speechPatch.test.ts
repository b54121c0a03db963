import assert from "node:assert/strict";
import { existsSync, readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { test } from "node:test";
import { projectRoot } from "./expoCli";

const LIBRARY = "node_modules/expo-speech-recognition";
const SERVICE = "android/src/main/java/expo/modules/speechrecognition/ExpoSpeechService.kt";

const read = (...parts: string[]) => readFileSync(path.join(projectRoot, ...parts), "utf8");
const exists = (...parts: string[]) => existsSync(path.join(projectRoot, ...parts));

test("the speech library is pinned to the version that its patch is for", () => {
	const { version } = JSON.parse(read(LIBRARY, "package.json"));
	assert.equal(JSON.parse(read("package.json")).dependencies["expo-speech-recognition"], version);
	assert.ok(exists("patches", `expo-speech-recognition+${version}.patch`));
});

test("iOS fails where it cannot recognise on the device, and lists only the languages where it can", () => {
	const swift = read(LIBRARY, "ios/ExpoSpeechRecognizer.swift");
	assert.match(
		swift,
		/if options\.requiresOnDeviceRecognition && !recognizer\.supportsOnDeviceRecognition \{[^}]*return\s+\}\s+do \{\s+let request = Self\.prepareRequest/,
	);
	assert.match(swift, /^ {4}request\.requiresOnDeviceRecognition = options\.requiresOnDeviceRecognition$/m);
	assert.match(
		read(LIBRARY, "ios/ExpoSpeechRecognitionModule.swift"),
		/installedLocales = supportedLocales\.filter \{[^}]*supportsOnDeviceRecognition/,
	);
});

test("Android 13 uses the on-device recogniser, and older versions refuse a file", () => {
	const kotlin = read(LIBRARY, SERVICE);
	assert.match(
		kotlin,
		/TIRAMISU && options\.requiresOnDeviceRecognition == true -> \{\s+SpeechRecognizer\.createOnDeviceSpeechRecognizer/,
	);
	assert.match(kotlin, /audioSource\?\.uri != null\) \{\s+if \(.*SDK_INT < .*TIRAMISU\) \{\s+throw/);
});

test("Android logs no transcript", () => {
	const logs = read(LIBRARY, SERVICE).match(/\b(?:log|Log\.\w)\(.*\$.*/g) ?? [];
	assert.ok(logs.length > 0);
	assert.deepEqual(
		logs.filter((line) => /result|transcript|nonEmpty|matches/i.test(line)),
		[],
	);
});

test("a build compiles the patched sources, since Expo has no precompiled copy to use in their place", () => {
	const config = JSON.parse(read(LIBRARY, "expo-module.config.json"));
	assert.equal(config.android.publication, undefined);
	const files = readdirSync(path.join(projectRoot, LIBRARY), { recursive: true, encoding: "utf8" });
	assert.deepEqual(
		files.filter((file) => /local-maven-repo|prebuilds|spm\.config\.json|\.xcframework/.test(file)),
		[],
	);
	assert.match(read(LIBRARY, "ios/ExpoSpeechRecognition.podspec"), /source_files = .*swift/);
	const precompiled = "node_modules/expo-modules-autolinking/external-configs/ios";
	assert.ok(exists(precompiled));
	assert.equal(exists(precompiled, "expo-speech-recognition"), false);
});
