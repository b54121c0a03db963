import type { ReactNode } from "react";
import { type ASTNode, AstRenderer, type RenderRules } from "react-native-markdown-display";
import type { MarkdownNode } from "@/src/markdown/node";
import { Formula, Heading, Paragraph, Quote, Rule } from "./Blocks";
import { CodeBlock, CodeLine } from "./CodeBlock";
import { List, ListItem } from "./List";
import { Link, Span } from "./Spans";
import { Cell, Row, Table } from "./Table";

const components = {
	paragraph: Paragraph,
	heading: Heading,
	formula: Formula,
	blockquote: Quote,
	hr: Rule,
	list: List,
	list_item: ListItem,
	code: CodeBlock,
	code_line: CodeLine,
	table: Table,
	tr: Row,
	th: Cell,
	td: Cell,
	link: Link,
	strong: Span,
	em: Span,
	s: Span,
	code_inline: Span,
	image: Span,
};

// None of the library's own rules is used: they fetch images and open links of any scheme.
const words = (node: ASTNode) => node.content;
const rules: RenderRules = { text: words, maths: words, maths_display: words, unknown: words };
for (const [type, Component] of Object.entries(components)) {
	rules[type] = (node, children) => (
		<Component key={node.key} node={node}>
			{children}
		</Component>
	);
}

const renderer = new AstRenderer(rules, {});
const drawAfresh = renderer.renderNode;
const drawn = new WeakMap<MarkdownNode, ReactNode>();

/** One element for each node, for good: React skips an element that it has already seen. */
export function draw(node: MarkdownNode): ReactNode {
	if (!drawn.has(node)) drawn.set(node, drawAfresh(node, []));
	return drawn.get(node);
}

// The library recurses through this property, so settled items, rows and lines are skipped too.
renderer.renderNode = draw;
