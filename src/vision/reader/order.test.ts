import { project } from "./box";
import type { Boxed } from "./layout";
import { readingOrder } from "./order";

/** Lines 20 high and 10 a letter wide, one below another. An empty string leaves its line blank. */
function column(texts: string[], left: number, top = 0): Boxed[] {
	return texts
		.map((text, index) => {
			const width = 10 * text.length + 10;
			return { text, box: { x: left + width / 2, y: top + 24 * index, width, height: 20, angle: 0 } };
		})
		.filter(({ text }) => text);
}

const turned = (lines: Boxed[], angle: number) =>
	lines.map(({ text, box }) => ({ text, box: { ...box, ...project(box, -angle), angle } }));
const ordered = (lines: Boxed[]) =>
	readingOrder([...lines].reverse()).map((row) => row.map(({ text }) => text).join(" | "));
const prose = (name: string, count: number) =>
	Array.from({ length: count }, (_, index) => `${name} column, line number ${index}`);

test.each([0, 0.3, Math.PI / 2, Math.PI, -2])(
	"a receipt turned by %d keeps its items by their prices",
	(angle) => {
		const items = ["Large oat milk cappuccino", "Toasted cheese sandwich", "Sparkling mineral water"];
		const receipt = [...column(items, 0), ...column(["3.50", "7.00", "2.10"], 500, 4)];
		expect(ordered(turned(receipt, angle))).toEqual([
			`${items[0]} | 3.50`,
			`${items[1]} | 7.00`,
			`${items[2]} | 2.10`,
		]);
	},
);

test("a table with empty cells is read by rows", () => {
	const table = [
		...column(["Town", "Leeds", "York"], 0),
		...column(["2023", "", "18"], 200),
		...column(["2024", "7", "21"], 300),
	];
	expect(ordered(table)).toEqual(["Town | 2023 | 2024", "Leeds | 7", "York | 18 | 21"]);
});

test.each([0, 0.2, Math.PI])(
	"three columns turned by %d come in turn, between heading and footer",
	(angle) => {
		const [first, second, third] = [prose("One", 5), prose("Two", 5), prose("End", 2)];
		const [heading, footer] = ["heading ".repeat(10), "footer ".repeat(11)];
		const page = [
			...column([heading], 0, -40),
			...column(first, 0),
			...column(second, 280),
			...column(third, 560),
			...column([footer], 0, 140),
		];
		expect(ordered(turned(page, angle))).toEqual([
			heading,
			"",
			...first,
			"",
			...second,
			"",
			...third,
			"",
			footer,
		]);
	},
);

test("paragraphs are parted by one blank line, and evenly spaced lines by none", () => {
	expect(ordered(column(["one", "two", "", "", "three", "four"], 0))).toEqual([
		"one",
		"two",
		"",
		"three",
		"four",
	]);
	expect(ordered(column(["one", "two", "three"], 0))).toEqual(["one", "two", "three"]);
});

test("no lines give no rows", () => {
	expect(readingOrder([])).toEqual([]);
});
