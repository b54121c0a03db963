/** Android's recogniser calls Mandarin `cmn`, where the phone's settings call it `zh`. */
const partsOf = (tag: string) => tag.toLowerCase().replace(/^cmn/, "zh").split(/[-_]/);

/** The offered tag that best fits `wanted`, never of another language. A phone set to `en-DE` gets `en-US`. */
export function nearestLanguage(wanted: string, offered: string[]): string | undefined {
	const [language, ...details] = partsOf(wanted);
	const fit = (tag: string) =>
		partsOf(tag)
			.slice(1)
			.reduce(
				(sum, part) => sum + (details.includes(part) ? 2 : Number(part === language || part === "us")),
				0,
			);
	return offered.filter((tag) => partsOf(tag)[0] === language).sort((a, b) => fit(b) - fit(a))[0];
}
