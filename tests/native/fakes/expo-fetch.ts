import { runInThisContext } from "node:vm";

/** Node's own, from outside Jest's sandbox. */
const realFetch: typeof globalThis.fetch = runInThisContext("fetch");

/** The phone takes only HTTPS, so a test server on loopback is addressed as that, and reached without. */
export function fetch(address: string, init: RequestInit): Promise<Response> {
	if (!address.startsWith("https://127.0.0.1:")) throw new Error(`A test asked for ${address}`);
	return realFetch(address.replace("https:", "http:"), init);
}
