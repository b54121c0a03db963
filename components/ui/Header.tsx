import { type Href, router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { size, space } from "@/theme";
import { IconButton } from "./IconButton";
import { Text } from "./Text";

/** Goes back, or to `home` from a screen that was opened by its address. */
export const goBack = (home: Href = "/") => (router.canGoBack() ? router.back() : router.replace(home));

type Props = { title: string; home?: Href; children?: ReactNode };

/** The bar of a screen that was pushed: Back, its title, and at most one action. */
export function Header({ title, home, children }: Props) {
	return (
		<View style={styles.bar}>
			<IconButton label="Back" icon="chevron-back" iconSize={24} onPress={() => goBack(home)} />
			<Text role="heading" variant="header" centered numberOfLines={1} style={styles.title}>
				{title}
			</Text>
			<View style={styles.action}>{children}</View>
		</View>
	);
}

/** The top of a tab's screen. */
export function Heading({ title, above }: { title: string; above?: string }) {
	return (
		<View style={styles.heading}>
			{above && (
				<Text variant="small" tone="quiet">
					{above}
				</Text>
			)}
			<Text role="heading" variant="heading">
				{title}
			</Text>
		</View>
	);
}

const styles = StyleSheet.create({
	bar: {
		minHeight: 56,
		paddingHorizontal: space.sm,
		flexDirection: "row",
		alignItems: "center",
		gap: space.sm,
	},
	title: { flex: 1 },
	action: { minWidth: size.target },
	heading: { paddingHorizontal: space.lg, paddingTop: space.lg, paddingBottom: space.md },
});
