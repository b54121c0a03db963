import type { Region } from "./photo/drawing";

// Everything here is in fractions of the photo. Every area returned lies inside it.

type Extent = Pick<Region, "width" | "height">;
export type Shift = Pick<Region, "x" | "y">;
/** The way that a corner points: -1 is left or up. */
export type Corner = { x: -1 | 1; y: -1 | 1 };

const MIDDLE: Region = { x: 0.2, y: 0.2, width: 0.6, height: 0.6 };
const NEARLY_ALL = 0.98;

const clamp = (value: number, low: number, high: number) => Math.min(high, Math.max(low, value));

/** The least area, for a photo shown at `shown` points whose frame needs `side` points each way. */
export function leastArea(shown: Extent, side: number): Extent {
	return { width: Math.min(1, side / shown.width), height: Math.min(1, side / shown.height) };
}

/** Keeps the size, and stops at the photo's edges. */
export function moveArea(area: Region, by: Shift): Region {
	return { ...area, x: clamp(area.x + by.x, 0, 1 - area.width), y: clamp(area.y + by.y, 0, 1 - area.height) };
}

/** Grows or shrinks about the centre, which gives way only at the photo's edges. */
export function scaleArea(area: Region, factor: number, least: Extent): Region {
	const width = clamp(area.width * factor, least.width, 1);
	const height = clamp(area.height * factor, least.height, 1);
	const recentre = { x: (area.width - width) / 2, y: (area.height - height) / 2 };
	return moveArea({ ...area, width, height }, recentre);
}

/** What is in view if the photo is zoomed in, or else its middle. */
export function startingArea(inView: Region | null): Region {
	if (!inView || Math.min(inView.width, inView.height) > NEARLY_ALL) return MIDDLE;
	return scaleArea(inView, 1, { width: 0, height: 0 });
}

function moveEdge(start: number, length: number, side: -1 | 1, by: number, least: number) {
	if (side === 1) return { start, length: clamp(length + by, least, 1 - start) };
	const end = start + length;
	const resized = clamp(length - by, least, end);
	return { start: end - resized, length: resized };
}

/** The opposite corner stays where it is, and the two never cross. */
export function moveCorner(area: Region, corner: Corner, by: Shift, least: Extent): Region {
	const across = moveEdge(area.x, area.width, corner.x, by.x, least.width);
	const down = moveEdge(area.y, area.height, corner.y, by.y, least.height);
	return { x: across.start, y: down.start, width: across.length, height: down.length };
}

export function cornerOf(area: Region, corner: Corner): Shift {
	return { x: area.x + (corner.x === 1 ? area.width : 0), y: area.y + (corner.y === 1 ? area.height : 0) };
}
