import { IconButton } from "../ui/IconButton";

export function DictationButton(_: { onTranscript(text: string): void }) {
	return <IconButton label="Microphone" icon="mic-outline" onPress={() => {}} />;
}
