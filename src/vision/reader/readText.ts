import type { Reading } from "@/src/storage/records";
import type { Pixels } from "../TextReader";
import { detectLines } from "./detect";
import type { ReaderModels } from "./models";
import { pacer } from "./pace";
import { recogniseLine } from "./recognise";

export type { ReaderModels, Run } from "./models";

export async function readText(models: ReaderModels, pixels: Pixels, signal: AbortSignal): Promise<Reading> {
	const pause = pacer(signal);
	const lines: Reading["lines"] = [];
	for (const box of await detectLines(models.detect, pixels, pause)) {
		await pause();
		const { text, confidence } = await recogniseLine(models, pixels, box);
		const { width, height } = pixels;
		const fractions = {
			x: box.x / width,
			y: box.y / height,
			width: box.width / width,
			height: box.height / height,
		};
		if (text && confidence >= 0.5)
			lines.push({ text, doubted: confidence < 0.9, box: { ...box, ...fractions } });
	}
	const doubtedLines = lines.flatMap((line, index) => (line.doubted ? [index] : []));
	return { outcome: "read", text: lines.map((line) => line.text).join("\n"), doubtedLines, lines };
}
