import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { size, space } from "@/theme";
import { goBack } from "../ui/Header";
import { IconButton } from "../ui/IconButton";
import { Text } from "../ui/Text";

export const BACKDROP = "#09090B";

export function TopBar({ title, children }: { title: string; children?: ReactNode }) {
	const { top } = useSafeAreaInsets();
	return (
		<View style={[styles.bar, styles.top, { paddingTop: top + space.sm }]}>
			<View style={styles.side}>
				<IconButton label="Close" icon="close" iconSize={24} fill="card" onPress={() => goBack()} />
			</View>
			<Text role="heading" variant="header" centered numberOfLines={1} style={styles.title}>
				{title}
			</Text>
			<View style={[styles.side, styles.end, children !== undefined && styles.pair]}>{children}</View>
		</View>
	);
}

/** A note over a row of buttons. With large text the buttons stack, and the bar scrolls to leave the photo room. */
export function BottomBar({ note, children }: { note: ReactNode; children: ReactNode }) {
	const { bottom } = useSafeAreaInsets();
	return (
		<ScrollView
			bounces={false}
			style={[styles.bar, styles.bottom]}
			contentContainerStyle={[styles.content, { paddingBottom: bottom + space.md }]}
		>
			<View aria-live="polite">{note}</View>
			<View style={styles.buttons}>{children}</View>
		</ScrollView>
	);
}

const styles = StyleSheet.create({
	// A zoomed photo passes under the bars, which keep their contrast over a white one.
	bar: { zIndex: 1, backgroundColor: `${BACKDROP}F2` },
	top: {
		paddingHorizontal: space.lg,
		paddingBottom: space.sm,
		flexDirection: "row",
		alignItems: "center",
		gap: space.sm,
	},
	side: { flex: 1, minWidth: size.target, flexDirection: "row", gap: space.sm },
	end: { justifyContent: "flex-end" },
	pair: { minWidth: 2 * size.target + space.sm },
	title: { flexShrink: 1 },
	bottom: { flexGrow: 0, maxHeight: "45%" },
	content: { paddingHorizontal: space.lg, paddingTop: space.xs, gap: space.sm },
	buttons: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
});
