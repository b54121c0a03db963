import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from "react-native";
import { haptics } from "@/src/platform/haptics";

export type TappableProps = Omit<PressableProps, "style" | "onPress"> & {
	/** What a screen reader calls it. Nothing can be pressed without one. */
	label: string;
	onPress(): void;
	style?: StyleProp<ViewStyle>;
};

export function Tappable({ label, onPress, style, disabled, role = "button", ...rest }: TappableProps) {
	return (
		<Pressable
			{...rest}
			role={role}
			aria-label={label}
			disabled={disabled}
			onPress={() => {
				haptics.press();
				onPress();
			}}
			style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
		/>
	);
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 }, disabled: { opacity: 0.35 } });
