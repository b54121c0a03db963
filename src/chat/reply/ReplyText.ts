import type { PhotoTask } from "@/src/storage/records";
import { objectsAsText, parseObjects } from "@/src/vision/objectList";
import { findLoop } from "./findLoop";
import { visibleText } from "./visibleText";

/** A model that has begun to name the same objects again has named them all. */
const MOST_REPEATED_OBJECTS = 3;

/** Gathers a reply's tokens into the text to show. */
export class ReplyText {
	private raw = "";
	/** Set once the reply should go no further. */
	cut: "looped" | "listed" | null = null;

	constructor(
		/** What a reply that is being continued already says. */
		private readonly written: string,
		private readonly task: PhotoTask | undefined,
		private readonly controlTokens: RegExp,
	) {}

	add(token: string): void {
		if (!this.cut) this.raw += token;
	}

	/** Looks for a runaway, and trims it. */
	check(): void {
		if (this.task === "objects" && parseObjects(this.raw, false).repeats >= MOST_REPEATED_OBJECTS)
			this.cut = "listed";
		const loopEnd = this.cut ? null : findLoop(this.raw);
		if (loopEnd === null) return;
		this.raw = this.raw.slice(0, loopEnd);
		this.cut = "looped";
	}

	text(complete: boolean): string {
		const text = (this.written + visibleText(this.raw, this.controlTokens, complete)).trimStart();
		if (this.task !== "objects") return text;
		return objectsAsText(parseObjects(text, complete).names) || (complete ? text : "");
	}
}
