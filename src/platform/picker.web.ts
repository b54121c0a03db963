import type { PhotoSource, Picker } from "./picker";

/** The object URLs made here. Stored photos have object URLs too, which must survive a discard. */
const picked = new Set<string>();

/**
 * expo-image-picker's web side judges a file by its name and decodes it before returning,
 * so a plain file input takes its place.
 */
function chooseFile(source: PhotoSource) {
	const input = document.createElement("input");
	input.type = "file";
	input.accept = "image/*,.heic,.heif";
	input.hidden = true;
	if (source === "camera") input.setAttribute("capture", "environment");
	document.body.append(input);
	return new Promise<File | undefined>((resolve) => {
		input.addEventListener("change", () => resolve(input.files?.[0]));
		input.addEventListener("cancel", () => resolve(undefined));
		input.click();
	}).finally(() => input.remove());
}

function discard(uri: string) {
	if (picked.delete(uri)) URL.revokeObjectURL(uri);
}

export const picker: Picker = {
	async pick(source) {
		const file = await chooseFile(source);
		if (!file) return { outcome: "cancelled" };
		const uri = URL.createObjectURL(file);
		picked.add(uri);
		return { outcome: "picked", uri };
	},
	recover: async () => null,
	discard: async (uri) => discard(uri),
	async clearLeftovers(keep) {
		for (const uri of picked) if (uri !== keep) discard(uri);
	},
};
