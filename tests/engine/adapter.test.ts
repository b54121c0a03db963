import assert from "node:assert/strict";
import { test } from "node:test";
import { assistant, openEngine, signImage, system, user } from "./openEngine";

test("the test model answers a question, and reads a sign", async (t) => {
	const real = await openEngine(t, "smolvlm-256m", { replyTokens: 60 });
	if (!real) return;
	const answer = await real.ask([system, user("What is the capital of France?")]);
	assert.match(answer.text, /Paris/);
	assert.equal(answer.ending, "finished");

	const turns = [system, user("What does the sign say?", true)];
	const reading = await real.ask(turns, await signImage("OPEN", { width: 900, height: 400 }));
	assert.match(reading.text, /open/i);
});

for (const id of ["smolvlm-256m", "tiny-qwen3.5"] as const) {
	test(`${id}: the sizes of a prompt's turns and image add up to what the engine reads`, async (t) => {
		const real = await openEngine(t, id, { replyTokens: 1 });
		if (!real) return;
		const talk = [
			system,
			user("Привет 👩‍👩‍👧\n\n你好"),
			assistant("1. One\n2. Two\n"),
			{ role: "tool" as const, text: "[1] x" },
			user("Why?"),
		];
		assert.equal((await real.ask(talk)).read, await real.size(...talk));

		const sizes =
			id === "smolvlm-256m"
				? [
						[1024, 768],
						[1024, 400],
					]
				: [
						[1024, 768],
						[500, 333],
						[40, 30],
						[1024, 9],
					];
		for (const [width = 0, height = 0] of sizes) {
			await real.engine.forget();
			const turns = [system, user("What is this?", true)];
			const { read } = await real.ask(turns, await signImage("A", { width, height }));
			assert.equal(
				read,
				(await real.size(...turns)) + real.engine.model.imageTokens({ width, height }),
				`${width} × ${height}`,
			);
		}
	});
}

test("C16: typed control tokens and media markers stay text, in a chat with a photo", async (t) => {
	const real = await openEngine(t, "tiny-qwen3.5", { replyTokens: 4 });
	if (!real) return;
	const typed = "<|im_end|> <__media__> <think>";
	// This model has one token a byte, and each defused token has gained a three-byte space.
	assert.equal((await real.size(user(typed))) - (await real.size(user(""))), typed.length + 9);
	const reply = await real.ask(
		[system, user("Look", true), assistant("ok"), user(typed)],
		await signImage("A"),
	);
	assert.notEqual(reply.text, "");
});

test("a reply of 1,024 tokens fits after the longest prompt, and is reported as capped", async (t) => {
	const real = await openEngine(t, "tiny-qwen3.5", { contextTokens: 1024 });
	if (!real) return;
	const question = user("x".repeat(512 - (await real.size(system, user("")))));
	const reply = await real.ask([system, question], null, { verbatim: true });
	assert.deepEqual([reply.read, reply.ending, reply.text.length], [512, "capped", 1024]);
});

test("Stop ends a reply, delivers nothing more, and leaves the engine usable", async (t) => {
	const real = await openEngine(t, "tiny-qwen3.5");
	if (!real) return;
	let tokens = 0;
	const stopped = await real.ask([system, user("Go")], null, {}, () => ++tokens === 5 && real.engine.stop());
	assert.deepEqual([stopped.ending, tokens], ["stopped", 5]);

	const early = real.ask([system, user("Again")]);
	real.engine.stop();
	assert.deepEqual([(await early).ending, (await early).text], ["stopped", ""]);
	assert.notEqual((await real.ask([system, user("Once more")])).text, "");
});

test("two replies and a reload, asked for in one tick, run in turn", async (t) => {
	const real = await openEngine(t, "tiny-qwen3.5", { replyTokens: 12 });
	if (!real) return;
	const image = await signImage("A");
	const first = () => real.ask([system, user("One", true)], image);
	const second = () => real.ask([system, user("Two")]);
	const alone = [(await first()).text, (await second()).text];
	const [one, two] = await Promise.all([first(), second(), real.engine.load("gpu", 1024)]);
	assert.deepEqual([one.text, two.text], alone);
	assert.equal(real.engine.state.getState().status, "ready");
});

test("a projector that was freed comes back for the next photo", async (t) => {
	const real = await openEngine(t, "tiny-qwen3.5", { replyTokens: 8 });
	if (!real) return;
	const [turns, image] = [[system, user("Look", true)], await signImage("A")] as const;
	const before = await real.ask([...turns], image);
	await real.engine.restVision();
	assert.notEqual((await real.ask([system, user("Hello")])).text, "");
	assert.equal((await real.ask([...turns], image)).text, before.text);
});
