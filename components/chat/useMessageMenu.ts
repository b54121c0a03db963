import type { AccessibilityActionEvent } from "react-native";
import { useChat } from "@/hooks/useChat";
import { useServices } from "@/hooks/useServices";
import { saveToDiary } from "@/src/diary/entries";
import { plainText } from "@/src/markdown/plainText";
import { notify, report } from "@/src/notices";
import type { StoredMessage } from "@/src/storage/records";
import { copyText } from "../ui/copyText";
import { ask, type MenuItem, showMenu, showText } from "../ui/overlays";

export type MessageMenu = ReturnType<typeof useMessageMenu>;
export type BubbleProps = { message: StoredMessage; last: boolean; menu: MessageMenu };

/** What can be done with a message, offered three ways: on a long press, by a button and to a screen reader. */
export function useMessageMenu(
	message: StoredMessage,
	last: boolean,
	onEdit: (message: StoredMessage) => void,
) {
	const { storage, replies } = useServices();
	const session = useChat();
	const { role, source, details } = message;
	const isReply = role === "assistant";
	/** A reply's newest words are not in the message until it has ended. */
	const text = () => {
		const live = replies.live.getState();
		return live?.messageId === message.id ? live.text : message.text;
	};
	const readable = () => (isReply && !details.doubtedLines ? plainText(text()) : text());

	const toDiary = async () => {
		const photo =
			message.photo ?? (details.task && details.photoId ? await storage.photos.find(details.photoId) : null);
		await saveToDiary(storage.entries, {
			title: session.transcript.state.getState().title ?? "",
			text: readable(),
			photo,
		});
		notify("Saved to diary");
	};
	const regenerate = () => {
		const go = () => void session.regenerate(message).catch(report);
		if (last) go();
		else
			ask({
				title: "Regenerate this reply?",
				message: "The messages after it will be deleted.",
				action: "Regenerate",
				danger: true,
				onConfirm: go,
			});
	};
	const remove = () =>
		ask({
			title: "Delete this message?",
			action: "Delete",
			danger: true,
			onConfirm: () => void session.removeMessage(message).catch(report),
		});

	const offered: (MenuItem | false)[] = [
		{
			label: "Copy",
			icon: "copy-outline",
			onPress: () => void copyText(text()).then(() => notify("Copied"), report),
		},
		{ label: "Select text", icon: "text-outline", onPress: () => showText("Select text", readable()) },
		!isReply &&
			source !== "diary" && { label: "Edit", icon: "pencil-outline", onPress: () => onEdit(message) },
		isReply && { label: "Regenerate", icon: "refresh-outline", onPress: regenerate },
		{ label: "Save to diary", icon: "book-outline", onPress: () => void toDiary().catch(report) },
		Boolean(details.stats) && {
			label: "Speed and context",
			icon: "speedometer-outline",
			onPress: () => showText("Speed and context", describeStats(details)),
		},
		{ label: "Delete", icon: "trash-outline", danger: true, onPress: remove },
	];
	const items = offered.filter((item) => item !== false);
	const open = () => showMenu(isReply ? "Reply" : "Your message", items);
	return {
		open,
		bubbleProps: {
			onLongPress: open,
			accessibilityActions: items.map(({ label }) => ({ name: label, label })),
			onAccessibilityAction: ({ nativeEvent }: AccessibilityActionEvent) =>
				items.find(({ label }) => label === nativeEvent.actionName)?.onPress(),
		},
	};
}

function describeStats({ stats }: StoredMessage["details"]): string {
	if (!stats) return "";
	const count = (tokens: number) => tokens.toLocaleString("en");
	return [
		`First word after ${stats.wait.toFixed(1)} s`,
		`${count(stats.tokens)} tokens at ${stats.perSecond.toFixed(0)} a second`,
		`Context ${Math.round((100 * stats.used) / stats.room)}% full (${count(stats.used)} of ${count(stats.room)} tokens)`,
	].join("\n");
}
