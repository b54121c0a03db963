import { StyleSheet, View } from "react-native";
import { useChat } from "@/hooks/useChat";
import { report } from "@/src/notices";
import type { Attachment } from "@/src/storage/records";
import { radius, space } from "@/theme";
import { openViewer } from "../photo/openViewer";
import { Photo } from "../photo/Photo";
import { taskMenu } from "../photo/photoTasks";
import { IconButton } from "../ui/IconButton";
import { showMenu } from "../ui/overlays";
import { Tappable } from "../ui/Tappable";

const LONG_EDGE = 220;
const SHORT_EDGE = 72;

export function SentPhoto({ photo }: { photo: Attachment }) {
	const session = useChat();
	const scale = LONG_EDGE / Math.max(photo.width, photo.height);
	const [width, height] = [photo.width, photo.height].map((edge) =>
		Math.max(SHORT_EDGE, Math.round(edge * scale)),
	);
	const tasks = taskMenu((task) => void session.askAbout(photo.id, { task }).catch(report));
	return (
		<View style={styles.row}>
			<View>
				{tasks.map(({ label, icon, onPress }) => (
					<IconButton key={label} label={label} icon={icon} iconSize={20} tone="quiet" onPress={onPress} />
				))}
			</View>
			<Tappable
				label="Photo"
				onPress={() => openViewer(photo, session.id)}
				onLongPress={() => showMenu("Photo", tasks)}
			>
				<Photo photo={photo} style={{ width, height, borderRadius: radius.image }} />
			</Tappable>
		</View>
	);
}

const styles = StyleSheet.create({ row: { flexDirection: "row", alignItems: "flex-end", gap: space.xs } });
