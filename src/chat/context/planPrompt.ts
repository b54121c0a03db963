import type { ModelEngine, Turn } from "@/src/engine/ModelEngine";
import { Refusal } from "@/src/refusal";
import type { TokenCount } from "@/src/storage/MessageStore";
import type { Attachment, SearchResult, StoredMessage } from "@/src/storage/records";
import { type Asked, type Piece, Sizer } from "./Sizer";
import { MOST_CHARACTERS_A_TOKEN } from "./shorten";

export class TooLong extends Refusal {
	constructor() {
		super("This message is too long for the context size.");
	}
}

export type PlanRequest = {
	/** The context size less the reply's reserve. */
	budget: number;
	today: string;
	canSee: boolean;
	diary?: string;
	/** The messages before the question, newest first. It is read only as far as they fit. */
	history: AsyncIterable<StoredMessage> | Iterable<StoredMessage>;
	question: Asked;
	results?: SearchResult[] | null;
	/** What the reply already says. */
	written?: string;
};

export type Plan = {
	/** The system prompt, the diary and the history. */
	lead: Turn[];
	/** The question, and any search results. */
	tail: Turn[];
	opening: string;
	image: Piece["image"];
	tokens: number;
	/** The newest message that was left out, if any was. */
	lastDroppedSeq: number | null;
	diaryShortened: boolean;
	results: Piece | null;
	/** Sizes that were measured for the first time, to be stored. */
	counted: TokenCount[];
};

/** A diary entry that must be cut leaves this much for the conversation, so that it is cut only once. */
const CONVERSATION_SHARE = 0.25;

/**
 * The context rule: the system prompt, the diary, then the newest messages backwards while the total stays
 * within the budget. The question is never dropped: if it cannot fit, this rejects with `TooLong`.
 */
export async function planPrompt(
	engine: Pick<ModelEngine, "model" | "countTokens">,
	request: PlanRequest,
): Promise<Plan> {
	const { budget, question, diary, results, written = "" } = request;
	if (question.text.length > budget * MOST_CHARACTERS_A_TOKEN) throw new TooLong();
	const sizer = new Sizer(engine, budget);
	const [system, bare, bareStart] = await Promise.all([
		sizer.piece({ role: "system", text: engine.model.prompts.system(request.today) }),
		sizer.piece({ role: "user", text: sizer.wording(question) }),
		sizer.replyStart("", budget),
	]);
	let room = budget - system.tokens - bareStart.tokens;
	const spend = <T extends { tokens: number } | null>(piece: T): T => {
		room -= piece?.tokens ?? 0;
		return piece;
	};
	// Each part that can be shortened leaves some room for those that come after it.
	const share = (others: unknown[]) => Math.floor(room / (others.some(Boolean) ? 2 : 1));

	const { photo } = question;
	const withPhoto = async (shown: Attachment) => {
		if (!request.canSee) return sizer.withPlaceholder(question, room);
		const modest = await sizer.withImage(question, shown, share([diary, results?.length]));
		return modest ?? sizer.withImage(question, shown, room);
	};
	const asked = spend(photo ? await withPhoto(photo) : bare);
	if (!asked || room < 0) throw new TooLong();

	const start = await sizer.replyStart(written, bareStart.tokens + share([diary, results?.length]));
	room -= start.tokens - bareStart.tokens;
	const found = spend(results?.length ? await sizer.results(results, question.text, share([diary])) : null);
	const roomIfCut = Math.floor(budget * (1 - CONVERSATION_SHARE)) - system.tokens;
	const pinned = spend(diary ? await sizer.diary(diary, room, roomIfCut) : null);
	const history = await fitHistory(engine, sizer, request, room, request.canSee && !photo);
	history.pieces.forEach(spend);

	const turnsOf = (...pieces: (Piece | null)[]) => pieces.flatMap((piece) => (piece ? [piece.turn] : []));
	return {
		lead: turnsOf(system, pinned, ...history.pieces),
		tail: turnsOf(asked, found),
		opening: start.opening,
		image: asked.image ?? history.pieces.find((piece) => piece.image)?.image,
		tokens: budget - room,
		lastDroppedSeq: history.lastDroppedSeq,
		diaryShortened: Boolean(diary && (!pinned || pinned.shortened)),
		results: found,
		counted: history.counted,
	};
}

async function fitHistory(
	{ model }: Pick<ModelEngine, "model">,
	sizer: Sizer,
	{ history }: PlanRequest,
	roomAtStart: number,
	mayShowPhoto: boolean,
) {
	const pieces: Piece[] = [];
	const counted: TokenCount[] = [];
	let room = roomAtStart;
	let showPhoto = mayShowPhoto;

	const pieceOf = async (message: StoredMessage): Promise<Piece | null> => {
		const { id, role, text, photo, details } = message;
		const asked = { text, photo, task: details.task };
		if (photo) {
			const shown = showPhoto ? await sizer.withImage(asked, photo, room, { usualSize: true }) : null;
			showPhoto = false;
			return shown ?? sizer.withPlaceholder(asked, room);
		}
		const turn = { role, text: role === "user" ? sizer.wording(asked) : text };
		if (message.countedBy === model.id) return { turn, tokens: message.tokenCount };
		const piece = await sizer.piece(turn);
		counted.push({ id, tokenCount: piece.tokens, countedBy: model.id });
		return piece;
	};

	for await (const message of history) {
		if (message.source === "diary" || !message.text) continue;
		const piece = await pieceOf(message);
		if (!piece || piece.tokens > room)
			return { pieces: pieces.reverse(), counted, lastDroppedSeq: message.seq };
		pieces.push(piece);
		room -= piece.tokens;
	}
	return { pieces: pieces.reverse(), counted, lastDroppedSeq: null };
}
