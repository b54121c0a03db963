import { FlashList } from "@shopify/flash-list";
import { useSearchableList } from "@/hooks/useSearchableList";
import { useServices } from "@/hooks/useServices";
import { EmptyState } from "../ui/EmptyState";
import { Heading } from "../ui/Header";
import { Screen } from "../ui/Screen";
import { Section } from "../ui/Section";
import { Text } from "../ui/Text";

export function DiaryScreen() {
	const { rows, loadMore } = useSearchableList(useServices().storage.entries, "");
	return (
		<Screen inTabs>
			<Heading title="Diary" />
			{rows?.length === 0 ? (
				<EmptyState
					icon="book-outline"
					title="Your diary is empty"
					hint="Save a message here from any chat."
				/>
			) : (
				<FlashList
					data={rows}
					onEndReached={loadMore}
					renderItem={({ item }) => (
						<Section title={item.title}>
							<Text>{item.start}</Text>
						</Section>
					)}
				/>
			)}
		</Screen>
	);
}
