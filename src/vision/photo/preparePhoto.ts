import { fromByteArray } from "base64-js";
import { imageCodec, type Size } from "@/src/platform/imageCodec";
import { planDrawing, type Region, shrink } from "./drawing";
import { withoutMetadata } from "./jpeg";
import { convertSource } from "./source";

export type { Region };
export type PreparedPhoto = { jpeg: Uint8Array; width: number; height: number };

const LONG_EDGE = 1024;
const JPEG_QUALITY = 0.9;

async function encode(uri: string, fit: (cut: Size) => Size, region?: Region): Promise<PreparedPhoto> {
	const { jpeg, width, height } = await convertSource(
		uri,
		(upright) => planDrawing(upright, fit, region),
		(job) => imageCodec.toJpeg(job, JPEG_QUALITY),
	);
	return { jpeg: withoutMetadata(jpeg), width, height };
}

/**
 * Re-encodes a photo, or a region cut from it at full resolution: upright, on white, without metadata,
 * at most 1,024 pixels long and never enlarged. Rejects with a Refusal that names the cause.
 */
export function preparePhoto(uri: string, options: { region?: Region } = {}): Promise<PreparedPhoto> {
	return encode(uri, (cut) => shrink(cut, LONG_EDGE / Math.max(cut.width, cut.height)), options.region);
}

/**
 * A JPEG copy of exactly `size`, in whole pixels, for the model. The bytes are the same each time,
 * which is how the engine knows a photo that it has already encoded.
 */
export async function scaledDataUri(uri: string, { width, height }: Size): Promise<string> {
	const { jpeg } = await encode(uri, () => ({ width, height }));
	return `data:image/jpeg;base64,${fromByteArray(jpeg)}`;
}
