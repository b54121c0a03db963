import { Image } from "expo-image";
import { router } from "expo-router";
import { useEffect, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { useModelState } from "@/hooks/useModelState";
import { useServices } from "@/hooks/useServices";
import { report } from "@/src/notices";
import { space, usePalette } from "@/theme";
import { Button } from "../ui/Button";
import { Glow } from "../ui/Glow";
import { Header } from "../ui/Header";
import { Notice } from "../ui/Notice";
import { ProgressBar } from "../ui/ProgressBar";
import { Screen } from "../ui/Screen";
import { Text } from "../ui/Text";
import { describeModel } from "./describeModel";
import { ModelFacts } from "./ModelFacts";

const PROMISE = "A private assistant and diary. Everything stays on this device.";

/** Model status, which is also the first thing that a new user sees. */
export function ModelScreen() {
	const { keeper, modelNote } = useServices();
	const colors = usePalette();
	const state = useModelState();
	const everReady = useStore(keeper.everReady);
	const [welcoming] = useState(!everReady);
	useEffect(() => {
		if (welcoming && everReady) router.dismissTo("/");
	}, [welcoming, everReady]);

	const retry = () => void keeper.retry().catch(report);
	return (
		<Screen>
			{!welcoming && <Header title="Model status" home="/settings" />}
			<ScrollView tabIndex={0} contentContainerStyle={[styles.page, welcoming && styles.centred]}>
				<View style={styles.emblem}>
					<Glow size={welcoming ? 340 : 220} strength={welcoming ? 0.85 : 0.45} />
					<Image
						source={require("@/assets/mark.png")}
						accessibilityLabel=""
						tintColor={colors.text}
						style={styles.mark}
					/>
				</View>
				<View style={styles.words}>
					<Text role="heading" aria-live="polite" variant="heading" centered>
						{describeModel(state)}
					</Text>
					<Text tone="quiet" centered>
						{state.status === "error" ? state.errorMessage : PROMISE}
					</Text>
				</View>
				{state.status === "loading" && <ProgressBar label={describeModel(state)} fraction={state.progress} />}
				{state.status === "error" && !state.unsupported && <Button label="Retry" onPress={retry} />}
				<ModelFacts />
				{modelNote && <Notice icon="information-circle-outline" text={modelNote} />}
				{state.status === "ready" && state.vision === "failed" && (
					<Notice
						icon="eye-off-outline"
						tone="warning"
						text="The photo model did not load, so the assistant cannot look at photos. Text chat works."
						action={{ label: "Retry", onPress: retry }}
					/>
				)}
				{state.status === "ready" && state.backend === "cpu" && (
					<Button label="Try the GPU again" kind="secondary" onPress={retry} />
				)}
				{state.status !== "ready" && (
					<View style={styles.ways}>
						<Button
							label="Diary"
							icon="book-outline"
							kind="secondary"
							onPress={() => router.dismissTo("/diary")}
							style={styles.way}
						/>
						<Button
							label="Settings"
							icon="settings-outline"
							kind="secondary"
							onPress={() => router.dismissTo("/settings")}
							style={styles.way}
						/>
					</View>
				)}
			</ScrollView>
		</Screen>
	);
}

const styles = StyleSheet.create({
	page: { flexGrow: 1, padding: space.lg, gap: space.lg },
	centred: { justifyContent: "center" },
	emblem: { height: 170, alignItems: "center", justifyContent: "center" },
	mark: { width: 84, height: 84 },
	words: { paddingHorizontal: space.lg, paddingBottom: space.sm, gap: space.sm },
	ways: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
	way: { flexGrow: 1 },
});
