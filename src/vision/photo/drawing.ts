import type { Drawing, Size } from "@/src/platform/imageCodec";

/** A part of the upright photo, in fractions from 0 to 1. */
export type Region = { x: number; y: number; width: number; height: number };

const WHOLE: Region = { x: 0, y: 0, width: 1, height: 1 };

const clamp = (value: number, low: number, high: number) => Math.min(high, Math.max(low, value || 0));

/** At least one pixel, and inside the image: a crop past the edge throws on Android. */
function span(start: number, length: number, pixels: number) {
	const from = clamp(Math.round(start * pixels), 0, pixels - 1);
	return { from, length: clamp(Math.round((start + length) * pixels), from + 1, pixels) - from };
}

/** Android scales by sampling four pixels, so one leap of more than half drops thin strokes. */
function halvings(from: Size, to: Size): Size[] {
	if (from.width <= to.width * 2 && from.height <= to.height * 2) return [];
	const half = {
		width: Math.max(to.width, Math.ceil(from.width / 2)),
		height: Math.max(to.height, Math.ceil(from.height / 2)),
	};
	return [half, ...halvings(half, to)];
}

/** Keeps the aspect and never enlarges. */
export function shrink({ width, height }: Size, scale: number): Size {
	const edge = (pixels: number) => clamp(Math.round(pixels * scale), 1, pixels);
	return { width: edge(width), height: edge(height) };
}

/** Cuts `region` at full resolution, and scales it to the size that `fit` gives for the cut. */
export function planDrawing(upright: Size, fit: (cut: Size) => Size, region = WHOLE): Drawing {
	const across = span(region.x, region.width, upright.width);
	const down = span(region.y, region.height, upright.height);
	const cut = { width: across.length, height: down.length };
	const size = fit(cut);
	return { crop: { x: across.from, y: down.from, ...cut }, steps: halvings(cut, size), size };
}
