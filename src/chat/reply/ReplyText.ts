import type { TaskPrompt } from "@/src/engine/catalogue/entries";
import type { PhotoTask } from "@/src/storage/records";
import { objectsAsText, parseObjects } from "@/src/vision/objectList";
import { findLoop } from "./findLoop";
import { visibleText } from "./visibleText";

const TWO_SENTENCES = /^(?:[^.]+\.(?=\s)){2}/;

type Options = {
	/** What a reply that is being continued already says. */
	written: string;
	task?: PhotoTask;
	prompt?: TaskPrompt;
	controlTokens: RegExp;
};

/** Gathers a reply's tokens into the text to show. */
export class ReplyText {
	private raw = "";
	private steer: string | undefined;
	/** Set once the model should stop: it is looping, has named enough objects, or is to be steered. */
	cut: "looped" | "listed" | "steering" | null = null;

	constructor(private readonly options: Options) {
		this.steer = options.prompt?.steer;
	}

	add(token: string): void {
		if (!this.cut) this.raw += token;
	}

	/** Sees whether the model should stop, and trims what it wrote past that point. */
	check(): void {
		if (this.cut) return;
		const steerAt = this.steer ? TWO_SENTENCES.exec(this.raw)?.[0].length : undefined;
		const end = steerAt ?? findLoop(this.raw);
		if (end !== null) {
			this.raw = this.raw.slice(0, end);
			this.cut = steerAt ? "steering" : "looped";
		}
		if (
			!steerAt &&
			this.options.task === "objects" &&
			(this.cut || parseObjects(this.marked(), false).enough)
		)
			this.cut = "listed";
	}

	/** Once, for a task that is steered: all that the model is to go on from. */
	takeSteer(): string | null {
		if (!this.steer) return null;
		this.raw = this.raw.trim() + this.steer;
		this.steer = undefined;
		this.cut = null;
		return this.raw;
	}

	text(complete: boolean): string {
		const { written, task, controlTokens } = this.options;
		const text = (written + visibleText(this.raw, controlTokens, complete)).trimStart();
		if (task !== "objects") return text;
		return objectsAsText(parseObjects(this.marked(), complete && !this.cut).names) || (complete ? text : "");
	}

	/** With the opening, which may be the bullet of the first item. */
	private marked(): string {
		const { prompt, controlTokens } = this.options;
		return (prompt?.opening ?? "") + visibleText(this.raw, controlTokens, true);
	}
}
