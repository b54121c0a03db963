import { SplashScreen } from "expo-router";
import { useEffect } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { ServicesContext } from "@/hooks/useServices";
import { useStartup } from "@/hooks/useStartup";
import { explain } from "@/src/refusal";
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
			<GestureHandlerRootView>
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
