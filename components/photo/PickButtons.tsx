import { report } from "@/src/notices";
import type { PhotoSource } from "@/src/platform/picker";
import { IconButton } from "../ui/IconButton";

export function PickButtons({
	disabled,
	onPick,
}: {
	disabled: boolean;
	onPick(source: PhotoSource): Promise<void>;
}) {
	const pick = (source: PhotoSource) => () => void onPick(source).catch(report);
	return (
		<>
			<IconButton
				label="Camera"
				icon="camera-outline"
				iconSize={24}
				disabled={disabled}
				onPress={pick("camera")}
			/>
			<IconButton
				label="Gallery"
				icon="image-outline"
				iconSize={24}
				disabled={disabled}
				onPress={pick("gallery")}
			/>
		</>
	);
}
