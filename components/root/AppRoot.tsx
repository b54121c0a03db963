import { SplashScreen } from "expo-router";
import { useEffect } from "react";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { ServicesContext } from "@/hooks/useServices";
import { useStartup } from "@/hooks/useStartup";
import { IS_PREVIEW } from "@/src/platform/isPreview";
import { explain } from "@/src/refusal";
import { size } from "@/theme";
import { OverlayHost } from "../ui/OverlayHost";
import { Toasts } from "../ui/Toasts";
import { Navigation } from "./Navigation";
import { Recovery } from "./Recovery";
import { ChosenTheme } from "./Theme";

void SplashScreen.preventAutoHideAsync();

export function AppRoot() {
	const startup = useStartup();
	useEffect(() => {
		if (startup.status !== "starting") void SplashScreen.hideAsync();
	}, [startup.status]);

	if (startup.status === "starting") return null;
	if (startup.status === "failed") {
		const reason = explain(
			startup.failure,
			"Your data could not be opened. Nothing has been changed or deleted.",
		);
		return <Recovery title="Hearth could not start" reason={reason} retry={startup.retry} />;
	}
	return (
		<ServicesContext value={startup.services}>
			<GestureHandlerRootView style={[styles.root, IS_PREVIEW && styles.phone]}>
				<KeyboardProvider>
					<ChosenTheme>
						<Navigation />
						<OverlayHost />
						<Toasts />
					</ChosenTheme>
				</KeyboardProvider>
			</GestureHandlerRootView>
		</ServicesContext>
	);
}

const styles = StyleSheet.create({
	root: { flex: 1 },
	phone: { width: "100%", maxWidth: size.widestPhone, alignSelf: "center", boxShadow: "0 0 0 1px #80808040" },
});
