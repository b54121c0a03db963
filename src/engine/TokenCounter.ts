const REMEMBERED = 200;

/** Counts tokens, and remembers recent answers: the same pieces are sized for every prompt of a chat. */
export class TokenCounter {
	private readonly known = new Map<string, Promise<number>>();
	private running: Promise<unknown> = Promise.resolve();

	constructor(private readonly tokenize: (text: string) => Promise<{ tokens: number[] }>) {}

	count(text: string): Promise<number> {
		const count = this.known.get(text) ?? this.measure(text);
		// A Map keeps insertion order, so setting afresh leaves the least recently used first.
		this.known.delete(text);
		this.known.set(text, count);
		for (const oldest of this.known.keys()) {
			if (this.known.size <= REMEMBERED) break;
			this.known.delete(oldest);
		}
		return count;
	}

	/** Counting runs beside a reply, but must end before the model is released. */
	async settled(): Promise<void> {
		await this.running;
	}

	forget(): void {
		this.known.clear();
	}

	private measure(text: string): Promise<number> {
		const count = (async () => (await this.tokenize(text)).tokens.length)();
		const outcome = count.catch(() => this.known.delete(text));
		this.running = this.running.then(() => outcome);
		return count;
	}
}
