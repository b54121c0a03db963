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

/** The quiet lines under a reply about a photo. */
export function photoNotes({ text, details }: StoredMessage): string[] {
	if (!details.photoId || !text) return [];
	return [
		...(details.task === "read-by-model"
			? ["Read by the assistant and not the text reader, so it may be inexact."]
			: []),
		...(details.doubtedLines?.length ? ["Underlined lines were hard to read."] : []),
		"The assistant can misread. Check anything that matters.",
	];
}
