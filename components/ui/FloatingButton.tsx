import { StyleSheet } from "react-native";
import { space } from "@/theme";
import { Button } from "./Button";
import type { IconName } from "./Icon";

/** What a list leaves free at its end, so that its last row can scroll clear of the button. */
export const FLOATING_CLEARANCE = 96;

export function FloatingButton(props: { label: string; icon: IconName; onPress(): void }) {
	return <Button {...props} style={styles.floating} />;
}

const styles = StyleSheet.create({
	floating: { position: "absolute", right: space.lg, bottom: space.lg, boxShadow: "0 6px 20px #00000038" },
});
