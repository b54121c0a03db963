import { clipToUnits } from "@/src/text/clip";

/** No tokenizer packs more than this into a token, on average, in anything that people write. */
export const MOST_CHARACTERS_A_TOKEN = 32;

/** Searching further would win a few characters at the cost of more tokenizing. */
const CLOSE_ENOUGH = 16;

export const keepStart = (text: string, length: number): string =>
	length >= text.length ? text : `${clipToUnits(text, length).trimEnd()}…`;

/** Starts on a whole character, should the cut fall inside a surrogate pair. */
export const keepEnd = (text: string, length: number): string =>
	text.slice(Math.max(0, text.length - length)).replace(/^[\udc00-\udfff]/, "");

/**
 * Finds about the greatest length, up to `whole`, whose `cost` is within `room`, or 0 if there is none.
 * It gives the same answer for the same question, so a shortened text is the same in every prompt.
 */
export async function longestThatFits(
	whole: number,
	room: number,
	cost: (length: number) => Promise<number>,
): Promise<number> {
	let tooLong = Math.min(whole, Math.max(0, room) * MOST_CHARACTERS_A_TOKEN);
	if ((await cost(tooLong)) <= room) return tooLong;
	let fits = 0;
	while (tooLong - fits > CLOSE_ENOUGH) {
		const middle = Math.floor((fits + tooLong) / 2);
		if ((await cost(middle)) <= room) fits = middle;
		else tooLong = middle;
	}
	return fits;
}
