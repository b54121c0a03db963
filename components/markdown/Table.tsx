import { createContext, use } from "react";
import { type TextStyle, useWindowDimensions, View } from "react-native";
import { Text } from "@/components/ui/Text";
import { columnWidths } from "@/src/markdown/columnWidths";
import { radius, space, themed } from "@/theme";
import type { NodeProps } from "./props";
import { Sideways } from "./Sideways";

const LETTER_WIDTH = 8.6;

/** The columns' widths as one string, so that cells are drawn again only when a width changes. */
const Widths = createContext("");

export function Table({ node, children }: NodeProps) {
	return (
		<View style={useStyles().frame}>
			<Sideways label="Table">
				<Widths value={columnWidths(node).join()}>
					<View role="table">{children}</View>
				</Widths>
			</Sideways>
		</View>
	);
}

export function Row({ node, children }: NodeProps) {
	const styles = useStyles();
	return (
		<View role="row" style={[styles.row, node.key === "0" ? styles.head : styles.ruled]}>
			{children}
		</View>
	);
}

export function Cell({ node, children }: NodeProps) {
	const letters = Number(use(Widths).split(",")[Number(node.key)]);
	const width = Math.ceil(letters * LETTER_WIDTH * useWindowDimensions().fontScale) + 2 * space.md;
	const head = node.type === "th";
	return (
		<View role={head && children.length > 0 ? "columnheader" : "cell"} style={[useStyles().cell, { width }]}>
			<Text
				variant={head ? "smallStrong" : "small"}
				style={{ textAlign: node.attributes.align as TextStyle["textAlign"] }}
			>
				{children}
			</Text>
		</View>
	);
}

const useStyles = themed((colors) => ({
	frame: { borderRadius: radius.image, borderWidth: 1, borderColor: colors.border, overflow: "hidden" },
	row: { flexDirection: "row" },
	head: { backgroundColor: colors.inset },
	ruled: { borderTopWidth: 1, borderColor: colors.border },
	cell: { flexGrow: 1, paddingHorizontal: space.md, paddingVertical: space.sm },
}));
