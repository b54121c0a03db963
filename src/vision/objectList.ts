import { fold } from "@/src/text/fold";

const MOST_OBJECTS = 15;
const LONGEST_NAME = 48;
const SEPARATOR = /[\n,;、，]|\.(?:\s|$)|\band\b/;
const LEAD = /^(?:[-*•\s]+|\d+[.)]\s*)*(?:(?:a|an|the|some)\s+)?/i;

/**
 * The distinct objects that a model has named, in a list or in a sentence. While it is still writing, the
 * last name may be half a word, and is left out. `repeats` says how many names came a second time.
 */
export function parseObjects(reply: string, complete: boolean): { names: string[]; repeats: number } {
	const parts = reply
		.replace(/^\s*\d+[.)]\s/gm, "")
		.replace(/[*_`]{2,}/g, "")
		.split(SEPARATOR);
	if (!complete) parts.pop();
	const names = new Map<string, string>();
	let repeats = 0;
	for (const part of parts) {
		// "Cup: white, on the table" names a cup, and "Objects:" names nothing.
		const name = /:\s*$/.test(part) ? "" : (part.replace(LEAD, "").split(/:| [-–(]/)[0] ?? "").trim();
		if (!/\p{L}/u.test(name) || name.length > LONGEST_NAME) continue;
		const key = fold(name).replace(/(?:e?s|e)$/, "");
		if (names.has(key)) repeats++;
		else names.set(key, name.charAt(0).toUpperCase() + name.slice(1));
	}
	return { names: [...names.values()].slice(0, MOST_OBJECTS), repeats };
}

export const objectsAsText = (names: string[]): string => names.map((name) => `- ${name}`).join("\n");

export const objectsFromText = (text: string): string[] =>
	[...text.matchAll(/^- (.+)$/gm)].map((match) => match[1] ?? "");
