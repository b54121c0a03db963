import { router } from "expo-router";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { SessionContext, useOpenChat } from "@/hooks/useChat";
import { useServices } from "@/hooks/useServices";
import type { StoredMessage } from "@/src/storage/records";
import { chatMenu } from "../chats/chatDialogs";
import { Header } from "../ui/Header";
import { IconButton } from "../ui/IconButton";
import { showMenu } from "../ui/overlays";
import { Screen } from "../ui/Screen";
import { ChatNotices } from "./ChatNotices";
import { Composer } from "./Composer";
import { MessageEditor } from "./MessageEditor";
import { MessageList } from "./MessageList";
import { Suggestions } from "./Suggestions";
import { useReplyAnnouncements } from "./useReplyAnnouncements";

export function ChatScreen({ id, matchId }: { id: string; matchId?: string }) {
	const { chats } = useServices();
	const session = useOpenChat(id, matchId);
	const { loaded, title, messages } = useStore(session.transcript.state);
	useReplyAnnouncements(session);
	const [editing, setEditing] = useState<StoredMessage | null>(null);
	const edited = editing && messages.some((message) => message.id === editing.id) ? editing : null;
	return (
		<SessionContext value={session}>
			<Screen>
				<Header title={title ?? (loaded ? "New chat" : "Chat")}>
					{title !== null && (
						<IconButton
							label="Chat options"
							icon="ellipsis-horizontal"
							onPress={() =>
								showMenu(
									title,
									chatMenu(chats, { id, title }, () => router.dismissTo("/")),
								)
							}
						/>
					)}
				</Header>
				<View style={styles.body}>
					{loaded &&
						(messages.length > 0 ? <MessageList matchId={matchId} onEdit={setEditing} /> : <Suggestions />)}
				</View>
				<ChatNotices />
				{edited ? (
					<MessageEditor key={edited.id} message={edited} onClose={() => setEditing(null)} />
				) : (
					<Composer />
				)}
			</Screen>
		</SessionContext>
	);
}

const styles = StyleSheet.create({ body: { flex: 1 } });
