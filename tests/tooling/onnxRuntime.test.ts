import assert from "node:assert/strict";
import { existsSync, readFileSync } from "node:fs";
import path from "node:path";
import { test } from "node:test";
import { projectRoot } from "./expoCli";

/** From 1.29, ONNX Runtime sends telemetry by default. */
const PINNED = "1.24.3";
const LIBRARY = "node_modules/onnxruntime-react-native";

const read = (...parts: string[]) => readFileSync(path.join(projectRoot, ...parts), "utf8");
const manifest = JSON.parse(read("package.json"));

test("every ONNX Runtime package is asked for, locked and installed at the pinned version", () => {
	assert.equal(manifest.dependencies["onnxruntime-react-native"], PINNED);
	assert.equal(manifest.devDependencies["onnxruntime-node"], PINNED);
	const { packages } = JSON.parse(read("npm-shrinkwrap.json"));
	const folders = Object.keys(packages).filter((folder) => /\/onnxruntime-[\w-]+$/.test(folder));
	assert.ok(folders.length >= 3);
	for (const folder of folders) {
		assert.equal(packages[folder].version, PINNED, folder);
		assert.equal(JSON.parse(read(folder, "package.json")).version, PINNED, folder);
	}
});

test("the native binaries are pinned on both platforms", () => {
	const maven = read(LIBRARY, "android/build.gradle").matchAll(/:onnxruntime-android(?:-qnn)?:(.*?)@aar/g);
	assert.deepEqual(
		[...maven].map((match) => match[1]),
		[PINNED, PINNED],
	);
	const pods = read(LIBRARY, "onnxruntime-react-native.podspec").match(/"onnxruntime-c".*/g);
	assert.deepEqual(pods, [`"onnxruntime-c", "${PINNED}"`]);
	// This switch would bring in the extensions, which are not pinned.
	assert.equal(manifest.onnxruntimeExtensionsEnabled, undefined);
});

test("the Android library suits Expo's autolinking, Gradle 9 and 16 KB pages", () => {
	assert.equal(existsSync(path.join(projectRoot, LIBRARY, "unimodule.json")), false);
	const gradle = read(LIBRARY, "android/build.gradle");
	assert.doesNotMatch(gradle, /VersionNumber/);
	assert.match(gradle, /c\+\+_shared",\s+"-DANDROID_SUPPORT_FLEXIBLE_PAGE_SIZES=ON"/);
});
