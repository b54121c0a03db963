import type { Pixels } from "../TextReader";
import type { Box } from "./box";
import type { ReaderModels } from "./models";
import { emptyTensor, sampleRows } from "./sample";

export type Line = { box: Box; text: string; confidence: number };

export async function recogniseLine(models: ReaderModels, pixels: Pixels, box: Box): Promise<Line> {
	const width = Math.ceil((48 * box.width) / box.height);
	const tensor = emptyTensor(width, 48, Math.max(width, 320));
	sampleRows(pixels, box, tensor);
	const { data, dims } = await models.recognise(tensor.data, [1, 3, 48, tensor.stride]);
	const classes = dims[2];
	if (classes !== models.alphabet.length + 2)
		throw new Error("The alphabet does not match the text reader's model");
	let [text, total, count, last] = ["", 0, 0, 0];
	for (let start = 0; start < data.length; start += classes) {
		let best = 0;
		for (let at = 1; at < classes; at++) if (data[start + at] > data[start + best]) best = at;
		if (best && best !== last) {
			text += models.alphabet[best - 1] ?? " ";
			total += data[start + best];
			count++;
		}
		last = best;
	}
	return { box, text: text.trim(), confidence: count ? total / count : 0 };
}
