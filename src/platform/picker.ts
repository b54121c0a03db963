import { Directory, File, Paths } from "expo-file-system";
import * as ImagePicker from "expo-image-picker";
import { Platform } from "react-native";

export type PhotoSource = "camera" | "gallery";

export type Picker = {
	/** A picked photo is the app's own copy of the original, and stays until it is discarded. */
	pick(
		source: PhotoSource,
	): Promise<{ outcome: "picked"; uri: string } | { outcome: "cancelled" } | { outcome: "denied" }>;
	/** The photo taken while Android had killed the app, once. Call it before `clearLeftovers`. */
	recover(): Promise<string | null>;
	/** Deletes the picker's copy. Any other file is left alone. */
	discard(uri: string): Promise<void>;
	/** For launch: deletes every cached original and working copy but `keep`. */
	clearLeftovers(keep: string | null): Promise<void>;
};

// The folders that the two libraries make in the cache, on both platforms.
const PICKER_FOLDER = "ImagePicker";
const MANIPULATOR_FOLDER = "ImageManipulator";

/** Only with exactly these do both platforms copy the file instead of decoding and recompressing it. */
const ORIGINAL: ImagePicker.ImagePickerOptions = {
	mediaTypes: ["images"],
	allowsEditing: false,
	quality: 1,
	preferredAssetRepresentationMode: ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Current,
};

async function isAllowed(source: PhotoSource) {
	if (source === "camera") return (await ImagePicker.requestCameraPermissionsAsync()).granted;
	// Android's picker needs no permission. Asking would always fail up to Android 12, since the
	// app's manifest leaves the storage permissions out.
	if (Platform.OS === "android") return true;
	return (await ImagePicker.requestMediaLibraryPermissionsAsync()).granted;
}

export const picker: Picker = {
	async pick(source) {
		if (!(await isAllowed(source))) return { outcome: "denied" };
		const launch = source === "camera" ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
		const uri = (await launch(ORIGINAL)).assets?.[0]?.uri;
		return uri ? { outcome: "picked", uri } : { outcome: "cancelled" };
	},
	async recover() {
		const result = await ImagePicker.getPendingResultAsync();
		return result && "assets" in result ? (result.assets?.[0]?.uri ?? null) : null;
	},
	async discard(uri) {
		// Matched by folder and name, since the path up to the cache changes when iOS updates the app.
		const [folder, name] = uri.split("/").slice(-2);
		if (folder !== PICKER_FOLDER || !name) return;
		const copy = new File(Paths.cache, PICKER_FOLDER, name);
		if (copy.exists) copy.delete();
	},
	async clearLeftovers(keep) {
		for (const name of [PICKER_FOLDER, MANIPULATOR_FOLDER]) {
			const folder = new Directory(Paths.cache, name);
			for (const entry of folder.exists ? folder.list() : []) {
				if (!keep?.endsWith(`/${name}/${entry.name}`)) entry.delete();
			}
		}
	},
};
