import type { ErrorBoundaryProps } from "expo-router";
import { View } from "react-native";
import { themed } from "@/theme";
import { Button } from "../ui/Button";
import { EmptyState } from "../ui/EmptyState";
import { Theme } from "./Theme";

type Props = { title: string; reason: string; retry(): void };

function Page({ title, reason, retry }: Props) {
	return (
		<View role="main" style={useStyles().page}>
			<EmptyState icon="alert-circle-outline" title={title} hint={reason}>
				<Button label="Try again" onPress={retry} />
			</EmptyState>
		</View>
	);
}

/** What is shown when the app itself cannot be. It needs none of the app's services. */
export function Recovery(props: Props) {
	return (
		<Theme>
			<Page {...props} />
		</Theme>
	);
}

export function RenderFailure({ retry }: ErrorBoundaryProps) {
	return (
		<Recovery title="This screen could not be shown" reason="Your chats and diary are safe." retry={retry} />
	);
}

const useStyles = themed((colors) => ({ page: { flex: 1, backgroundColor: colors.page } }));
