import { Redirect, router } from "expo-router";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";
import { useServices } from "@/hooks/useServices";
import { report } from "@/src/notices";
import { greeting } from "@/src/text/dates";
import { space } from "@/theme";
import { ModelNotice } from "../model/ModelNotice";
import { ListScreen } from "../ui/ListScreen";
import { ChatRow } from "./ChatRow";

export function ChatsScreen() {
	const { chats, storage, keeper } = useServices();
	if (!useStore(keeper.everReady)) return <Redirect href="/model" />;
	return (
		<ListScreen
			heading={{ above: greeting(), title: "Chats" }}
			source={storage.chats}
			search={{ label: "Search chats", hint: "Search looks in titles, messages and the text in photos." }}
			empty={{
				icon: "chatbubbles-outline",
				title: "No conversations yet",
				hint: "Ask anything, or show it a photo. It works offline, and nothing leaves this device.",
			}}
			create={{
				label: "New chat",
				onPress: () => void chats.blankId().then((id) => router.navigate(`/chat/${id}`), report),
			}}
			notice={<ModelNotice style={styles.notice} />}
			row={(chat, { query }) => <ChatRow key={chat.id} chat={chat} query={query} />}
		/>
	);
}

const styles = StyleSheet.create({ notice: { marginHorizontal: space.lg, marginBottom: space.md } });
