import { StyleSheet, View } from "react-native";
import { useChat, useReplying } from "@/hooks/useChat";
import { report } from "@/src/notices";
import type { StoredMessage } from "@/src/storage/records";
import { space } from "@/theme";
import { Button } from "../ui/Button";
import { CopyButton } from "../ui/CopyButton";
import { IconButton } from "../ui/IconButton";
import { Text } from "../ui/Text";
import { endingNote, photoNotes } from "./replyWords";
import type { BubbleProps } from "./useMessageMenu";

/** What is said under a finished reply, and what can be done with it. */
export function ReplyFooter({ message, last, menu }: BubbleProps) {
	const ending = endingNote(message);
	return (
		<View style={styles.footer}>
			{ending && (
				<Text variant="small" tone={message.status === "error" ? "danger" : "quiet"} style={styles.note}>
					{ending}
				</Text>
			)}
			{photoNotes(message, last).map((note) => (
				<Text key={note} variant="meta" tone="quiet" style={styles.note}>
					{note}
				</Text>
			))}
			<View style={styles.actions}>
				{message.text !== "" && <CopyButton text={message.text} />}
				<IconButton
					label="Reply options"
					icon="ellipsis-horizontal"
					iconSize={18}
					tone="quiet"
					onPress={menu.open}
				/>
				{last && <NextSteps reply={message} />}
			</View>
		</View>
	);
}

/** The ways to a better answer, for a chat's last reply. */
function NextSteps({ reply }: { reply: StoredMessage }) {
	const session = useChat();
	if (useReplying()) return null;
	const { text, status, details } = reply;
	const pill = { kind: "secondary", small: true } as const;
	const regenerate = () => void session.regenerate(reply).catch(report);
	if (status === "error")
		return <Button {...pill} label="Retry" icon="refresh-outline" onPress={regenerate} />;
	if (details.doubtedLines) {
		const readByModel = () => void session.askAbout(details.photoId, { task: "read-by-model" }).catch(report);
		return <Button {...pill} label="Ask the assistant to read it" onPress={readByModel} />;
	}
	const unfinished =
		(status === "stopped" || details.ending === "capped") && text !== "" && details.task !== "objects";
	return (
		<>
			<IconButton label="Regenerate" icon="refresh-outline" iconSize={18} tone="quiet" onPress={regenerate} />
			{unfinished && (
				<Button
					{...pill}
					label="Continue"
					icon="play-outline"
					onPress={() => void session.resume(reply).catch(report)}
				/>
			)}
		</>
	);
}

const styles = StyleSheet.create({
	footer: { alignSelf: "stretch" },
	note: { marginTop: space.xs, paddingHorizontal: space.md },
	actions: { marginTop: 2, flexDirection: "row", flexWrap: "wrap", alignItems: "center" },
});
