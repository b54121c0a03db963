const LONGEST_PHRASE = 400;
const FEWEST_REPEATS = 4;
/** Rules, zeros and empty table rows repeat for good reason, so text without letters gets more rope. */
const SHORTEST_RUN = { words: 240, symbols: 900 };
const SAME_ITEMS = 8;
const NUMBERED_ITEM = /^\s*\d+[.)]\s+(.+)$/;

/** If `text` ends in a runaway loop, the length at which its first pass ends. */
export function findLoop(text: string): number | null {
	return repeatedPhrase(text) ?? repeatedItem(text);
}

function repeatedPhrase(text: string): number | null {
	for (let period = 1; period <= LONGEST_PHRASE && period * FEWEST_REPEATS <= text.length; period++) {
		let start = text.length - period;
		while (start > 0 && text[start - 1] === text[start - 1 + period]) start--;
		const run = text.length - start;
		if (run < period * FEWEST_REPEATS) continue;
		const phrase = text.slice(start, start + period);
		if (run >= SHORTEST_RUN[/\p{L}/u.test(phrase) ? "words" : "symbols"]) {
			// The run may begin in mid-word, so it is cut at the end of a sentence or line where it has one.
			const sentenceEnd = /[.!?。\n]/.exec(text.slice(start + period - 1, start + 2 * period));
			return start + period + (sentenceEnd?.index ?? 0);
		}
	}
	return null;
}

/** A numbered list whose items are all the same never repeats exactly, since the numbers go up. */
function repeatedItem(text: string): number | null {
	const lines = text.split("\n");
	const whole = lines.slice(0, -1).flatMap((line, index) => (line.trim() ? [{ line, index }] : []));
	const last = whole.slice(-SAME_ITEMS);
	const items = new Set(last.map(({ line }) => NUMBERED_ITEM.exec(line)?.[1]));
	if (!last[0] || last.length < SAME_ITEMS || items.size > 1 || items.has(undefined)) return null;
	return lines.slice(0, last[0].index + 1).join("\n").length;
}
