import { useState } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import { usePhotoText } from "@/hooks/usePhoto";
import { notify, report } from "@/src/notices";
import type { Attachment } from "@/src/storage/records";
import { startingArea } from "@/src/vision/area";
import type { Region } from "@/src/vision/photo/drawing";
import { Button } from "../ui/Button";
import { copyText } from "../ui/copyText";
import { IconButton } from "../ui/IconButton";
import { BottomBar, TopBar } from "./Bars";
import { Stage } from "./Stage";
import { TextNote } from "./TextNote";
import { useZoom } from "./useZoom";
import { ZoomablePhoto } from "./ZoomablePhoto";

/** Any narrower, and icons would push the two buttons onto separate rows. */
const ROOM_FOR_ICONS = 360;

const copy = (text: string, notice: string) => void copyText(text).then(() => notify(notice), report);

/** The viewer as it opens: the photo to zoom, and its text on request. */
export function PhotoBrowser({ photo, onAsk }: { photo: Attachment; onAsk?(start: Region): void }) {
	const zoom = useZoom();
	const [showing, setShowing] = useState(false);
	const text = usePhotoText(photo, showing);
	const roomy = useWindowDimensions().width >= ROOM_FOR_ICONS;
	const textIcon = showing ? "eye-off-outline" : "text-outline";
	return (
		<>
			<TopBar title="Photo">
				<IconButton
					label="Zoom out"
					icon="remove"
					fill="card"
					disabled={zoom.limit === "least"}
					onPress={() => zoom.resize(-1)}
				/>
				<IconButton
					label="Zoom in"
					icon="add"
					fill="card"
					disabled={zoom.limit === "most"}
					onPress={() => zoom.resize(1)}
				/>
			</TopBar>
			<Stage photo={photo}>
				{(shown) => (
					<ZoomablePhoto
						photo={photo}
						shown={shown}
						zoom={zoom}
						lines={text.status === "read" ? text.reading.lines : null}
						onCopy={(line) => copy(line, "Line copied")}
					/>
				)}
			</Stage>
			<BottomBar note={<TextNote text={text} onCopy={(all) => copy(all, "All text copied")} />}>
				<Button
					label={showing ? "Hide text" : "Show text"}
					icon={roomy ? textIcon : undefined}
					kind="secondary"
					small
					onPress={() => setShowing(!showing)}
					style={styles.button}
				/>
				{onAsk && (
					<Button
						label="Ask about this area"
						icon={roomy ? "scan-outline" : undefined}
						small
						onPress={() => onAsk(startingArea(zoom.inView()))}
						style={styles.button}
					/>
				)}
			</BottomBar>
		</>
	);
}

const styles = StyleSheet.create({ button: { flexGrow: 1, flexShrink: 1 } });
