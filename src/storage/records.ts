import { z } from "zod";

// Each record is declared once. The types come from here, and an imported file is checked against it.

const id = z.string().min(1).max(64);
const moment = z.iso.datetime();

export const TITLE_LIMIT = { chat: 80, entry: 120 };
export const BODY_LIMIT = 20_000;

export const conversationSchema = z.object({
	id,
	title: z.string().max(TITLE_LIMIT.chat),
	createdAt: moment,
	updatedAt: moment,
	messageCount: z.int().nonnegative(),
});

const searchResultSchema = z.object({
	title: z.string(),
	snippet: z.string(),
	url: z.string(),
	publishedAt: z.string().nullable(),
});

const photoTaskSchema = z.enum(["describe", "objects", "read", "read-by-model"]);

const messageDetailsSchema = z.object({
	/** On a question and on its reply: the one-tap photo task that was asked for. */
	task: photoTaskSchema.optional(),
	/** The photo that a task is about, or that a reply had in view. */
	photoId: id.optional(),
	/** On a reply: its question had no photo, and one from an earlier turn was still in view. */
	earlierPhoto: z.boolean().optional(),
	/** Why a reply ended before the model had finished. */
	ending: z.enum(["capped", "looped"]).optional(),
	error: z.string().optional(),
	/** On a reply that is the text reader's own output: the indexes of the lines that it doubts. */
	doubtedLines: z.array(z.int()).optional(),
	searchNotice: z.string().optional(),
	/** On a reply: its search results were cut to fit the context. */
	shortened: z.boolean().optional(),
	stats: z
		.object({
			tokens: z.number(),
			perSecond: z.number(),
			wait: z.number(),
			used: z.number(),
			room: z.number(),
		})
		.optional(),
});

export const messageSchema = z.object({
	id,
	conversationId: id,
	role: z.enum(["user", "assistant", "tool"]),
	text: z.string(),
	attachmentId: id.nullable(),
	source: z.enum(["typed", "voice", "diary"]),
	status: z.enum(["pending", "streaming", "done", "stopped", "error"]),
	tokenCount: z.int().nonnegative(),
	createdAt: moment,
	webResults: z.array(searchResultSchema).nullable(),
	details: messageDetailsSchema,
});

/** A line's box is in fractions of the photo: its centre, its size along and across the text, and its turn in radians. */
const textLineSchema = z.object({
	text: z.string(),
	doubted: z.boolean(),
	box: z.object({ x: z.number(), y: z.number(), width: z.number(), height: z.number(), angle: z.number() }),
});

const readingSchema = z.object({
	/** `foreign`: mostly in a script that the reader lacks. */
	outcome: z.enum(["read", "foreign"]),
	/** The text in reading order. */
	text: z.string(),
	/** Indexes into `text.split("\n")`. */
	doubtedLines: z.array(z.int()),
	lines: z.array(textLineSchema),
});

export const attachmentSchema = z.object({
	id,
	kind: z.literal("image"),
	/** Relative to the photos folder, which moves when iOS updates the app. */
	filePath: z.string().regex(/^[\w-]+\.jpg$/),
	width: z.int().positive(),
	height: z.int().positive(),
	createdAt: moment,
	/** What the text reader found, or null until it has run. */
	reading: readingSchema.nullable(),
});

export const entrySchema = z.object({
	id,
	title: z.string().max(TITLE_LIMIT.entry),
	body: z.string().max(BODY_LIMIT),
	mood: z.enum(["none", "good", "neutral", "low"]),
	attachmentId: id.nullable(),
	/** The calendar day where it was written, which travel does not change. */
	day: z.iso.date(),
	createdAt: moment,
	updatedAt: moment,
});

export type Conversation = z.infer<typeof conversationSchema>;
export type SearchResult = z.infer<typeof searchResultSchema>;
export type PhotoTask = z.infer<typeof photoTaskSchema>;
export type Message = z.infer<typeof messageSchema>;
export type TextLine = z.infer<typeof textLineSchema>;
export type Reading = z.infer<typeof readingSchema>;
export type Attachment = z.infer<typeof attachmentSchema>;
export type DiaryEntry = z.infer<typeof entrySchema>;

/** A message as it is read back. */
export type StoredMessage = Message & {
	/** Its place in the chat. Clocks can go backwards, so dates do not order messages. */
	seq: number;
	/** The model whose tokenizer gave `tokenCount`, or null while it is uncounted. */
	countedBy: string | null;
	photo: Attachment | null;
};

export type Draft = { text: string; photo: Attachment | null };
