import { AppState } from "react-native";

/** iOS is `inactive` behind a notification or the app switcher, which is not yet the background. */
export const isForeground = (): boolean => AppState.currentState !== "background";

/** Returns the function that stops listening. */
export function onForegroundChange(listener: (foreground: boolean) => void): () => void {
	const subscription = AppState.addEventListener("change", (state) => {
		if (state !== "inactive") listener(state !== "background");
	});
	return () => subscription.remove();
}
