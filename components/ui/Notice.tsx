import { type StyleProp, View, type ViewStyle } from "react-native";
import { radius, size, space, type Tone, themed } from "@/theme";
import { Icon, type IconName } from "./Icon";
import { Tappable } from "./Tappable";
import { Text } from "./Text";

type Props = {
	icon: IconName;
	text: string;
	tone?: Tone;
	action?: { label: string; onPress(): void };
	style?: StyleProp<ViewStyle>;
};

/** A card in the flow: an icon, one sentence and at most one action. */
export function Notice({ icon, text, tone = "quiet", action, style }: Props) {
	const styles = useStyles();
	return (
		<View style={[styles.card, style]}>
			<View style={styles.sentence}>
				<Icon name={icon} size={20} tone={tone} />
				<Text variant="small" aria-live="polite" style={styles.text}>
					{text}
				</Text>
			</View>
			{action && (
				<Tappable {...action} style={styles.action}>
					<Text variant="smallStrong" tone="info">
						{action.label}
					</Text>
				</Tappable>
			)}
		</View>
	);
}

const useStyles = themed((colors) => ({
	card: {
		paddingHorizontal: 14,
		borderRadius: radius.notice,
		backgroundColor: colors.card,
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		justifyContent: "flex-end",
		columnGap: space.md,
	},
	sentence: {
		flexGrow: 1,
		flexBasis: 180,
		paddingVertical: space.md,
		flexDirection: "row",
		alignItems: "center",
		gap: 10,
	},
	text: { flex: 1 },
	action: { minHeight: size.target, minWidth: size.target, justifyContent: "center", alignItems: "center" },
}));
