const words = (list: string) => list.trim().split(/\s+/).join("|");

const COUNTS = words("a an one two three four five six several some many multiple various \\d+");
/** After these, a sentence brings in something new. What a thing "has" is only a part of it. */
const INTRODUCES = new RegExp(
	`(?<!\\b(?:has|have|as|like) )\\b(?:${COUNTS}|includes?|including|contains|features|depicts|shows|there (?:is|are))\\s`,
	"i",
);
const LEADING = new RegExp(
	`^(?:(?:${COUNTS}|the|and|or|also|few|other|more|\\w{4,}ly(?<!family)|(?:\\S+ ){0,3}?(?:${words(`
		pair group bunch variety mix set pile piece slice couple number collection row herd stack
		photo photograph picture image view close-up shot
	`)})s? of)\\s+)+`,
	"i",
);
/** A name ends where the sentence goes on to say something of it. */
const ENDING = new RegExp(
	`\\s(?:${words(`
		in on at of with without by near next to from for behind beside under above over inside against along around
		down through across that which who whose where while but yet is are was were has have can appears? seems?
		made set placed positioned situated located parked mounted attached filled covered displayed resting sitting
		standing lying walking hanging holding wearing showing featuring containing traveling floating visible running
		during surrounded consisting painted printed written used contains includes
	`)})\\b.*`,
	"is",
);
const NOT_A_THING = new RegExp(
	`(?:^|[ -])(?:${words(`
		image photo photograph scene setting background foreground view close-up object item thing element detail
		colou?r shade hue tone texture pattern design shape style finish appearance look size type kind variety mix
		area side part edge end top bottom centre center middle surface line feature environment atmosphere space
		being series way season terrain backdrop experience application
		hint tint choice portion layer sense manner feel amount quantity time representation household description list breakdown following simple white black red green blue brown yellow gr[ae]y small large
		and or possibly likely probably specifically it this they these those here there
	`)})s?$`,
	"i",
);
const MOST_WORDS = 5;

function nameIn(phrase: string): string[] {
	const name = ` ${phrase.trim().replace(LEADING, "")}`.replace(ENDING, "").replace(/["“”]/g, "").trim();
	const usable = /\p{L}/u.test(name) && name.split(" ").length <= MOST_WORDS && !NOT_A_THING.test(name);
	return usable ? [name] : [];
}

function namesInPhrase(phrase: string): string[] {
	const run = ` ${phrase.trim().replace(LEADING, "")}`.replace(ENDING, "");
	// A comma may part two adjectives, and only a run that ends in "and" is surely a list of things.
	if (/,.*, and\s/.test(run)) return run.split(",").flatMap(nameIn);
	const parts = run.replace(/\s(?:and|or)\s*$/, "").split(",");
	return parts.flatMap(nameIn).slice(-1);
}

/** The things that a sentence brings in: "There is a cup on a saucer, and two spoons" names three. */
export const namesInSentence = (sentence: string): string[] =>
	sentence.split(INTRODUCES).slice(1).flatMap(namesInPhrase);

/** The thing that a list's item is about: "Cup: white, on the table" names a cup. A remark names nothing. */
export function namesInItem(item: string): string[] {
	const [heading = ""] = item.split(/:|\s[-–(]|\.(?:\s|$)/);
	return /^(?:the|there|it)\b.*\b(?:is|are|has|have)\b/i.test(heading) ? [] : namesInPhrase(heading);
}
