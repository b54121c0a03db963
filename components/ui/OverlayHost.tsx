import { Modal, Pressable, StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useStore } from "zustand";
import { themed } from "@/theme";
import { closeOverlay, overlay } from "./overlays";
import { QuestionDialog } from "./QuestionDialog";
import { MenuSheet, TextSheet } from "./Sheet";

/** Shows the current menu or dialog. The app has one, at its root. */
export function OverlayHost() {
	const styles = useStyles();
	const current = useStore(overlay);
	if (!current) return null;
	return (
		<Modal
			transparent
			statusBarTranslucent
			navigationBarTranslucent
			aria-label={current.title}
			onRequestClose={closeOverlay}
		>
			<GestureHandlerRootView style={styles.scrim}>
				<KeyboardAvoidingView behavior="padding" style={styles.fill}>
					<View style={styles.fill} onAccessibilityEscape={closeOverlay}>
						{current.kind === "menu" && <MenuSheet {...current} />}
						{current.kind === "text" && <TextSheet {...current} />}
						{current.kind === "question" && <QuestionDialog key={current.title} {...current} />}
						<Pressable
							role="button"
							aria-label="Close"
							onPress={closeOverlay}
							style={StyleSheet.absoluteFill}
						/>
					</View>
				</KeyboardAvoidingView>
			</GestureHandlerRootView>
		</Modal>
	);
}

const useStyles = themed((colors) => ({
	scrim: { flex: 1, backgroundColor: colors.scrim },
	fill: { flex: 1 },
}));
