import { type MarkdownNode, textOf } from "./node";

/** Widths are counted in average letters, and grow in steps so that a streaming table seldom shifts. */
const STEP = 2;
const WRAP_AT = 22;
const WIDEST = 32;

function letterWidth(letter: string): number {
	if (letter >= "\u2e80") return 2;
	if (/[fijlrt .,:;()]/.test(letter)) return 0.7;
	return /[mwMW@%]/.test(letter) ? 1.6 : /[A-Z\u0400-\u04ff]/.test(letter) ? 1.25 : 1;
}

function widest(parts: string[]): number {
	return parts.reduce(
		(most, part) =>
			Math.max(
				most,
				[...part].reduce((sum, letter) => sum + letterWidth(letter), 0),
			),
		0,
	);
}

const measured = new WeakMap<MarkdownNode, number>();

function cellWidth(cell: MarkdownNode): number {
	const known = measured.get(cell);
	if (known !== undefined) return known;
	const text = textOf(cell);
	const wanted = Math.max(Math.min(widest(text.split("\n")), WRAP_AT), widest(text.split(/\s/)), 1);
	const width = Math.min(Math.ceil(wanted / STEP) * STEP, WIDEST);
	measured.set(cell, width);
	return width;
}

/** How many letters wide each column should be: long cells wrap, but not in the middle of a word. */
export function columnWidths(table: MarkdownNode): number[] {
	const widths: number[] = [];
	for (const row of table.children) {
		row.children.forEach((cell, column) => {
			widths[column] = Math.max(widths[column] ?? 0, cellWidth(cell));
		});
	}
	return widths;
}
