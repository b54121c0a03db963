import type { SQLiteBindValue } from "expo-sqlite";
import { fold } from "@/src/text/fold";
import { type ChatStore, insertChat } from "./ChatStore";
import type { Database, Sql } from "./Database";
import { type PhotoStore, parsePhoto, photoOf } from "./PhotoStore";
import type { Message, StoredMessage } from "./records";
import { insertRow, toJson } from "./rows";

type Row = Omit<StoredMessage, "webResults" | "details" | "photo"> & {
	webResults: string | null;
	details: string;
	photo: string | null;
};

type Content = Pick<Message, "id" | "text" | "status" | "details" | "webResults">;

export type TokenCount = Pick<StoredMessage, "id" | "tokenCount" | "countedBy">;

export type AppendOptions = {
	/** For the chat, if this creates it. */
	title: string;
	/** This message and all that follow it are deleted first. */
	replacing?: StoredMessage;
	also?(sql: Sql): Promise<unknown>;
};

function insertMessage(sql: Sql, { webResults, details, ...message }: Message) {
	const row = {
		...message,
		folded: fold(message.text),
		webResults: toJson(webResults),
		details: toJson(details),
	};
	return insertRow(sql, "messages", row, "ON CONFLICT (id) DO NOTHING");
}

export async function selectMessages(
	sql: Sql,
	where: string,
	values: SQLiteBindValue[],
): Promise<StoredMessage[]> {
	const rows = await sql.getAllAsync<Row>(
		`SELECT seq, id, conversationId, role, text, attachmentId, source, status, tokenCount, countedBy, createdAt,
			webResults, details, ${photoOf("attachmentId")} AS photo
		FROM messages WHERE ${where}`,
		values,
	);
	return rows.map((row) => ({
		...row,
		webResults: row.webResults ? JSON.parse(row.webResults) : null,
		details: JSON.parse(row.details),
		photo: parsePhoto(row.photo),
	}));
}

export class MessageStore {
	/** Finished replies that could not be stored. They are read from here until they can be. */
	private readonly held = new Map<string, Content>();

	constructor(
		private readonly database: Database,
		private readonly photos: PhotoStore,
		private readonly chats: ChatStore,
	) {}

	/** Up to `limit` messages that come before `seq`, newest first. */
	before(chatId: string, seq: number, limit: number): Promise<StoredMessage[]> {
		return this.select("conversationId = ? AND seq < ? ORDER BY seq DESC LIMIT ?", [chatId, seq, limit]);
	}

	/** The message `id` and all that follow it, oldest first. */
	since(chatId: string, id: string): Promise<StoredMessage[]> {
		return this.select("conversationId = ? AND seq >= (SELECT seq FROM messages WHERE id = ?) ORDER BY seq", [
			chatId,
			id,
		]);
	}

	async diarySnapshot(chatId: string): Promise<StoredMessage | undefined> {
		return (await this.select("conversationId = ? AND source = 'diary' LIMIT 1", [chatId]))[0];
	}

	async lastWithPhoto(chatId: string): Promise<StoredMessage | undefined> {
		return (
			await this.select("conversationId = ? AND attachmentId IS NOT NULL ORDER BY seq DESC LIMIT 1", [chatId])
		)[0];
	}

	/** Adds messages to the end of a chat, in one step with all that `options` asks for. */
	async append(chatId: string, messages: Message[], options: AppendOptions): Promise<StoredMessage[]> {
		const { title, replacing, also } = options;
		if (this.held.size > 0) await this.saveHeld();
		const now = new Date().toISOString();
		const change = async (sql: Sql) => {
			await insertChat(sql, { id: chatId, title, createdAt: now, updatedAt: now });
			await sql.runAsync("UPDATE conversations SET updatedAt = ? WHERE id = ?", [now, chatId]);
			if (replacing) {
				await sql.runAsync("DELETE FROM messages WHERE conversationId = ? AND seq >= ?", [
					chatId,
					replacing.seq,
				]);
			}
			await also?.(sql);
			for (const message of messages) await insertMessage(sql, message);
			return selectMessages(sql, "conversationId = ? ORDER BY seq DESC LIMIT ?", [chatId, messages.length]);
		};
		const added = await (replacing ? this.photos.erase(change) : this.database.write(change));
		this.chats.changed();
		return added.reverse();
	}

	/** Stores a message's new content. One that has been deleted meanwhile stays deleted. */
	async update({ id, text, status, details, webResults }: Content): Promise<void> {
		try {
			await this.database.write((sql) =>
				sql.runAsync(
					`UPDATE messages SET text = ?, folded = ?, status = ?, details = ?, webResults = ?, countedBy = NULL
					WHERE id = ?`,
					[text, fold(text), status, toJson(details), toJson(webResults), id],
				),
			);
			this.held.delete(id);
		} catch (failure) {
			if (status !== "streaming") this.held.set(id, { id, text, status, details, webResults });
			throw failure;
		}
		if (status !== "streaming") this.chats.changed();
	}

	/** Tries again to store what `update` could not. The user has been told once, so this never rejects. */
	async saveHeld(): Promise<void> {
		await Promise.allSettled([...this.held.values()].map((content) => this.update(content)));
	}

	async saveCounts(counts: TokenCount[]): Promise<void> {
		if (counts.length === 0) return;
		await this.database.write((sql) =>
			sql.runAsync(
				`UPDATE messages SET tokenCount = value ->> 'tokenCount', countedBy = value ->> 'countedBy'
				FROM json_each(?) WHERE messages.id = value ->> 'id' AND status NOT IN ('pending', 'streaming')`,
				[JSON.stringify(counts)],
			),
		);
	}

	async remove(ids: string[], also?: AppendOptions["also"]): Promise<void> {
		await this.photos.erase(async (sql) => {
			await sql.runAsync("DELETE FROM messages WHERE id IN (SELECT value FROM json_each(?))", [
				JSON.stringify(ids),
			]);
			await also?.(sql);
		});
		this.chats.changed();
	}

	/** At launch: a reply that the process died in keeps its text, as stopped. */
	async stopUnfinished(): Promise<void> {
		await this.database.write((sql) =>
			sql.runAsync("UPDATE messages SET status = 'stopped' WHERE status IN ('pending', 'streaming')"),
		);
	}

	async firstQuestion(chatId: string, except: string): Promise<StoredMessage | undefined> {
		const where = "conversationId = ? AND role = 'user' AND id != ? ORDER BY seq LIMIT 1";
		return (await this.select(where, [chatId, except]))[0];
	}

	private async select(where: string, values: SQLiteBindValue[]): Promise<StoredMessage[]> {
		const messages = await this.database.read((sql) => selectMessages(sql, where, values));
		return messages.map((message) => ({ ...message, ...this.held.get(message.id) }));
	}
}
