import type { Database, Sql } from "./Database";
import { insertPhoto, type PhotoStore, parsePhoto, photoOf } from "./PhotoStore";
import type { Draft } from "./records";
import { upsertRow } from "./rows";

export async function writeDraft(sql: Sql, conversationId: string, { text, photo }: Draft): Promise<void> {
	if (photo) await insertPhoto(sql, photo);
	await (text || photo
		? upsertRow(sql, "drafts", "conversationId", { conversationId, text, attachmentId: photo?.id ?? null })
		: sql.runAsync("DELETE FROM drafts WHERE conversationId = ?", [conversationId]));
}

export class DraftStore {
	constructor(
		private readonly database: Database,
		private readonly photos: PhotoStore,
	) {}

	async find(chatId: string): Promise<Draft> {
		const row = await this.database.read((sql) =>
			sql.getFirstAsync<{ text: string; photo: string | null }>(
				`SELECT text, ${photoOf("attachmentId")} AS photo FROM drafts WHERE conversationId = ?`,
				[chatId],
			),
		);
		return { text: row?.text ?? "", photo: parsePhoto(row?.photo ?? null) };
	}

	/** The id of a chat that has a draft but was never sent, which New chat goes back to. */
	async unsentChatId(): Promise<string | undefined> {
		const row = await this.database.read((sql) =>
			sql.getFirstAsync<{ conversationId: string }>(
				"SELECT conversationId FROM drafts WHERE conversationId NOT IN (SELECT id FROM conversations)",
			),
		);
		return row?.conversationId;
	}

	save(chatId: string, draft: Draft): Promise<void> {
		return this.database.write((sql) => writeDraft(sql, chatId, draft));
	}

	/** Saves a draft that has lost its photo, whose file then goes too. */
	saveAndErase(chatId: string, draft: Draft): Promise<void> {
		return this.photos.erase((sql) => writeDraft(sql, chatId, draft));
	}
}
