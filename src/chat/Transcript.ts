import { createStore } from "zustand/vanilla";
import { writeTitle } from "@/src/storage/ChatStore";
import type { AppendOptions } from "@/src/storage/MessageStore";
import type { Storage } from "@/src/storage/openStorage";
import type { Message, StoredMessage } from "@/src/storage/records";
import { END_OF_CHAT } from "./context/ChatContext";
import { titleFrom } from "./messages";

type TranscriptState = {
	loaded: boolean;
	/** Null until the chat's first message is stored. */
	title: string | null;
	/** The end of the chat, oldest first. */
	messages: StoredMessage[];
	hasOlder: boolean;
};

const PAGE = 30;
const UNTITLED = "Untitled chat";

/** The part of a chat that is on screen, kept in step with storage. */
export class Transcript {
	readonly state = createStore<TranscriptState>(() => ({
		loaded: false,
		title: null,
		messages: [],
		hasOlder: false,
	}));

	constructor(
		private readonly chatId: string,
		private readonly storage: Pick<Storage, "chats" | "messages">,
	) {}

	/** Loads the newest messages, or with `matchId` all from a little before that one. */
	async load(matchId?: string): Promise<void> {
		const { chats, messages } = this.storage;
		const [chat, rest] = await Promise.all([
			chats.find(this.chatId),
			matchId ? messages.since(this.chatId, matchId) : [],
		]);
		const older = await messages.before(this.chatId, rest[0]?.seq ?? END_OF_CHAT, PAGE);
		this.state.setState({
			loaded: true,
			title: chat?.title ?? null,
			hasOlder: older.length === PAGE,
			messages: [...older.reverse(), ...rest],
		});
	}

	async loadOlder(): Promise<void> {
		const { hasOlder, messages } = this.state.getState();
		const first = messages[0];
		if (!hasOlder) return;
		const older = await this.storage.messages.before(this.chatId, first?.seq ?? END_OF_CHAT, PAGE);
		this.state.setState((now) =>
			now.messages[0]?.id === first?.id
				? { hasOlder: older.length === PAGE, messages: [...older.reverse(), ...now.messages] }
				: now,
		);
	}

	async append(messages: Message[], options: AppendOptions): Promise<StoredMessage[]> {
		const retitled = options.replacing && this.isNamedAfter(options.replacing);
		const added = await this.storage.messages.append(this.chatId, messages, {
			...options,
			also: async (sql) => {
				if (retitled) await writeTitle(sql, this.chatId, options.title);
				await options.also?.(sql);
			},
		});
		const keptBefore = options.replacing?.seq ?? END_OF_CHAT;
		this.state.setState((now) => ({
			title: retitled ? options.title : (now.title ?? options.title),
			messages: [...now.messages.filter(({ seq }) => seq < keptBefore), ...added],
		}));
		return added;
	}

	/** The screen changes first, so that a reply which cannot be stored can still be read and copied. */
	update(message: StoredMessage): Promise<void> {
		this.state.setState((now) => ({
			messages: now.messages.map((old) => (old.id === message.id ? message : old)),
		}));
		return this.storage.messages.update(message);
	}

	/** A search's results go with the question that asked for them, or the reply that used them. */
	async remove(message: StoredMessage): Promise<void> {
		const { messages } = this.state.getState();
		const beside =
			messages[messages.findIndex(({ id }) => id === message.id) + (message.role === "user" ? 1 : -1)];
		const ids = beside?.role === "tool" ? [message.id, beside.id] : [message.id];
		const title = this.isNamedAfter(message) ? await this.titleWithout(message) : null;
		await this.storage.messages.remove(ids, async (sql) => title && writeTitle(sql, this.chatId, title));
		this.state.setState((now) => ({
			title: title ?? now.title,
			messages: now.messages.filter(({ id }) => !ids.includes(id)),
		}));
	}

	async rename(title: string): Promise<void> {
		await this.storage.chats.rename(this.chatId, title);
		this.state.setState({ title });
	}

	/** The question that `reply` answers: the user's message just before it, or before its search results. */
	async questionOf(reply: StoredMessage): Promise<{ question: StoredMessage; next: StoredMessage } | null> {
		const [previous, earlier] = await this.storage.messages.before(this.chatId, reply.seq, 2);
		const [question, next] = previous?.role === "tool" ? [earlier, previous] : [previous, reply];
		return question?.role === "user" && question.source !== "diary" ? { question, next } : null;
	}

	/** A title that was taken from a message holds its words, so it goes when that does. */
	private isNamedAfter({ role, source, text }: Message): boolean {
		const words = source === "diary" ? (text.split("\n")[0] ?? "") : text;
		return role === "user" && titleFrom(words) === this.state.getState().title;
	}

	private async titleWithout({ id }: Message): Promise<string> {
		const question = await this.storage.messages.firstQuestion(this.chatId, id);
		return titleFrom(question?.text ?? "") || UNTITLED;
	}
}
