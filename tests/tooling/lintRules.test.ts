import assert from "node:assert/strict";
import { spawnSync } from "node:child_process";
import { cpSync, mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { test } from "node:test";
import { PROJECT_ROOT, packageBinary } from "@/scripts/lib/command";

const NETWORK = /Only the search client may reach the network/;

const BREACHES: [file: string, code: string, message: RegExp][] = [
	["src/chat/a.ts", 'fetch("https://a.example");', NETWORK],
	["components/b.ts", 'globalThis.fetch("https://a.example");', NETWORK],
	["hooks/c.ts", "new XMLHttpRequest();", NETWORK],
	["app/d.ts", 'new WebSocket("wss://a.example");', NETWORK],
	["src/diary/e.ts", 'export { request } from "@/src/platform/http";', NETWORK],
	["src/platform/f.ts", 'import * as net from "expo/fetch"; net;', NETWORK],
	["src/platform/g.ts", 'File.downloadFileAsync("https://a.example");', NETWORK],
	["src/chat/h.ts", 'console.log("What the user wrote");', /noConsole/],
	["src/chat/i.ts", 'import "react";', /holds no React/],
	["src/storage/j.ts", 'import "@/src/chat/Chats";', /never the reverse/],
	["hooks/k.ts", 'import "@/components/ui/Text";', /Imports point/],
];

test("the linter refuses the network, the console and an import against the layers", (t) => {
	const folder = mkdtempSync(path.join(tmpdir(), "hearth-lint-"));
	t.after(() => rmSync(folder, { recursive: true }));
	for (const file of ["biome.json", "network.grit"])
		cpSync(path.join(PROJECT_ROOT, file), path.join(folder, file));
	for (const [file, code, message] of BREACHES) {
		mkdirSync(path.join(folder, path.dirname(file)), { recursive: true });
		writeFileSync(path.join(folder, file), code);
		const { status, stderr } = spawnSync(packageBinary("biome"), ["lint", file], {
			cwd: folder,
			encoding: "utf8",
		});
		assert.equal(status, 1, code);
		assert.match(stderr, message);
	}
});

test("only the search client, and the preview's own plumbing, are excused", () => {
	const excused = ["app", "components", "hooks", "src"].flatMap((folder) =>
		readdirSync(path.join(PROJECT_ROOT, folder), { recursive: true, encoding: "utf8" })
			.map((file) => `${folder}/${file}`)
			.filter(
				(file) =>
					/\.tsx?$/.test(file) &&
					/lint\/plugin|noConsole/.test(readFileSync(path.join(PROJECT_ROOT, file), "utf8")),
			),
	);
	assert.deepEqual(excused.sort(), [
		"src/platform/host.web.ts",
		"src/platform/http.ts",
		"src/platform/http.web.ts",
		"src/platform/imageCodec.web.ts",
		"src/search/httpSearchClient.ts",
	]);
});
