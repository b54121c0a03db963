import { randomUUID } from "node:crypto";
import type { ImagePickerOptions } from "expo-image-picker";
import { File, Paths } from "./expo-file-system";

type Photo = { bytes: Uint8Array; extension?: string };

const untouched = () => ({
	cameraAllowed: true,
	libraryAllowed: true,
	/** What the user picks next. Null is Cancel. */
	next: null as Photo | null,
	/** What Android kept while the app was dead. */
	pending: null as Photo | null,
	lastOptions: null as ImagePickerOptions | null,
});

/** Controls for tests. */
export const fakePicker = {
	...untouched(),
	reset() {
		Object.assign(fakePicker, untouched());
	},
};

export const UIImagePickerPreferredAssetRepresentationMode = { Current: "current" };

function handOver(photo: Photo | null) {
	if (!photo) return { canceled: true, assets: null };
	const copy = new File(Paths.cache, "ImagePicker", `${randomUUID()}.${photo.extension ?? "jpg"}`);
	copy.create({ intermediates: true });
	copy.write(photo.bytes);
	return { canceled: false, assets: [{ uri: copy.uri }] };
}

export const requestCameraPermissionsAsync = async () => ({ granted: fakePicker.cameraAllowed });
export const requestMediaLibraryPermissionsAsync = async () => ({ granted: fakePicker.libraryAllowed });

/** The system's picker opens whatever the permission is. */
export async function launchImageLibraryAsync(options: ImagePickerOptions) {
	fakePicker.lastOptions = options;
	return handOver(fakePicker.next);
}

export async function launchCameraAsync(options: ImagePickerOptions) {
	if (!fakePicker.cameraAllowed) throw new Error("Missing camera or camera roll permission");
	return launchImageLibraryAsync(options);
}

export async function getPendingResultAsync() {
	const { pending } = fakePicker;
	fakePicker.pending = null;
	return pending && handOver(pending);
}
