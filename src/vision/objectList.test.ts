import { parseObjects } from "./objectList";

test.each([
	["- cup\n- A table\n* Cups\n1. **Lamp**: brass, on a desk", ["Cup", "Table", "Lamp"]],
	[
		"The objects in this image include a boat, people, rocks, and the ocean.",
		["Boat", "People", "Rocks", "Ocean"],
	],
	[
		"The image shows a pair of old scissors lying on a desk. The desk has a glossy finish.",
		["Old scissors", "Desk"],
	],
	[
		"There is a small, striped cat.\n\nObjects:\n1. A cat.\n2. The cat is asleep.\n3. A white object.",
		["Striped cat"],
	],
	["- 杯子\n- 桌子", ["杯子", "桌子"]],
	["Sorry, nothing is visible.", []],
])("%j names %j", (reply, names) => {
	expect(parseObjects(reply, true).names).toEqual(names);
});

test("a name that is still being written is left out", () => {
	expect(parseObjects("- cup\n- ta", false).names).toEqual(["Cup"]);
});
