import { type Box, type Point, smallestBox } from "./box";
import type { Pause } from "./pace";

const TEXT_PIXEL = 0.3;
const TEXT_REGION = 0.45;
const THINNEST = 3;
const ROWS_AT_ONCE = 64;
/** The detector marks a line's shrunken core. This grows it back, in proportion to area over perimeter. */
const GROWTH = 1.8;

/** `certainty` is the detector's mean probability over the region. */
export type Region = { box: Box; certainty: number };

/** A stretch of text pixels in one row. `parent` leads to the span that stands for its region. */
type Span = { y: number; from: number; to: number; sum: number; parent?: Span };

/** Fits a box round each region of the detector's map. `scale` is the size of a map cell in the photo. */
export async function findRegions(
	map: Float32Array,
	width: number,
	height: number,
	scale: Point,
	pause: Pause,
): Promise<Region[]> {
	const regions = new Map<Span, { outline: Point[]; sum: number; area: number }>();
	const spans: Span[] = [];
	for (let y = 0, above: Span[] = []; y < height; y++) {
		above = spansInRow(map.subarray(y * width, (y + 1) * width), y, above);
		spans.push(...above);
		if (y % ROWS_AT_ONCE === 0) await pause();
	}
	for (const span of spans) {
		const root = rootOf(span);
		const region = regions.get(root) ?? { outline: [], sum: 0, area: 0 };
		regions.set(root, region);
		region.sum += span.sum;
		region.area += span.to - span.from;
		for (const y of [span.y * scale.y, (span.y + 1) * scale.y]) {
			region.outline.push({ x: span.from * scale.x, y }, { x: span.to * scale.x, y });
		}
	}
	return [...regions.values()].flatMap(({ outline, sum, area }) => {
		const certainty = sum / area;
		if (certainty < TEXT_REGION) return [];
		const core = smallestBox(outline);
		if (Math.min(core.width, core.height) < THINNEST * scale.x) return [];
		const margin = (GROWTH * core.width * core.height) / (core.width + core.height);
		return { box: { ...core, width: core.width + margin, height: core.height + margin }, certainty };
	});
}

/** Each span is joined to those that it touches in the row above. */
function spansInRow(row: Float32Array, y: number, above: Span[]): Span[] {
	const spans: Span[] = [];
	for (let x = 0, end = row.length, threshold = TEXT_PIXEL; x < end; x++) {
		if ((row[x] as number) <= threshold) continue;
		const span: Span = { y, from: x, to: x, sum: 0, parent: undefined };
		while (x < end && (row[x] as number) > threshold) span.sum += row[x++] as number;
		span.to = x;
		for (const other of above) if (other.from <= span.to && other.to >= span.from) join(other, span);
		spans.push(span);
	}
	return spans;
}

function rootOf(span: Span): Span {
	let root = span;
	while (root.parent) root = root.parent;
	if (root !== span) span.parent = root;
	return root;
}

function join(older: Span, newer: Span): void {
	const [kept, joined] = [rootOf(older), rootOf(newer)];
	if (kept !== joined) joined.parent = kept;
}
