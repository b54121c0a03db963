import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useEffect, useEffectEvent, useRef } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { useChat, useReplying } from "@/hooks/useChat";
import { useFollowEnd } from "@/hooks/useFollowEnd";
import { report } from "@/src/notices";
import type { StoredMessage } from "@/src/storage/records";
import { space, themed } from "@/theme";
import { IconButton } from "../ui/IconButton";
import { MessageRow } from "./MessageRow";

type Props = { matchId?: string; onEdit(message: StoredMessage): void };

export function MessageList({ matchId, onEdit }: Props) {
	const styles = useStyles();
	const { transcript, context } = useChat();
	const all = useStore(transcript.state, (state) => state.messages);
	const lastDroppedSeq = useStore(context.view, (view) => view.lastDroppedSeq);
	const messages = all.filter(({ role }) => role !== "tool");
	const matchIndex = messages.findIndex(({ id }) => id === matchId);
	const list = useRef<FlashListRef<StoredMessage>>(null);
	const { away, jumpToEnd, listProps } = useFollowEnd(
		() => list.current?.getNativeScrollRef()?.scrollToEnd({ animated: false }),
		matchIndex < 0,
	);

	const answering = useReplying() === "here";
	const showQuestion = useEffectEvent(jumpToEnd);
	useEffect(() => {
		if (answering) showQuestion();
	}, [answering]);

	const lastId = messages.at(-1)?.id;
	// The marker follows the newest message that the model does not see.
	const markerSeq =
		lastDroppedSeq === null ? null : messages.filter(({ seq }) => seq <= lastDroppedSeq).at(-1)?.seq;
	return (
		<>
			<FlashList
				{...listProps}
				ref={list}
				data={messages}
				keyExtractor={(message) => message.id}
				getItemType={(message) => message.role}
				renderItem={({ item }) => (
					<MessageRow
						key={item.id}
						message={item}
						last={item.id === lastId}
						matched={item.id === matchId}
						markerAfter={item.seq === markerSeq}
						onEdit={onEdit}
					/>
				)}
				initialScrollIndex={matchIndex < 0 ? messages.length - 1 : matchIndex}
				drawDistance={900}
				onStartReached={() => void transcript.loadOlder().catch(report)}
				keyboardShouldPersistTaps="handled"
				keyboardDismissMode="interactive"
				contentContainerStyle={styles.content}
			/>
			{away && (
				<View style={styles.jump}>
					<IconButton
						label="Jump to the end"
						icon="arrow-down"
						iconSize={20}
						fill="page"
						onPress={jumpToEnd}
						style={styles.raised}
					/>
				</View>
			)}
		</>
	);
}

const useStyles = themed((colors) => ({
	content: { paddingVertical: space.sm },
	jump: { position: "absolute", bottom: space.md, alignSelf: "center" },
	raised: { borderWidth: 1, borderColor: colors.border, boxShadow: "0 2px 10px #00000026" },
}));
