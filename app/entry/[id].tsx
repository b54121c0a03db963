import { useLocalSearchParams } from "expo-router";
import { EntryScreen } from "@/components/diary/EntryScreen";

export default function EntryRoute() {
	const { id } = useLocalSearchParams<{ id: string }>();
	return <EntryScreen key={id} id={id} />;
}
