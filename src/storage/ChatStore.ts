import { fold } from "@/src/text/fold";
import type { Sql } from "./Database";
import { ListStore } from "./ListStore";
import type { Conversation } from "./records";
import { insertRow } from "./rows";

export type ChatSummary = Conversation & {
	/** The start of the last message, or in a search the text that matched. */
	preview: string;
	/** In a search, the message that matched. */
	matchId?: string | null;
};

const COLUMNS = "c.id, c.title, c.createdAt, c.updatedAt, c.messageCount";
const NEWEST_FIRST = "ORDER BY c.updatedAt DESC, c.id DESC LIMIT $limit";
const LAST_MESSAGE = `(
	SELECT substr(text, 1, 300) FROM messages
	WHERE conversationId = c.id AND role != 'tool' AND text != '' ORDER BY seq DESC LIMIT 1)`;

export function insertChat(sql: Sql, chat: Omit<Conversation, "messageCount">) {
	return insertRow(sql, "conversations", { ...chat, folded: fold(chat.title) }, "ON CONFLICT DO NOTHING");
}

/** Adds a millisecond to the chat, so that it keeps its place in the list but is the newer in an import. */
export function writeTitle(sql: Sql, id: string, title: string) {
	return sql.runAsync(
		`UPDATE conversations
		SET title = ?, folded = ?, updatedAt = strftime('%Y-%m-%dT%H:%M:%fZ', updatedAt, '+0.001 seconds')
		WHERE id = ?`,
		[title, fold(title), id],
	);
}

export class ChatStore extends ListStore {
	find(id: string): Promise<Conversation | null> {
		return this.database.read((sql) =>
			sql.getFirstAsync<Conversation>(`SELECT ${COLUMNS} FROM conversations c WHERE id = ?`, [id]),
		);
	}

	/** The newest chats; with a query, those whose title, messages or photos' text hold it. */
	list(query: string, limit: number): Promise<ChatSummary[]> {
		const $query = fold(query).trim();
		return this.database.read((sql) =>
			$query
				? sql.getAllAsync<ChatSummary>(SEARCH, { $query, $limit: limit })
				: sql.getAllAsync<ChatSummary>(
						`SELECT ${COLUMNS}, coalesce(${LAST_MESSAGE}, '') AS preview FROM conversations c ${NEWEST_FIRST}`,
						{ $limit: limit },
					),
		);
	}

	async rename(id: string, title: string): Promise<void> {
		await this.database.write((sql) => writeTitle(sql, id, title));
		this.changed();
	}

	async remove(id: string): Promise<void> {
		await this.photos.erase(async (sql) => {
			await sql.runAsync("DELETE FROM conversations WHERE id = ?", [id]);
			// A chat that was never sent has a draft and no row.
			await sql.runAsync("DELETE FROM drafts WHERE conversationId = ?", [id]);
		});
		this.changed();
	}
}

// It walks the chats newest first, so a common word stops early however many chats there are.
const SEARCH = `
	SELECT ${COLUMNS}, m.id AS matchId,
		coalesce(iif(instr(m.folded, $query), m.text, a.reading ->> 'text'), ${LAST_MESSAGE}, '') AS preview
	FROM conversations c
	LEFT JOIN messages m ON m.seq = (
		SELECT seq FROM messages
		WHERE conversationId = c.id AND role != 'tool' AND (
			instr(folded, $query) OR (
				attachmentId IS NOT NULL AND instr((SELECT folded FROM attachments WHERE id = attachmentId), $query)))
		ORDER BY seq DESC LIMIT 1)
	LEFT JOIN attachments a ON a.id = m.attachmentId
	WHERE m.id IS NOT NULL OR instr(c.folded, $query)
	${NEWEST_FIRST}`;
