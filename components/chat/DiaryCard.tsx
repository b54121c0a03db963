import { View } from "react-native";
import { useStore } from "zustand";
import { useChat } from "@/hooks/useChat";
import { radius, space, themed } from "@/theme";
import { Icon } from "../ui/Icon";
import { Tappable } from "../ui/Tappable";
import { Text } from "../ui/Text";
import { LargerContextNotice } from "./ChatNotices";
import type { BubbleProps } from "./useMessageMenu";

/** The diary entry that a chat was opened about. The model is given it with every question. */
export function DiaryCard({ message, menu }: BubbleProps) {
	const styles = useStyles();
	const shortened = useStore(useChat().context.view, (view) => view.diaryShortened);
	return (
		<View style={styles.stack}>
			<Tappable
				{...menu.bubbleProps}
				label={`From your diary: ${message.text}`}
				onPress={menu.open}
				style={styles.card}
			>
				<View style={styles.top}>
					<Icon name="book-outline" size={18} tone="quiet" />
					<Text variant="section" tone="quiet">
						From your diary
					</Text>
				</View>
				<Text numberOfLines={8}>{message.text}</Text>
			</Tappable>
			{shortened && <LargerContextNotice text="The entry was shortened to fit the context." />}
		</View>
	);
}

const useStyles = themed((colors) => ({
	stack: { gap: space.sm },
	card: {
		padding: 18,
		gap: space.sm,
		borderRadius: radius.bubble,
		borderWidth: 1,
		borderColor: colors.border,
	},
	top: { flexDirection: "row", alignItems: "center", gap: space.sm },
}));
