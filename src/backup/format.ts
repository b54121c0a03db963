import { z } from "zod";
import { attachmentSchema, conversationSchema, entrySchema, messageSchema } from "@/src/storage/records";

// docs/export-format.md describes this.

export const APP = "Hearth";
export const FORMAT = 1;
export const MANIFEST = "hearth.json";

const { details } = messageSchema.shape;

const schemas = {
	photos: attachmentSchema,
	chats: conversationSchema,
	// JSON writes a speed that is not finite as null, which is no reason to refuse a backup.
	messages: messageSchema.extend({
		details: details.extend({ stats: details.shape.stats.catch(undefined) }),
	}),
	entries: entrySchema,
};

export type Kind = keyof typeof schemas;
export type Records = { [K in Kind]: z.infer<(typeof schemas)[K]> };

export const recordSchemas: { [K in Kind]: z.ZodType<Records[K]> } = schemas;
export const KINDS = ["photos", "chats", "messages", "entries"] as const;

/** What every format's manifest has. */
export const identitySchema = z.object({ app: z.literal(APP), format: z.int().positive() });

export const manifestSchema = identitySchema.extend({
	parts: z.record(z.enum(KINDS), z.int().nonnegative()),
});

export const partPath = (kind: Kind, number: number) => `data/${kind}-${number}.json`;
export const photoPath = (filePath: string) => `photos/${filePath}`;

export type Progress = (fraction: number) => void;
