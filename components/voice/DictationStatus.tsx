import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { useServices } from "@/hooks/useServices";
import { announce } from "@/src/platform/announce";
import type { DictationNotice } from "@/src/voice/Dictation";
import { space } from "@/theme";
import { Notice } from "../ui/Notice";
import { PermissionNotice } from "../ui/PermissionNotice";
import { RecordingCard } from "./RecordingCard";

/** The recording, its transcription, or why there is neither. */
export function DictationStatus() {
	const { dictation } = useServices();
	const state = useStore(dictation.state);
	const cancel = () => dictation.cancel();
	if (state.phase === "recording" || state.phase === "transcribing")
		return (
			<View style={styles.place}>
				<RecordingCard recording={state.phase === "recording" ? state : null} onCancel={cancel} />
			</View>
		);
	if (state.phase !== "idle" || !state.notice) return null;
	return (
		<View style={styles.place}>
			<Outcome notice={state.notice} onDismiss={cancel} />
		</View>
	);
}

function wordsOf(notice: DictationNotice): string {
	if (notice.kind === "denied") return "The microphone is not allowed.";
	if (notice.kind !== "not-offline") return notice.text;
	return `Voice input is not available offline for this language. ${notice.text}`;
}

function Outcome({ notice, onDismiss }: { notice: DictationNotice; onDismiss(): void }) {
	const text = wordsOf(notice);
	useEffect(() => announce(text), [text]);
	if (notice.kind === "denied") return <PermissionNotice denied="microphone" />;
	return (
		<Notice
			icon={notice.kind === "hint" ? "mic-outline" : "mic-off-outline"}
			tone={notice.kind === "hint" ? "quiet" : "warning"}
			text={text}
			action={{ label: "Dismiss", onPress: onDismiss }}
		/>
	);
}

const styles = StyleSheet.create({ place: { marginHorizontal: space.md, marginTop: space.sm } });
