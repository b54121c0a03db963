import { imageCodec, type RawPixels, type Size } from "@/src/platform/imageCodec";
import { planDrawing, type Region, shrink } from "./drawing";
import { convertSource } from "./source";

const MAX_PIXELS = 10_000_000;
const MAX_SHORT_EDGE = 2048;

/** Limits the area and not the long edge, so that a scrolling screenshot stays legible. */
function fitForReading(cut: Size) {
	const byArea = Math.sqrt(MAX_PIXELS / (cut.width * cut.height));
	return shrink(cut, Math.min(byArea, MAX_SHORT_EDGE / Math.min(cut.width, cut.height)));
}

/** Reorders in place: the pixels can take 40 MB. */
function toRgba({ data, width, height, order }: RawPixels) {
	const [r, g, b] = [order.indexOf("R"), order.indexOf("G"), order.indexOf("B")];
	if (order.length !== 4 || data.length !== width * height * 4) {
		throw new Error(`Pixels came in an unexpected layout: ${order}.`);
	}
	if (order === "RGBA") return data;
	for (let at = 0; at < data.length; at += 4) {
		const red = data[at + r] ?? 0;
		const green = data[at + g] ?? 0;
		const blue = data[at + b] ?? 0;
		data[at] = red;
		data[at + 1] = green;
		data[at + 2] = blue;
		data[at + 3] = 255;
	}
	return data;
}

/**
 * A photo, or a region of it, as upright RGBA on white for the text reader: within about 10 megapixels,
 * with a short edge of at most 2,048. Rejects with a Refusal that names the cause.
 */
export async function readPixels(
	uri: string,
	options: { region?: Region } = {},
): Promise<Size & { data: Uint8Array }> {
	const pixels = await convertSource(
		uri,
		(upright) => planDrawing(upright, fitForReading, options.region),
		imageCodec.toPixels,
	);
	return { data: toRgba(pixels), width: pixels.width, height: pixels.height };
}
