import { format, parseISO } from "date-fns";
import { newId } from "@/src/newId";
import { Refusal } from "@/src/refusal";
import type { EntryStore, StoredEntry } from "@/src/storage/EntryStore";
import { type Attachment, BODY_LIMIT, TITLE_LIMIT } from "@/src/storage/records";
import { clipToUnits, oneLine } from "@/src/text/clip";

export function blankEntry(id = newId(), now = new Date()): StoredEntry {
	const createdAt = now.toISOString();
	const day = format(now, "yyyy-MM-dd");
	return {
		id,
		title: "",
		body: "",
		mood: "none",
		attachmentId: null,
		photo: null,
		day,
		createdAt,
		updatedAt: createdAt,
	};
}

export const untitled = (day: string): string => `Untitled — ${format(parseISO(day), "d MMMM yyyy")}`;

export const BODY_TOO_LONG = `An entry holds up to ${BODY_LIMIT.toLocaleString("en")} characters.`;

/** Stores a chat's message as a new entry, which shares its photo. */
export async function saveToDiary(
	entries: EntryStore,
	from: { title: string; text: string; photo: Attachment | null },
) {
	if (from.text.length > BODY_LIMIT) throw new Refusal(`${BODY_TOO_LONG} This message is longer.`);
	const entry = blankEntry();
	await entries.save({
		...entry,
		title: clipToUnits(oneLine(from.title), TITLE_LIMIT.entry) || untitled(entry.day),
		body: from.text,
		photo: from.photo,
		attachmentId: from.photo?.id ?? null,
	});
}
