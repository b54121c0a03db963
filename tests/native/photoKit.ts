import sharp, { type Sharp } from "sharp";
import { File, Paths } from "./fakes/expo-file-system";

export const blank = (width: number, height: number, background = "white") =>
	sharp({ create: { width, height, channels: 4, background } });

/** Black rectangles, each as x, y, width and height, on `background`. */
export function drawn(width: number, height: number, background: string, boxes: number[][]) {
	const shapes = boxes.map(([x, y, w, h]) => `<rect x="${x}" y="${y}" width="${w}" height="${h}"/>`);
	const ground = `<rect width="100%" height="100%" fill="${background}"/>`;
	const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${ground}${shapes.join("")}</svg>`;
	return sharp(Buffer.from(svg));
}

/** Writes a file outside the cache, always named as a JPEG, and gives its address. */
export async function asFile(image: Sharp | Uint8Array) {
	const file = new File(Paths.document, "a.jpg");
	file.write(ArrayBuffer.isView(image) ? image : await image.toBuffer());
	return file.uri;
}

export const decode = (bytes: Uint8Array) => sharp(Buffer.from(bytes));

/** From 0 for black to 255 for white. */
export async function brightnessAt(jpeg: Uint8Array, left: number, top: number) {
	const pixel = await decode(jpeg).extract({ left, top, width: 1, height: 1 }).greyscale().raw().toBuffer();
	return pixel[0];
}

/** A HEIC's boxes around no real picture: sharp can neither write nor read HEVC. */
export function heicShell(width: number, height: number, extra = "") {
	const uint32 = (value: number) => Buffer.from(value.toString(16).padStart(8, "0"), "hex");
	const box = (type: string, ...parts: Buffer[]) => {
		const body = Buffer.concat(parts);
		return Buffer.concat([uint32(8 + body.length), Buffer.from(type), body]);
	};
	const properties = box(
		"ipco",
		box("ispe", uint32(0), uint32(width), uint32(height)),
		box("auxC", Buffer.from(extra)),
	);
	return Buffer.concat([
		box("ftyp", Buffer.from("heic\0\0\0\0mif1")),
		box("meta", uint32(0), box("iprp", properties)),
		box("mdat", Buffer.alloc(400)),
	]);
}
