import { useLocalSearchParams } from "expo-router";
import { ChatScreen } from "@/components/chat/ChatScreen";

export default function ChatRoute() {
	const { id, match } = useLocalSearchParams<{ id: string; match?: string }>();
	return <ChatScreen key={id} id={id} matchId={match} />;
}
