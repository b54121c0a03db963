import { format, parseISO } from "date-fns";
import { newId } from "@/src/newId";
import { report } from "@/src/notices";
import { writeDraft } from "@/src/storage/DraftStore";
import type { StoredEntry } from "@/src/storage/EntryStore";
import { ChatSession } from "./ChatSession";
import { lookAhead } from "./lookAhead";
import { cleanTitle, newMessage, titleFrom } from "./messages";
import type { ChatParts } from "./parts";

type Open = {
	session: ChatSession;
	/** For each screen that shows it, the function that ends its reading ahead. */
	screens: Set<() => void>;
	restored: Promise<void>;
};

/** All chats, and the few that are in memory: those on screen, and the one that is being answered. */
export class Chats {
	private readonly open = new Map<string, Open>();

	constructor(private readonly parts: ChatParts) {}

	/** The id for New chat. An unsent draft is taken up again, so that it is never out of reach. */
	async blankId(): Promise<string> {
		await this.flushDrafts();
		return (await this.parts.storage.drafts.unsentChatId()) ?? newId();
	}

	/** Starts a chat about a diary entry, as that now stands, and gives its id. Its photo waits in the draft. */
	async startAbout({ title, body, day, photo }: StoredEntry): Promise<string> {
		const id = newId();
		const text = `${title}\n${format(parseISO(day), "EEEE, d MMMM yyyy")}\n\n${body}`.trim();
		await this.parts.storage.messages.append(id, [newMessage(id, "user", { text, source: "diary" })], {
			title: titleFrom(title),
			also: (sql) => writeDraft(sql, id, { text: "", photo }),
		});
		return id;
	}

	session(id: string): ChatSession {
		return this.entry(id).session;
	}

	/** Loads a chat for a screen, and returns the function to call when that screen closes. */
	show(id: string, matchId?: string): () => void {
		const entry = this.entry(id);
		const { transcript, draft } = entry.session;
		const stopLooking = lookAhead(entry.session, this.parts);
		entry.screens.add(stopLooking);
		this.closeUnused();
		if (matchId || !transcript.state.getState().loaded)
			entry.restored.then(() => transcript.load(matchId)).catch(report);
		return () => {
			if (!entry.screens.delete(stopLooking)) return;
			stopLooking();
			draft.flush().catch(report);
		};
	}

	/** Changes a chat's draft, whether or not the chat is open. */
	async withDraft(id: string, change: (draft: ChatSession["draft"]) => Promise<void>): Promise<void> {
		const { session, restored } = this.entry(id);
		await restored;
		await change(session.draft);
	}

	async rename(id: string, text: string): Promise<void> {
		const title = cleanTitle(text);
		if (title) await this.session(id).transcript.rename(title);
	}

	async remove(id: string): Promise<void> {
		await this.parts.replies.stop(id);
		await this.discard(id);
		await this.parts.storage.chats.remove(id);
		void this.parts.engine.forget();
	}

	/** Drops every chat from memory, unsaved drafts included. */
	async discardAll(): Promise<void> {
		await this.parts.replies.stop();
		await Promise.all([...this.open.keys()].map((id) => this.discard(id)));
	}

	async flushDrafts(): Promise<void> {
		await Promise.all([...this.open.values()].map(({ session }) => session.draft.flush()));
	}

	private entry(id: string): Open {
		let entry = this.open.get(id);
		if (!entry) {
			const session = new ChatSession(id, this.parts);
			entry = { session, screens: new Set(), restored: session.draft.restore().catch(report) };
			this.open.set(id, entry);
		}
		return entry;
	}

	private async discard(id: string): Promise<void> {
		const entry = this.open.get(id);
		if (!entry) return;
		this.open.delete(id);
		for (const stopLooking of entry.screens) stopLooking();
		entry.screens.clear();
		entry.session.draft.cancelSave();
		const { photo } = entry.session.draft.state.getState();
		if (!photo) return;
		this.parts.photos.stopReading(photo.id);
		await this.parts.photos.release(photo.id);
	}

	private closeUnused(): void {
		const answering = this.parts.replies.live.getState()?.chatId;
		for (const [id, { screens, session }] of this.open) {
			const { attaching, photo } = session.draft.state.getState();
			const busy = id === answering || attaching || photo || session.draft.unsaved;
			if (screens.size === 0 && !busy) this.open.delete(id);
		}
	}
}
