import { Text as NativeText, type TextProps } from "react-native";
import { type Tone, typography, usePalette } from "@/theme";

type Props = TextProps & { variant?: keyof typeof typography; tone?: Tone; centered?: boolean };

export function Text({ variant = "body", tone = "text", centered, style, ...rest }: Props) {
	const color = usePalette()[tone];
	return (
		<NativeText
			{...rest}
			style={[typography[variant], { color }, centered && { textAlign: "center" }, style]}
		/>
	);
}
