import NativeSlider from "@react-native-community/slider";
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
	return (
		<NativeSlider
			aria-label={label}
			accessibilityValue={{ text: valueText }}
			accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
			onAccessibilityAction={({ nativeEvent }) =>
				onChange(
					Math.min(max, Math.max(min, value + (nativeEvent.actionName === "increment" ? step : -step))),
				)
			}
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
	);
}
