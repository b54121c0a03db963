import { View } from "react-native";
import { radius, space, themed } from "@/theme";
import { Tappable } from "../ui/Tappable";
import { Text } from "../ui/Text";
import { SentPhoto } from "./SentPhoto";
import type { BubbleProps } from "./useMessageMenu";

export function QuestionBubble({ message, menu }: BubbleProps) {
	const styles = useStyles();
	return (
		<View style={styles.side}>
			{message.photo && <SentPhoto photo={message.photo} />}
			<Tappable
				{...menu.bubbleProps}
				label={`You: ${message.text}`}
				onPress={menu.open}
				style={styles.bubble}
			>
				<Text tone="onInk">{message.text}</Text>
			</Tappable>
		</View>
	);
}

const useStyles = themed((colors) => ({
	side: { alignItems: "flex-end", gap: 6 },
	bubble: {
		maxWidth: "85%",
		paddingHorizontal: space.lg,
		paddingVertical: 10,
		borderRadius: radius.bubble,
		backgroundColor: colors.ink,
	},
}));
