import { useMemo } from "react";
import { type GestureResponderEvent, Platform, View } from "react-native";
import { Gesture, GestureDetector, PointerType } from "react-native-gesture-handler";
import { useStore } from "zustand";
import { useDictation } from "@/hooks/useDictation";
import { haptics } from "@/src/platform/haptics";
import type { Dictation } from "@/src/voice/Dictation";
import { themed } from "@/theme";
import { Icon } from "../ui/Icon";
import { roundTarget } from "../ui/IconButton";

const CANCEL_DISTANCE = 70;

/** In a browser the library reports Enter and Space as presses too. Those are left to the click. */
function holdGesture(dictation: Dictation) {
	return Gesture.Pan()
		.withTestId("microphone")
		.runOnJS(true)
		.minDistance(0)
		.onBegin(({ pointerType }) => {
			if (pointerType === PointerType.KEY) return;
			haptics.press();
			dictation.start("held");
		})
		.onUpdate(({ translationX, translationY }) =>
			dictation.slide(Math.hypot(translationX, translationY) > CANCEL_DISTANCE),
		)
		.onFinalize(({ pointerType }) => {
			if (pointerType !== PointerType.KEY) dictation.finish();
		});
}

/** Held, it records until it is let go. A screen reader or a keyboard activates it to start, and again to finish. */
export function DictationButton({ onTranscript }: { onTranscript(text: string): void }) {
	const styles = useStyles();
	const dictation = useDictation(onTranscript);
	const active = useStore(dictation.state, ({ phase }) => phase === "starting" || phase === "recording");
	const hold = useMemo(() => holdGesture(dictation), [dictation]);
	const activation = {
		onAccessibilityTap: () => dictation.toggle(),
		// TalkBack and keyboards click. So does a browser at the end of a hold, but that click has a count.
		onClick: ({ nativeEvent }: GestureResponderEvent) => {
			if (Platform.OS !== "ios" && !("detail" in nativeEvent && nativeEvent.detail)) dictation.toggle();
		},
	};
	return (
		<GestureDetector gesture={hold}>
			<View
				{...activation}
				accessible
				focusable
				collapsable={false}
				role="button"
				aria-label="Microphone"
				accessibilityHint={active ? "Finishes the recording" : "Starts a recording"}
				style={[roundTarget, active && styles.active]}
			>
				<Icon name={active ? "mic" : "mic-outline"} tone={active ? "onInk" : "text"} />
			</View>
		</GestureDetector>
	);
}

const useStyles = themed((colors) => ({ active: { backgroundColor: colors.ink } }));
