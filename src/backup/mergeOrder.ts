export type Placed = { id: string; createdAt: string };

/**
 * One order for two copies of a chat. Shared messages keep their order here, and the others their place
 * between those. Where both copies went on, each run stays whole, so that a reply follows its question.
 */
export function mergeOrder(here: Placed[], incoming: Placed[]): string[] {
	const shared = new Set(incoming.map(({ id }) => id));
	const known = new Set(here.map(({ id }) => id));
	/** The new messages that follow each shared one. Null is the start of the chat. */
	const runs = new Map<string | null, Placed[]>();
	let run: Placed[] = [];
	runs.set(null, run);
	for (const message of incoming) {
		if (known.has(message.id)) {
			run = [];
			runs.set(message.id, run);
		} else run.push(message);
	}

	const order: Placed[][] = [];
	let theirs = runs.get(null) ?? [];
	let ours: Placed[] = [];
	const start = ([first]: Placed[]) => Date.parse(first?.createdAt ?? "");
	const closeRuns = () => order.push(...(start(theirs) < start(ours) ? [theirs, ours] : [ours, theirs]));
	for (const message of here) {
		if (!shared.has(message.id)) {
			ours.push(message);
			continue;
		}
		closeRuns();
		order.push([message]);
		theirs = runs.get(message.id) ?? [];
		ours = [];
	}
	closeRuns();
	return order.flat().map(({ id }) => id);
}
