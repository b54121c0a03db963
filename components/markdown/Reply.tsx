import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { parseReply } from "@/src/markdown/parseReply";
import { space } from "@/theme";
import { draw } from "./draw";

/** An assistant's reply, for a `card` ground. As `text` grows, only its end is parsed and drawn again. */
export function ReplyMarkdown({ text, streaming }: { text: string; streaming: boolean }) {
	const [parse] = useState(resumingParser);
	return <View style={styles.blocks}>{parse(text, streaming).map(draw)}</View>;
}

/** What it remembers is only a cache, so a render that React repeats or throws away does no harm. */
function resumingParser() {
	let parsed = parseReply("", false);
	return (text: string, streaming: boolean) => {
		parsed = parseReply(text, streaming, parsed);
		return parsed.blocks;
	};
}

const styles = StyleSheet.create({ blocks: { gap: space.md, maxWidth: "100%" } });
