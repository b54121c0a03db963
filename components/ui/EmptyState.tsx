import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { space } from "@/theme";
import { Glow } from "./Glow";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

type Props = { icon: IconName; title: string; hint: string; children?: ReactNode };

export function EmptyState({ icon, title, hint, children }: Props) {
	return (
		<ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.page}>
			<View style={styles.emblem}>
				<Glow size={220} strength={0.45} />
				<Icon name={icon} size={44} />
			</View>
			<Text variant="title" centered>
				{title}
			</Text>
			<Text tone="quiet" centered style={styles.hint}>
				{hint}
			</Text>
			{children}
		</ScrollView>
	);
}

const styles = StyleSheet.create({
	page: { flexGrow: 1, padding: space.xxl, alignItems: "center", justifyContent: "center", gap: space.sm },
	emblem: { width: 140, height: 140, alignItems: "center", justifyContent: "center" },
	hint: { maxWidth: 320, marginBottom: space.lg },
});
