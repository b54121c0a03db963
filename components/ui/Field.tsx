import { View } from "react-native";
import { radius, size, space, themed } from "@/theme";
import { Input, type InputProps } from "./Input";
import { Text } from "./Text";

/** A form field on a card, with its label above it and its error or hint below. */
export function Field({ error, hint, ...input }: InputProps & { error?: string; hint?: string }) {
	const styles = useStyles();
	return (
		<View style={styles.field}>
			<Text variant="smallStrong">{input.label}</Text>
			<Input {...input} style={styles.input} />
			{(error ?? hint) && (
				<Text variant="small" tone={error ? "danger" : "quiet"} role={error ? "alert" : undefined}>
					{error ?? hint}
				</Text>
			)}
		</View>
	);
}

const useStyles = themed((colors) => ({
	field: { gap: 6 },
	input: {
		minHeight: size.control,
		paddingHorizontal: space.lg,
		paddingVertical: space.md,
		borderRadius: radius.field,
		backgroundColor: colors.inset,
	},
}));
