import { Stack } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { usePhoto } from "@/hooks/usePhoto";
import type { Attachment } from "@/src/storage/records";
import type { Region } from "@/src/vision/photo/drawing";
import { SchemeContext } from "@/theme";
import { EmptyState } from "../ui/EmptyState";
import { AreaPicker } from "./AreaPicker";
import { BACKDROP, TopBar } from "./Bars";
import { PhotoBrowser } from "./PhotoBrowser";

const ABSENT = {
	deleted: { title: "This photo was deleted", hint: "It is no longer stored in Hearth." },
	failed: { title: "This photo could not be opened", hint: "Close it and try again." },
};

/** A photo at full screen, dark in both themes. With `chatId`, an area of it can be asked about there. */
export function ViewerScreen({ id, chatId }: { id: string; chatId?: string }) {
	const found = usePhoto(id);
	return (
		<SchemeContext value="dark">
			{/* The system's swipe back would take drags that are meant for the photo. */}
			<Stack.Screen options={{ animation: "fade", gestureEnabled: false }} />
			<StatusBar style="light" />
			<View style={styles.page}>
				{found.status === "found" && <Viewer photo={found.photo} chatId={chatId} />}
				{(found.status === "deleted" || found.status === "failed") && (
					<>
						<TopBar title="Photo" />
						<EmptyState icon="image-outline" {...ABSENT[found.status]} />
					</>
				)}
			</View>
		</SchemeContext>
	);
}

function Viewer({ photo, chatId }: { photo: Attachment; chatId?: string }) {
	const [start, setStart] = useState<Region | null>(null);
	if (chatId && start)
		return <AreaPicker photo={photo} chatId={chatId} start={start} onCancel={() => setStart(null)} />;
	return <PhotoBrowser photo={photo} onAsk={chatId ? setStart : undefined} />;
}

const styles = StyleSheet.create({ page: { flex: 1, backgroundColor: BACKDROP, overflow: "hidden" } });
