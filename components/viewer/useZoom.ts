import { useRef, useState } from "react";
import { useAnimatedReaction, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import type { ResumableZoomRefType } from "react-native-zoom-toolkit";
import type { Shift } from "@/src/vision/area";
import type { Region } from "@/src/vision/photo/drawing";

export const MAX_SCALE = 4;
const SCALE_STEP = 2;
const NEAR = 0.01;

export type Zoom = ReturnType<typeof useZoom>;

/** The handle on a ZoomablePhoto, for the controls that stand in for its gestures. */
export function useZoom() {
	const view = useRef<ResumableZoomRefType>(null);
	const scale = useSharedValue(1);
	const [limit, setLimit] = useState<"least" | "most" | null>("least");
	useAnimatedReaction(
		() => (scale.get() < 1 + NEAR ? "least" : scale.get() > MAX_SCALE - NEAR ? "most" : null),
		(now, before) => {
			if (now !== before) scheduleOnRN(setLimit, now);
		},
	);

	return {
		view,
		scale,
		limit,
		resize(direction: 1 | -1) {
			view.current?.zoom(view.current.getState().scale * SCALE_STEP ** direction);
		},
		/** Looks a third of a screen that way. */
		move({ x, y }: Shift) {
			if (!view.current) return;
			const { containerSize, translateX, translateY, scale: kept } = view.current.getState();
			view.current.setTransformState({
				scale: kept,
				translateX: translateX - (x * containerSize.width) / 3,
				translateY: translateY - (y * containerSize.height) / 3,
			});
		},
		inView(): Region | null {
			if (!view.current) return null;
			const whole = view.current.getState().childSize;
			const { x, y, width, height } = view.current.getVisibleRect();
			return {
				x: x / whole.width,
				y: y / whole.height,
				width: width / whole.width,
				height: height / whole.height,
			};
		},
	};
}
