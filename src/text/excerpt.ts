import { clipToUnits } from "./clip";
import { fold } from "./fold";

const LEAD_IN = 18;
const TAIL = 100;

/** One line's worth of `text`, around the first place where `query` matches. */
export function excerpt(text: string, query: string): { before: string; match: string; after: string } {
	const wanted = fold(query).trim();
	const at = wanted ? fold(text).indexOf(wanted) : -1;
	if (at < 0) return { before: clipToUnits(text, TAIL), match: "", after: "" };
	const start = unfoldedIndex(text, at);
	const end = unfoldedIndex(text, at + wanted.length);
	const lead =
		start <= LEAD_IN
			? text.slice(0, start)
			: `…${text.slice(start - LEAD_IN, start).replace(/^\S*\s|^[\udc00-\udfff]/, "")}`;
	return { before: lead, match: text.slice(start, end), after: clipToUnits(text.slice(end), TAIL) };
}

/** Folding changes lengths, so this finds the longest start of `text` that folds to at most `length`. */
function unfoldedIndex(text: string, length: number): number {
	let [low, high] = [0, text.length];
	while (low < high) {
		const middle = Math.ceil((low + high) / 2);
		if (fold(text.slice(0, middle)).length <= length) low = middle;
		else high = middle - 1;
	}
	return low;
}
