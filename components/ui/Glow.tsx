import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";

/** The app's one splash of colour, centred behind whatever follows it. */
export function Glow({ size, strength }: { size: number; strength: number }) {
	return (
		<View aria-hidden style={[styles.behind, { opacity: strength }]}>
			<Image
				source={require("@/assets/glow.png")}
				accessibilityLabel=""
				contentFit="contain"
				style={{ width: size, height: size }}
			/>
		</View>
	);
}

const styles = StyleSheet.create({
	behind: {
		...StyleSheet.absoluteFill,
		alignItems: "center",
		justifyContent: "center",
		pointerEvents: "none",
	},
});
