import { useState } from "react";
import { useChat } from "@/hooks/useChat";
import { report } from "@/src/notices";
import type { StoredMessage } from "@/src/storage/records";
import { Button } from "../ui/Button";
import { ask } from "../ui/overlays";
import { ComposerCard } from "./ComposerCard";
import { SendButton } from "./SendButton";

/** Takes the composer's place while a question is reworded. The chat's own draft waits behind it. */
export function MessageEditor({ message, onClose }: { message: StoredMessage; onClose(): void }) {
	const session = useChat();
	const [text, setText] = useState(message.text);
	const resend = () => void session.edit(message, text.trim(), onClose).catch(report);
	const submit = () => {
		if (!text.trim()) return;
		const later = session.transcript.state
			.getState()
			.messages.filter(({ seq, role }) => seq > message.seq && role !== "tool");
		if (later.length === 0) return resend();
		ask({
			title: "Send this instead?",
			message:
				later.length === 1
					? "The message after it will be deleted."
					: `The ${later.length} messages after it will be deleted.`,
			action: "Resend",
			danger: true,
			onConfirm: resend,
		});
	};
	return (
		<ComposerCard autoFocus text={text} onChange={setText} onSubmit={submit}>
			<Button label="Cancel edit" icon="close" kind="inset" small onPress={onClose} />
			<SendButton hasContent={text.trim() !== ""} onSend={submit} />
		</ComposerCard>
	);
}
