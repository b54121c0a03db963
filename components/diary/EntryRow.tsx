import { router } from "expo-router";
import { StyleSheet, View } from "react-native";
import type { EntrySummary } from "@/src/storage/EntryStore";
import { dayLabel } from "@/src/text/dates";
import { space } from "@/theme";
import { Icon } from "../ui/Icon";
import { ListCard } from "../ui/ListCard";
import { Text } from "../ui/Text";
import { MOODS } from "./moods";

export function EntryRow({ entry, startsDay }: { entry: EntrySummary; startsDay: boolean }) {
	const mood = MOODS.find(({ value, icon }) => icon && value === entry.mood);
	const firstLine = entry.start.split("\n")[0] || "No text";
	return (
		<View>
			{startsDay && (
				<Text role="heading" aria-level={2} variant="section" tone="quiet" style={styles.day}>
					{dayLabel(entry.day)}
				</Text>
			)}
			<ListCard
				label={[entry.title, mood?.label, firstLine].filter(Boolean).join(", ")}
				title={entry.title}
				onPress={() => router.navigate(`/entry/${entry.id}`)}
				aside={
					mood?.icon && (
						<View style={styles.mood}>
							<Icon name={mood.icon} size={16} tone={mood.tone} />
							<Text variant="meta" tone={mood.tone}>
								{mood.label}
							</Text>
						</View>
					)
				}
			>
				{firstLine}
			</ListCard>
		</View>
	);
}

const styles = StyleSheet.create({
	day: { paddingHorizontal: space.lg + 18, paddingVertical: space.sm },
	mood: { flexDirection: "row", alignItems: "center", gap: space.xs },
});
