import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { fitContainer, type Size } from "react-native-zoom-toolkit";
import type { Attachment } from "@/src/storage/records";

type Props = { photo: Attachment; margin?: number; children(shown: Size<number>): ReactNode };

/** The room between the bars. Once it is measured, `children` is given the size at which the photo fits. */
export function Stage({ photo, margin = 0, children }: Props) {
	const [room, setRoom] = useState({ width: 0, height: 0 });
	const inner = { width: room.width - 2 * margin, height: room.height - 2 * margin };
	const fitted = fitContainer(photo.width / photo.height, inner);
	const shown = { width: Math.ceil(fitted.width), height: Math.ceil(fitted.height) };
	return (
		<View testID="stage" style={styles.stage} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}>
			{inner.width > 0 && inner.height > 0 && children(shown)}
		</View>
	);
}

const styles = StyleSheet.create({ stage: { flex: 1, alignItems: "center", justifyContent: "center" } });
