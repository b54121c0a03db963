import PQueue from "p-queue";
import { createStore } from "zustand/vanilla";
import { report } from "@/src/notices";
import type { PhotoSource } from "@/src/platform/picker";
import type { Attachment, Draft, Message } from "@/src/storage/records";
import type { Region } from "@/src/vision/photo/preparePhoto";
import type { ChatParts } from "./parts";

export type DraftState = Draft & {
	source: Message["source"];
	/** What the user has chosen for the web search toggle, if anything. */
	webSearch: boolean | null;
	/** A photo is being prepared. */
	attaching: boolean;
	/** Counts the times that the user has been invited to type. The field takes the focus at each. */
	invitations: number;
	/** Why the last try did nothing: a permission was denied, or the message does not fit. */
	obstacle: PhotoSource | "too-long" | null;
};

const SAVE_WITHIN_MS = 400;

/** The message that is being written in one chat. It is stored as it changes. */
export class ChatDraft {
	readonly state = createStore<DraftState>(() => ({
		text: "",
		photo: null,
		source: "typed",
		webSearch: null,
		attaching: false,
		invitations: 0,
		obstacle: null,
	}));
	/** There is text that is not stored yet, or could not be. */
	unsaved = false;
	private due: ReturnType<typeof setTimeout> | undefined;
	/** Each save writes the whole draft, so one of the text must wait until a change of photo is done. */
	private readonly saves = new PQueue({ concurrency: 1 });

	constructor(
		private readonly chatId: string,
		private readonly parts: Pick<ChatParts, "storage" | "photos">,
	) {}

	async restore(): Promise<void> {
		const stored = await this.parts.storage.drafts.find(this.chatId);
		this.state.setState(({ text, photo }) => ({ text: stored.text + text, photo: photo ?? stored.photo }));
	}

	type(text: string, source: Message["source"] = "typed"): void {
		this.state.setState({ text, source, obstacle: null });
		this.unsaved = true;
		this.due ??= setTimeout(() => this.flush().catch(report), SAVE_WITHIN_MS);
	}

	/** Starts a sentence for the user to finish, in front of anything that is already typed. */
	begin(words: string): void {
		const { text, invitations } = this.state.getState();
		this.type(text.startsWith(words) ? text : words + text);
		this.state.setState({ invitations: invitations + 1 });
	}

	flush(): Promise<void> {
		return this.saves.add(async () => {
			if (!this.unsaved) return;
			this.cancelSave();
			await this.parts.storage.drafts.save(this.chatId, this.state.getState()).catch((failure) => {
				this.unsaved = true;
				throw failure;
			});
		});
	}

	cancelSave(): void {
		clearTimeout(this.due);
		this.due = undefined;
		this.unsaved = false;
	}

	async pick(source: PhotoSource): Promise<void> {
		const result = await this.parts.photos.pick(source, `chat ${this.chatId}`, this.flush());
		this.state.setState({ obstacle: result.outcome === "denied" ? source : null });
		if (result.outcome === "picked") await this.attachFile(result.uri);
	}

	attachFile(uri: string): Promise<void> {
		return this.attach(this.parts.photos.adopt(uri));
	}

	attachArea(photo: Attachment, area: Region): Promise<void> {
		return this.attach(this.parts.photos.cut(photo, area));
	}

	async setPhoto(photo: Attachment | null): Promise<void> {
		const { storage, photos } = this.parts;
		const replaced = await this.saves.add(async () => {
			const { text, photo: before } = this.state.getState();
			await (before
				? storage.drafts.saveAndErase(this.chatId, { text, photo })
				: storage.drafts.save(this.chatId, { text, photo }));
			// The reader is first in line, ahead of the encode that a pending photo sets off.
			if (photo) void photos.reading(photo);
			this.state.setState({ photo, obstacle: null });
			return before;
		});
		if (replaced && replaced.id !== photo?.id) {
			photos.stopReading(replaced.id);
			await photos.release(replaced.id);
		}
	}

	/** What is left once `sent` has gone: anything typed or attached since. */
	without(sent: Draft): Draft {
		const { text, photo } = this.state.getState();
		return {
			text: text.startsWith(sent.text) ? text.slice(sent.text.length) : text,
			photo: photo?.id === sent.photo?.id ? null : photo,
		};
	}

	/** Clears what was sent from the field. */
	sent(sent: Draft): void {
		this.state.setState({ photo: this.without(sent).photo });
		this.type(this.without(sent).text);
		if (sent.photo) this.parts.photos.release(sent.photo.id).catch(report);
	}

	private async attach(prepared: Promise<Attachment>): Promise<void> {
		this.state.setState({ attaching: true });
		try {
			const photo = await prepared;
			await this.setPhoto(photo).catch(async (failure) => {
				await this.parts.photos.abandon(photo);
				throw failure;
			});
		} finally {
			this.state.setState({ attaching: false });
		}
	}
}
