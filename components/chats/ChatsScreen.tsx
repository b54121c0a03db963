import { FlashList } from "@shopify/flash-list";
import { Redirect, router } from "expo-router";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";
import { useSearchableList } from "@/hooks/useSearchableList";
import { useServices } from "@/hooks/useServices";
import { report } from "@/src/notices";
import { greeting } from "@/src/text/dates";
import { space } from "@/theme";
import { ModelNotice } from "../model/ModelNotice";
import { Button } from "../ui/Button";
import { EmptyState } from "../ui/EmptyState";
import { FLOATING_CLEARANCE, FloatingButton } from "../ui/FloatingButton";
import { Heading } from "../ui/Header";
import { Screen } from "../ui/Screen";
import { SearchField } from "../ui/SearchField";
import { ChatRow } from "./ChatRow";

export function ChatsScreen() {
	const { chats, storage, keeper } = useServices();
	const [typed, setTyped] = useState("");
	const { rows, query, loadMore } = useSearchableList(storage.chats, typed);
	const everReady = useStore(keeper.everReady);
	if (!everReady) return <Redirect href="/model" />;

	const newChat = () => void chats.blankId().then((id) => router.navigate(`/chat/${id}`), report);
	const none = rows?.length === 0 && !query && !typed;
	return (
		<Screen inTabs>
			<Heading above={greeting()} title="Chats" />
			{!none && <SearchField label="Search chats" value={typed} onChange={setTyped} />}
			<ModelNotice style={styles.notice} />
			{none ? (
				<EmptyState
					icon="chatbubbles-outline"
					title="No conversations yet"
					hint="Ask anything, or show it a photo. It works offline, and nothing leaves this device."
				>
					<Button label="New chat" icon="create-outline" onPress={newChat} />
				</EmptyState>
			) : (
				<>
					{rows?.length === 0 ? (
						<EmptyState
							icon="search-outline"
							title="No matches"
							hint="Search looks in titles, messages and the text in photos."
						/>
					) : (
						<FlashList
							data={rows}
							keyExtractor={(chat) => chat.id}
							renderItem={({ item }) => <ChatRow key={item.id} chat={item} query={query} />}
							onEndReached={loadMore}
							maintainVisibleContentPosition={{ disabled: true }}
							keyboardShouldPersistTaps="handled"
							keyboardDismissMode="on-drag"
							contentContainerStyle={styles.list}
						/>
					)}
					{rows && <FloatingButton label="New chat" icon="create-outline" onPress={newChat} />}
				</>
			)}
		</Screen>
	);
}

const styles = StyleSheet.create({
	notice: { marginHorizontal: space.lg, marginBottom: space.md },
	list: { paddingBottom: FLOATING_CLEARANCE },
});
