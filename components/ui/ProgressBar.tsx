import { View } from "react-native";
import { radius, themed } from "@/theme";

export function ProgressBar({ label, fraction }: { label: string; fraction: number }) {
	const styles = useStyles();
	const percent = Math.round(fraction * 100);
	return (
		<View
			accessible
			role="progressbar"
			aria-label={label}
			aria-valuemin={0}
			aria-valuemax={100}
			aria-valuenow={percent}
			style={styles.track}
		>
			<View style={[styles.done, { width: `${percent}%` }]} />
		</View>
	);
}

const useStyles = themed((colors) => ({
	track: { height: 6, borderRadius: radius.pill, backgroundColor: colors.inset, overflow: "hidden" },
	done: { height: 6, borderRadius: radius.pill, backgroundColor: colors.ink },
}));
