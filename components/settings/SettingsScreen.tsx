import { router } from "expo-router";
import { ScrollView, StyleSheet } from "react-native";
import { useModelState } from "@/hooks/useModelState";
import { useServices } from "@/hooks/useServices";
import { space } from "@/theme";
import { describeModel } from "../model/describeModel";
import { Heading } from "../ui/Header";
import { Screen } from "../ui/Screen";
import { Section } from "../ui/Section";
import { LinkRow } from "./LinkRow";
import { ReplySettings } from "./ReplySettings";

export function SettingsScreen() {
	const { engine } = useServices();
	const model = `${engine.model.label} · ${describeModel(useModelState())}`;
	return (
		<Screen inTabs>
			<Heading title="Settings" />
			<ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.page}>
				<ReplySettings />
				<Section title="About">
					<LinkRow label="Model status" hint={model} onPress={() => router.navigate("/model")} />
				</Section>
			</ScrollView>
		</Screen>
	);
}

const styles = StyleSheet.create({ page: { padding: space.lg, paddingTop: space.sm, gap: space.xl } });
