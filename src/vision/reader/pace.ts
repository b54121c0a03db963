/** Awaited between pieces of work. It lets the screen draw, and throws once the reading is stopped. */
export type Pause = () => Promise<void>;

const LONGEST_STRETCH_MS = 30;

/** A timer costs a frame on a phone, so one is only taken after a stretch of work. */
export function pacer(signal: AbortSignal): Pause {
	let restedAt = Date.now();
	return async () => {
		if (Math.abs(Date.now() - restedAt) > LONGEST_STRETCH_MS) {
			await new Promise((resume) => setTimeout(resume, 0));
			restedAt = Date.now();
		}
		// React Native's AbortSignal has no throwIfAborted.
		if (signal.aborted) throw Object.assign(new Error("The reading was stopped"), { name: "AbortError" });
	};
}
