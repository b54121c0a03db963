import { StyleSheet, View } from "react-native";
import { useChat, useReplying } from "@/hooks/useChat";
import { report } from "@/src/notices";
import type { StoredMessage } from "@/src/storage/records";
import { objectsFromText } from "@/src/vision/objectList";
import { space } from "@/theme";
import { Button } from "../ui/Button";
import { Text } from "../ui/Text";
import { NO_TEXT } from "./replyWords";

/** The text reader's output, exactly as it is: a receipt's stars and dashes are not Markdown. */
export function ReadText({ text, doubted }: { text: string; doubted: number[] }) {
	if (!text) return <Text>{NO_TEXT}</Text>;
	const lines = text.split("\n");
	return (
		<Text>
			{lines.map((line, index) => {
				const end = index < lines.length - 1 ? "\n" : "";
				if (!doubted.includes(index)) return line + end;
				return (
					<Text key={index} tone="warning" style={styles.doubted}>
						{line + end}
					</Text>
				);
			})}
		</Text>
	);
}

/** The objects that the model named. A tap on one asks about it. */
export function ObjectList({ reply }: { reply: StoredMessage }) {
	const session = useChat();
	const busy = useReplying() !== null;
	const askAbout = (name: string) =>
		session.askAbout(reply.details.photoId, {
			text: `Tell me about the ${name.toLowerCase()} in this image.`,
		});
	return (
		<View style={styles.objects}>
			{objectsFromText(reply.text).map((name) => (
				<Button
					key={name}
					label={name}
					accessibilityHint="Asks about it"
					kind="inset"
					small
					disabled={busy}
					onPress={() => void askAbout(name).catch(report)}
				/>
			))}
		</View>
	);
}

const styles = StyleSheet.create({
	doubted: { textDecorationLine: "underline", textDecorationStyle: "dotted" },
	objects: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
});
