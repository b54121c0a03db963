import { format } from "date-fns";
import { createStore } from "zustand/vanilla";
import { REPLY_RESERVE } from "@/src/engine/ModelEngine";
import { Refusal } from "@/src/refusal";
import type { Attachment, StoredMessage } from "@/src/storage/records";
import type { ChatParts } from "../parts";
import { type Plan, type PlanRequest, planPrompt } from "./planPrompt";
import type { Asked } from "./Sizer";

/** What the model does not see of a chat, by its latest plan. */
export type ContextView = {
	lastDroppedSeq: number | null;
	diaryShortened: boolean;
	/** The chat's newest photo, once it has left the context. */
	lostPhoto: Attachment | null;
};

export const END_OF_CHAT = Number.MAX_SAFE_INTEGER;
const PAGE = 64;

/** Plans one chat's prompts from what is stored. */
export class ChatContext {
	readonly view = createStore<ContextView>(() => ({
		lastDroppedSeq: null,
		diaryShortened: false,
		lostPhoto: null,
	}));

	private photoInView: string | undefined;

	constructor(
		private readonly chatId: string,
		private readonly parts: Pick<ChatParts, "engine" | "storage" | "photos">,
	) {}

	/** Rejects with the reason if `question` could not be answered, before anything is stored. */
	async check(question: Asked): Promise<void> {
		const limits = this.limits();
		if (question.photo && !limits.canSee) throw new CannotSee();
		await planPrompt(this.parts.engine, { ...limits, question, history: [] });
	}

	/** As `check`, for a question that needs nothing more. The model starts on it while it is being stored. */
	async startOn(question: Asked): Promise<void> {
		const plan = await this.plan(question, END_OF_CHAT);
		void this.parts.engine.readAhead([...plan.lead, ...plan.tail], this.imageOf(plan), "reply");
	}

	/** The prompt for a question that follows the messages before `seq`. */
	async plan(
		question: Asked,
		seq: number,
		extras: Pick<PlanRequest, "results" | "written"> = {},
	): Promise<Plan> {
		const { engine, storage } = this.parts;
		const diary = (await storage.messages.diarySnapshot(this.chatId))?.text;
		const plan = await planPrompt(engine, {
			...this.limits(),
			...extras,
			diary,
			question,
			history: this.history(seq),
		});
		// Only a saving of later work, so nothing waits for it or misses it.
		void storage.messages.saveCounts(plan.counted).catch(() => {});
		return plan;
	}

	/** Tells the screen what a plan leaves out. */
	async show({ lastDroppedSeq, diaryShortened, image }: Plan): Promise<void> {
		this.photoInView = image?.photo.id;
		const mayHaveLost = !image && this.limits().canSee;
		const lastPhoto = mayHaveLost ? await this.parts.storage.messages.lastWithPhoto(this.chatId) : null;
		this.view.setState({ lastDroppedSeq, diaryShortened, lostPhoto: lastPhoto?.photo ?? null });
	}

	sees(photo: Attachment): boolean {
		return photo.id === this.photoInView;
	}

	imageOf({ image }: Plan) {
		return image ? this.parts.photos.forModel(image.photo, image.size) : null;
	}

	limits() {
		const state = this.parts.engine.state.getState();
		if (state.status !== "ready") throw new Refusal("The model is not ready yet.");
		return {
			budget: state.contextTokens - REPLY_RESERVE,
			canSee: state.vision !== "failed",
			today: format(new Date(), "EEEE, d MMMM yyyy"),
		};
	}

	private async *history(beforeSeq: number): AsyncGenerator<StoredMessage> {
		let seq: number | undefined = beforeSeq;
		while (seq !== undefined) {
			const page: StoredMessage[] = await this.parts.storage.messages.before(this.chatId, seq, PAGE);
			yield* page;
			seq = page[PAGE - 1]?.seq;
		}
	}
}

export class CannotSee extends Refusal {
	constructor() {
		super("The assistant cannot look at photos, because its photo model did not load. See Model status.");
	}
}
