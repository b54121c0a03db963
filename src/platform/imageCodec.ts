import { File } from "expo-file-system";
import { ImageManipulator, SaveFormat, type SaveOptions } from "expo-image-manipulator";
import { type Image, Images } from "react-native-nitro-image";

export type Size = { width: number; height: number };

/** Cut `crop` from the upright image, then scale it to each of `steps`, and last to `size`. In whole pixels. */
export type Drawing = { crop: Size & { x: number; y: number }; steps: Size[]; size: Size };

export type DrawingJob = {
	uri: string;
	/** True where the file cannot hold transparency. */
	opaque: boolean;
	/** Given the upright size, which only the decoder knows for certain. */
	plan(upright: Size): Drawing;
};

/** `order` names a pixel's bytes, such as "BGRA". */
export type RawPixels = Size & { data: Uint8Array; order: string };

/** Decodes upright, draws on white and encodes. It decides nothing, and leaves no file behind. */
export type ImageCodec = {
	/** Tells the file's size in bytes without reading it. */
	open(uri: string): Promise<{ size: number; bytes(): Promise<Uint8Array> }>;
	/** `quality` runs from 0 to 1. */
	toJpeg(job: DrawingJob, quality: number): Promise<Size & { jpeg: Uint8Array }>;
	toPixels(job: DrawingJob): Promise<RawPixels>;
};

const WHITE = { r: 1, g: 1, b: 1, a: 1 };

/** Lends `use` the drawing as an upright file. Bitmaps are released at once: one can hold 200 MB. */
async function withDrawnFile<T>(
	job: DrawingJob,
	save: SaveOptions,
	use: (file: File, size: Size) => Promise<T>,
) {
	const context = ImageManipulator.manipulate(job.uri);
	const held: { release(): void }[] = [context];
	let file: File | undefined;
	try {
		const upright = await context.renderAsync();
		held.push(upright);
		const { crop, steps, size } = job.plan({ width: upright.width, height: upright.height });
		// On Android even a crop of everything copies the bitmap.
		if (crop.width < upright.width || crop.height < upright.height) {
			context.crop({ originX: crop.x, originY: crop.y, width: crop.width, height: crop.height });
		}
		for (const step of [...steps, size]) context.resize(step);
		const drawn = await context.renderAsync();
		held.push(drawn);
		file = new File((await drawn.saveAsync(save)).uri);
		for (const bitmap of held.splice(0)) bitmap.release();
		return await use(file, size);
	} finally {
		for (const bitmap of held) bitmap.release();
		if (file?.exists) file.delete();
	}
}

/** The manipulator has no background colour on a phone, and Android turns transparency black in a JPEG. */
function withImageOnWhite<T>(job: DrawingJob, use: (image: Image, size: Size) => Promise<T>) {
	// A PNG of several megapixels takes seconds to write, so it is kept for transparency.
	const save = { format: job.opaque ? SaveFormat.JPEG : SaveFormat.PNG, compress: 1 };
	return withDrawnFile(job, save, async (file, size) => {
		const held: Image[] = [];
		const hold = (image: Image) => {
			held.push(image);
			return image;
		};
		try {
			const photo = hold(await Images.loadFromFileAsync(file.uri));
			// Without alpha, Android makes a 16-bit bitmap.
			const white = hold(await Images.createBlankImageAsync(size.width, size.height, true, WHITE));
			return await use(hold(await white.renderIntoAsync(photo, 0, 0, size.width, size.height)), size);
		} finally {
			for (const image of held) image.dispose();
		}
	});
}

export const imageCodec: ImageCodec = {
	async open(uri) {
		const file = new File(uri);
		return { size: file.size, bytes: () => file.bytes() };
	},
	toJpeg(job, quality) {
		if (job.opaque) {
			const save = { format: SaveFormat.JPEG, compress: quality };
			return withDrawnFile(job, save, async (file, size) => ({ ...size, jpeg: await file.bytes() }));
		}
		return withImageOnWhite(job, async (image, size) => {
			const { buffer } = await image.toEncodedImageDataAsync("jpg", Math.round(quality * 100));
			return { ...size, jpeg: new Uint8Array(buffer) };
		});
	},
	toPixels: (job) =>
		withImageOnWhite(job, async (image) => {
			const { buffer, width, height, pixelFormat } = await image.toRawPixelDataAsync(false);
			return { data: new Uint8Array(buffer), width, height, order: pixelFormat };
		}),
};
