import { intoBlocks } from "./columns";
import { type Boxed, intoRows, levelOf, median, type Placed, straighten } from "./layout";

/** A step down the page this much greater than the usual one starts a paragraph. */
const PARAGRAPH_STEP = 1.4;
/** In line heights. Rows further apart are never taken for one paragraph's spacing. */
const LOOSEST_SPACING = 2.2;

/** Puts lines in reading order: one row for each line of output, and an empty row between paragraphs or columns. */
export function readingOrder<T extends Boxed>(lines: T[]): T[][] {
	return intoBlocks(straighten(lines))
		.flatMap((block) => [[], ...withParagraphs(intoRows(block))])
		.slice(1);
}

function withParagraphs<T extends Boxed>(rows: Placed<T>[][]): T[][] {
	const heights = rows.map((row) => median(row.map((cell) => cell.height)));
	const steps = rows.map((row, index) => levelOf(row) - levelOf(rows[index - 1] ?? row));
	const usual = Math.min(median(steps.slice(1)), LOOSEST_SPACING * median(heights));
	return rows.flatMap((row, index) => {
		const step = steps[index] ?? 0;
		const gap = step - ((heights[index] ?? 0) + (heights[index - 1] ?? 0)) / 2;
		const cells = row.map((cell) => cell.line);
		return step > PARAGRAPH_STEP * usual && gap > 0.3 * median(heights) ? [[], cells] : [cells];
	});
}
