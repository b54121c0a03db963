const bare = (text: string) => text.toLowerCase().replace(/[\s.,!?。、，！？]/g, "");

/** Joins a recogniser's results. It starts afresh after each pause, and may never mark its last guess final. */
export class Phrases {
	private readonly settled: string[] = [];
	private guess = "";

	get text(): string {
		return [...this.settled, this.guess].join(" ").trim();
	}

	add(transcript: string, final: boolean): void {
		const phrase = transcript.trim() || this.guess;
		if (!final) {
			this.guess = phrase;
			return;
		}
		// A closing result can say again what is settled. Words really said twice have guesses between them.
		const echo = !this.guess && [this.settled.at(-1) ?? "", this.text].map(bare).includes(bare(phrase));
		if (phrase && !echo) this.settled.push(phrase);
		this.guess = "";
	}
}
