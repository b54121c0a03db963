import fc from "fast-check";
import { openChat, pause, phone, resetPhone, startApp, until } from "./phone";

const ACTIONS = [
	"send",
	"send",
	"stop",
	"edit",
	"regenerate",
	"continue",
	"delete",
	"background",
	"resize",
	"warn",
] as const;

const step = fc.record({
	action: fc.constantFrom(...ACTIONS),
	target: fc.nat(),
	waitMs: fc.constantFrom(0, 0, 1, 5, 30),
});

test("any order of send, stop, edit, delete and background leaves a sound chat and engine", async () => {
	await fc.assert(
		fc.asyncProperty(fc.array(step, { minLength: 5, maxLength: 25 }), async (steps) => {
			await resetPhone();
			phone.model.tokenMs = 1;
			const app = await startApp();
			const chat = await openChat(app);
			const { session } = chat;
			const pick = (target: number, role?: string) => {
				const messages = chat.messages().filter((message) => !role || message.role === role);
				return messages[target % messages.length];
			};
			const running: unknown[] = [];
			for (const [index, { action, target, waitMs }] of steps.entries()) {
				const [question, reply, any] = [pick(target, "user"), pick(target, "assistant"), pick(target)];
				const act = {
					send: () => chat.say(`Question ${index}`),
					stop: () => app.replies.stop(),
					edit: () => question && session.edit(question, `Edit ${index}`, () => {}),
					regenerate: () => reply && session.regenerate(reply),
					continue: () => reply && session.resume(reply),
					delete: () => any && session.removeMessage(any),
					background: () => phone.setState("background"),
					resize: () => app.settings.change({ contextTokens: target % 2 ? 1024 : 2048 }),
					warn: () => phone.warnOfMemory(),
				}[action];
				running.push(
					Promise.resolve(act()).catch((failure) =>
						expect(failure.message).toMatch(/not ready|has been deleted/),
					),
				);
				if (waitMs) await pause(waitMs);
				phone.setState("active");
			}
			await Promise.all(running);
			await until(() => app.engine.state.getState().status === "ready");

			await chat.say("The last question");
			expect(chat.last().status).toBe("done");
			const stored = phone.rows<{ status: string }>("SELECT id, text, status FROM messages ORDER BY seq");
			expect(chat.messages().map(({ id, text, status }) => ({ id, text, status }))).toEqual(stored);
			expect(stored.filter(({ status }) => status !== "done" && status !== "stopped")).toEqual([]);
			expect(phone.rows("SELECT messageCount FROM conversations")).toEqual([{ messageCount: stored.length }]);
			expect([phone.model.crashes, phone.notices]).toEqual([[], []]);
		}),
		{ seed: 20, numRuns: 40 },
	);
});
