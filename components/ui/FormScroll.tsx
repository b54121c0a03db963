import { Platform, ScrollView, type ScrollViewProps } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";

/** Room under the caret for a field's hint, or a toolbar above the keyboard. */
const CLEARANCE = 96;

/** Scrolls a form, and keeps the caret above the keyboard. Making room alone would leave a low field hidden. */
export function FormScroll(props: ScrollViewProps) {
	const shared = { keyboardShouldPersistTaps: "handled", ...props } as const;
	return Platform.OS === "web" ? (
		<ScrollView {...shared} />
	) : (
		<KeyboardAwareScrollView {...shared} bottomOffset={CLEARANCE} />
	);
}
