import { type MarkdownNode, textOf } from "./node";
import { parseReply } from "./parseReply";

function linesOf(node: MarkdownNode): string[] {
	switch (node.type) {
		case "list":
		case "blockquote":
		case "table":
		case "code":
			return node.children.flatMap(linesOf);
		case "list_item": {
			const [first = "", ...rest] = node.children.flatMap(linesOf);
			const { number } = node.attributes;
			return [number === undefined ? first : `${number}. ${first}`, ...rest];
		}
		case "tr":
			return [node.children.map(textOf).filter(Boolean).join(", ")];
		default:
			return [textOf(node)];
	}
}

/** The words of a reply without its marks, with a line for each block, item and row. */
export function plainText(markdown: string): string {
	return parseReply(markdown, false).blocks.flatMap(linesOf).filter(Boolean).join("\n");
}
