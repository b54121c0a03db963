import { abortable } from "@/src/abortable";
import type { TaskPrompt } from "@/src/engine/catalogue/entries";
import type { Attachment } from "@/src/storage/records";
import { CannotSee } from "../context/ChatContext";
import { ReplyText } from "./ReplyText";
import { showAsItComes } from "./showAsItComes";
import type { ReplyJob } from "./writeReply";

/** Has the model write the reply, about `subject` if there is one. It rejects at once on Stop. */
export async function streamReply(job: ReplyJob, subject: Attachment | null): Promise<void> {
	const { parts, context, reply, signal } = job;
	const { engine, replies } = parts;
	const { task } = reply.details;
	const prompt = task && task !== "read" ? engine.model.prompts.tasks[task] : undefined;
	const gathered = new ReplyText({
		written: reply.text,
		task,
		prompt,
		controlTokens: engine.model.format.controlTokens,
	});
	const stream = showAsItComes(job, gathered);
	const plan = await abortable(planFor(job, subject, prompt), signal);
	reply.details.photoId = plan.image?.photo.id;
	if (reply.webResults?.length) reply.details.shortened = plan.results?.shortened ?? true;
	// Stored as the model is given it, so that the next prompt extends this one.
	if (job.tool) job.tool.text = plan.results?.turn.text ?? "";
	void context.show(plan).catch(() => {});

	const image = context.imageOf(plan);
	const generate = async (opening: string) => {
		if (signal.aborted) throw new Error("Stopped");
		const settings = {
			...parts.settings.values.getState(),
			// Naming and copying have one right answer, so chance has no part in them.
			...((task === "objects" || task === "read-by-model") && { temperature: 0 }),
			verbatim: task === "read-by-model",
			opening,
			onPhase: (phase: "reading" | "looking") => signal.aborted || stream.wait() || replies.show({ phase }),
		};
		const generation = await abortable(
			engine.generate([...plan.lead, ...plan.tail], image, settings, stream.onToken),
			signal,
		);
		gathered.check();
		return generation;
	};

	let complete = false;
	try {
		const first = await generate(plan.opening);
		const steer = gathered.takeSteer();
		const { ending, tokens, tokensPerSecond } = steer ? await generate(plan.opening + steer) : first;
		complete = ending === "finished" || gathered.cut !== null;
		if (gathered.cut === "looped") reply.details.ending = "looped";
		else if (ending === "capped" && !gathered.cut) reply.details.ending = "capped";
		const room = context.limits().budget;
		reply.details.stats = {
			tokens,
			perSecond: tokensPerSecond,
			wait: stream.wait(),
			used: plan.tokens,
			room,
		};
	} finally {
		stream.end();
		reply.text = gathered.text(complete);
	}
}

async function planFor(
	{ context, question, reply }: ReplyJob,
	subject: Attachment | null,
	prompt?: TaskPrompt,
) {
	if (subject && !context.limits().canSee) throw new CannotSee();
	const planWith = (photo: Attachment | null) =>
		context.plan({ text: question.text, photo, task: reply.details.task }, question.seq, {
			written: reply.text || prompt?.opening,
			results: reply.webResults,
		});
	const plan = await planWith(question.photo);
	// A question about an earlier photo is never answered blind: if that is out of view, it comes along.
	return subject && plan.image?.photo.id !== subject.id ? planWith(subject) : plan;
}
