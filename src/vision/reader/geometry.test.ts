import { facing, project, smallestBox } from "./box";
import { findRegions } from "./regions";
import { CELL, tilesAlong } from "./tiles";

test("the smallest box round a turned rectangle is that rectangle", () => {
	const points = [-50, 0, 50].flatMap((x) => [-10, 3, 10].map((y) => project({ x, y }, -0.4)));
	const box = smallestBox(points.map(({ x, y }) => ({ x: x + 200, y: y + 80 })));
	const near = expect.closeTo;
	expect(box).toEqual({ x: near(200), y: near(80), width: near(100), height: near(20), angle: near(0.4) });
});

test("a box that faces sideways swaps its sides", () => {
	const box = facing({ x: 1, y: 2, width: 10, height: 80, angle: 0.1 }, -1.4);
	expect(box).toEqual({ x: 1, y: 2, width: 80, height: 10, angle: expect.closeTo(0.1 - Math.PI / 2) });
});

test("tiles keep every row once, and see past each seam", () => {
	for (let length = CELL; length < 20_000; length += 7 * CELL) {
		const tiles = tilesAlong(length);
		expect([...tiles.map((tile) => tile.keepFrom), length]).toEqual([0, ...tiles.map((tile) => tile.keepTo)]);
		for (const { from, size, keepFrom, keepTo } of tiles) {
			expect(size % CELL).toBe(0);
			expect(size).toBeLessThan(1700);
			expect(from).toBeLessThanOrEqual(Math.max(0, keepFrom - 64));
			expect(from + size).toBeGreaterThanOrEqual(Math.min(length, keepTo + 64));
		}
	}
});

test("a region of the map gives a grown box in the photo's pixels; faint ones and specks give none", async () => {
	const map = new Float32Array(100 * 40);
	for (let y = 5; y < 11; y++) map.fill(0.9, y * 100 + 10, y * 100 + 70);
	for (let y = 20; y < 26; y++) map.fill(0.35, y * 100 + 10, y * 100 + 70);
	map[35 * 100 + 90] = 1;
	const regions = await findRegions(map, 100, 40, { x: 2, y: 2 }, async () => {});
	const boxes = regions.map(({ box }) => box);
	expect(boxes).toEqual([expect.objectContaining({ x: expect.closeTo(80), y: expect.closeTo(16) })]);
	expect(boxes[0]?.height).toBeGreaterThan(24);
});
