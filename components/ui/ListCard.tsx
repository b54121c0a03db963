import type { ReactNode } from "react";
import { View } from "react-native";
import { radius, space, themed } from "@/theme";
import { Tappable, type TappableProps } from "./Tappable";
import { Text } from "./Text";

type Props = Omit<TappableProps, "children"> & { title: string; aside: ReactNode; children: ReactNode };

/** A row of either list: a title with something at its right, over a one-line preview. */
export function ListCard({ title, aside, children, ...press }: Props) {
	const styles = useStyles();
	return (
		<View style={styles.backing}>
			<Tappable {...press} style={styles.card}>
				<View style={styles.top}>
					<Text variant="strong" numberOfLines={1} style={styles.title}>
						{title}
					</Text>
					{aside}
				</View>
				<Text variant="small" tone="quiet" numberOfLines={1}>
					{children}
				</Text>
			</Tappable>
		</View>
	);
}

const useStyles = themed((colors) => ({
	// A pressed card fades, and must not show what a swipe keeps behind it.
	backing: {
		marginHorizontal: space.lg,
		marginBottom: space.sm,
		borderRadius: radius.card,
		backgroundColor: colors.page,
	},
	card: { padding: 18, gap: space.xs, borderRadius: radius.card, backgroundColor: colors.card },
	top: { flexDirection: "row", alignItems: "center", gap: space.md },
	title: { flex: 1 },
}));
