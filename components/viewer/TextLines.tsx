import { useState } from "react";
import { StyleSheet, Text, View } from "react-native";
import type { Size } from "react-native-zoom-toolkit";
import type { TextLine } from "@/src/storage/records";
import { palettes } from "@/theme";
import { Tappable } from "../ui/Tappable";

/** Lines are set at one size and scaled to their boxes, so that small print is still sharp when zoomed. */
const TYPE = { fontSize: 20, lineHeight: 24 };

type Props = { shown: Size<number>; onPress(text: string): void };

/** What the reader found, each line over the place where it found it. */
export function TextLines({ lines, ...each }: Props & { lines: TextLine[] }) {
	return (
		<View style={styles.veil}>
			{lines.map((line) => (
				<Line key={`${line.box.x} ${line.box.y}`} line={line} {...each} />
			))}
		</View>
	);
}

function Line({ line: { text, doubted, box }, shown, onPress }: Props & { line: TextLine }) {
	const [textWidth, setTextWidth] = useState(0);
	const width = box.width * shown.width;
	const height = box.height * shown.height;
	const place = {
		left: box.x * shown.width - width / 2,
		top: box.y * shown.height - height / 2,
		width,
		height,
		borderRadius: height / 5,
		transform: [{ rotate: `${box.angle}rad` }],
	};
	const scale = Math.min(height / TYPE.lineHeight, (0.96 * width) / (textWidth || 1));
	const unwrapped = { width: (text.length + 1) * TYPE.fontSize * 1.2, transform: [{ scale }] };
	return (
		<Tappable
			label={doubted ? `${text}, may be misread` : text}
			accessibilityHint="Copies this line"
			onPress={() => onPress(text)}
			style={[styles.line, doubted && styles.doubtedLine, place]}
		>
			<View style={[styles.setting, unwrapped, !textWidth && styles.unmeasured]}>
				<Text
					allowFontScaling={false}
					onLayout={({ nativeEvent }) => setTextWidth(nativeEvent.layout.width)}
					style={[styles.text, doubted && styles.doubtedText]}
				>
					{text}
				</Text>
			</View>
		</Tappable>
	);
}

const styles = StyleSheet.create({
	veil: { ...StyleSheet.absoluteFill, backgroundColor: "#00000059" },
	line: {
		position: "absolute",
		alignItems: "center",
		justifyContent: "center",
		overflow: "hidden",
		backgroundColor: palettes.light.page,
	},
	doubtedLine: { backgroundColor: palettes.dark.warning },
	setting: { height: TYPE.lineHeight, alignItems: "center", pointerEvents: "none" },
	unmeasured: { opacity: 0 },
	text: { ...TYPE, fontWeight: "500", color: palettes.light.text, userSelect: "none" },
	doubtedText: { textDecorationLine: "underline", textDecorationStyle: "dotted" },
});
