import { createContext, use } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Text } from "@/components/ui/Text";
import { space } from "@/theme";
import type { NodeProps } from "./props";

const BULLETS = ["•", "◦"];
const DIGIT_WIDTH = 11;

const Depth = createContext(-1);
/** The digits in the list's longest number, so that every item's text starts on the same line. */
const Digits = createContext(0);

export function List({ node, children }: NodeProps) {
	return (
		<Depth value={use(Depth) + 1}>
			<Digits value={String(node.children.at(-1)?.attributes.number ?? "").length}>
				<View role="list" style={styles.list}>
					{children}
				</View>
			</Digits>
		</Depth>
	);
}

export function ListItem({ node, children }: NodeProps) {
	const { number } = node.attributes;
	const bullet = BULLETS[use(Depth) % BULLETS.length];
	const minWidth = (use(Digits) * DIGIT_WIDTH + 7) * useWindowDimensions().fontScale;
	return (
		<View role="listitem" style={styles.item}>
			<Text tone="quiet" aria-hidden={number === undefined} style={[styles.marker, { minWidth }]}>
				{number === undefined ? bullet : `${number}.`}
			</Text>
			<View style={styles.content}>{children}</View>
		</View>
	);
}

const styles = StyleSheet.create({
	list: { gap: 6 },
	item: { flexDirection: "row", gap: space.sm },
	marker: { flexShrink: 0, textAlign: "right", fontVariant: ["tabular-nums"] },
	// Not `flex: 1`: its zero basis would collapse a bubble that takes its width from its text.
	content: { flexGrow: 1, flexShrink: 1, gap: 6 },
});
