import Ionicons from "@expo/vector-icons/Ionicons";
import { type Tone, usePalette } from "@/theme";

export type IconName = keyof typeof Ionicons.glyphMap;

/** Decoration only: the control around an icon carries the label. */
export function Icon({ name, size = 22, tone = "text" }: { name: IconName; size?: number; tone?: Tone }) {
	return <Ionicons aria-hidden name={name} size={size} color={usePalette()[tone]} />;
}
