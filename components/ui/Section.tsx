import type { ReactNode } from "react";
import { View } from "react-native";
import { radius, space, themed } from "@/theme";
import { Text } from "./Text";

/** A card of settings or facts, under its label. */
export function Section({ title, children }: { title?: string; children: ReactNode }) {
	const styles = useStyles();
	return (
		<View style={styles.section}>
			{title && (
				<Text role="heading" aria-level={2} variant="section" tone="quiet" style={styles.title}>
					{title}
				</Text>
			)}
			<View style={styles.card}>{children}</View>
		</View>
	);
}

const useStyles = themed((colors) => ({
	section: { alignSelf: "stretch", gap: space.sm },
	title: { paddingHorizontal: 18 },
	card: { padding: 18, gap: space.lg, borderRadius: radius.card, backgroundColor: colors.card },
}));
