import { useEffect } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig } from "react-native-toast-message";
import { notices } from "@/src/notices";
import { announce } from "@/src/platform/announce";
import { radius, space, themed } from "@/theme";
import { Text } from "./Text";

function Pill({ text }: { text?: string }) {
	const styles = useStyles();
	return (
		<View role="status" style={styles.pill}>
			<Text variant="smallStrong" tone="onInk" centered>
				{text}
			</Text>
		</View>
	);
}

const config: ToastConfig = { info: ({ text1, isVisible }) => (isVisible ? <Pill text={text1} /> : null) };

/** Long enough to read, however long the sentence. */
const timeToRead = (text: string) => 2500 + text.length * 50;

export function Toasts() {
	const { top } = useSafeAreaInsets();
	useEffect(() => {
		const show = (notice: { text: string } | null) => {
			if (!notice) return;
			Toast.show({ type: "info", text1: notice.text, visibilityTime: timeToRead(notice.text) });
			announce(notice.text);
			notices.setState(null, true);
		};
		show(notices.getState());
		return notices.subscribe(show);
	}, []);
	return <Toast config={config} type="info" topOffset={top + 60} />;
}

const useStyles = themed((colors) => ({
	pill: {
		maxWidth: "90%",
		paddingHorizontal: 20,
		paddingVertical: space.md,
		borderRadius: radius.bubble,
		backgroundColor: colors.ink,
		boxShadow: "0 6px 20px #00000038",
	},
}));
