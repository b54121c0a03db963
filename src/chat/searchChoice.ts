import type { StoredMessage } from "@/src/storage/records";

/**
 * Whether the next question searches the web. Until the user chooses, a new chat follows the setting and
 * any other goes on as it last did, so a chat that was opened from the diary starts without.
 */
export function searchesNext(choice: boolean | null, messages: StoredMessage[], byDefault: boolean): boolean {
	return choice ?? (messages.length === 0 ? byDefault : messages.at(-2)?.role === "tool");
}
