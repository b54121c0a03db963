import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { useChat } from "@/hooks/useChat";
import { useOffline } from "@/hooks/useOffline";
import { useServices } from "@/hooks/useServices";
import { useSettings } from "@/hooks/useSettings";
import { searchesNext } from "@/src/chat/searchChoice";
import { IconButton } from "../ui/IconButton";
import { Text } from "../ui/Text";

/** Nothing at all until a key is saved. */
export function SearchToggle() {
	return useStore(useServices().search.hasKey) ? <Toggle /> : null;
}

function Toggle() {
	const { draft, transcript } = useChat();
	const [{ webSearchEnabledDefault }] = useSettings();
	const offline = useOffline();
	const choice = useStore(draft.state, (state) => state.webSearch);
	const on =
		useStore(transcript.state, ({ messages }) => searchesNext(choice, messages, webSearchEnabledDefault)) &&
		!offline;
	return (
		<View style={styles.row}>
			<IconButton
				label="Web search"
				role="switch"
				aria-checked={on}
				icon="globe-outline"
				iconSize={24}
				fill={on ? "info" : undefined}
				tone={on ? "page" : "text"}
				disabled={offline}
				onPress={() => draft.state.setState({ webSearch: !on })}
			/>
			{offline && (
				<Text variant="meta" tone="quiet">
					Offline
				</Text>
			)}
		</View>
	);
}

const styles = StyleSheet.create({ row: { flexDirection: "row", alignItems: "center" } });
