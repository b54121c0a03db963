import { Pressable, View } from "react-native";
import { useStore } from "zustand";
import { useServices } from "@/hooks/useServices";
import type { LiveReply } from "@/src/chat/reply/Replies";
import { plainText } from "@/src/markdown/plainText";
import type { StoredMessage } from "@/src/storage/records";
import { radius, space, themed } from "@/theme";
import { ReplyMarkdown } from "../markdown/Reply";
import { PulsingDots } from "../ui/PulsingDots";
import { Text } from "../ui/Text";
import { ObjectList, ReadText } from "./PhotoReplies";
import { ReplyFooter } from "./ReplyFooter";
import { NO_TEXT, PHASES } from "./replyWords";
import { Sources } from "./Sources";
import type { BubbleProps } from "./useMessageMenu";

/** The only part of the screen that a token redraws. */
export function ReplyBubble({ message, last, menu }: BubbleProps) {
	const styles = useStyles();
	const live = useStore(useServices().replies.live, (reply) =>
		reply?.messageId === message.id ? reply : null,
	);
	const { text, details, status } = message;
	const spoken = live ? PHASES[live.phase] : details.doubtedLines ? text || NO_TEXT : plainText(text);
	const hasControls = !live && (details.task === "objects" || /```|https?:/.test(text));
	const hasBubble = live !== null || spoken !== "";
	return (
		<View style={styles.side}>
			{hasBubble && (
				<Pressable
					{...menu.bubbleProps}
					// Grouped, its links and Copy buttons would be out of a screen reader's reach.
					accessible={!hasControls}
					role="article"
					aria-label={`Assistant: ${spoken}`}
					aria-busy={live !== null}
					testID={`reply-${live ? "streaming" : status}`}
					style={styles.bubble}
				>
					<Content message={message} live={live} />
				</Pressable>
			)}
			<Sources reply={message} />
			{!live && <ReplyFooter message={message} last={last} menu={menu} />}
		</View>
	);
}

function Content({ message, live }: { message: StoredMessage; live: LiveReply | null }) {
	const styles = useStyles();
	if (live && !live.text) {
		return (
			<View style={styles.waiting}>
				<PulsingDots />
				<Text variant="small" tone="quiet" style={styles.phase}>
					{PHASES[live.phase]}
				</Text>
			</View>
		);
	}
	if (!live && message.details.doubtedLines)
		return <ReadText text={message.text} doubted={message.details.doubtedLines} />;
	if (!live && message.details.task === "objects" && message.text.startsWith("- "))
		return <ObjectList reply={message} />;
	return (
		<View testID="reply-words">
			<ReplyMarkdown text={live?.text ?? message.text} streaming={live !== null} />
		</View>
	);
}

const useStyles = themed((colors) => ({
	side: { alignItems: "flex-start" },
	bubble: {
		maxWidth: "94%",
		paddingHorizontal: space.lg,
		paddingVertical: space.md,
		borderRadius: radius.bubble,
		backgroundColor: colors.card,
	},
	waiting: { minHeight: 24, flexDirection: "row", alignItems: "center", gap: 10 },
	phase: { flexShrink: 1 },
}));
