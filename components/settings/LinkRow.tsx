import { StyleSheet, View } from "react-native";
import { size, space } from "@/theme";
import { Icon, type IconName } from "../ui/Icon";
import { Tappable } from "../ui/Tappable";
import { Text } from "../ui/Text";

type Props = {
	label: string;
	hint: string;
	icon?: IconName;
	danger?: boolean;
	disabled?: boolean;
	onPress(): void;
};

export function LinkRow({ hint, icon = "chevron-forward", danger, ...press }: Props) {
	return (
		<Tappable {...press} accessibilityHint={hint} style={styles.row}>
			<View style={styles.words}>
				<Text variant="strong" tone={danger ? "danger" : "text"}>
					{press.label}
				</Text>
				<Text variant="small" tone="quiet">
					{hint}
				</Text>
			</View>
			<Icon name={icon} size={20} tone={danger ? "danger" : "quiet"} />
		</Tappable>
	);
}

const styles = StyleSheet.create({
	row: { minHeight: size.target, flexDirection: "row", alignItems: "center", gap: space.md },
	words: { flex: 1 },
});
