import assert from "node:assert/strict";
import { test } from "node:test";
import type { Turn } from "@/src/engine/ModelEngine";
import { assistant, openEngine, signImage, system, user } from "./openEngine";

// The tiny Qwen3.5 has the shipped family's cache, which cannot roll back. It has one token a byte.
const history = [
	system,
	user("Tell me about herons. ".repeat(20)),
	assistant("They wade and fish. ".repeat(20)),
];
/** The last token of a reply is sampled and not read, and then the turn is closed. */
const END_OF_REPLY = 3;

test("C6: a next turn evaluates only its new tokens", async (t) => {
	const real = await openEngine(t, "tiny-qwen3.5", { replyTokens: 20 });
	if (!real) return;
	const turns: Turn[] = [...history, user("And egrets?")];
	for (const question of ["And storks?", "And cranes?", "And bitterns?"]) {
		turns.push(assistant((await real.ask(turns)).text), user(question));
		const { read } = await real.ask(turns);
		assert.equal(read, (await real.size(user(question))) + END_OF_REPLY);
	}
});

test("a follow-up on a photo does not encode it again", async (t) => {
	const real = await openEngine(t, "tiny-qwen3.5", { replyTokens: 20 });
	if (!real) return;
	const image = await signImage("A");
	const turns = [...history, user("What is this?", true)];
	const first = await real.ask(turns, image);
	const { read } = await real.ask([...turns, assistant(first.text), user("What colour?")], image);
	assert.equal(read, (await real.size(user("What colour?"))) + END_OF_REPLY);
});

test("a first photo does not re-read the text before it", async (t) => {
	const real = await openEngine(t, "tiny-qwen3.5", { replyTokens: 20 });
	if (!real) return;
	const turns = [...history, user("Hello")];
	const question = user("What is this?", true);
	const { read } = await real.ask(
		[...turns, assistant((await real.ask(turns)).text), question],
		await signImage("A"),
	);
	assert.equal(
		read,
		(await real.size(question)) + real.engine.model.imageTokens({ width: 800, height: 600 }) + END_OF_REPLY,
	);
});

for (const withPhoto of [false, true]) {
	test(`after reading ahead, however often the draft is edited, only the question is read${withPhoto ? ", with a photo" : ""}`, async (t) => {
		const real = await openEngine(t, "tiny-qwen3.5", { replyTokens: 4 });
		if (!real) return;
		const image = withPhoto ? await signImage("A") : null;
		for (let edit = 0; edit < 10; edit++) await real.engine.readAhead(history, image);
		assert.equal(real.calls.length, withPhoto ? 2 : 1);
		const question = user("Where do they nest?", withPhoto);
		const start = await real.engine.countTokens(real.engine.model.format.questionStart);
		assert.equal((await real.ask([...history, question], image)).read, (await real.size(question)) - start);
	});
}

for (const id of ["tiny-qwen3.5", "smolvlm-256m"] as const) {
	test(`${id}: reading ahead changes neither the prompt nor the first token's probabilities`, async (t) => {
		const real = await openEngine(t, id, { replyTokens: 2, exact: true });
		if (!real) return;
		for (const image of [null, await signImage("OPEN", { width: 900, height: 400 })]) {
			const turns = [...history, user("What is written here?", image !== null)];
			await real.engine.forget();
			const cold = await real.ask(turns, image, { temperature: 1 });
			const coldPrompt: unknown = real.calls.at(-1)?.request.prompt;

			await real.engine.forget();
			await real.engine.readAhead([system, user("Some other chat"), assistant("Yes.")], null);
			await real.engine.readAhead(history, image);
			const warm = await real.ask(turns, image, { temperature: 1 });
			assert.equal(real.calls.at(-1)?.request.prompt, coldPrompt);
			assert.ok(warm.read < cold.read / 4);
			const likely = [...cold.odds].slice(0, 2);
			assert.equal(likely.length, 2);
			for (const [token, chance] of likely) {
				assert.ok(
					Math.abs(chance - (warm.odds.get(token) ?? 0)) < 0.005,
					`${token}: ${chance} and ${warm.odds.get(token)}`,
				);
			}
		}
	});
}
