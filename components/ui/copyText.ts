import { setStringAsync } from "expo-clipboard";
import { announce } from "@/src/platform/announce";
import { haptics } from "@/src/platform/haptics";

export async function copyText(text: string): Promise<void> {
	await setStringAsync(text);
	haptics.success();
	announce("Copied");
}
