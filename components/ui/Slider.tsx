import NativeSlider from "@react-native-community/slider";
import { View } from "react-native";
import { size, usePalette } from "@/theme";

export type SliderProps = {
	label: string;
	/** The value as it is read out. */
	valueText: string;
	value: number;
	min: number;
	max: number;
	step: number;
	/** Called all through a drag. */
	onSlide(value: number): void;
	/** Called when the user has settled on a value. */
	onChange(value: number): void;
};

export function Slider({ label, valueText, value, min, max, step, onSlide, onChange }: SliderProps) {
	const colors = usePalette();
	// The native slider drops accessibility actions, and iOS makes only "adjustable" swipeable, not "slider".
	return (
		<View
			accessible
			accessibilityRole="adjustable"
			aria-label={label}
			aria-valuetext={valueText}
			accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
			onAccessibilityAction={({ nativeEvent }) =>
				onChange(
					Math.min(max, Math.max(min, value + (nativeEvent.actionName === "increment" ? step : -step))),
				)
			}
		>
			<NativeSlider
				importantForAccessibility="no-hide-descendants"
				value={value}
				minimumValue={min}
				maximumValue={max}
				step={step}
				tapToSeek
				onValueChange={onSlide}
				onSlidingComplete={onChange}
				minimumTrackTintColor={colors.ink}
				maximumTrackTintColor={colors.border}
				thumbTintColor={colors.ink}
				style={{ height: size.target }}
			/>
		</View>
	);
}
