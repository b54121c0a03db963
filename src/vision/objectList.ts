import { fold } from "@/src/text/fold";
import { namesInItem, namesInSentence } from "./objectNames";

const MOST_OBJECTS = 12;
/** A model that has begun to name the same objects again has named them all. */
const MOST_REPEATS = 6;
const BULLET = /^\s*(?:[-•*]|\d+[.)])\s*/;

/**
 * The distinct objects in a model's reply. It is asked for a list, but a small model may describe instead.
 * While it is still writing, its last line or sentence is left out. `enough` says that it can be stopped.
 */
export function parseObjects(reply: string, complete: boolean): { names: string[]; enough: boolean } {
	const settled = complete ? reply : reply.replace(/[^\n.]*$/, "");
	const lines = settled
		.replace(/\*\*|[_`#]/g, "")
		.split("\n")
		.filter((line) => line.trim());
	// Whatever follows the list is talk about it.
	const end = lines.findIndex(
		(line, index) => /^\S/.test(line) && !BULLET.test(line) && BULLET.test(lines[index - 1] ?? ""),
	);
	const found = lines
		.slice(0, end < 0 ? undefined : end)
		.flatMap((line) =>
			BULLET.test(line)
				? namesInItem(line.replace(BULLET, ""))
				: line.split(/[.:;](?:\s|$)/).flatMap(namesInSentence),
		);
	const names = new Map<string, string>();
	for (const name of found) {
		const key = ` ${fold(name).replace(/(?:e?s|e)$/, "")}`;
		// "Bear" and "grizzly bear" are the same bear.
		const known = [...names.keys()].some((other) => other.endsWith(key) || key.endsWith(other));
		if (!known) names.set(key, name.charAt(0).toUpperCase() + name.slice(1));
	}
	const enough = end >= 0 || names.size >= MOST_OBJECTS || found.length - names.size >= MOST_REPEATS;
	return { names: [...names.values()].slice(0, MOST_OBJECTS), enough };
}

export const objectsAsText = (names: string[]): string => names.map((name) => `- ${name}`).join("\n");

export const objectsFromText = (text: string): string[] =>
	[...text.matchAll(/^- (.+)$/gm)].map((match) => match[1] ?? "");
