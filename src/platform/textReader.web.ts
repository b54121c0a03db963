import type { TextReader } from "@/src/vision/TextReader";
import { reachHost } from "./host.web";

let lastJob = 0;

const readOnHost: TextReader = async ({ data, width, height }, signal) => {
	const host = await reachHost();
	signal.throwIfAborted();
	const job = ++lastJob;
	// The reading itself reports a lost host.
	const stop = () => void host.stopReading(job).catch(() => {});
	signal.addEventListener("abort", stop);
	try {
		return await host.readText(job, { data, width, height });
	} finally {
		signal.removeEventListener("abort", stop);
	}
};

/** The reader that the preview's host was started with. Null when it has none. */
export async function openTextReader(): Promise<TextReader | null> {
	const host = await reachHost();
	return (await host.hasReader()) ? readOnHost : null;
}
