import type { Ref } from "react";
import { Platform, TextInput, type TextInputProps, type TextStyle } from "react-native";
import { typography, usePalette } from "@/theme";

export type InputProps = TextInputProps & { label: string; ref?: Ref<TextInput> };

/** A phone's field grows with its text and has no focus ring: the caret shows where typing goes. */
const AS_ON_A_PHONE = Platform.select({ web: { fieldSizing: "content", outlineStyle: "none" } }) as
	| TextStyle
	| undefined;

/** A bare text field in the app's type. */
export function Input({ label, style, ...rest }: InputProps) {
	const colors = usePalette();
	return (
		<TextInput
			aria-label={label}
			placeholderTextColor={colors.quiet}
			{...rest}
			style={[{ fontSize: typography.body.fontSize, color: colors.text, minWidth: 0 }, AS_ON_A_PHONE, style]}
		/>
	);
}
