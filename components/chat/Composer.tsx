import { useEffect, useRef } from "react";
import type { TextInput } from "react-native";
import { useStore } from "zustand";
import { useChat } from "@/hooks/useChat";
import { report } from "@/src/notices";
import { IconButton } from "../ui/IconButton";
import { ComposerCard } from "./ComposerCard";
import { PendingPhoto } from "./PendingPhoto";
import { SendButton } from "./SendButton";

export function Composer() {
	const session = useChat();
	const { draft } = session;
	const { text, photo, attaching, invitations } = useStore(draft.state);
	const input = useRef<TextInput>(null);
	useEffect(() => {
		if (invitations > 0) input.current?.focus();
	}, [invitations]);

	const send = () => void session.send().catch(report);
	return (
		<ComposerCard
			inputRef={input}
			text={text}
			onChange={(typed) => draft.type(typed)}
			onSubmit={send}
			above={(photo || attaching) && <PendingPhoto photo={attaching ? null : photo} />}
		>
			<IconButton
				label="Camera"
				icon="camera-outline"
				iconSize={24}
				disabled={attaching}
				onPress={() => void draft.pick("camera").catch(report)}
			/>
			<IconButton
				label="Gallery"
				icon="image-outline"
				iconSize={24}
				disabled={attaching}
				onPress={() => void draft.pick("gallery").catch(report)}
			/>
			<SendButton hasContent={!attaching && (text.trim() !== "" || photo !== null)} onSend={send} />
		</ComposerCard>
	);
}
