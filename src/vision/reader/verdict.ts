import type { FoundLine } from "./orient";
import type { Line } from "./recognise";

const WIDE_CHARACTERS = /[\u2e80-\u9fff\uf900-\ufaff\uff00-\uff60]/g;
const LEGIBLE = 0.65;
/** For a line of one or two characters. */
const LEGIBLE_SCRAP = 0.8;
const CLEAR = 0.9;
/** One character below this is enough to doubt its line: it may be a digit of a total. */
const CLEAR_CHARACTER = 0.6;
/** Fences, windows and stripes get boxes too, but the detector is less certain of them. */
const CERTAINLY_TEXT = 0.9;

/** A text's length in Latin letters, where a Chinese or Japanese character is as wide as two. */
export function textWidth(text: string): number {
	return text.length + (text.match(WIDE_CHARACTERS)?.length ?? 0);
}

const lengthOf = ({ box }: Line) => box.width / box.height;
const totalLength = (lines: Line[]) => lines.reduce((sum, line) => sum + lengthOf(line), 0);

/** Latin text has about two letters to each line height. The recogniser skips the letters that it lacks. */
const isSparse = (line: Line) => lengthOf(line) >= 3 && textWidth(line.text) < 0.6 * lengthOf(line);

export function isDoubted(line: Line): boolean {
	return line.confidence < CLEAR || line.weakest < CLEAR_CHARACTER || isSparse(line);
}

/** Any round or upright shape passes for a character or two, so those count only beside real text. */
export function legibleLines(lines: FoundLine[]): FoundLine[] {
	const legible = lines.filter(
		(line) => line.confidence >= (line.text.length >= 3 ? LEGIBLE : LEGIBLE_SCRAP),
	);
	const isConvincing = ({ text, confidence, certainty }: FoundLine) =>
		text.length >= 3
			? confidence >= 0.8
			: text.length === 2 && confidence >= 0.97 && certainty >= CERTAINLY_TEXT;
	return legible.some(isConvincing) ? legible : [];
}

/** Whether most of what is plainly text could not be read. Confidence alone misses Cyrillic that looks Latin. */
export function isForeign(lines: FoundLine[]): boolean {
	const unread = lines.filter((line) => line.confidence < CLEAR || isSparse(line));
	const lost = totalLength(
		unread.filter((line) => line.certainty >= CERTAINLY_TEXT && !line.striped && lengthOf(line) >= 3),
	);
	return lost > totalLength(lines) - totalLength(unread);
}
