export type Decoded = {
	text: string;
	/** The mean probability of the characters, spaces aside. */
	confidence: number;
	/** The least of those probabilities. */
	weakest: number;
};

/** Greedy CTC over the recogniser's output: a row of probabilities for each step along the line. */
export function decode(rows: Float32Array, classes: number, alphabet: string[]): Decoded {
	if (classes !== alphabet.length + 2) throw new Error("The alphabet does not match the text reader's model");
	let [text, total, count, weakest, previous] = ["", 0, 0, 1, 0];
	for (let start = 0; start < rows.length; start += classes) {
		const best = likeliest(rows, start, classes);
		if (best !== 0 && best !== previous) {
			const character = alphabet[best - 1];
			text += character ?? " ";
			if (character !== undefined) {
				const probability = rows[start + best] as number;
				total += probability;
				count++;
				weakest = Math.min(weakest, probability);
			}
		}
		previous = best;
	}
	return { text: text.trim().replace(/ +/g, " "), confidence: count ? total / count : 0, weakest };
}

/** A row sums to 1, so the search ends once the unseen rest cannot win. The space, being last, is tried first. */
function likeliest(rows: Float32Array, start: number, classes: number): number {
	const last = start + classes - 1;
	let best = last;
	let top = rows[last] as number;
	for (let at = start, unseen = 1 - top; top < unseen && at < last; at++) {
		const probability = rows[at] as number;
		unseen -= probability;
		if (probability > top) {
			top = probability;
			best = at;
		}
	}
	return best - start;
}
