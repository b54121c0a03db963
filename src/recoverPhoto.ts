import type { Chats } from "./chat/Chats";
import { report } from "./notices";
import type { picker as Picker } from "./platform/picker";
import { flags } from "./storage/flags";

export type Interrupted = { screen: "chat"; id: string };

/** At launch: clears the picker's leftovers, but for a photo that was taken while the app lay killed. */
export async function recoverPhoto(picker: typeof Picker, chats: Chats): Promise<Interrupted | null> {
	try {
		const id = (await flags.get("picking"))?.split(" ")[1];
		const uri = id ? await picker.recover() : null;
		await Promise.all([picker.clearLeftovers(uri), flags.clear("picking")]);
		if (!id || !uri) return null;
		chats.withDraft(id, (draft) => draft.attachFile(uri)).catch(report);
		return { screen: "chat", id };
	} catch (failure) {
		report(failure);
		return null;
	}
}
