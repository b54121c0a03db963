import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { size, space, type Tone } from "@/theme";
import { Tappable, type TappableProps } from "../ui/Tappable";
import { Text } from "../ui/Text";

type Props = Omit<TappableProps, "children"> & { hint: string; tone?: Tone; children: ReactNode };

/** A title that can be pressed, with `children` at the end of its row and a hint beneath. */
export function SettingRow({ hint, tone, children, ...press }: Props) {
	return (
		<View style={styles.item}>
			<Tappable {...press} style={styles.row}>
				<Text variant="strong" tone={tone} style={styles.title}>
					{press.label}
				</Text>
				{children}
			</Tappable>
			<Text variant="small" tone="quiet" style={styles.hint}>
				{hint}
			</Text>
		</View>
	);
}

// The row is taller than its title, for the thumb's sake, and the margins take that back for the eye's.
const styles = StyleSheet.create({
	item: { marginTop: -space.sm },
	row: { minHeight: size.target, flexDirection: "row", alignItems: "center", gap: space.md },
	title: { flex: 1, minWidth: 0 },
	hint: { marginTop: -6, paddingRight: space.xxl, pointerEvents: "none" },
});
