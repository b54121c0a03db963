import { parser } from "./parser";

/**
 * The address to open and the host that it really goes to, or null unless it is http(s).
 * A name and password before the host are dropped, and a host in another script is given as punycode,
 * so neither can pass for a familiar site.
 */
export function webAddress(link: string): { url: string; host: string } | null {
	if (!/^https?:\/\/[^/\\]/i.test(link)) return null;
	try {
		// The phone's URL does not convert international names, so the parser does that first.
		const { protocol, host, pathname, search, hash } = new URL(parser.normalizeLink(link));
		if (!/^[\w.:[\]-]+$/.test(host)) return null;
		return { url: `${protocol}//${host}${pathname}${search}${hash}`, host };
	} catch {
		return null;
	}
}
