import { StyleSheet } from "react-native";
import { useReplying } from "@/hooks/useChat";
import { useModelState } from "@/hooks/useModelState";
import { useServices } from "@/hooks/useServices";
import { IconButton } from "../ui/IconButton";

/** The second tap of a double tap on Send must not land on Stop. */
const DOUBLE_TAP_MS = 300;
let sentAt = 0;

function noteSent(): void {
	sentAt = Date.now();
}

export function SendButton({ hasContent, onSend }: { hasContent: boolean; onSend(): void }) {
	const { replies } = useServices();
	const replying = useReplying();
	const ready = useModelState().status === "ready";
	const look = { fill: "ink", tone: "onInk", style: styles.end } as const;
	const stop = () => {
		if (Date.now() - sentAt > DOUBLE_TAP_MS) void replies.stop();
	};
	const send = () => {
		noteSent();
		onSend();
	};
	return replying === "here" ? (
		<IconButton {...look} label="Stop" icon="stop" iconSize={18} onPress={stop} />
	) : (
		<IconButton
			{...look}
			label="Send"
			icon="arrow-up"
			disabled={!hasContent || !ready || replying !== null}
			onPress={send}
		/>
	);
}

const styles = StyleSheet.create({ end: { marginLeft: "auto" } });
