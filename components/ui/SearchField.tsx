import { View } from "react-native";
import { radius, size, space, themed } from "@/theme";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { Input } from "./Input";

type Props = { label: string; value: string; onChange(text: string): void };

export function SearchField({ label, value, onChange }: Props) {
	const styles = useStyles();
	return (
		<View style={styles.pill}>
			<Icon name="search-outline" size={20} tone="quiet" />
			<Input
				label={label}
				placeholder={label}
				value={value}
				onChangeText={onChange}
				enterKeyHint="search"
				autoCorrect={false}
				style={styles.input}
			/>
			{value !== "" && (
				<IconButton
					label="Clear search"
					icon="close-circle"
					iconSize={20}
					tone="quiet"
					onPress={() => onChange("")}
				/>
			)}
		</View>
	);
}

const useStyles = themed((colors) => ({
	pill: {
		marginHorizontal: space.lg,
		marginBottom: space.md,
		paddingLeft: space.lg,
		paddingRight: space.xs,
		borderRadius: radius.pill,
		backgroundColor: colors.card,
		flexDirection: "row",
		alignItems: "center",
		gap: space.sm,
	},
	input: { flex: 1, minHeight: size.control },
}));
