import { imageSize } from "image-size";
import { type DrawingJob, imageCodec } from "@/src/platform/imageCodec";
import { Refusal } from "@/src/refusal";
import { containerOf } from "./containers";
import { jpegSize } from "./jpeg";

const MAX_BYTES = 20 * 1024 * 1024;
/** Lets in 64-megapixel photos and iPhone panoramas. Decoding takes four bytes a pixel. */
const MAX_MEGAPIXELS = 65;
/** Just inside the largest canvas that browsers draw. */
const MAX_EDGE = 32_000;

/** Formats beyond the common ones that some platforms decode. */
const OTHER_FORMATS = ["avif", "bmp", "tiff", "jxl", "jp2", "ico"];

async function readBytes(uri: string) {
	try {
		const file = await imageCodec.open(uri);
		if (file.size <= MAX_BYTES) return await file.bytes();
	} catch {
		throw new Refusal("This photo could not be opened. Choose it again.");
	}
	throw new Refusal("Image too large");
}

function readHeader(bytes: Uint8Array) {
	try {
		return imageSize(bytes);
	} catch {
		return null;
	}
}

function inspect(bytes: Uint8Array) {
	const container = containerOf(bytes);
	// image-size gives up on a JPEG with damaged EXIF, which decoders ignore.
	const header = container?.format === "JPEG" ? { type: "jpg", ...jpegSize(bytes) } : readHeader(bytes);
	const format = container?.format ?? OTHER_FORMATS.find((type) => type === header?.type)?.toUpperCase();
	if (!format) throw new Refusal("This file is not a photo. Choose a JPEG, PNG or HEIC image.");

	const { width = 0, height = 0 } = header ?? {};
	if (width * height > MAX_MEGAPIXELS * 1e6 || Math.max(width, height) > MAX_EDGE) {
		throw new Refusal(
			`This image has too many pixels (${width} × ${height}). The limit is ${MAX_MEGAPIXELS} megapixels, and ${MAX_EDGE} pixels on a side.`,
		);
	}
	if (container && !container.isWhole(bytes)) {
		throw new Refusal("This image is incomplete: the file is cut short. Save or download it again.");
	}
	if (!width || !height) throw new Refusal("This image is damaged. Choose another copy of it.");
	return { format, opaque: container?.isOpaque?.(bytes) ?? false };
}

function conversionFailure(format: string) {
	return ["JPEG", "PNG"].includes(format)
		? "This image could not be converted. It may be damaged, or too big for the free memory."
		: `This ${format} image could not be converted here. Save it as a JPEG or PNG and try again.`;
}

/**
 * Judges the file at `uri` by its bytes, and only then lets `convert` decode it.
 * Every failure is a Refusal that names the cause.
 */
export async function convertSource<T>(
	uri: string,
	plan: DrawingJob["plan"],
	convert: (job: DrawingJob) => Promise<T>,
): Promise<T> {
	const { format, opaque } = inspect(await readBytes(uri));
	try {
		return await convert({ uri, opaque, plan });
	} catch {
		throw new Refusal(conversionFailure(format));
	}
}
