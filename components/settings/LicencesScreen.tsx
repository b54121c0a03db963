import { ScrollView, StyleSheet } from "react-native";
import licences from "@/assets/licences.json";
import { space } from "@/theme";
import { Header } from "../ui/Header";
import { showText } from "../ui/overlays";
import { Screen } from "../ui/Screen";
import { Section } from "../ui/Section";
import { LinkRow } from "./LinkRow";

export function LicencesScreen() {
	return (
		<Screen>
			<Header title="Licences" home="/settings" />
			<ScrollView contentContainerStyle={styles.page}>
				<Section>
					{licences.map(({ name, licence, text }) => (
						<LinkRow key={name} label={name} hint={licence} onPress={() => showText(name, text)} />
					))}
				</Section>
			</ScrollView>
		</Screen>
	);
}

const styles = StyleSheet.create({ page: { padding: space.lg } });
