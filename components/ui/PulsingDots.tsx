import { View } from "react-native";
import Animated, { useReducedMotion } from "react-native-reanimated";
import { themed } from "@/theme";

const pulse = {
	animationName: { from: { opacity: 0.25 }, to: { opacity: 1 } },
	animationDuration: 500,
	animationDirection: "alternate",
	animationIterationCount: "infinite",
} as const;

export function PulsingDots() {
	const styles = useStyles();
	const still = useReducedMotion();
	return (
		<View aria-hidden style={styles.row}>
			{[0, 160, 320].map((animationDelay) => (
				<Animated.View key={animationDelay} style={[styles.dot, !still && { ...pulse, animationDelay }]} />
			))}
		</View>
	);
}

const useStyles = themed((colors) => ({
	row: { flexDirection: "row", gap: 4 },
	dot: { width: 7, height: 7, borderRadius: 4, backgroundColor: colors.quiet },
}));
