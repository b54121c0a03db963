import { fold } from "@/src/text/fold";
import type { Sql } from "./Database";
import { ListStore } from "./ListStore";
import { insertPhoto, parsePhoto, photoOf } from "./PhotoStore";
import type { Attachment, DiaryEntry } from "./records";
import { upsertRow } from "./rows";

export type StoredEntry = DiaryEntry & { photo: Attachment | null };
export type EntrySummary = Pick<DiaryEntry, "id" | "title" | "mood" | "day"> & { start: string };

function writeEntry(sql: Sql, entry: DiaryEntry) {
	return upsertRow(sql, "entries", "id", { ...entry, folded: fold(`${entry.title} ${entry.body}`) });
}

export class EntryStore extends ListStore {
	async find(id: string): Promise<StoredEntry | null> {
		const row = await this.database.read((sql) =>
			sql.getFirstAsync<DiaryEntry & { photo: string | null }>(
				`SELECT id, title, body, mood, attachmentId, day, createdAt, updatedAt, ${photoOf("attachmentId")} AS photo
				FROM entries WHERE id = ?`,
				[id],
			),
		);
		return row && { ...row, photo: parsePhoto(row.photo) };
	}

	/** The newest entries that hold `query`, which may be empty. */
	list(query: string, limit: number): Promise<EntrySummary[]> {
		return this.database.read((sql) =>
			sql.getAllAsync<EntrySummary>(
				`SELECT id, title, mood, day, substr(ltrim(body, char(9, 10, 13, 32)), 1, 200) AS start FROM entries
				WHERE instr(folded, ?) ORDER BY day DESC, createdAt DESC, id DESC LIMIT ?`,
				[fold(query).trim(), limit],
			),
		);
	}

	/** With `erase`, a photo that the entry no longer has is deleted. */
	async save({ photo, ...entry }: StoredEntry, { erase = false } = {}): Promise<void> {
		const change = async (sql: Sql) => {
			if (photo) await insertPhoto(sql, photo);
			await writeEntry(sql, entry);
		};
		await (erase ? this.photos.erase(change) : this.database.write(change));
		this.changed();
	}

	async remove(id: string): Promise<void> {
		await this.photos.erase((sql) => sql.runAsync("DELETE FROM entries WHERE id = ?", [id]));
		this.changed();
	}
}
