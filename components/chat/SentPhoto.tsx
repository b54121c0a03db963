import { StyleSheet, View } from "react-native";
import { useChat, useReplying } from "@/hooks/useChat";
import { report } from "@/src/notices";
import type { Attachment } from "@/src/storage/records";
import { radius, size, space } from "@/theme";
import { openViewer } from "../photo/openViewer";
import { Photo } from "../photo/Photo";
import { taskMenu } from "../photo/photoTasks";
import { Icon } from "../ui/Icon";
import { showMenu } from "../ui/overlays";
import { Tappable } from "../ui/Tappable";
import { Text } from "../ui/Text";

const LONG_EDGE = 208;
const SHORT_EDGE = 72;

export function SentPhoto({ photo }: { photo: Attachment }) {
	const session = useChat();
	const busy = useReplying() !== null;
	const scale = LONG_EDGE / Math.max(photo.width, photo.height);
	const [width, height] = [photo.width, photo.height].map((edge) =>
		Math.max(SHORT_EDGE, Math.round(edge * scale)),
	);
	const tasks = taskMenu((task) => void session.askAbout(photo.id, { task }).catch(report));
	return (
		<View style={styles.row}>
			<View>
				{tasks.map(({ label, icon, onPress }) => (
					<Tappable key={label} label={label} disabled={busy} onPress={onPress} style={styles.task}>
						<Text variant="small" tone="quiet">
							{label}
						</Text>
						<Icon name={icon} size={18} tone="quiet" />
					</Tappable>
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

const styles = StyleSheet.create({
	row: { flexDirection: "row", flexWrap: "wrap-reverse", justifyContent: "flex-end", columnGap: space.md },
	task: {
		minHeight: size.target,
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "flex-end",
		gap: 6,
	},
});
