import { StyleSheet, View } from "react-native";
import { Button } from "./Button";
import type { IconName } from "./Icon";

type Props<T> = {
	label: string;
	options: { value: T; label: string; icon?: IconName }[];
	value: T;
	onChange(value: T): void;
	/** How the options that are not chosen look: `inset` on a card. */
	kind: "secondary" | "inset";
};

/** One of a few options, as a row of pills. */
export function Choice<T>({ label, options, value, onChange, kind }: Props<T>) {
	return (
		<View role="radiogroup" aria-label={label} style={styles.row}>
			{options.map((option) => (
				<Button
					key={option.label}
					role="radio"
					aria-checked={option.value === value}
					label={option.label}
					icon={option.icon}
					kind={option.value === value ? "main" : kind}
					small
					onPress={() => onChange(option.value)}
					style={styles.option}
				/>
			))}
		</View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
	option: { flexGrow: 1, paddingHorizontal: 10 },
});
