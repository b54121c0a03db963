import { randomUUID } from "node:crypto";
import sharp, { type Sharp } from "sharp";
import { File, Paths } from "./expo-file-system";

type Bitmap = { data: Buffer; width: number; height: number };

export const SaveFormat = { JPEG: "jpeg", PNG: "png" };

/** Controls for tests. */
export const fakeManipulator = {
	/** Contexts and images that were made and not yet released. */
	unreleased: 0,
	decodes: 0,
};

const edit = ({ data, width, height }: Bitmap) => sharp(data, { raw: { width, height, channels: 4 } });

async function toBitmap(image: Sharp): Promise<Bitmap> {
	const { data, info } = await image
		.toColourspace("srgb")
		.ensureAlpha()
		.raw()
		.toBuffer({ resolveWithObject: true });
	return { data, width: info.width, height: info.height };
}

class SharedObject {
	private released = false;
	constructor() {
		fakeManipulator.unreleased++;
	}
	release() {
		this.assertAlive();
		this.released = true;
		fakeManipulator.unreleased--;
	}
	protected assertAlive() {
		if (this.released) throw new Error("Cannot use shared object that was already released");
	}
}

class ImageRef extends SharedObject {
	readonly width: number;
	readonly height: number;
	constructor(private readonly bitmap: Bitmap) {
		super();
		this.width = bitmap.width;
		this.height = bitmap.height;
	}
	/** The worse of each platform: transparency goes black as on Android, and EXIF is added as on iOS. */
	async saveAsync({ format = "jpeg", compress = 1 }) {
		this.assertAlive();
		const image = edit(this.bitmap);
		if (format === "png") image.png();
		else {
			image.flatten({ background: "black" }).withExif({ IFD0: { Software: "encoder" } });
			image.jpeg({ quality: Math.trunc(compress * 100) });
		}
		const file = new File(
			Paths.cache,
			"ImageManipulator",
			`${randomUUID()}.${format === "png" ? "png" : "jpg"}`,
		);
		file.create({ intermediates: true });
		await image.toFile(file.path);
		return { uri: file.uri, width: this.width, height: this.height };
	}
}

class Context extends SharedObject {
	constructor(private task: Promise<Bitmap>) {
		super();
	}
	private add(transform: (image: Sharp) => Sharp) {
		this.assertAlive();
		this.task = this.task.then((bitmap) => toBitmap(transform(edit(bitmap))));
		return this;
	}
	crop({ originX, originY, width, height }: Record<"originX" | "originY" | "width" | "height", number>) {
		return this.add((image) => image.extract({ left: originX, top: originY, width, height }));
	}
	/** Like Android's, it samples instead of averaging when it shrinks by more than half. */
	resize({ width, height }: { width: number; height: number }) {
		this.assertAlive();
		this.task = this.task.then((bitmap) => {
			const kernel = bitmap.width > width * 2 || bitmap.height > height * 2 ? "nearest" : "linear";
			return toBitmap(edit(bitmap).resize(width, height, { fit: "fill", kernel }));
		});
		return this;
	}
	async renderAsync() {
		this.assertAlive();
		return new ImageRef(await this.task);
	}
}

export const ImageManipulator = {
	/** Applies EXIF orientation and accepts half a JPEG, as phones do. Unlike them, it cannot decode HEVC. */
	manipulate(uri: string) {
		fakeManipulator.decodes++;
		const decode = (bytes: Uint8Array) =>
			toBitmap(sharp(Buffer.from(bytes), { failOn: "none" }).autoOrient());
		return new Context(new File(uri).bytes().then(decode));
	},
};
