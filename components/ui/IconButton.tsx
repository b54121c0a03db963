import type { ViewStyle } from "react-native";
import { radius, size, type Tone, usePalette } from "@/theme";
import { Icon, type IconName } from "./Icon";
import { Tappable, type TappableProps } from "./Tappable";

type Props = TappableProps & { icon: IconName; iconSize?: number; tone?: Tone; fill?: Tone };

export function IconButton({ icon, iconSize, tone, fill, style, ...rest }: Props) {
	const colors = usePalette();
	return (
		<Tappable {...rest} style={[roundTarget, fill && { backgroundColor: colors[fill] }, style]}>
			<Icon name={icon} size={iconSize} tone={tone} />
		</Tappable>
	);
}

export const roundTarget: ViewStyle = {
	width: size.target,
	height: size.target,
	borderRadius: radius.pill,
	alignItems: "center",
	justifyContent: "center",
};
