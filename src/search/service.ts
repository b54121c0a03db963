import { z } from "zod";
import { IS_PREVIEW } from "@/src/platform/isPreview";

export const QUERY = "{query}";
export const KEY = "{key}";
export const DEFAULT_HEADER = `Authorization: Bearer ${KEY}`;

/** So that the preview can be tried against a search service on the same machine. */
const LOOPBACK = /^http:\/\/(127\.0\.0\.1|localhost)(:\d+)?([/?]|$)/i;
/** No user name before the host, and no question inside it: either would change where the key goes. */
const SECURE = /^https:\/\/[^\s/?#@{}\\]+([/?]\S*)?$/i;
export const HEADER_LINE = /^([\w-]+): *([ -~]+)$/;

function holdsQuery(body: string): boolean {
	try {
		return JSON.stringify(JSON.parse(body)).includes(QUERY);
	} catch {
		return false;
	}
}

/** How to call the user's search service. The form and the stored settings both go by these rules. */
export const serviceSchema = z.object({
	address: z
		.string()
		.trim()
		.min(1, "Enter your search service’s address.")
		.refine(
			(address) => SECURE.test(address) || (IS_PREVIEW && LOOPBACK.test(address)),
			"Enter an address that starts with https://",
		)
		.refine((address) => !address.includes(KEY), "The key goes in the header, not in the address."),
	header: z
		.string()
		.trim()
		.refine(
			(line) => HEADER_LINE.test(line) && line.includes(KEY),
			`Write it as a name, a colon and a value with ${KEY}.`,
		),
	body: z
		.string()
		// iOS curls quotes as they are typed.
		.transform((body) => body.trim().replace(/[“”]/g, '"'))
		.refine(
			(body) => body === "" || holdsQuery(body),
			`Enter JSON with "${QUERY}" in it, or leave this empty.`,
		),
});

export const keySchema = z
	.string()
	.trim()
	.min(1, "Enter your key.")
	.regex(/^[ -~]{0,1024}$/, "A key has only plain letters, digits and signs, on one line.");

export type SearchService = z.infer<typeof serviceSchema>;
