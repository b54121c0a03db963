import { format } from "date-fns";
import { archiveFile } from "@/src/platform/archiveFile";
import { photoFiles } from "@/src/platform/photoFiles";
import type { Sql } from "@/src/storage/Database";
import { selectMessages } from "@/src/storage/MessageStore";
import type { Storage } from "@/src/storage/openStorage";
import { parsePhoto, photoOf } from "@/src/storage/PhotoStore";
import type { Conversation, DiaryEntry } from "@/src/storage/records";
import { pacer } from "@/src/vision/reader/pace";
import { ExportWriter } from "./ExportWriter";
import type { Progress } from "./format";

const PAGE = "rowid > ? ORDER BY rowid LIMIT 250";
/** A photo that only a draft has is left out with the draft. */
const PHOTO_IN_USE = `(EXISTS (SELECT 1 FROM messages WHERE attachmentId = attachments.id)
	OR EXISTS (SELECT 1 FROM entries WHERE attachmentId = attachments.id))`;
/** Roughly how many rows take as long as one photo. */
const PHOTO_WORK = 100;

/** Gives the number of photos whose files could not be read. */
async function writeAll(sql: Sql, writer: ExportWriter, onProgress: Progress): Promise<number> {
	const pause = pacer(new AbortController().signal);
	const work = await sql.getFirstAsync<{ total: number }>(
		`SELECT (SELECT count(*) FROM attachments) * ${PHOTO_WORK} + (SELECT count(*) FROM conversations)
			+ (SELECT count(*) FROM messages) + (SELECT count(*) FROM entries) AS total`,
	);
	let done = 0;
	async function each<T extends { seq: number }>(
		page: (after: number) => Promise<T[]>,
		add: (row: Omit<T, "seq">) => unknown,
		weight = 1,
	) {
		let after = 0;
		for (let rows = await page(after); rows.length > 0; rows = await page(after)) {
			for (const { seq, ...row } of rows) {
				after = seq;
				await add(row);
				done += weight;
				onProgress(done / (work?.total ?? done));
				await pause();
			}
		}
	}
	const select =
		<T>(columns: string, table: string, where = "true") =>
		(after: number) =>
			sql.getAllAsync<T & { seq: number }>(
				`SELECT rowid AS seq, ${columns} FROM ${table} WHERE ${where} AND ${PAGE}`,
				[after],
			);

	let lost = 0;
	await each(
		select<{ json: string }>(`${photoOf("attachments.id")} AS json`, "attachments", PHOTO_IN_USE),
		async ({ json }) => {
			const photo = parsePhoto(json);
			const jpeg = photo && (await photoFiles.read(photo.filePath).catch(() => null));
			if (photo && jpeg) writer.addPhoto(photo, jpeg);
			else lost++;
		},
		PHOTO_WORK,
	);
	await each(select<Conversation>("id, title, createdAt, updatedAt, messageCount", "conversations"), (chat) =>
		writer.addChat(chat),
	);
	await each(
		(after) => selectMessages(sql, PAGE, [after]),
		({ countedBy, photo, ...message }) => writer.addMessage(message),
	);
	await each(
		select<DiaryEntry>("id, title, body, mood, attachmentId, day, createdAt, updatedAt", "entries"),
		(entry) => writer.addEntry(entry),
	);
	writer.end();
	return lost;
}

/** Offers all chats, entries and photos as one zip. A photo whose file is lost does not cost the user the rest. */
export async function exportData(
	{ database }: Storage,
	onProgress: Progress,
): Promise<{ lostPhotos: number }> {
	const now = new Date();
	// One read holds the database's only connection, so the zip shows a single moment.
	const lostPhotos = await archiveFile.send(`Hearth ${format(now, "yyyy-MM-dd")}.zip`, (write) =>
		database.read((sql) => writeAll(sql, new ExportWriter(write, now), onProgress)),
	);
	return { lostPhotos };
}
