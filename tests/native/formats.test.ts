import { cpSync, readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { FORMAT } from "@/src/backup/format";
import { END_OF_CHAT } from "@/src/chat/context/ChatContext";
import { photoFiles } from "@/src/platform/photoFiles";
import type { Services } from "@/src/services";
import { migrations } from "@/src/storage/migrations";
import contents from "../fixtures/format-1/contents.json";
import { importInto } from "./backupKit";
import { Paths } from "./fakes/expo-file-system";
import { lastPrompt, openChat, phone, startApp } from "./phone";
import { decode } from "./photoKit";

// The fixtures are what users already have. Never make them again: when these tests fail, mend the app.

const FIXTURES = join(__dirname, "../fixtures");

async function expectWhole({ storage }: Services): Promise<void> {
	const chats = (await storage.chats.list("", 99)).map(async (chat) => ({
		...chat,
		messages: (await storage.messages.before(chat.id, END_OF_CHAT, 99)).reverse(),
	}));
	const entries = (await storage.entries.list("", 99)).map(({ id }) => storage.entries.find(id));
	const photos = await Promise.all(contents.photos.map(({ id }) => storage.photos.find(id)));
	expect({ chats: await Promise.all(chats), entries: await Promise.all(entries), photos }).toMatchObject(
		contents,
	);
	const picture = decode(await photoFiles.read(photos[0]?.filePath ?? ""));
	expect((await picture.raw().toBuffer({ resolveWithObject: true })).info).toMatchObject({ width: 320 });
	expect(await storage.chats.list("cafe", 99)).toMatchObject([{ title: "The sign ☕" }]);
	expect(await storage.entries.list("ПРИВЕТ", 99)).toMatchObject([{ title: "At the lake" }]);
	expect(phone.rows("PRAGMA integrity_check")).toEqual([{ integrity_check: "ok" }]);
	expect(phone.rows("PRAGMA foreign_key_check")).toEqual([]);
}

async function expectUsable(app: Services): Promise<void> {
	const chat = await openChat(app, "sign");
	await chat.say("Are you sure?");
	expect(chat.last().status).toBe("done");
	expect(lastPrompt()).toMatch(/What colour is this sign\?.*Are you sure\?/s);
}

test("a database of format 1 opens whole, with its draft and settings, and its chats can go on", async () => {
	cpSync(join(FIXTURES, "format-1/documents"), Paths.document.path, { recursive: true });
	const app = await startApp();
	await expectWhole(app);
	expect((await app.storage.drafts.find(contents.chats[0]?.id ?? "")).text).toBe("And in winter?");
	expect(app.settings.values.getState()).toMatchObject({
		temperature: 0.35,
		contextTokens: 2048,
		searchService: { address: "https://search.example/?q={query}" },
	});
	expect(phone.rows("PRAGMA user_version")).toEqual([{ user_version: migrations.length }]);
	await expectUsable(app);
});

test("an export of format 1 imports whole, and its chats can go on", async () => {
	const app = await startApp();
	const zip = readFileSync(join(FIXTURES, "format-1/export.zip"));
	expect(await importInto(app, zip)).toEqual({ chats: 2, messages: 8, entries: 1 });
	await expectWhole(app);
	await expectUsable(app);
});

test("a released migration is unchanged: a new database has the same schema as an upgraded one", async () => {
	const schema = () => phone.rows("SELECT name, sql FROM sqlite_schema ORDER BY name");
	await startApp();
	const fresh = schema();
	phone.reinstall();
	cpSync(join(FIXTURES, "format-1/documents"), Paths.document.path, { recursive: true });
	await startApp();
	expect(schema()).toEqual(fresh);
});

test("the newest format has its fixture", () => {
	expect(readdirSync(FIXTURES)).toContain(`format-${Math.max(migrations.length, FORMAT)}`);
});
