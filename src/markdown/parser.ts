import MarkdownIt, { type StateInline } from "markdown-it";
import { mathsSyntax } from "./mathsSyntax";
import { unfinishedSyntax } from "./unfinished";

/** Six lists deep, past which a phone has no width left for the text. */
const DEEPEST_BLOCK = 12;
const LINE_BREAK = /<br ?\/?>/iy;

/** The one tag that is obeyed, as it is the only way to break a line in a table cell. */
function lineBreak(state: StateInline, silent: boolean): boolean {
	LINE_BREAK.lastIndex = state.pos;
	if (!LINE_BREAK.test(state.src) || LINE_BREAK.lastIndex > state.posMax) return false;
	if (!silent) state.push("hardbreak", "br", 0);
	state.pos = LINE_BREAK.lastIndex;
	return true;
}

/** Reference links are off: a late definition would change blocks that are already settled. */
export const parser = new MarkdownIt({ html: false, typographer: false, linkify: true })
	.disable("reference")
	.use(mathsSyntax)
	.use(unfinishedSyntax);

parser.inline.ruler.before("autolink", "line_break", lineBreak);
// The parser's own limit drops the text that lies too deep. Its last rule, the paragraph, keeps it.
const paragraph = parser.block.ruler.getRules("").at(-1);
parser.block.ruler.before(
	"blockquote",
	"too_deep",
	(state, ...rest) => state.level >= DEEPEST_BLOCK && Boolean(paragraph?.(state, ...rest)),
);
// Otherwise "main.py" and "README.md" become addresses.
parser.linkify.set({ fuzzyLink: false, fuzzyEmail: false });
// Any link is read as one, so that its marks go. `webAddress` decides which of them open.
parser.validateLink = () => true;
