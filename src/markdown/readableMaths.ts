import temml from "temml";
import { type MathElement, mathmlToText } from "./mathml";

const LAST_PIECE = /\\[a-z]*(\{[a-z*]*\}?)?$|.$/is;
const BRACKETS = /\\begin\{[a-z*]+\}|\\end\{[a-z*]+\}|\\left(?![a-z])|\\right(?![a-z])|\\.|[{}]/g;
const STEPS_BACK = 6;

function convert(tex: string): string | undefined {
	try {
		// A bare % starts a comment in TeX, but a model means per cent.
		const source = tex.replace(/\\?%/g, "\\%");
		const options = { displayMode: true, throwOnError: true, maxExpand: 200 } as const;
		return mathmlToText(temml.__renderToMathMLTree(source, options) as MathElement);
	} catch {
		return undefined;
	}
}

/** TeX as readable symbols: `x^2` gives x². What is not valid TeX keeps its words and loses its backslashes. */
export function readableMaths(tex: string): string {
	return (
		convert(tex) ??
		tex.replaceAll("\\", " ").replaceAll("{", "(").replaceAll("}", ")").replace(/\s+/g, " ").trim()
	);
}

function closed(tex: string): string {
	const closers: string[] = [];
	for (const [mark] of tex.matchAll(BRACKETS)) {
		if (mark === "{") closers.push("}");
		else if (mark === "\\left") closers.push("\\right.");
		else if (mark.startsWith("\\begin")) closers.push(mark.replace("begin", "end"));
		else if (mark === "}" || mark === "\\right" || mark.startsWith("\\end")) closers.pop();
	}
	return tex + closers.reverse().join("");
}

/** As much of a formula that is still being written as makes sense so far. */
export function readablePartialMaths(tex: string): string {
	// A command at the very end may be the start of a longer one.
	let start = tex.replace(/\\[a-z]*$/i, "");
	for (let step = 0; step < STEPS_BACK; step++) {
		// The empty group stands in for a denominator that has not come yet.
		const text = convert(closed(start)) ?? convert(closed(`${start}{}`)) ?? convert(`${closed(start)}{}`);
		if (text !== undefined) return text.replaceAll("()", "");
		start = start.trimEnd().replace(LAST_PIECE, "");
	}
	return "…";
}
