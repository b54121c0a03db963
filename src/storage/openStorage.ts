import { photoFiles } from "@/src/platform/photoFiles";
import { ChatStore } from "./ChatStore";
import { Database } from "./Database";
import { DraftStore } from "./DraftStore";
import { EntryStore } from "./EntryStore";
import { flags } from "./flags";
import { MessageStore } from "./MessageStore";
import { PhotoStore } from "./PhotoStore";
import { SettingsStore } from "./SettingsStore";

export type Storage = Awaited<ReturnType<typeof openStorage>>;

const usedBefore = async () => (await flags.get("launched")) !== null || (await photoFiles.list()).length > 0;

/**
 * Opens what the user has stored, and tidies whatever a killed process left half done. `clearCopies` deletes
 * the copies of the data that lie outside storage. It runs now, and after every delete.
 */
export async function openStorage(clearCopies: () => Promise<void>) {
	const database = await Database.open(usedBefore);
	const photos = new PhotoStore(database, clearCopies);
	const chats = new ChatStore(database, photos);
	const messages = new MessageStore(database, photos, chats);
	try {
		await Promise.all([messages.stopUnfinished(), photos.removeStrayFiles(), database.scrub()]);
	} catch (failure) {
		await database.close();
		throw failure;
	}
	// A cache that cannot be cleared is no reason to keep the user from their data.
	await clearCopies().catch(() => {});
	return {
		database,
		photos,
		chats,
		messages,
		drafts: new DraftStore(database, photos),
		entries: new EntryStore(database, photos),
		settings: new SettingsStore(database),
	};
}
