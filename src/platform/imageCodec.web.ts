import type { DrawingJob, ImageCodec, Size } from "./imageCodec";

const readBlob = async (uri: string) => (await fetch(uri)).blob();

function whiteCanvas({ width, height }: Size) {
	// Drawn on the CPU, where the same input always gives the same pixels.
	const context = new OffscreenCanvas(width, height).getContext("2d", { willReadFrequently: true });
	if (!context) throw new Error("The browser gave no canvas.");
	context.fillStyle = "white";
	context.fillRect(0, 0, width, height);
	context.imageSmoothingQuality = "high";
	return context;
}

async function draw({ uri, plan }: DrawingJob) {
	const upright = await createImageBitmap(await readBlob(uri), { imageOrientation: "from-image" });
	try {
		const { crop, steps, size } = plan({ width: upright.width, height: upright.height });
		const [first = size, ...rest] = [...steps, size];
		let drawn = whiteCanvas(first);
		drawn.drawImage(upright, crop.x, crop.y, crop.width, crop.height, 0, 0, first.width, first.height);
		for (const step of rest) {
			const next = whiteCanvas(step);
			next.drawImage(drawn.canvas, 0, 0, step.width, step.height);
			drawn = next;
		}
		return { drawn, size };
	} finally {
		upright.close();
	}
}

export const imageCodec: ImageCodec = {
	async open(uri) {
		const blob = await readBlob(uri);
		return { size: blob.size, bytes: async () => new Uint8Array(await blob.arrayBuffer()) };
	},
	async toJpeg(job, quality) {
		const { drawn, size } = await draw(job);
		const blob = await drawn.canvas.convertToBlob({ type: "image/jpeg", quality });
		return { ...size, jpeg: new Uint8Array(await blob.arrayBuffer()) };
	},
	async toPixels(job) {
		const { drawn, size } = await draw(job);
		const { data } = drawn.getImageData(0, 0, size.width, size.height);
		return { ...size, data: new Uint8Array(data.buffer), order: "RGBA" };
	},
};
