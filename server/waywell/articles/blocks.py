"""Flattens an article's Markdown into blocks of styled text, which the app draws natively."""

from dataclasses import dataclass

from markdown_it.tree import SyntaxTreeNode

from waywell.articles.markdown import parser
from waywell.articles.schemas import ArticleBlock, ArticleSpan, BlockKind

BLOCK_KINDS = {
    "paragraph": BlockKind.PARAGRAPH,
    "code_block": BlockKind.CODE,
    "fence": BlockKind.CODE,
    "hr": BlockKind.RULE,
}
BREAK_TEXTS = {"softbreak": " ", "hardbreak": "\n"}
PLAIN_SPAN = ArticleSpan(text="", is_bold=False, is_italic=False, is_code=False, url=None)


@dataclass(frozen=True)
class Nesting:
    list_depth: int = 0
    is_quoted: bool = False


def parse_blocks(source: str) -> list[ArticleBlock]:
    return convert_children(SyntaxTreeNode(parser.parse(source)), Nesting())


def convert_children(parent: SyntaxTreeNode, nesting: Nesting) -> list[ArticleBlock]:
    return [block for node in parent.children for block in convert_node(node, nesting)]


def convert_node(node: SyntaxTreeNode, nesting: Nesting) -> list[ArticleBlock]:
    if node.type == "blockquote":
        return convert_children(node, Nesting(nesting.list_depth, is_quoted=True))
    if node.type in ("bullet_list", "ordered_list"):
        return convert_list(node, Nesting(nesting.list_depth + 1, nesting.is_quoted))
    kind = get_block_kind(node)
    if kind == BlockKind.CODE:
        spans = [PLAIN_SPAN.model_copy(update={"text": node.content.rstrip(), "is_code": True})]
    else:
        spans = collect_spans(node, PLAIN_SPAN)
    block = ArticleBlock(
        kind=kind,
        spans=spans,
        list_depth=nesting.list_depth,
        list_marker=None,
        is_quoted=nesting.is_quoted,
    )
    return [block]


def get_block_kind(node: SyntaxTreeNode) -> BlockKind:
    if node.type == "heading":
        return BlockKind.HEADING if node.tag in ("h1", "h2") else BlockKind.SUBHEADING
    return BLOCK_KINDS[node.type]


def convert_list(node: SyntaxTreeNode, nesting: Nesting) -> list[ArticleBlock]:
    blocks: list[ArticleBlock] = []
    for number, item in enumerate(node.children, start=int(node.attrs.get("start", 1))):
        item_blocks = convert_children(item, nesting)
        if item_blocks:
            item_blocks[0].list_marker = f"{number}." if node.type == "ordered_list" else "•"
        blocks += item_blocks
    return blocks


def collect_spans(parent: SyntaxTreeNode, style: ArticleSpan) -> list[ArticleSpan]:
    """Return the text under `parent`; each span inherits the attributes of `style`."""
    spans: list[ArticleSpan] = []
    for node in parent.children:
        span = style.model_copy()
        span.is_bold |= node.type == "strong"
        span.is_italic |= node.type == "em"
        span.is_code = node.type == "code_inline"
        if node.type == "link":
            span.url = str(node.attrs["href"])
        if node.children:
            spans += collect_spans(node, span)
        elif node.token is not None:
            span.text = BREAK_TEXTS.get(node.type, node.content)
            spans += [span] if span.text else []
    return spans
