import { ChatStore } from "./ChatStore";
import { Database } from "./Database";
import { DraftStore } from "./DraftStore";
import { EntryStore } from "./EntryStore";
import { MessageStore } from "./MessageStore";
import { PhotoStore } from "./PhotoStore";
import { SettingsStore } from "./SettingsStore";

export type Storage = Awaited<ReturnType<typeof openStorage>>;

/** Opens what the user has stored, and tidies whatever a killed process left half done. */
export async function openStorage() {
	const database = await Database.open();
	const photos = new PhotoStore(database);
	const chats = new ChatStore(database, photos);
	const messages = new MessageStore(database, photos, chats);
	await Promise.all([messages.stopUnfinished(), photos.removeStrayFiles(), database.scrub()]);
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
