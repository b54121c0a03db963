import { useLocalSearchParams } from "expo-router";
import { ViewerScreen } from "@/components/viewer/ViewerScreen";

export default function PhotoRoute() {
	const { id, chat } = useLocalSearchParams<{ id: string; chat?: string }>();
	return <ViewerScreen key={id} id={id} chatId={chat} />;
}
