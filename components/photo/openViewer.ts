import { router } from "expo-router";
import type { Attachment } from "@/src/storage/records";

/** Shows a photo full screen. With `chatId`, an area of it can be asked about in that chat. */
export function openViewer(photo: Attachment, chatId?: string): void {
	router.navigate({
		pathname: "/photo/[id]",
		params: chatId ? { id: photo.id, chat: chatId } : { id: photo.id },
	});
}
