import { openURL } from "expo-linking";
import { webAddress } from "@/src/markdown/webAddress";
import { ask, showText } from "./overlays";

/** Opens an http(s) link once the user has seen its true host and agreed. Any other link does nothing. */
export function openLink(url: string): void {
	const address = webAddress(url);
	if (!address) return;
	ask({
		title: "Open this link?",
		message: `Your browser will go to ${address.host}`,
		action: "Open",
		onConfirm: () => {
			openURL(address.url).catch(() => showText("No browser could open this link", address.url));
		},
	});
}
