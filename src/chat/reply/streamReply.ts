import { abortable } from "@/src/abortable";
import type { Attachment } from "@/src/storage/records";
import { CannotSee } from "../context/ChatContext";
import { ReplyText } from "./ReplyText";
import type { ReplyJob } from "./writeReply";

/** Tokens come faster than a screen can usefully redraw, and far faster than a disk should be written. */
const SHOW_EVERY_MS = 33;
const SAVE_EVERY_MS = 1000;

/** Has the model write the reply, about `subject` if there is one. It rejects at once on Stop. */
export async function streamReply(job: ReplyJob, subject: Attachment | null): Promise<void> {
	const { parts, context, reply, signal } = job;
	const { engine, replies } = parts;
	const startedAt = Date.now();
	const { task } = reply.details;
	const plan = await abortable(planFor(job, subject), signal);
	reply.details.photoId = plan.image?.photo.id;
	void context.show(plan).catch(() => {});

	const gathered = new ReplyText(reply.text, task, engine.model.format.controlTokens);
	let firstTokenAt = 0;
	let savedAt = 0;
	let showing: ReturnType<typeof setTimeout> | undefined;
	const show = () => {
		showing = undefined;
		gathered.check();
		if (gathered.cut) engine.stop();
		const text = gathered.text(false);
		replies.show({ phase: "writing", text });
		if (Date.now() - savedAt < SAVE_EVERY_MS) return;
		savedAt = Date.now();
		// The last save reports a failure, once.
		parts.storage.messages.update({ ...reply, text, status: "streaming" }).catch(() => {});
	};
	const onToken = (token: string) => {
		gathered.add(token);
		if (firstTokenAt) showing ??= setTimeout(show, SHOW_EVERY_MS);
		else {
			firstTokenAt = Date.now();
			show();
		}
	};

	let complete = false;
	try {
		if (signal.aborted) throw new Error("Stopped");
		const settings = {
			...parts.settings.values.getState(),
			// Naming and copying have one right answer, so chance has no part in them.
			...((task === "objects" || task === "read-by-model") && { temperature: 0 }),
			verbatim: task === "read-by-model",
			opening: plan.opening,
			onPhase: (phase: "reading" | "looking") => signal.aborted || replies.show({ phase }),
		};
		const generation = engine.generate(
			[...plan.lead, ...plan.tail],
			context.imageOf(plan),
			settings,
			onToken,
		);
		const { ending, tokens, tokensPerSecond } = await abortable(generation, signal);
		gathered.check();
		complete = ending === "finished";
		if (gathered.cut === "looped") reply.details.ending = "looped";
		else if (ending === "capped" && !gathered.cut) reply.details.ending = "capped";
		reply.details.stats = {
			tokens,
			perSecond: tokensPerSecond,
			wait: Math.max(0, firstTokenAt - startedAt) / 1000,
			used: plan.tokens,
			room: context.limits().budget,
		};
	} finally {
		clearTimeout(showing);
		reply.text = gathered.text(complete);
	}
}

async function planFor({ parts, context, question, reply }: ReplyJob, subject: Attachment | null) {
	if (subject && !context.limits().canSee) throw new CannotSee();
	const { task } = reply.details;
	const opening = task && task !== "read" ? parts.engine.model.prompts.tasks[task].opening : "";
	const planWith = (photo: Attachment | null) =>
		context.plan({ text: question.text, photo, task }, question.seq, {
			written: reply.text || opening,
			results: reply.webResults,
		});
	const plan = await planWith(question.photo);
	// A question about an earlier photo is never answered blind: if that is out of view, it comes along.
	return subject && plan.image?.photo.id !== subject.id ? planWith(subject) : plan;
}
