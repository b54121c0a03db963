/** Letters that Unicode does not decompose, though people type them without their mark. */
const PLAIN: Record<string, string> = {
	ß: "ss",
	æ: "ae",
	œ: "oe",
	ø: "o",
	ł: "l",
	đ: "d",
	ı: "i",
	ς: "σ",
	"’": "'",
};

/** The form in which text is searched: blind to case and accents. SQLite's own folding is ASCII only. */
export function fold(text: string): string {
	return text
		.normalize("NFKD")
		.replace(/[\u0300-\u036f]/g, "")
		.toLowerCase()
		.replace(/[ßæœøłđıς’]/g, (letter) => PLAIN[letter] ?? letter)
		.replace(/\s+/g, " ");
}
