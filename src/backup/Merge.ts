import type { Sql } from "@/src/storage/Database";
import type { Attachment, Conversation, DiaryEntry, Message } from "@/src/storage/records";
import { insertRows, toJson } from "@/src/storage/rows";
import { fold } from "@/src/text/fold";
import { mergeOrder, type Placed } from "./mergeOrder";
import { damaged } from "./refusals";

const replace = (columns: string, when: string) =>
	`ON CONFLICT (id) DO UPDATE SET (${columns}) = (${columns.replace(/\w+/g, "excluded.$&")}) WHERE ${when}`;

const IS_NEWER = "julianday(excluded.updatedAt) > julianday(updatedAt)";

/** Adds an export's records to the database, inside the caller's transaction: photos, chats, then the rest. */
export class Merge {
	private readonly photoIds = new Set<string | null>([null]);
	private readonly chatIds = new Set<string>();
	/** For each chat that both sides have, its messages as the export orders them. */
	private readonly sharedChats = new Map<string, Placed[]>();
	/** The shared chats that gained messages. */
	private readonly grownChats = new Map<string, Set<string>>();

	constructor(private readonly sql: Sql) {}

	/** The ids among `records` that a table already has. */
	async existing(table: "attachments" | "conversations" | "messages", records: { id: string }[]) {
		if (records.length === 0) return new Set<string>();
		const rows = await this.sql.getAllAsync<{ id: string }>(
			`SELECT id FROM ${table} WHERE id IN (SELECT value FROM json_each(?))`,
			[JSON.stringify(records.map(({ id }) => id))],
		);
		return new Set(rows.map(({ id }) => id));
	}

	/** A photo that is already here keeps its file, and gains only text that it lacks. */
	addPhotos(photos: Attachment[]): Promise<void> {
		for (const { id } of photos) this.photoIds.add(id);
		const rows = photos.map(({ reading, ...photo }) => ({
			...photo,
			reading: toJson(reading),
			folded: fold(reading?.text ?? ""),
		}));
		return insertRows(this.sql, "attachments", rows, replace("reading, folded", "reading IS NULL"));
	}

	async addChats(chats: Conversation[]): Promise<void> {
		for (const id of await this.existing("conversations", chats)) this.sharedChats.set(id, []);
		for (const { id } of chats) this.chatIds.add(id);
		// A trigger counts the messages.
		const rows = chats.map(({ messageCount, ...chat }) => ({ ...chat, folded: fold(chat.title) }));
		await insertRows(this.sql, "conversations", rows, replace("title, folded, updatedAt", IS_NEWER));
	}

	async addMessages(messages: Message[]): Promise<void> {
		this.checkPhotos(messages);
		if (messages.some(({ conversationId }) => !this.chatIds.has(conversationId)))
			throw damaged("a message belongs to a chat that is missing");
		await this.noteOrder(messages.filter(({ conversationId }) => this.sharedChats.has(conversationId)));
		const rows = messages.map(({ status, webResults, details, ...message }) => ({
			...message,
			status: status === "pending" || status === "streaming" ? "stopped" : status,
			tokenCount: 0,
			countedBy: null,
			folded: fold(message.text),
			webResults: toJson(webResults),
			details: toJson(details),
		}));
		// An earlier export may have caught a reply halfway.
		const finish = replace(
			"text, folded, status, webResults, details, countedBy",
			"status != 'done' AND excluded.status = 'done'",
		);
		await insertRows(this.sql, "messages", rows, finish);
	}

	addEntries(entries: DiaryEntry[]): Promise<void> {
		this.checkPhotos(entries);
		const rows = entries.map((entry) => ({ ...entry, folded: fold(`${entry.title} ${entry.body}`) }));
		const edited = "title, body, mood, attachmentId, day, updatedAt, folded";
		return insertRows(this.sql, "entries", rows, replace(edited, IS_NEWER));
	}

	/** New messages went in at the end of their chat. This moves them to where they belong. */
	async orderMessages(): Promise<void> {
		for (const [chatId, added] of this.grownChats) {
			const rows = await this.sql.getAllAsync<Placed & { seq: number }>(
				"SELECT seq, id, createdAt FROM messages WHERE conversationId = ? ORDER BY seq",
				[chatId],
			);
			const here = rows.filter(({ id }) => !added.has(id));
			const inChat = new Set(rows.map(({ id }) => id));
			const incoming = (this.sharedChats.get(chatId) ?? []).filter(({ id }) => inChat.delete(id));
			const moves = mergeOrder(here, incoming).flatMap((id, index) =>
				id === rows[index]?.id ? [] : [[id, rows[index]?.seq]],
			);
			if (moves.length === 0) continue;
			// Places are unique at every step, so messages swap them by way of negative ones.
			await this.sql.runAsync(
				"UPDATE messages SET seq = -(value ->> 1) FROM json_each(?) WHERE messages.id = value ->> 0",
				[JSON.stringify(moves)],
			);
			await this.sql.execAsync("UPDATE messages SET seq = -seq WHERE seq < 0");
		}
	}

	private async noteOrder(messages: Message[]): Promise<void> {
		const known = await this.existing("messages", messages);
		for (const { id, conversationId, createdAt } of messages) {
			this.sharedChats.get(conversationId)?.push({ id, createdAt });
			if (!known.has(id))
				this.grownChats.set(
					conversationId,
					(this.grownChats.get(conversationId) ?? new Set<string>()).add(id),
				);
		}
	}

	private checkPhotos(records: { attachmentId: string | null }[]): void {
		if (records.some(({ attachmentId }) => !this.photoIds.has(attachmentId)))
			throw damaged("a photo that it uses is missing");
	}
}
