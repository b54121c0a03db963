import { router } from "expo-router";
import { useServices } from "@/hooks/useServices";
import { newId } from "@/src/newId";
import { todayLabel } from "@/src/text/dates";
import { ListScreen } from "../ui/ListScreen";
import { EntryRow } from "./EntryRow";

export function DiaryScreen() {
	return (
		<ListScreen
			heading={{ above: todayLabel(), title: "Diary" }}
			source={useServices().storage.entries}
			search={{ label: "Search diary", hint: "Search looks in the titles and text of your entries." }}
			empty={{
				icon: "book-outline",
				title: "Your diary is empty",
				hint: "What you write stays on this device, and is in no cloud backup. Use Export in Settings to keep a copy; the zip is not encrypted.",
			}}
			create={{ label: "New entry", onPress: () => router.navigate(`/entry/${newId()}`) }}
			row={(entry, { previous }) => <EntryRow entry={entry} startsDay={entry.day !== previous?.day} />}
		/>
	);
}
