import { type Box, facing, mainDirection, project, wrapAngle } from "./box";

export type Boxed = { box: Box; text: string };

/** A line on the straightened page. `left` and `right` are those of its ink, without the box's margin. */
export type Placed<T extends Boxed> = { line: T; left: number; right: number; y: number; height: number };

/** Turns the page so that its text runs left to right, and evens out the slant that perspective or a curl leaves. */
export function straighten<T extends Boxed>(lines: T[]): Placed<T>[] {
	const direction = mainDirection(lines.map((line) => line.box));
	const turned = lines.map((line) => {
		const { width, height, angle } = facing(line.box, direction);
		return { line, ...project(line.box, direction), width, height, slant: wrapAngle(angle - direction) };
	});
	const guides = turned.filter(({ width, height, slant }) => width > 4 * height && Math.abs(slant) < 0.2);
	const middle = median(turned.map(({ x }) => x));
	return turned.map(({ line, x, y, width, height }) => {
		// The starting weight keeps a short guide, whose own angle is rough, from tipping its row.
		let [slant, weights] = [0, 100];
		for (const guide of guides) {
			const weight = (guide.width / guide.height) ** 2 / (1 + ((guide.y - y) / (4 * height)) ** 2);
			slant += weight * guide.slant;
			weights += weight;
		}
		const reach = Math.max(width / 4, (width - height / 2) / 2);
		return { line, left: x - reach, right: x + reach, y: y - (slant / weights) * (x - middle), height };
	});
}

/** Joins lines that stand side by side. Rows come top to bottom, and each runs left to right. */
export function intoRows<T extends Boxed>(placed: Placed<T>[]): Placed<T>[][] {
	const rows: { cells: Placed<T>[]; last: Placed<T> }[] = [];
	for (const cell of [...placed].sort((a, b) => a.left - b.left)) {
		let nearest: (typeof rows)[number] | undefined;
		let least = 0.55;
		for (const row of rows) {
			const { last } = row;
			const height = Math.min(last.height, cell.height);
			const offset = Math.abs(last.y - cell.y) / height;
			if (offset < least && cell.left > last.right - height) [nearest, least] = [row, offset];
		}
		if (nearest) {
			nearest.cells.push(cell);
			nearest.last = cell;
		} else rows.push({ cells: [cell], last: cell });
	}
	return rows.map(({ cells }) => cells).sort((a, b) => levelOf(a) - levelOf(b));
}

export function levelOf(row: Placed<Boxed>[]): number {
	return row.reduce((sum, { y }) => sum + y, 0) / row.length;
}

/** The lower of the middle two when the count is even, and 0 for none. */
export function median(values: number[]): number {
	return [...values].sort((a, b) => a - b)[(values.length - 1) >> 1] ?? 0;
}
