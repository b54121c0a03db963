import { router } from "expo-router";
import { useRef } from "react";
import { View } from "react-native";
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";
import { useServices } from "@/hooks/useServices";
import { plainText } from "@/src/markdown/plainText";
import { haptics } from "@/src/platform/haptics";
import type { ChatSummary } from "@/src/storage/ChatStore";
import { oneLine } from "@/src/text/clip";
import { shortDate } from "@/src/text/dates";
import { excerpt } from "@/src/text/excerpt";
import { radius, space, themed } from "@/theme";
import { IconButton } from "../ui/IconButton";
import { showMenu } from "../ui/overlays";
import { Tappable } from "../ui/Tappable";
import { Text } from "../ui/Text";
import { askToDelete, askToRename, chatMenu } from "./chatDialogs";

const ACTIONS = [
	{ name: "rename", label: "Rename" },
	{ name: "delete", label: "Delete" },
];

export function ChatRow({ chat, query }: { chat: ChatSummary; query: string }) {
	const styles = useStyles();
	const { chats } = useServices();
	const swipeable = useRef<SwipeableMethods>(null);
	// A swipe with a mouse ends in a click, and a tap on an open row closes it. Neither opens the chat.
	const swiped = useRef(false);
	const setSwiped = (value: boolean) => () => {
		swiped.current = value;
	};
	const date = shortDate(chat.updatedAt);
	const { before, match, after } = excerpt(oneLine(plainText(chat.preview)), query);
	const open = () => {
		if (swiped.current) return;
		const params = chat.matchId ? { id: chat.id, match: chat.matchId } : { id: chat.id };
		router.navigate({ pathname: "/chat/[id]", params });
	};
	const remove = () => {
		swipeable.current?.close();
		askToDelete(chats, chat);
	};
	return (
		<Swipeable
			ref={swipeable}
			overshootRight={false}
			containerStyle={styles.row}
			onSwipeableOpenStartDrag={setSwiped(true)}
			onSwipeableClose={setSwiped(false)}
			onSwipeableWillOpen={haptics.swipe}
			renderRightActions={() => (
				<View style={styles.behind}>
					<IconButton
						label={`Delete ${chat.title}`}
						icon="trash-outline"
						fill="danger"
						tone="page"
						onPress={remove}
					/>
				</View>
			)}
		>
			<View style={styles.backing}>
				<Tappable
					label={`${chat.title}, ${date}, ${before}${match}${after}`}
					onPress={open}
					onLongPress={() => swiped.current || showMenu(chat.title, chatMenu(chats, chat))}
					accessibilityActions={ACTIONS}
					onAccessibilityAction={({ nativeEvent }) =>
						nativeEvent.actionName === "delete" ? remove() : askToRename(chats, chat)
					}
					style={styles.card}
				>
					<View style={styles.top}>
						<Text variant="strong" numberOfLines={1} style={styles.title}>
							{chat.title}
						</Text>
						<Text variant="meta" tone="quiet">
							{date}
						</Text>
					</View>
					<Text variant="small" tone="quiet" numberOfLines={1}>
						{before}
						<Text variant="smallStrong">{match}</Text>
						{after}
					</Text>
				</Tappable>
			</View>
		</Swipeable>
	);
}

const useStyles = themed((colors) => ({
	row: { marginBottom: space.sm },
	backing: { marginHorizontal: space.lg, borderRadius: radius.card, backgroundColor: colors.page },
	card: { padding: 18, gap: space.xs, borderRadius: radius.card, backgroundColor: colors.card },
	top: { flexDirection: "row", alignItems: "center", gap: space.md },
	title: { flex: 1 },
	behind: { justifyContent: "center", paddingRight: space.xl },
}));
