import { StyleSheet } from "react-native";
import { radius, size, space, type Tone, usePalette } from "@/theme";
import { Icon, type IconName } from "./Icon";
import { Tappable, type TappableProps } from "./Tappable";
import { Text } from "./Text";

const kinds = {
	main: { fill: "ink", tone: "onInk" },
	secondary: { fill: "card", tone: "text" },
	/** A secondary button that sits on a card. */
	inset: { fill: "inset", tone: "text" },
	danger: { fill: "inset", tone: "danger" },
} satisfies Record<string, { fill: Tone; tone: Tone }>;

type Props = TappableProps & { kind?: keyof typeof kinds; icon?: IconName; small?: boolean };

export function Button({ kind = "main", icon, small, style, ...rest }: Props) {
	const { fill, tone } = kinds[kind];
	const backgroundColor = usePalette()[fill];
	return (
		<Tappable {...rest} style={[styles.pill, small && styles.small, { backgroundColor }, style]}>
			{icon && <Icon name={icon} size={small ? 18 : 20} tone={tone} />}
			<Text variant={small ? "smallStrong" : "strong"} tone={tone} centered style={styles.label}>
				{rest.label}
			</Text>
		</Tappable>
	);
}

const styles = StyleSheet.create({
	pill: {
		minHeight: size.control,
		maxWidth: "100%",
		paddingHorizontal: space.xl,
		paddingVertical: space.sm,
		borderRadius: radius.pill,
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "center",
		gap: space.sm,
	},
	small: { minHeight: size.target, paddingHorizontal: 14, gap: 6 },
	label: { flexShrink: 1 },
});
