/** In a browser the file lies inside SQLite's own storage, where only SQLite can judge it. */
export const isCutShort = (_name: string): boolean => false;

const RETRY_MS = 50;
const TRIES = 100;

/** Opening a file for writing takes its lock, and aborting changes nothing. */
async function takeEachLock(): Promise<void> {
	const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle("expo-sqlite", {
		create: true,
	});
	for await (const file of (
		folder as unknown as { values(): AsyncIterable<FileSystemFileHandle> }
	).values()) {
		await (await file.createWritable()).abort();
	}
}

/**
 * After a reload, the last page's worker may hold the database's files a moment longer, and expo-sqlite
 * tries them only once. If they stay held it is by another tab, which opening then reports.
 */
export async function untilDatabaseIsFree(): Promise<void> {
	for (let tried = 0; tried < TRIES; tried++) {
		const held = await takeEachLock().catch((failure) => failure?.name === "NoModificationAllowedError");
		if (!held) return;
		await new Promise((resolve) => setTimeout(resolve, RETRY_MS));
	}
}
