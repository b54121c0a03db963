import type { Phase } from "@/src/chat/reply/Replies";
import type { StoredMessage } from "@/src/storage/records";

export const PHASES: Record<Phase, string> = {
	searching: "Searching the web",
	scanning: "Reading the photo’s text",
	looking: "Looking at the photo",
	reading: "Reading",
	writing: "Writing",
};

export const NO_TEXT = "No text found in this photo.";

const ENDINGS = {
	capped: "This reply reached its length limit.",
	looped: "This reply began to repeat itself, so it was cut short.",
};

/** Why a reply is not whole, if it is not. */
export function endingNote({ status, details }: StoredMessage): string | undefined {
	if (status === "error") return details.error;
	if (status === "stopped") return "Stopped";
	return details.ending && ENDINGS[details.ending];
}

/**
 * The quiet lines under a reply about a photo. A reply that only may be about one has them while it is the
 * last, so that they do not stand under all the rest of a chat that has moved on.
 */
export function photoNotes({ text, details }: StoredMessage, last: boolean): string[] {
	if (!details.photoId || !text || (details.earlierPhoto && !last)) return [];
	return [
		...(details.task === "read-by-model"
			? ["Read by the assistant and not the text reader, so it may be inexact."]
			: []),
		...(details.doubtedLines?.length ? ["Underlined lines were hard to read."] : []),
		"The assistant can misread. Check anything that matters.",
	];
}
