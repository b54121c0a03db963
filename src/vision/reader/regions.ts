import { type Box, type Point, smallestBox } from "./box";

const TEXT_PIXEL = 0.3;
const TEXT_REGION = 0.6;
const THINNEST = 3;
/** The detector marks a line's shrunken core. This grows it back, in proportion to area over perimeter. */
const GROWTH = 1.6;

/** A stretch of text pixels in one row. `parent` leads to the span that stands for its region. */
type Span = { y: number; from: number; to: number; sum: number; parent?: Span };

/** Fits a box round each region of the detector's map. `scale` is the size of a map cell in the photo. */
export function findRegions(map: Float32Array, width: number, height: number, scale: Point): Box[] {
	const regions = new Map<Span, { outline: Point[]; sum: number; area: number }>();
	for (const span of joinedSpans(map, width, height)) {
		const root = rootOf(span);
		const region = regions.get(root) ?? { outline: [], sum: 0, area: 0 };
		regions.set(root, region);
		region.sum += span.sum;
		region.area += span.to - span.from;
		for (const y of [span.y * scale.y, (span.y + 1) * scale.y]) {
			region.outline.push({ x: span.from * scale.x, y }, { x: span.to * scale.x, y });
		}
	}
	return [...regions.values()]
		.filter(({ sum, area }) => sum / area >= TEXT_REGION)
		.map(({ outline }) => smallestBox(outline))
		.filter((box) => Math.min(box.width, box.height) >= THINNEST * scale.x)
		.map((box) => {
			const margin = (GROWTH * box.width * box.height) / (box.width + box.height);
			return { ...box, width: box.width + margin, height: box.height + margin };
		});
}

function joinedSpans(map: Float32Array, width: number, height: number): Span[] {
	const spans: Span[] = [];
	const threshold = TEXT_PIXEL;
	for (let y = 0, rowAbove = 0; y < height; y++) {
		const row = spans.length;
		const start = y * width;
		for (let at = start, end = start + width; at < end; at++) {
			if (!(map[at] > threshold)) continue;
			const from = at - start;
			let sum = 0;
			while (at < end && map[at] > threshold) sum += map[at++];
			const span: Span = { y, from, to: at - start, sum, parent: undefined };
			for (let above = rowAbove; above < row; above++) {
				if (spans[above].from <= span.to && spans[above].to >= from) join(spans[above], span);
			}
			spans.push(span);
		}
		rowAbove = row;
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
