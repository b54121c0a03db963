import { toByteArray } from "base64-js";
import type { DrawingJob, ImageCodec, Size } from "./imageCodec";

// biome-ignore lint/plugin: it reads the page's own blob addresses
const readBlob = async (uri: string) => (await fetch(uri)).blob();

function whiteCanvas({ width, height }: Size) {
	const canvas = Object.assign(document.createElement("canvas"), { width, height });
	// Drawn on the CPU, where the same input always gives the same pixels.
	const context = canvas.getContext("2d", { willReadFrequently: true });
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
		// Chromium runs toBlob in idle time, and can wait a full second for it.
		const url = drawn.canvas.toDataURL("image/jpeg", quality);
		return { ...size, jpeg: toByteArray(url.slice(url.indexOf(",") + 1)) };
	},
	async toPixels(job) {
		const { drawn, size } = await draw(job);
		const { data } = drawn.getImageData(0, 0, size.width, size.height);
		return { ...size, data: new Uint8Array(data.buffer), order: "RGBA" };
	},
};
