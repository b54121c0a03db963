import { useEffect } from "react";
import { useServices } from "@/hooks/useServices";
import type { ChatSession } from "@/src/chat/ChatSession";
import { plainText } from "@/src/markdown/plainText";
import { announce } from "@/src/platform/announce";
import { haptics } from "@/src/platform/haptics";
import { endingNote, NO_TEXT, PHASES } from "./replyWords";

/** Tells a screen reader of each step of a reply, and reads out its text once, when it has ended. */
export function useReplyAnnouncements({ id, transcript }: ChatSession): void {
	const { replies } = useServices();
	useEffect(
		() =>
			replies.live.subscribe((live, before) => {
				if (live?.chatId === id && live.messageId && (live.phase !== before?.phase || !before.messageId)) {
					announce(PHASES[live.phase]);
				}
				const ended =
					!live && transcript.state.getState().messages.find((message) => message.id === before?.messageId);
				if (!ended) return;
				haptics.press();
				announce([plainText(ended.text), endingNote(ended)].filter(Boolean).join("\n") || NO_TEXT);
			}),
		[replies, id, transcript],
	);
}
