import { type ReactNode, useEffect } from "react";
import { Platform, ScrollView, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { radius, size, space, themed } from "@/theme";
import { Icon } from "./Icon";
import { Input } from "./Input";
import { closeOverlay, type MenuItem } from "./overlays";
import { Tappable } from "./Tappable";
import { Text } from "./Text";

const SPRING = { duration: 260, dampingRatio: 1 };
const CLOSING_DRAG = 80;

function Sheet({ title, children }: { title: string; children: ReactNode }) {
	const styles = useStyles();
	const { bottom } = useSafeAreaInsets();
	const drop = useSharedValue(300);
	useEffect(() => drop.set(withSpring(0, SPRING)), [drop]);
	const drag = Gesture.Pan()
		.runOnJS(true)
		.onUpdate(({ translationY }) => drop.set(Math.max(0, translationY)))
		.onEnd(({ translationY }) =>
			translationY > CLOSING_DRAG ? closeOverlay() : drop.set(withSpring(0, SPRING)),
		);
	const position = useAnimatedStyle(() => ({ transform: [{ translateY: drop.get() }] }));
	return (
		<Animated.View style={[styles.sheet, { paddingBottom: bottom + space.md }, position]}>
			<GestureDetector gesture={drag}>
				<View collapsable={false} style={styles.top}>
					<View style={styles.handle} />
					<Text role="heading" variant="smallStrong" tone="quiet" numberOfLines={1}>
						{title}
					</Text>
				</View>
			</GestureDetector>
			{children}
		</Animated.View>
	);
}

export function MenuSheet({ title, items }: { title: string; items: MenuItem[] }) {
	const styles = useStyles();
	return (
		<Sheet title={title}>
			<ScrollView bounces={false}>
				{items.map(({ label, icon, danger, onPress }) => (
					<Tappable
						key={label}
						label={label}
						style={styles.item}
						onPress={() => {
							closeOverlay();
							onPress();
						}}
					>
						<Icon name={icon} tone={danger ? "danger" : "text"} />
						<Text tone={danger ? "danger" : "text"} style={styles.label}>
							{label}
						</Text>
					</Tappable>
				))}
			</ScrollView>
		</Sheet>
	);
}

/** Text of which a part can be selected. iOS allows that only in a field, and Android only outside one. */
export function TextSheet({ title, text }: { title: string; text: string }) {
	const styles = useStyles();
	return (
		<Sheet title={title}>
			{Platform.OS === "ios" ? (
				<Input label={title} value={text} multiline readOnly style={styles.text} />
			) : (
				<ScrollView tabIndex={0}>
					<Text selectable style={styles.text}>
						{text}
					</Text>
				</ScrollView>
			)}
		</Sheet>
	);
}

const useStyles = themed((colors) => ({
	sheet: {
		zIndex: 1,
		marginTop: "auto",
		alignSelf: "center",
		width: "100%",
		maxWidth: size.widestPhone,
		maxHeight: "85%",
		borderTopLeftRadius: radius.card,
		borderTopRightRadius: radius.card,
		backgroundColor: colors.card,
	},
	top: { alignItems: "center", padding: space.sm, paddingHorizontal: space.xl, gap: space.md },
	handle: { width: 36, height: 5, borderRadius: radius.pill, backgroundColor: colors.border },
	item: {
		minHeight: 52,
		paddingHorizontal: space.xl,
		flexDirection: "row",
		alignItems: "center",
		gap: space.lg,
	},
	label: { flex: 1 },
	text: { flexShrink: 1, paddingHorizontal: space.xl, paddingVertical: space.md },
}));
