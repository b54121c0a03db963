const THOUGHT = /<think>[\s\S]*?(?:<\/think>\s*|$)/g;
/** What may be the start of a control token whose end has not arrived. */
const OPEN_TAG = /<[/|]?[\w-]{0,30}\|?$/;
/** A stop can fall inside a character, or between the parts of one emoji. */
const BROKEN_END = /(?:[\ud800-\udbff]|\ufffd|\u200d)+$/;

/** The model's output as the user sees it, and as it is stored: no thinking, and no control tokens. */
export function visibleText(raw: string, controlTokens: RegExp, complete: boolean): string {
	const text = raw.replace(THOUGHT, "").replace(controlTokens, "").replaceAll("<\u200b", "<");
	return complete ? text : text.replace(OPEN_TAG, "").replace(BROKEN_END, "");
}
