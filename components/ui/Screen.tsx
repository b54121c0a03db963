import type { ReactNode } from "react";
import { View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { themed } from "@/theme";

type Props = {
	children: ReactNode;
	/** A tab's screen, whose bar already clears the home indicator. */
	inTabs?: boolean;
	backdrop?: ReactNode;
};

/** A page that stays clear of the system's bars and of the keyboard. */
export function Screen({ children, inTabs, backdrop }: Props) {
	const styles = useStyles();
	const { top, bottom } = useSafeAreaInsets();
	const paddingBottom = inTabs ? 0 : bottom;
	return (
		<View style={styles.page}>
			{backdrop}
			<KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-paddingBottom} style={styles.fill}>
				<View style={[styles.fill, { paddingTop: top, paddingBottom }]}>{children}</View>
			</KeyboardAvoidingView>
		</View>
	);
}

const useStyles = themed((colors) => ({
	page: { flex: 1, backgroundColor: colors.page, overflow: "hidden" },
	fill: { flex: 1 },
}));
