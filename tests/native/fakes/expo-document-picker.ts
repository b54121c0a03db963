import { randomUUID } from "node:crypto";
import { File, Paths } from "./expo-file-system";

/** What the user picks next. Null is Cancel. */
export const fakeDocuments = { next: null as Uint8Array | null };

export async function getDocumentAsync() {
	if (!fakeDocuments.next) return { canceled: true, assets: null };
	const copy = new File(Paths.cache, "DocumentPicker", `${randomUUID()}.zip`);
	copy.create({ intermediates: true });
	copy.write(fakeDocuments.next);
	return { canceled: false, assets: [{ uri: copy.uri }] };
}
