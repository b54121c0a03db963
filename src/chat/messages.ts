import { newId } from "@/src/newId";
import { type Message, type PhotoTask, TITLE_LIMIT } from "@/src/storage/records";
import { clipToUnits, firstCharacters, oneLine } from "@/src/text/clip";

const TITLE_LENGTH = 40;

/** What the chat shows as the user's message for each one-tap task. */
export const TASK_TEXT: Record<PhotoTask, string> = {
	describe: "Describe this image.",
	objects: "Identify the objects in this image.",
	read: "Read the text in this image.",
	"read-by-model": "Read the text in this image with the assistant.",
};

export function newMessage(
	conversationId: string,
	role: Message["role"],
	fields: Partial<Message> = {},
): Message {
	return {
		id: newId(),
		conversationId,
		role,
		text: "",
		attachmentId: null,
		source: "typed",
		status: role === "user" ? "done" : "pending",
		tokenCount: 0,
		createdAt: new Date().toISOString(),
		webResults: null,
		details: {},
		...fields,
	};
}

export const cleanTitle = (text: string): string => clipToUnits(oneLine(text), TITLE_LIMIT.chat).trimEnd();

export const titleFrom = (firstMessage: string): string =>
	cleanTitle(firstCharacters(oneLine(firstMessage), TITLE_LENGTH));
