import { Image, type ImageStyle } from "expo-image";
import { useEffect, useState } from "react";
import type { StyleProp } from "react-native";
import { photoFiles } from "@/src/platform/photoFiles";
import type { Attachment } from "@/src/storage/records";
import { usePalette } from "@/theme";

/** A stored photo. The control around it carries the label. */
export function Photo({ photo, style }: { photo: Attachment; style: StyleProp<ImageStyle> }) {
	const { filePath } = photo;
	const [found, setFound] = useState({ filePath: "", uri: "" });
	useEffect(() => {
		// A missing file leaves the grey box that stands in its place.
		photoFiles.uri(filePath).then(
			(uri) => setFound({ filePath, uri }),
			() => {},
		);
	}, [filePath]);
	return (
		<Image
			source={found.filePath === filePath ? { uri: found.uri } : null}
			accessibilityLabel=""
			// The disk cache would keep a copy after the photo is deleted.
			cachePolicy="memory"
			style={[{ backgroundColor: usePalette().inset }, style]}
		/>
	);
}
