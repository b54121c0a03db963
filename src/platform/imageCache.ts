import { Image } from "expo-image";

/** Drops the decoded photos that are kept in memory. None is cached on disk. */
export async function clearImageCache(): Promise<void> {
	await Image.clearMemoryCache();
}
