import type { Pixels } from "../TextReader";
import type { Box } from "./box";
import type { Run } from "./models";
import type { Pause } from "./pace";
import { findRegions } from "./regions";
import { emptyTensor, sampleRows } from "./sample";

export async function detectLines(detect: Run, pixels: Pixels, pause: Pause): Promise<Box[]> {
	const scale = 960 / Math.max(pixels.width, pixels.height);
	const [width, height] = [pixels.width, pixels.height].map(
		(side) => Math.max(1, Math.round((side * scale) / 32)) * 32,
	);
	const tensor = emptyTensor(width, height);
	const { width: w, height: h } = pixels;
	sampleRows(pixels, { x: w / 2, y: h / 2, width: w, height: h, angle: 0 }, tensor);
	await pause();
	const map = await detect(tensor.data, [1, 3, height, width]);
	return findRegions(map.data, width, height, { x: w / width, y: h / height });
}
