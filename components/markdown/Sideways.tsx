import type { ReactNode } from "react";
import { Platform, ScrollView, StyleSheet, View } from "react-native";

/** On a phone a label would hide what is inside from the screen reader; on the web the keyboard needs a stop. */
const reachable = (label: string) =>
	Platform.OS === "web" ? ({ role: "group", "aria-label": label, tabIndex: 0 } as const) : {};

/** iOS will not scroll a view while an ancestor, such as the pressable bubble, holds the touch. */
const takesTouch = () => Platform.OS === "ios";

/** Lets content that is wider than the bubble scroll, and stretches narrower content to fit. */
export function Sideways({ label, children }: { label: string; children: ReactNode }) {
	return (
		<ScrollView horizontal {...reachable(label)} style={styles.frame} contentContainerStyle={styles.fill}>
			<View style={styles.fill} onStartShouldSetResponder={takesTouch}>
				{children}
			</View>
		</ScrollView>
	);
}

const styles = StyleSheet.create({ frame: { flexGrow: 0 }, fill: { flexGrow: 1 } });
