import { type ReactNode, useEffect, useRef } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import type { Size } from "react-native-zoom-toolkit";
import type { Attachment } from "@/src/storage/records";
import {
	type Corner,
	cornerOf,
	leastArea,
	moveArea,
	moveCorner,
	type Shift,
	scaleArea,
} from "@/src/vision/area";
import type { Region } from "@/src/vision/photo/drawing";
import { palettes, size } from "@/theme";
import { Photo } from "../photo/Photo";
import { steering } from "./steering";

/** How far a handle's target lies outside the frame, so that a small frame still has a middle to drag. */
export const HANDLE_REACH = 28;
const LEAST_SIDE = 48;
const STEP = 0.05;
const GROWTH = 1.2;
const BRACKET = { side: 22, line: 4 };

const FRAME_HANDLES: (Corner & { label: string })[] = [
	{ label: "Top left corner", x: -1, y: -1 },
	{ label: "Top right corner", x: 1, y: -1 },
	{ label: "Bottom left corner", x: -1, y: 1 },
	{ label: "Bottom right corner", x: 1, y: 1 },
];

const percent = (fraction: number) => Math.round(fraction * 100);
const describe = ({ x, y }: Shift) => `${percent(x)}% from the left, ${percent(y)}% from the top`;

type Props = { photo: Attachment; shown: Size<number>; area: Region; onChange(area: Region): void };

/** The whole photo, dimmed outside a frame that can be moved and resized. */
export function AreaFrame({ photo, ...frame }: Props) {
	const { shown, area, onChange } = frame;
	const least = leastArea(shown, LEAST_SIDE);
	// The least size depends on the room on screen, which the starting area knew nothing of.
	useEffect(() => {
		if (area.width < least.width - 1e-6 || area.height < least.height - 1e-6)
			onChange(scaleArea(area, 1, least));
	}, [area, least, onChange]);

	const inPoints = ({ x, y, width, height }: Region) => ({
		left: HANDLE_REACH + x * shown.width,
		top: HANDLE_REACH + y * shown.height,
		width: width * shown.width,
		height: height * shown.height,
	});
	const box = inPoints(area);
	const surround = {
		borderLeftWidth: area.x * shown.width,
		borderTopWidth: area.y * shown.height,
		borderRightWidth: Math.max(0, 1 - area.x - area.width) * shown.width,
		borderBottomWidth: Math.max(0, 1 - area.y - area.height) * shown.height,
	};
	const inside = size.target - HANDLE_REACH;
	return (
		<View style={styles.board}>
			<View style={styles.picture}>
				<Photo photo={photo} style={shown} />
				<View style={[styles.surround, surround]} />
			</View>
			<Grip
				{...frame}
				label="Selected area"
				valueText={`${percent(area.width)}% wide, ${percent(area.height)}% high, ${describe(area)}`}
				shifted={moveArea}
				resized={(direction) => scaleArea(area, GROWTH ** direction, least)}
				style={[styles.frame, box]}
			/>
			{FRAME_HANDLES.map(({ label, ...corner }) => (
				<Grip
					key={label}
					{...frame}
					label={label}
					valueText={describe(cornerOf(area, corner))}
					shifted={(from, by) => moveCorner(from, corner, by, least)}
					resized={(way) =>
						moveCorner(area, corner, { x: corner.x * way * STEP, y: corner.y * way * STEP }, least)
					}
					style={[
						styles.handle,
						{
							left: corner.x === 1 ? box.left + box.width - inside : box.left - HANDLE_REACH,
							top: corner.y === 1 ? box.top + box.height - inside : box.top - HANDLE_REACH,
						},
					]}
				>
					<View style={[styles.mirror, { transform: [{ scaleX: -corner.x }, { scaleY: -corner.y }] }]}>
						<View style={styles.bracket} />
					</View>
				</Grip>
			))}
		</View>
	);
}

type GripProps = Omit<Props, "photo"> & {
	label: string;
	valueText: string;
	shifted(from: Region, by: Shift): Region;
	resized(direction: 1 | -1): Region;
	style: StyleProp<ViewStyle>;
	children?: ReactNode;
};

/** A part of the frame that changes the area: by a drag, a key or a screen reader's action. */
function Grip({ shown, area, onChange, label, valueText, shifted, resized, style, children }: GripProps) {
	// Measured on the screen from where the finger came down, since the grip itself moves under it.
	const held = useRef({ area, x: 0, y: 0 });
	const drag = Gesture.Pan()
		.runOnJS(true)
		.minDistance(0)
		.maxPointers(1)
		.onBegin(({ absoluteX, absoluteY }) => {
			held.current = { area, x: absoluteX, y: absoluteY };
		})
		.onUpdate(({ absoluteX, absoluteY }) => {
			const { area: from, x, y } = held.current;
			onChange(shifted(from, { x: (absoluteX - x) / shown.width, y: (absoluteY - y) / shown.height }));
		});
	return (
		<GestureDetector gesture={drag}>
			<View
				collapsable={false}
				role="slider"
				aria-label={label}
				aria-valuemin={0}
				aria-valuemax={100}
				aria-valuenow={percent(area.width * area.height)}
				aria-valuetext={valueText}
				{...steering({
					move: ({ x, y }) => onChange(shifted(area, { x: x * STEP, y: y * STEP })),
					resize: (direction) => onChange(resized(direction)),
				})}
				style={style}
			>
				{children}
			</View>
		</GestureDetector>
	);
}

const { text: white, scrim } = palettes.dark;

const styles = StyleSheet.create({
	// Android gives no touches to what lies outside its parent, so the board takes in the handles' reach.
	board: { padding: HANDLE_REACH },
	picture: { pointerEvents: "none" },
	surround: { ...StyleSheet.absoluteFill, borderColor: scrim },
	frame: { position: "absolute", borderWidth: 1, borderColor: white },
	handle: { position: "absolute", width: size.target, height: size.target },
	mirror: { flex: 1, pointerEvents: "none" },
	bracket: {
		margin: HANDLE_REACH - BRACKET.line,
		width: BRACKET.side,
		height: BRACKET.side,
		borderLeftWidth: BRACKET.line,
		borderTopWidth: BRACKET.line,
		borderTopLeftRadius: BRACKET.line,
		borderColor: white,
	},
});
