import { File } from "./expo-file-system";

/** What the share sheet was last given. */
export const fakeSharing = { last: null as { name: string; bytes: Uint8Array } | null };

export async function shareAsync(uri: string) {
	const file = new File(uri);
	fakeSharing.last = { name: file.name, bytes: file.bytesSync() };
}
