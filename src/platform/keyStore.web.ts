const NAME = "search-key";

/** A browser has no secure store, so the preview keeps the key in the page's own storage. */
export const keyStore = {
	read: async () => localStorage.getItem(NAME),
	write: async (key: string) => localStorage.setItem(NAME, key),
	remove: async () => localStorage.removeItem(NAME),
};
