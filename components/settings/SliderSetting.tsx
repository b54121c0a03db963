import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "@/theme";
import { IconButton } from "../ui/IconButton";
import { Slider } from "../ui/Slider";
import { Text } from "../ui/Text";

type Props = {
	label: string;
	hint: string;
	value: number;
	range: { min: number; max: number; step: number; initial: number };
	/** The value as a number for people, and in a plain word. */
	describe(value: number): [figure: string, word: string];
	onChange(value: number): void;
};

export function SliderSetting({ label, hint, value, range, describe, onChange }: Props) {
	const { initial, ...bounds } = range;
	const [dragged, setDragged] = useState<number | null>(null);
	const [figure, word] = describe(dragged ?? value);
	const settle = (chosen: number) => {
		setDragged(null);
		onChange(chosen);
	};
	return (
		<View>
			<View style={styles.top}>
				<Text variant="strong">{label}</Text>
				<View style={styles.value}>
					<Text tone="quiet">{word}</Text>
					<Text variant="strong">{figure}</Text>
				</View>
			</View>
			<Text variant="small" tone="quiet">
				{hint}
			</Text>
			<View style={styles.control}>
				<View style={styles.track}>
					<Slider
						{...bounds}
						label={label}
						valueText={`${figure}, ${word}`}
						value={value}
						onSlide={setDragged}
						onChange={settle}
					/>
				</View>
				<IconButton
					label={`Reset ${label}`}
					icon="refresh-outline"
					iconSize={20}
					disabled={value === initial}
					onPress={() => settle(initial)}
				/>
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	top: {
		flexDirection: "row",
		flexWrap: "wrap",
		justifyContent: "space-between",
		alignItems: "center",
		columnGap: space.md,
	},
	value: { flexDirection: "row", alignItems: "center", gap: space.sm },
	control: { flexDirection: "row", alignItems: "center", gap: space.xs },
	track: { flex: 1 },
});
