/** Controls for tests. Like the iOS keychain, it outlives the app's own files. */
export const fakeKeychain = {
	items: new Map<string, { value: string; keychainAccessible?: number }>(),
	broken: false,
	reset() {
		fakeKeychain.items.clear();
		fakeKeychain.broken = false;
	},
};

export const WHEN_UNLOCKED_THIS_DEVICE_ONLY = 6;

export async function getItemAsync(name: string) {
	if (fakeKeychain.broken) throw new Error("Could not decrypt the value");
	return fakeKeychain.items.get(name)?.value ?? null;
}

export const setItemAsync = async (name: string, value: string, options: object) =>
	void fakeKeychain.items.set(name, { value, ...options });

export const deleteItemAsync = async (name: string) => void fakeKeychain.items.delete(name);
