import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { size, space, type Tone } from "@/theme";
import { Tappable, type TappableProps } from "../ui/Tappable";
import { Text } from "../ui/Text";

type Props = Omit<TappableProps, "children"> & { hint: string; tone?: Tone; children: ReactNode };

/** A title and a hint, with `children` at the end of the row. */
export function SettingRow({ hint, tone, children, ...press }: Props) {
	return (
		<Tappable {...press} accessibilityHint={hint} style={styles.row}>
			<View style={styles.words}>
				<Text variant="strong" tone={tone}>
					{press.label}
				</Text>
				<Text variant="small" tone="quiet">
					{hint}
				</Text>
			</View>
			{children}
		</Tappable>
	);
}

const styles = StyleSheet.create({
	row: { minHeight: size.target, flexDirection: "row", alignItems: "center", gap: space.md },
	words: { flex: 1 },
});
