import { useRef } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { type PanGestureEvent, ResumableZoom, type Size } from "react-native-zoom-toolkit";
import { useDebouncedCallback } from "use-debounce";
import type { Attachment, TextLine } from "@/src/storage/records";
import { Photo } from "../photo/Photo";
import { goBack } from "../ui/Header";
import { steering } from "./steering";
import { TextLines } from "./TextLines";
import { MAX_SCALE, type Zoom } from "./useZoom";

const CLOSING_DRAG = 120;
const CLOSING_FLICK = { distance: 40, speed: 900 };
const SETTLE_MS = 100;

type Props = {
	photo: Attachment;
	shown: Size<number>;
	zoom: Zoom;
	lines: TextLine[] | null;
	onCopy(text: string): void;
};

export function ZoomablePhoto({ photo, shown, zoom, lines, onCopy }: Props) {
	const { view, scale, limit, move, resize } = zoom;
	const drop = useSharedValue(0);
	const falling = useAnimatedStyle(() => ({
		opacity: 1 - Math.min(0.6, drop.get() / 600),
		transform: [{ translateY: drop.get() }, { scale: 1 - Math.min(0.3, drop.get() / 1200) }],
	}));

	// A browser takes a drag that starts and ends on one line for a click on it.
	const dragging = useRef(false);
	const endDrag = useDebouncedCallback(() => {
		dragging.current = false;
	}, SETTLE_MS);
	const release = ({ velocityY }: PanGestureEvent) => {
		endDrag();
		const flicked = drop.get() > CLOSING_FLICK.distance && velocityY > CLOSING_FLICK.speed;
		if (flicked || drop.get() > CLOSING_DRAG) goBack();
		else drop.set(withTiming(0));
	};

	// The library keeps its offset when its room changes, which can leave the photo out of bounds.
	const keepInBounds = useDebouncedCallback(() => move({ x: 0, y: 0 }), SETTLE_MS);

	return (
		<Animated.View
			style={[StyleSheet.absoluteFill, falling]}
			onLayout={() => limit !== "least" && keepInBounds()}
		>
			<ResumableZoom
				ref={view}
				extendGestures
				maxScale={MAX_SCALE}
				onUpdate={(state) => {
					"worklet";
					scale.set(state.scale);
				}}
				onOverPanning={(_, y) => {
					"worklet";
					if (limit === "least") drop.set(Math.max(0, y));
				}}
				onPanStart={() => {
					endDrag.cancel();
					dragging.current = true;
				}}
				onPanEnd={release}
			>
				<View style={shown}>
					<View role="img" aria-label="Full photo" {...steering({ move, resize })} style={styles.picture}>
						<Photo photo={photo} style={shown} />
					</View>
					{lines && (
						<TextLines lines={lines} shown={shown} onPress={(text) => dragging.current || onCopy(text)} />
					)}
				</View>
			</ResumableZoom>
		</Animated.View>
	);
}

// A browser would otherwise start dragging the image out of the page.
const styles = StyleSheet.create({ picture: { pointerEvents: "box-only" } });
