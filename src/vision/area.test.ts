import fc from "fast-check";
import { type Corner, cornerOf, leastArea, moveArea, moveCorner, scaleArea, startingArea } from "./area";
import type { Region } from "./photo/drawing";

const between = (min: number, max: number) => fc.double({ min, max, noNaN: true });
const side = fc.constantFrom<-1 | 1>(-1, 1);
const corners = fc.record<Corner>({ x: side, y: side });
const shifts = fc.record({ x: between(-3, 3), y: between(-3, 3) });
const views = fc.record({
	x: between(-1, 2),
	y: between(-1, 2),
	width: between(0, 1),
	height: between(0, 1),
});
const frames = fc
	.record({ view: views, width: between(1, 2000), height: between(1, 2000) })
	.map(({ view, ...shown }) => {
		const least = leastArea(shown, 48);
		return { least, area: scaleArea(startingArea(view), 1, least) };
	});

const ROUNDING = 1e-9;

function expectSound(area: Region, least: { width: number; height: number }) {
	expect(Math.min(area.x, area.y)).toBeGreaterThan(-ROUNDING);
	expect(Math.max(area.x + area.width, area.y + area.height)).toBeLessThan(1 + ROUNDING);
	expect(Math.min(area.width - least.width, area.height - least.height)).toBeGreaterThan(-ROUNDING);
}

test("no run of changes takes the frame off the photo or below its least size", () => {
	const changes = fc.array(fc.tuple(shifts, corners, shifts, between(0, 4)));
	fc.assert(
		fc.property(frames, changes, ({ area: first, least }, steps) => {
			let area = first;
			expectSound(area, least);
			for (const [move, corner, pull, factor] of steps) {
				const moved = moveArea(area, move);
				const pulled = moveCorner(moved, corner, pull, least);
				area = scaleArea(pulled, factor, least);
				for (const each of [moved, pulled, area]) expectSound(each, least);
			}
		}),
	);
});

test("moving keeps the size", () => {
	fc.assert(
		fc.property(frames, shifts, ({ area }, by) => {
			expect(moveArea(area, by)).toMatchObject({ width: area.width, height: area.height });
		}),
	);
});

test("pulling a corner leaves the opposite one in place", () => {
	fc.assert(
		fc.property(frames, corners, shifts, ({ area, least }, corner, by) => {
			const opposite: Corner = { x: corner.x === 1 ? -1 : 1, y: corner.y === 1 ? -1 : 1 };
			const after = cornerOf(moveCorner(area, corner, by, least), opposite);
			expect(after.x).toBeCloseTo(cornerOf(area, opposite).x, 9);
			expect(after.y).toBeCloseTo(cornerOf(area, opposite).y, 9);
		}),
	);
});

test("the frame starts from what is in view only when the photo is zoomed in", () => {
	const inView = { x: 0.5, y: 0, width: 0.25, height: 1 };
	expect(startingArea(inView)).toEqual(inView);
	expect(startingArea({ x: 0, y: 0, width: 1, height: 1 })).toEqual(startingArea(null));
});
