import { StyleSheet, View } from "react-native";
import { useChat, useReplying } from "@/hooks/useChat";
import { report } from "@/src/notices";
import { space } from "@/theme";
import { Button } from "../ui/Button";
import { CopyButton } from "../ui/CopyButton";
import { IconButton } from "../ui/IconButton";
import { Text } from "../ui/Text";
import { endingNote, photoNotes } from "./replyWords";
import type { BubbleProps } from "./useMessageMenu";

/** What is said under a finished reply, and what can be done next. */
export function ReplyFooter({ message, last, menu }: BubbleProps) {
	const session = useChat();
	const idle = useReplying() === null;
	const { text, status, details } = message;
	const ending = endingNote(message);
	const byReader = details.doubtedLines !== undefined;
	const failed = status === "error";
	const unfinished =
		(status === "stopped" || details.ending === "capped") && text !== "" && details.task !== "objects";
	const regenerate = () => void session.regenerate(message).catch(report);
	const readByModel = () => void session.askAbout(details.photoId, { task: "read-by-model" }).catch(report);
	return (
		<View style={styles.footer}>
			<View style={styles.notes}>
				{ending && (
					<Text variant="small" tone={failed ? "danger" : "quiet"} style={styles.note}>
						{ending}
					</Text>
				)}
				{photoNotes(message).map((note) => (
					<Text key={note} variant="meta" tone="quiet" style={styles.note}>
						{note}
					</Text>
				))}
			</View>
			<View style={styles.actions}>
				{text !== "" && <CopyButton text={text} />}
				{last && idle && !failed && !byReader && (
					<IconButton
						label="Regenerate"
						icon="refresh-outline"
						iconSize={18}
						tone="quiet"
						onPress={regenerate}
					/>
				)}
				<IconButton
					label="Reply options"
					icon="ellipsis-horizontal"
					iconSize={18}
					tone="quiet"
					onPress={menu.open}
				/>
				{last && idle && failed && (
					<Button label="Retry" icon="refresh-outline" kind="secondary" small onPress={regenerate} />
				)}
				{last && idle && unfinished && (
					<Button
						label="Continue"
						icon="play-outline"
						kind="secondary"
						small
						onPress={() => void session.resume(message).catch(report)}
					/>
				)}
				{last && idle && byReader && (
					<Button label="Ask the assistant to read it" kind="secondary" small onPress={readByModel} />
				)}
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	footer: { alignSelf: "stretch" },
	notes: { paddingHorizontal: space.md },
	note: { marginTop: space.xs },
	actions: { flexDirection: "row", flexWrap: "wrap", alignItems: "center" },
});
