import { fromByteArray } from "base64-js";
import { createStore, del, get, keys, set } from "idb-keyval";
import type { PhotoFiles } from "./photoFiles";

const store = createStore("hearth-photos", "photos");

/** One object URL a photo. Held as promises, so that callers who ask at once share it. */
const urls = new Map<string, Promise<string>>();

async function read(name: string) {
	const jpeg = await get<Uint8Array<ArrayBuffer>>(name, store);
	if (!jpeg) throw new Error(`The photo ${name} is missing.`);
	return jpeg;
}

async function revoke(name: string) {
	const pending = urls.get(name);
	urls.delete(name);
	const url = await pending?.catch(() => null);
	if (url) URL.revokeObjectURL(url);
}

export const photoFiles: PhotoFiles = {
	async save(name, jpeg) {
		// Storing a view would store the whole buffer behind it.
		await set(name, jpeg.slice(), store);
		await revoke(name);
	},
	read,
	dataUri: async (name) => `data:image/jpeg;base64,${fromByteArray(await read(name))}`,
	uri(name) {
		const known = urls.get(name);
		if (known) return known;
		const url = read(name).then((jpeg) => URL.createObjectURL(new Blob([jpeg], { type: "image/jpeg" })));
		urls.set(name, url);
		url.catch(() => urls.get(name) === url && urls.delete(name));
		return url;
	},
	async remove(name) {
		await del(name, store);
		await revoke(name);
	},
	list: () => keys<string>(store),
};
