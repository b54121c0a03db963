import { type Boxed, intoRows, median, type Placed } from "./layout";
import { textWidth } from "./verdict";

/** Lines from one height to another, none of which crosses the upright gap at `gutter`. */
type Section<T extends Boxed> = { gutter: number; cells: Placed<T>[] };

/** In Latin letters. Anything shorter is more like a table's cell than a line of prose. */
const PROSE_LENGTH = 14;
/** An empty band this many lines high ends a set of columns. */
const SECTION_GAP = 3.5;

/**
 * Splits a page into blocks to be read one after another. A gutter divides it only when there is prose on both
 * sides, which is what keeps a receipt's or a table's rows whole.
 */
export function intoBlocks<T extends Boxed>(placed: Placed<T>[]): Placed<T>[][] {
	const downwards = [...placed].sort((a, b) => a.y - b.y);
	const height = median(placed.map((cell) => cell.height));
	const step = height / 4;
	const gutters = new Set(placed.filter(isWordy).map(({ right }) => step * Math.ceil(right / step)));
	const section = [...gutters]
		.flatMap((gutter) => sectionsAt(gutter, downwards, height))
		.sort((a, b) => b.cells.length - a.cells.length)
		.find(isTwoColumns);
	if (!section) return placed.length > 0 ? [placed] : [];
	const start = downwards.findIndex((cell) => section.cells.includes(cell));
	const parts = [
		downwards.slice(0, start),
		...sidesOf(section),
		downwards.slice(start + section.cells.length),
	];
	return parts.flatMap(intoBlocks);
}

function sectionsAt<T extends Boxed>(gutter: number, downwards: Placed<T>[], height: number): Section<T>[] {
	const runs: Placed<T>[][] = [];
	let previous: Placed<T> | undefined;
	for (const cell of downwards) {
		const crosses = cell.left < gutter && cell.right > gutter;
		if (!crosses) {
			if (!previous || cell.y - previous.y > SECTION_GAP * height) runs.push([]);
			runs[runs.length - 1]?.push(cell);
		}
		previous = crosses ? undefined : cell;
	}
	return runs.map((cells) => ({ gutter, cells }));
}

function sidesOf<T extends Boxed>({ gutter, cells }: Section<T>): [Placed<T>[], Placed<T>[]] {
	return [cells.filter(({ left }) => left < gutter), cells.filter(({ left }) => left >= gutter)];
}

function isTwoColumns(section: Section<Boxed>): boolean {
	const [left, right] = sidesOf(section);
	if (left.filter(isWordy).length < 3 || right.filter(isWordy).length < 2) return false;
	return (
		isProse(intoRows(left).flatMap((row) => row.slice(-1))) &&
		isProse(intoRows(right).flatMap((row) => row.slice(0, 1)))
	);
}

/** Most lines of prose are wordy and fill their column. */
function isProse(column: Placed<Boxed>[]): boolean {
	const widths = column.map(({ left, right }) => right - left).sort((a, b) => b - a);
	// A heading or a caption may be wider than the column.
	const full = widths[Math.floor(widths.length / 5)] ?? 0;
	return (
		column.filter((cell) => isWordy(cell) && cell.right - cell.left > 0.75 * full).length > column.length / 2
	);
}

function isWordy({ line }: Placed<Boxed>): boolean {
	const words = textWidth(line.text.replace(/[\d.,:/%$-]/g, ""));
	return words >= PROSE_LENGTH && words > 0.75 * textWidth(line.text);
}
