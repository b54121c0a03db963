import { reachesJpegEnd } from "./jpeg";

/** What a file's structure tells without decoding. Data after the image is always allowed. */
type Container = {
	format: "JPEG" | "PNG" | "HEIC" | "WebP" | "GIF";
	matches(bytes: Uint8Array): boolean;
	isWhole(bytes: Uint8Array): boolean;
	isOpaque?(bytes: Uint8Array): boolean;
};

const HEIC_BRANDS = ["heic", "heix", "hevc", "hevx", "mif1", "msf1"];

const text = (bytes: Uint8Array, at: number, length: number) =>
	String.fromCharCode(...bytes.subarray(at, at + length));

/** Infinite past the end of the file, so that a length which is cut off never fits. */
const uint32 = (bytes: Uint8Array, at: number, littleEndian = false) =>
	at + 4 > bytes.length
		? Number.POSITIVE_INFINITY
		: new DataView(bytes.buffer, bytes.byteOffset).getUint32(at, littleEndian);

function reachesPngEnd(bytes: Uint8Array) {
	for (let at = 8; at < bytes.length; at += 12 + uint32(bytes, at)) {
		if (text(bytes, at + 4, 4) === "IEND") return true;
	}
	return false;
}

/** A top-level box of a HEIC file, if all of it is there. */
function findBox(bytes: Uint8Array, type: string) {
	for (let at = 0; at < bytes.length; ) {
		let size = uint32(bytes, at);
		if (size === 0) size = bytes.length - at;
		else if (size === 1) size = uint32(bytes, at + 8) * 2 ** 32 + uint32(bytes, at + 12);
		if (size < 8 || at + size > bytes.length) break;
		if (text(bytes, at + 4, 4) === type) return bytes.subarray(at, at + size);
		at += size;
	}
	return null;
}

/** An alpha plane is declared by one of two names. */
function declaresAlpha(meta: Uint8Array | null) {
	return meta !== null && /auxid:1|auxiliary:alpha/.test(new TextDecoder().decode(meta));
}

/** Only the first frame is drawn, so only that must be there. */
function hasFirstGifFrame(bytes: Uint8Array) {
	const palette = (flags = 0) => (flags & 0x80 ? 3 * 2 ** ((flags & 7) + 1) : 0);
	for (let at = 13 + palette(bytes[10]); at < bytes.length; at++) {
		const isFrame = bytes[at] === 0x2c;
		at += isFrame ? 11 + palette(bytes[at + 9]) : 2;
		while (bytes[at]) at += 1 + (bytes[at] ?? 0);
		if (isFrame) return at < bytes.length;
	}
	return false;
}

const CONTAINERS: Container[] = [
	{
		format: "JPEG",
		matches: (bytes) => text(bytes, 0, 3) === "\xff\xd8\xff",
		// Samsung's panoramas have no end marker, only the maker's trailer, which a cut would remove.
		isWhole: (bytes) => text(bytes, bytes.length - 4, 4) === "SEFT" || reachesJpegEnd(bytes),
		isOpaque: () => true,
	},
	{ format: "PNG", matches: (bytes) => text(bytes, 0, 4) === "\x89PNG", isWhole: reachesPngEnd },
	{
		format: "HEIC",
		matches: (bytes) => text(bytes, 4, 4) === "ftyp" && HEIC_BRANDS.includes(text(bytes, 8, 4)),
		isWhole: (bytes) => findBox(bytes, "meta") !== null && findBox(bytes, "mdat") !== null,
		isOpaque: (bytes) => !declaresAlpha(findBox(bytes, "meta")),
	},
	{
		format: "WebP",
		matches: (bytes) => text(bytes, 0, 4) === "RIFF" && text(bytes, 8, 4) === "WEBP",
		isWhole: (bytes) => 8 + uint32(bytes, 4, true) <= bytes.length,
	},
	{ format: "GIF", matches: (bytes) => text(bytes, 0, 4) === "GIF8", isWhole: hasFirstGifFrame },
];

/** Recognises a common format by its first bytes, even where the rest of the header is cut off. */
export const containerOf = (bytes: Uint8Array) => CONTAINERS.find(({ matches }) => matches(bytes));
