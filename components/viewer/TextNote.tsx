import { ActivityIndicator, StyleSheet, View } from "react-native";
import type { PhotoText } from "@/hooks/usePhoto";
import { space, usePalette } from "@/theme";
import { Button } from "../ui/Button";
import { Text } from "../ui/Text";

const NOTES = {
	reading: "Reading the text…",
	"no-reader": "This copy of Hearth has no text reader. The assistant can try to read the photo in a chat.",
	failed: "The text could not be read. Hide it and show it again to retry.",
	foreign: "This text is in a script that the reader does not know. The assistant can try it in a chat.",
	empty: "No text was found in this photo.",
	read: "Tap a line to copy it.",
};

/** What became of reading the photo, in a sentence. */
export function TextNote({ text, onCopy }: { text: PhotoText; onCopy(text: string): void }) {
	const colors = usePalette();
	if (text.status === "hidden") return null;
	const reading = text.status === "read" ? text.reading : null;
	return (
		<View style={styles.row}>
			{text.status === "reading" && <ActivityIndicator aria-label="Reading the text" color={colors.text} />}
			<View style={styles.words}>
				<Text variant="small">{NOTES[text.status]}</Text>
				{reading?.lines.some(({ doubted }) => doubted) && (
					<Text variant="small" tone="warning">
						Underlined lines may be misread.
					</Text>
				)}
			</View>
			{reading && (
				<Button
					label="Copy all"
					icon="copy-outline"
					kind="secondary"
					small
					onPress={() => onCopy(reading.text)}
				/>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	row: {
		minHeight: 52,
		paddingTop: space.sm,
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		gap: space.sm,
	},
	words: { flexGrow: 1, flexBasis: 150, paddingLeft: space.xs },
});
