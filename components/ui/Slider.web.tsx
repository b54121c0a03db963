import { size, usePalette } from "@/theme";
import type { SliderProps } from "./Slider";

/** The browser's own slider: the library's web one cannot be reached with a keyboard. */
export function Slider({ label, valueText, onSlide, onChange, ...range }: SliderProps) {
	return (
		<input
			{...range}
			type="range"
			aria-label={label}
			aria-valuetext={valueText}
			onChange={({ target }) => onChange(target.valueAsNumber)}
			style={{ height: size.target, margin: 0, accentColor: usePalette().ink }}
		/>
	);
}
