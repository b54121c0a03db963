import { newId } from "@/src/newId";
import { photoFiles } from "@/src/platform/photoFiles";
import { fold } from "@/src/text/fold";
import type { Database, Sql } from "./Database";
import type { Attachment, Reading } from "./records";
import { insertRow, toJson } from "./rows";

/** SQL for the attachment that `column` names, as JSON for `parsePhoto`. */
export const photoOf = (column: string) => `(
	SELECT json_object('id', a.id, 'kind', a.kind, 'filePath', a.filePath, 'width', a.width, 'height', a.height,
		'createdAt', a.createdAt, 'reading', json(a.reading))
	FROM attachments a WHERE a.id = ${column})`;

export const parsePhoto = (json: string | null): Attachment | null => (json ? JSON.parse(json) : null);

export function insertPhoto(sql: Sql, { reading, ...photo }: Attachment) {
	const row = { ...photo, reading: toJson(reading), folded: fold(reading?.text ?? "") };
	return insertRow(sql, "attachments", row, "ON CONFLICT DO NOTHING");
}

/**
 * Photos and their files. A file is written first, its row goes in with whatever first uses it, and both
 * go when nothing does. So a crash can leave only a file with no row, which the next launch removes.
 */
export class PhotoStore {
	constructor(
		private readonly database: Database,
		private readonly clearCopies: () => Promise<void>,
	) {}

	async saveFile({
		jpeg,
		...size
	}: {
		jpeg: Uint8Array;
		width: number;
		height: number;
	}): Promise<Attachment> {
		const id = newId();
		const filePath = `${id}.jpg`;
		await photoFiles.save(filePath, jpeg);
		return { id, kind: "image", filePath, ...size, createdAt: new Date().toISOString(), reading: null };
	}

	async find(id: string): Promise<Attachment | null> {
		const row = await this.database.read((sql) =>
			sql.getFirstAsync<{ photo: string | null }>(`SELECT ${photoOf("?")} AS photo`, [id]),
		);
		return parsePhoto(row?.photo ?? null);
	}

	async saveReading(id: string, reading: Reading): Promise<void> {
		await this.database.write((sql) =>
			sql.runAsync("UPDATE attachments SET reading = ?, folded = ? WHERE id = ?", [
				toJson(reading),
				fold(reading.text),
				id,
			]),
		);
	}

	/** Runs a change that deletes something, then leaves no trace of it or of photos that only it used. */
	async erase<T>(change: (sql: Sql) => Promise<T>): Promise<T> {
		const { result, unused } = await this.database.write(async (sql) => ({
			result: await change(sql),
			unused: await sql.getAllAsync<{ filePath: string }>(
				`DELETE FROM attachments
				WHERE NOT EXISTS (SELECT 1 FROM messages WHERE attachmentId = attachments.id)
					AND NOT EXISTS (SELECT 1 FROM entries WHERE attachmentId = attachments.id)
					AND NOT EXISTS (SELECT 1 FROM drafts WHERE attachmentId = attachments.id)
				RETURNING filePath`,
			),
		}));
		await Promise.all([
			...unused.map(({ filePath }) => photoFiles.remove(filePath)),
			this.database.rewriteSoon(),
			this.database.scrub(),
			this.clearCopies(),
		]);
		return result;
	}

	/** Without `among`, only safe while no photo is being attached: at launch, and after a wipe. */
	async removeStrayFiles(among?: string[]): Promise<void> {
		const rows = await this.database.read((sql) =>
			sql.getAllAsync<{ filePath: string }>("SELECT filePath FROM attachments"),
		);
		const known = new Set(rows.map((row) => row.filePath));
		const strays = (among ?? (await photoFiles.list())).filter((name) => !known.has(name));
		await Promise.all(strays.map((name) => photoFiles.remove(name)));
	}
}
