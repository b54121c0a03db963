import { createHash } from "node:crypto";
import { constants, createReadStream, existsSync } from "node:fs";
import { copyFile, mkdir, stat, writeFile } from "node:fs/promises";
import path from "node:path";
import {
	AndroidConfig,
	type ConfigPlugin,
	IOSConfig,
	withAppBuildGradle,
	withDangerousMod,
	withGradleProperties,
	withSettingsGradle,
	withXcodeProject,
} from "expo/config-plugins";
import type { BundledSet } from "../src/platform/bundledFiles/contents";

export type BundleRequest = {
	/** Files that belong together, by the name under which the app opens them: paths by role. */
	sets: Record<string, { id: string; files: Record<string, string> }>;
	/** For an Android App Bundle, whose base module may hold only 200 MB. */
	assetPacks: boolean;
};

const CONTENTS = "bundled-files.json";
const IOS_FOLDER = "BundledFiles";
const BASE_ASSETS = "app/src/main/assets";

type Entry = { set: string; role: string; source: string; name: string; pack: string };

function entriesOf({ sets }: BundleRequest): Entry[] {
	return Object.entries(sets).flatMap(([set, { files }]) =>
		Object.entries(files).map(([role, source]) => ({
			set,
			role,
			source,
			name: `${set}-${role}${path.extname(source)}`,
			// One pack a file, since Play limits a pack to 1.5 GB.
			pack: `${set}_${role}`,
		})),
	);
}

async function sha256Of(file: string): Promise<string> {
	const hash = createHash("sha256");
	for await (const chunk of createReadStream(file)) hash.update(chunk);
	return hash.digest("hex");
}

/** Copies each file to `folderOf` it, and writes the list of contents that the app reads. */
async function place(request: BundleRequest, contentsFolder: string, folderOf: (entry: Entry) => string) {
	if (!request.sets.model) {
		throw new Error(
			"A phone build needs the model inside it. Build with `npm run ios` or `npm run android`.",
		);
	}
	const contents: Record<string, BundledSet> = {};
	for (const [set, { id }] of Object.entries(request.sets)) {
		const files: BundledSet["files"] = {};
		for (const entry of entriesOf(request).filter((candidate) => candidate.set === set)) {
			if (!existsSync(entry.source))
				throw new Error(`The ${set}'s ${entry.role} file is missing: ${entry.source}`);
			const target = path.join(folderOf(entry), entry.name);
			await mkdir(path.dirname(target), { recursive: true });
			await copyFile(entry.source, target, constants.COPYFILE_FICLONE);
			files[entry.role] = {
				name: entry.name,
				bytes: (await stat(target)).size,
				sha256: await sha256Of(target),
			};
		}
		contents[set] = { id, files };
	}
	await mkdir(contentsFolder, { recursive: true });
	await writeFile(path.join(contentsFolder, CONTENTS), JSON.stringify(contents));
}

const withIosResources: ConfigPlugin<BundleRequest> = (config, request) => {
	withDangerousMod(config, [
		"ios",
		async (mod) => {
			const folder = path.join(mod.modRequest.platformProjectRoot, IOS_FOLDER);
			await place(request, folder, () => folder);
			return mod;
		},
	]);
	return withXcodeProject(config, (mod) => {
		const project = mod.modResults;
		IOSConfig.XcodeUtils.ensureGroupRecursively(project, IOS_FOLDER);
		for (const name of [CONTENTS, ...entriesOf(request).map((entry) => entry.name)]) {
			const filepath = `${IOS_FOLDER}/${name}`;
			IOSConfig.XcodeUtils.addResourceFileToGroup({
				filepath,
				groupName: IOS_FOLDER,
				project,
				isBuildFile: true,
			});
		}
		return mod;
	});
};

function withLine(contents: string, line: string): string {
	return contents.includes(line) ? contents : `${contents}\n${line}\n`;
}

const groovyList = (items: string[]) => items.map((item) => `'${item}'`).join(", ");

const withAndroidAssets: ConfigPlugin<BundleRequest> = (config, request) => {
	withDangerousMod(config, [
		"android",
		async (mod) => {
			const root = mod.modRequest.platformProjectRoot;
			await place(request, path.join(root, BASE_ASSETS), ({ pack }) =>
				path.join(root, request.assetPacks ? `${pack}/src/main/assets` : BASE_ASSETS),
			);
			return mod;
		},
	]);
	// Gradle holds a whole asset in memory while it packages it.
	withGradleProperties(config, (mod) => {
		const heap = "-Xmx6g -XX:MaxMetaspaceSize=1g";
		AndroidConfig.BuildProperties.updateAndroidBuildProperty(mod.modResults, "org.gradle.jvmargs", heap);
		return mod;
	});
	return withAppBuildGradle(config, (mod) => {
		const names = groovyList(entriesOf(request).map(({ name }) => name));
		const line = `android.androidResources.noCompress.addAll([${names}])`;
		mod.modResults.contents = withLine(mod.modResults.contents, line);
		return mod;
	});
};

/** Install-time packs are there before first launch, and are read like any other asset. */
const withAssetPacks: ConfigPlugin<string[]> = (config, packs) => {
	const modules = groovyList(packs.map((pack) => `:${pack}`));
	withDangerousMod(config, [
		"android",
		async (mod) => {
			for (const pack of packs) {
				const folder = path.join(mod.modRequest.platformProjectRoot, pack);
				await mkdir(folder, { recursive: true });
				await writeFile(
					path.join(folder, "build.gradle"),
					`apply plugin: 'com.android.asset-pack'

assetPack {
    packName = '${pack}'
    dynamicDelivery {
        deliveryType = 'install-time'
    }
}
`,
				);
			}
			return mod;
		},
	]);
	withSettingsGradle(config, (mod) => {
		mod.modResults.contents = withLine(mod.modResults.contents, `include ${modules}`);
		return mod;
	});
	return withAppBuildGradle(config, (mod) => {
		mod.modResults.contents = withLine(mod.modResults.contents, `android.assetPacks.addAll([${modules}])`);
		return mod;
	});
};

/**
 * Puts files that are too large for Metro into both native projects. It touches the files only
 * when a project is generated, so the config loads without them.
 */
const withBundledFiles: ConfigPlugin<BundleRequest> = (config, request) => {
	withIosResources(config, request);
	withAndroidAssets(config, request);
	const packs = entriesOf(request).map(({ pack }) => pack);
	return request.assetPacks ? withAssetPacks(config, packs) : config;
};

export default withBundledFiles;
