import { router } from "expo-router";
import type { StyleProp, ViewStyle } from "react-native";
import { useModelState } from "@/hooks/useModelState";
import { useServices } from "@/hooks/useServices";
import { report } from "@/src/notices";
import { Notice } from "../ui/Notice";
import { describeModel } from "./describeModel";

/** Says why the assistant cannot answer yet. It is nothing once the model is ready. */
export function ModelNotice({ style }: { style?: StyleProp<ViewStyle> }) {
	const { keeper } = useServices();
	const state = useModelState();
	if (state.status === "ready") return null;
	if (state.status !== "error")
		return <Notice icon="hourglass-outline" text={`${describeModel(state)}…`} style={style} />;
	const action = state.unsupported
		? { label: "Model status", onPress: () => router.push("/model") }
		: { label: "Retry", onPress: () => void keeper.retry().catch(report) };
	return (
		<Notice
			icon="alert-circle-outline"
			tone="danger"
			text={state.errorMessage}
			action={action}
			style={style}
		/>
	);
}
