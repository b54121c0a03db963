// biome-ignore lint/plugin: this is the search client
import { request } from "@/src/platform/http";
import { clipToUnits, oneLine } from "@/src/text/clip";
import { parseResults } from "./parseResults";
import { type SearchClient, SearchFailure, type SearchNotice } from "./SearchClient";
import { HEADER_LINE, KEY, QUERY } from "./service";

/** The tightest limits that services set on a query. */
const MOST_WORDS = 50;
const MOST_CHARACTERS = 400;

const LONE_SURROGATE = /\p{Surrogate}/gu;

/** The only code in the app that reaches the network. It sends the question and the key, and nothing else. */
export const httpSearchClient: SearchClient = {
	async search(question, { address, header, body, key }, signal) {
		const words = oneLine(question.replace(LONE_SURROGATE, "")).split(" ").slice(0, MOST_WORDS);
		const query = clipToUnits(words.join(" "), MOST_CHARACTERS);
		const [, name = "", value = ""] = HEADER_LINE.exec(header) ?? [];
		const withQuery =
			body || address.includes(QUERY) ? address : `${address}${address.includes("?") ? "&" : "?"}q=${QUERY}`;
		const response = await request(fill(withQuery, QUERY, encodeURIComponent(query)), {
			method: body ? "POST" : "GET",
			headers: {
				Accept: "application/json",
				...(body && { "Content-Type": "application/json" }),
				[name]: fill(value, KEY, key),
			},
			body: body ? fill(body, QUERY, JSON.stringify(query).slice(1, -1)) : undefined,
			// A redirect would carry the key to wherever it points.
			redirect: "error",
			credentials: "omit",
			signal,
		});
		const plain = NOTICES[response.status];
		if (plain) throw new SearchFailure(plain);
		const text = await response.text();
		if (!response.ok) throw new SearchFailure(noticeFromBody(response.status, text));
		return parseResults(JSON.parse(text));
	},
};

/** Splitting takes the value literally, where `replace` would read `$&` in it. */
const fill = (template: string, slot: string, value: string) => template.split(slot).join(value);

const NOTICES: Record<number, SearchNotice> = {
	401: "Key rejected",
	403: "Key rejected",
	402: "Search limit reached",
	429: "Search limit reached",
	432: "Search limit reached",
	433: "Search limit reached",
};

/** Some services use these statuses for a bad parameter too, and only the body tells which. */
function noticeFromBody(status: number, body: string): SearchNotice {
	if (
		status === 422 &&
		/(?:token|api.?key)\W*(?:_|is )?invalid|invalid\W*_?(?:\w+[ _])?(?:token|api.?key)/i.test(body)
	)
		return "Key rejected";
	if (status === 400 && /credit/i.test(body)) return "Search limit reached";
	return "Search failed";
}
