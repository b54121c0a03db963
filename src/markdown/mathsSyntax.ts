import type MarkdownIt from "markdown-it";
import type { StateBlock, StateInline } from "markdown-it";
import { readableMaths, readablePartialMaths } from "./readableMaths";
import { isUnfinished } from "./unfinished";

const CLOSERS: Record<string, string> = { $$: "$$", "\\[": "\\]", "\\(": "\\)", $: "$" };
const LONGEST_FORMULA = 2000;
const TEX_SIGN = /\\[a-z%]|[\^=]|_[{\d]/i;
const PROSE = /\s[a-z]{2}|[a-z]{4}|\*\*|[\u3000-\u9fff]/i;

function openerAt(source: string, position: number): string | undefined {
	return Object.keys(CLOSERS).find((opener) => source.startsWith(opener, position));
}

function closerIn(text: string, closer: string): number {
	for (let index = 0; index < text.length; index++) {
		if (text.startsWith(closer, index)) return index;
		if (text[index] === "\\") index++;
	}
	return -1;
}

/** Tells `$x^2$` from "$5 and $10", "$5-$10" and "$HOME/$USER". */
function isDollarMaths(tex: string, after: string): boolean {
	if (tex.includes("\n") || /\d/.test(after)) return false;
	if (/\s$/.test(tex)) return /^\s/.test(tex) && (TEX_SIGN.test(tex) || !PROSE.test(tex));
	if (TEX_SIGN.test(tex)) return true;
	return !PROSE.test(tex) && (tex.length === 1 || !/[a-z]/i.test(after));
}

function isMaths(opener: string, tex: string, after: string): boolean {
	if (!tex.trim() || tex.startsWith("$") || tex.includes("`")) return false;
	if (opener === "$") return isDollarMaths(tex, after);
	return TEX_SIGN.test(tex) || !PROSE.test(tex) || opener === "\\(" || tex.includes("\n");
}

function isBecomingMaths(opener: string, tex: string): boolean {
	if (opener !== "$") return !tex.trim() || isMaths(opener, tex, "");
	if (/[`\n]/.test(tex)) return false;
	if (/^ ?\d/.test(tex)) return /[\\^]/.test(tex) || (tex.includes("=") && !PROSE.test(tex));
	return TEX_SIGN.test(tex) || !PROSE.test(tex);
}

function inlineMaths(state: StateInline, silent: boolean): boolean {
	const opener = openerAt(state.src, state.pos);
	if (!opener || (opener === "$" && state.src[state.pos - 1] === "$" && state.pending)) return false;
	const closer = CLOSERS[opener] ?? opener;
	const start = state.pos + opener.length;
	const rest = state.src.slice(start, Math.min(state.posMax, start + LONGEST_FORMULA));
	const length = closerIn(rest, closer);
	const closed = length >= 0;
	const tex = closed ? rest.slice(0, length) : rest;
	const end = start + tex.length + (closed ? closer.length : 0);
	// A reply can also be stopped in the middle of a formula.
	const cutShort = isUnfinished(state) || (opener !== "$" && TEX_SIGN.test(tex));
	const found = closed
		? isMaths(opener, tex, state.src.charAt(end))
		: end === state.posMax && cutShort && isBecomingMaths(opener, tex);
	if (!found) return false;
	if (!silent) {
		const token = state.push(opener === "$$" || opener === "\\[" ? "maths_display" : "maths", "", 0);
		token.content = closed ? readableMaths(tex) : readablePartialMaths(tex);
	}
	state.pos = end;
	return true;
}

function lineAt(state: StateBlock, line: number): string {
	return state.src.slice((state.bMarks[line] ?? 0) + (state.tShift[line] ?? 0), state.eMarks[line]);
}

/** Keeps a displayed formula's lines in one paragraph of their own, though they may start with "-" or "=". */
function displayedMaths(state: StateBlock, first: number, limit: number, silent: boolean): boolean {
	const opening = lineAt(state, first);
	const opener = openerAt(opening, 0);
	if ((opener !== "$$" && opener !== "\\[") || opening[2] === "$") return false;
	const closer = CLOSERS[opener] ?? opener;
	if (silent) {
		// These dollars may close a formula that the paragraph above opened.
		const above = state.src.slice(state.bMarks[state.line], state.bMarks[first]);
		return opener !== "$$" || above.split("$$").length % 2 === 1;
	}
	let end = first + 1;
	let closed = opening.includes(closer, opener.length);
	while (!closed && end < limit && !state.isEmpty(end)) closed = lineAt(state, end++).includes(closer);
	state.push("paragraph_open", "p", 1).map = [first, end];
	state.push("inline", "", 0).content = state.getLines(first, end, state.blkIndent, false).trim();
	state.push("paragraph_close", "p", -1);
	state.line = end;
	return true;
}

export function mathsSyntax(md: MarkdownIt): void {
	md.inline.ruler.before("escape", "maths", inlineMaths);
	md.block.ruler.before("lheading", "displayed_maths", displayedMaths, { alt: ["paragraph"] });
}
