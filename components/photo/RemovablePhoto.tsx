import { ActivityIndicator, View } from "react-native";
import type { Attachment } from "@/src/storage/records";
import { radius, size, themed, usePalette } from "@/theme";
import { Icon } from "../ui/Icon";
import { Tappable } from "../ui/Tappable";
import { Photo } from "./Photo";

type Props = {
	label: string;
	/** Null while it is being prepared. */
	photo: Attachment | null;
	onOpen(photo: Attachment): void;
	onRemove(): void;
};

export function RemovablePhoto({ label, photo, onOpen, onRemove }: Props) {
	const styles = useStyles();
	const { quiet } = usePalette();
	if (!photo)
		return <ActivityIndicator aria-label="Preparing the photo" color={quiet} style={styles.square} />;
	return (
		<View style={styles.frame}>
			<Tappable label={label} onPress={() => onOpen(photo)}>
				<Photo photo={photo} style={styles.square} />
			</Tappable>
			<Tappable label="Remove photo" onPress={onRemove} style={styles.target}>
				<View style={styles.badge}>
					<Icon name="close" size={14} tone="onInk" />
				</View>
			</Tappable>
		</View>
	);
}

const SIDE = 72;

const useStyles = themed((colors) => ({
	frame: { width: SIDE, height: SIDE },
	square: { width: SIDE, height: SIDE, borderRadius: radius.image, backgroundColor: colors.inset },
	target: {
		position: "absolute",
		top: -18,
		right: -18,
		width: size.target,
		height: size.target,
		alignItems: "center",
		justifyContent: "center",
	},
	badge: { padding: 4, borderRadius: radius.pill, backgroundColor: colors.ink },
}));
