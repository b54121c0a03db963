import { readFile } from "node:fs/promises";
import { fileURLToPath } from "node:url";
import { Platform } from "react-native";
import sharp, { type Sharp } from "sharp";

type Color = { r: number; g: number; b: number; a?: number };

class Image {
	private constructor(
		private data: Buffer | null,
		readonly width: number,
		readonly height: number,
	) {}

	static async from(image: Sharp) {
		const { data, info } = await image
			.toColourspace("srgb")
			.ensureAlpha()
			.raw()
			.toBuffer({ resolveWithObject: true });
		return new Image(data, info.width, info.height);
	}
	private edit() {
		if (!this.data) throw new Error("Cannot use a recycled bitmap");
		return sharp(this.data, { raw: { width: this.width, height: this.height, channels: 4 } });
	}
	dispose() {
		this.data = null;
	}
	/** Android takes the last two as right and bottom, and iOS as a size: they agree only at the origin. */
	async renderIntoAsync(image: Image, x: number, y: number, width: number, height: number) {
		if (x !== 0 || y !== 0) throw new Error("The platforms draw this differently");
		const input = await image.edit().resize(width, height, { fit: "fill" }).raw().toBuffer();
		return Image.from(
			this.edit().composite([{ input, raw: { width, height, channels: 4 }, left: 0, top: 0 }]),
		);
	}
	/** `quality` runs from 0 to 100. Transparency goes black, as on Android. */
	async toEncodedImageDataAsync(imageFormat: "jpg", quality = 100) {
		const jpeg = await this.edit().flatten({ background: "black" }).jpeg({ quality }).toBuffer();
		return { buffer: new Uint8Array(jpeg).buffer, width: this.width, height: this.height, imageFormat };
	}
	async toRawPixelDataAsync() {
		const data = await this.edit().raw().toBuffer();
		const pixelFormat = Platform.OS === "ios" ? "BGRA" : "RGBA";
		if (pixelFormat === "BGRA") {
			for (let at = 0; at < data.length; at += 4) {
				const red = data[at] ?? 0;
				data[at] = data[at + 2] ?? 0;
				data[at + 2] = red;
			}
		}
		return { buffer: new Uint8Array(data).buffer, width: this.width, height: this.height, pixelFormat };
	}
}

export const Images = {
	/** Ignores EXIF orientation, as the library does. */
	loadFromFileAsync: async (path: string) =>
		Image.from(sharp(await readFile(path.startsWith("file://") ? fileURLToPath(path) : path))),
	/** The colour's parts run from 0 to 1. */
	createBlankImageAsync(width: number, height: number, _enableAlpha: boolean, { r, g, b, a = 1 }: Color) {
		const background = { r: r * 255, g: g * 255, b: b * 255, alpha: a };
		return Image.from(sharp({ create: { width, height, channels: 4, background } }));
	},
};
