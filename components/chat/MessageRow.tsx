import { View } from "react-native";
import type { StoredMessage } from "@/src/storage/records";
import { radius, space, themed } from "@/theme";
import { Text } from "../ui/Text";
import { DiaryCard } from "./DiaryCard";
import { QuestionBubble } from "./QuestionBubble";
import { ReplyBubble } from "./ReplyBubble";
import { useMessageMenu } from "./useMessageMenu";

type Props = {
	message: StoredMessage;
	last: boolean;
	/** It is what a search found. */
	matched: boolean;
	markerAfter: boolean;
	onEdit(message: StoredMessage): void;
};

export function MessageRow({ message, last, matched, markerAfter, onEdit }: Props) {
	const styles = useStyles();
	const menu = useMessageMenu(message, last, onEdit);
	const Bubble =
		message.role === "assistant" ? ReplyBubble : message.source === "diary" ? DiaryCard : QuestionBubble;
	return (
		<View>
			<View style={[styles.row, matched && styles.matched]}>
				<Bubble message={message} last={last} menu={menu} />
			</View>
			{markerAfter && (
				<View style={styles.marker}>
					<View style={styles.rule} />
					<Text variant="meta" tone="quiet" centered style={styles.words}>
						Earlier messages not in context
					</Text>
					<View style={styles.rule} />
				</View>
			)}
		</View>
	);
}

const useStyles = themed((colors) => ({
	row: {
		marginHorizontal: space.sm,
		paddingHorizontal: space.sm,
		paddingVertical: 6,
		borderRadius: radius.card,
	},
	matched: { backgroundColor: `${colors.info}1A` },
	marker: { padding: space.lg, flexDirection: "row", alignItems: "center", gap: space.md },
	words: { flexShrink: 1 },
	rule: { flex: 1, height: 1, backgroundColor: colors.border },
}));
