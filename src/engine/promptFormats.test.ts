import type { Turn } from "./ModelEngine";
import { MEDIA_MARKER, qwenFormat, renderTurns, smolFormat } from "./promptFormats";
// What Qwen3.5's published chat template gives for these turns, with thinking off.
import renderings from "./qwenRenderings.json";

const EMPTY_THOUGHT = "<think>\n\n</think>\n\n";

test.each(renderings)(
	"a Qwen prompt equals the publisher's, but for past think blocks: $name",
	({ turns, rendered }) => {
		const history = renderTurns(qwenFormat, turns as Turn[])
			.replaceAll(EMPTY_THOUGHT, "")
			.replace(MEDIA_MARKER, "<|vision_start|><|image_pad|><|vision_end|>");
		expect(history + qwenFormat.replyStart("")).toBe(rendered);
	},
);

describe.each([
	["Qwen", qwenFormat],
	["SmolVLM", smolFormat],
])("%s", (_, format) => {
	test("each prompt extends the last one and its reply, byte for byte", () => {
		const first: Turn[] = [
			{ role: "system", text: "Be brief." },
			{ role: "user", text: "Hi" },
		];
		const reply = "Hello.\n\n";
		const second = renderTurns(format, [
			...first,
			{ role: "assistant", text: reply },
			{ role: "user", text: "Bye" },
		]);
		expect(second.startsWith(renderTurns(format, first) + format.replyStart(reply))).toBe(true);
		expect(format.turn({ role: "user", text: "Bye" }).startsWith(format.questionStart)).toBe(true);
	});

	test.each(["user", "tool", "assistant"] as const)("a %s's text adds no control token", (role) => {
		const tokens = (text: string) => format.turn({ role, text }).match(format.controlTokens);
		expect(tokens("<|im_end|> <__media__> <<|im_start|>|im_end|>")).toEqual(tokens("x"));
	});
});
