import { Refusal } from "@/src/refusal";
import { writeDraft } from "@/src/storage/DraftStore";
import type { AppendOptions } from "@/src/storage/MessageStore";
import type { Message, PhotoTask, StoredMessage } from "@/src/storage/records";
import { ChatDraft } from "./ChatDraft";
import { ChatContext } from "./context/ChatContext";
import { TooLong } from "./context/planPrompt";
import type { Asked } from "./context/Sizer";
import { newMessage, TASK_TEXT, titleFrom } from "./messages";
import type { ChatParts } from "./parts";
import { writeReply } from "./reply/writeReply";
import { searchesNext } from "./searchChoice";
import { Transcript } from "./Transcript";

/**
 * One open chat, and all that the user can ask of it. An action resolves when its reply has ended. It
 * rejects, having changed nothing, if it could not begin, and does nothing while any reply is in progress.
 */
export class ChatSession {
	readonly transcript: Transcript;
	readonly draft: ChatDraft;
	readonly context: ChatContext;

	constructor(
		readonly id: string,
		private readonly parts: ChatParts,
	) {
		this.transcript = new Transcript(id, parts.storage);
		this.draft = new ChatDraft(id, parts);
		this.context = new ChatContext(id, parts);
	}

	/** Sends the draft. With a `task`, its photo goes alone, and typed text stays in the field. */
	send(task?: PhotoTask): Promise<void> {
		const { text: typed, photo, source, attaching } = this.draft.state.getState();
		const sent = { text: task ? "" : typed, photo };
		const chosen = task ?? (photo && !typed.trim() ? "describe" : undefined);
		const text = chosen ? TASK_TEXT[chosen] : typed.trim();
		if (!text || attaching || (chosen && !photo)) return Promise.resolve();
		return this.parts.replies.run(this.id, async (signal) => {
			if (!(await this.fits({ text, photo, task: chosen }))) return;
			const question = this.question({
				text,
				source,
				attachmentId: photo?.id ?? null,
				details: { task: chosen },
			});
			const added = await this.addExchange(question, {
				also: (sql) => writeDraft(sql, this.id, this.draft.without(sent)),
			});
			this.draft.sent(sent);
			await this.answer(added, signal);
		});
	}

	/** Asks about a photo that was sent before: a one-tap task, or a question of the app's own. */
	askAbout(photoId: string | undefined, asked: { task: PhotoTask } | { text: string }): Promise<void> {
		const { task, text } =
			"task" in asked ? { ...asked, text: TASK_TEXT[asked.task] } : { ...asked, task: undefined };
		return this.parts.replies.run(this.id, async (signal) => {
			const photo = photoId ? await this.parts.storage.photos.find(photoId) : null;
			if (!photo) throw new Refusal("The photo has been deleted.");
			await this.check({ text, photo, task });
			// Attached again only if it is out of view, since the same photo at a new turn is encoded again.
			const attachmentId = this.context.sees(photo) ? null : photo.id;
			const question = this.question({ text, attachmentId, details: { task, photoId: photo.id } });
			await this.answer(await this.addExchange(question), signal);
		});
	}

	/** Sends `text` in place of a question. All that followed it goes. */
	edit(original: StoredMessage, text: string, onAccepted: () => void): Promise<void> {
		return this.parts.replies.run(this.id, async (signal) => {
			await this.check({ text, photo: original.photo });
			const { attachmentId, details } = original;
			const question = this.question({ text, attachmentId, details: { photoId: details.photoId } });
			const added = await this.addExchange(question, { replacing: original });
			onAccepted();
			await this.answer(added, signal);
		});
	}

	/** Answers again in place of `reply`. All that followed it goes. */
	regenerate(reply: StoredMessage): Promise<void> {
		return this.parts.replies.run(this.id, async (signal) => {
			const { question, next } = await this.questionOf(reply);
			const added = await this.transcript.append(this.blankReply(question), {
				title: "",
				replacing: next,
			});
			await this.answer([question, ...added], signal);
		});
	}

	/** Has a stopped or capped reply go on from its last word. */
	resume(reply: StoredMessage): Promise<void> {
		return this.parts.replies.run(this.id, async (signal) => {
			const { question } = await this.questionOf(reply);
			const { ending, error, ...details } = reply.details;
			await this.answer([question, { ...reply, details }], signal);
		});
	}

	async removeMessage(message: StoredMessage): Promise<void> {
		await this.parts.replies.stop(this.id);
		await this.transcript.remove(message);
	}

	private question(fields: Partial<Message>): Message {
		return newMessage(this.id, "user", fields);
	}

	private addExchange(question: Message, options: Omit<AppendOptions, "title"> = {}) {
		const messages = [question, ...this.blankReply(question)];
		return this.transcript.append(messages, { ...options, title: titleFrom(question.text) });
	}

	/** An empty reply, after an empty tool message if the web is to be searched. Only the user's own words are. */
	private blankReply({ details }: Message): Message[] {
		const wanted = this.searchWanted();
		// The toggle stays as it is, whether or not this question searches.
		if (this.parts.search.hasKey.getState()) this.draft.state.setState({ webSearch: wanted });
		const searches = wanted && !details.task && !details.photoId;
		return [...(searches ? [newMessage(this.id, "tool")] : []), newMessage(this.id, "assistant")];
	}

	private searchWanted(): boolean {
		const { search, settings } = this.parts;
		const byDefault = settings.values.getState().webSearchEnabledDefault;
		return (
			search.hasKey.getState() &&
			searchesNext(
				this.draft.state.getState().webSearch,
				this.transcript.state.getState().messages,
				byDefault,
			)
		);
	}

	private async answer(exchange: StoredMessage[], signal: AbortSignal): Promise<void> {
		const [question, reply] = [exchange[0], exchange.at(-1)];
		if (!question || !reply) return;
		const tool = exchange.find(({ role }) => role === "tool");
		const save = (message: StoredMessage) => this.transcript.update(message);
		const { parts, context } = this;
		await writeReply({
			parts,
			context,
			question,
			tool: tool && { ...tool },
			reply: { ...reply, details: { ...reply.details } },
			signal,
			save,
		});
	}

	private async questionOf(reply: StoredMessage) {
		const found = await this.transcript.questionOf(reply);
		if (!found) throw new Refusal("The question for this reply has been deleted.");
		await this.check({ ...found.question, task: found.question.details.task });
		return found;
	}

	/** Read text needs no model, so it works while that is loading or has failed. */
	private async check(asked: Asked): Promise<void> {
		if (asked.task !== "read") await this.context.check(asked);
	}

	private async fits(asked: Asked): Promise<boolean> {
		try {
			await (asked.photo || this.searchWanted() ? this.check(asked) : this.context.startOn(asked));
			return true;
		} catch (failure) {
			if (!(failure instanceof TooLong)) throw failure;
			this.draft.state.setState({ obstacle: "too-long" });
			return false;
		}
	}
}
