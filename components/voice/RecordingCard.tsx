import { View } from "react-native";
import type { DictationState } from "@/src/voice/Dictation";
import { MAX_SECONDS } from "@/src/voice/Voice";
import { radius, space, themed } from "@/theme";
import { Button } from "../ui/Button";
import { PulsingDots } from "../ui/PulsingDots";
import { Text } from "../ui/Text";

type Props = {
	/** Null once the recording is being transcribed. */
	recording: Extract<DictationState, { phase: "recording" }> | null;
	onCancel(): void;
};

const clock = (seconds: number) => `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`;

/** It announces nothing, since the microphone would record the screen reader. */
export function RecordingCard({ recording, onCancel }: Props) {
	const styles = useStyles();
	return (
		<View style={styles.card}>
			<PulsingDots />
			<View style={styles.words}>
				<Text variant="smallStrong">{recording ? "Recording" : "Transcribing"}</Text>
				{recording && (
					<Text role="timer" variant="small" tone="quiet" style={styles.timer}>
						{`${clock(recording.seconds)} of ${clock(MAX_SECONDS)}`}
					</Text>
				)}
			</View>
			{recording?.grip === "held" ? (
				<Text variant="small" tone={recording.slidAway ? "danger" : "quiet"} style={styles.hint}>
					{recording.slidAway ? "Let go to cancel" : "Slide away to cancel"}
				</Text>
			) : (
				<Button label="Cancel" kind="inset" small onPress={onCancel} />
			)}
		</View>
	);
}

const useStyles = themed((colors) => ({
	card: {
		minHeight: 60,
		paddingHorizontal: 18,
		paddingVertical: space.sm,
		borderRadius: radius.card,
		backgroundColor: colors.card,
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		alignContent: "center",
		columnGap: space.md,
	},
	words: { flexGrow: 1 },
	timer: { fontVariant: ["tabular-nums"] },
	hint: { flexShrink: 1 },
}));
