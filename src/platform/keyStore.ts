import {
	deleteItemAsync,
	getItemAsync,
	setItemAsync,
	WHEN_UNLOCKED_THIS_DEVICE_ONLY,
} from "expo-secure-store";

const NAME = "search-key";
/** Never in a backup, and never on another device. */
const OPTIONS = { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export const keyStore = {
	read: () => getItemAsync(NAME, OPTIONS),
	write: (key: string) => setItemAsync(NAME, key, OPTIONS),
	remove: () => deleteItemAsync(NAME, OPTIONS),
};
