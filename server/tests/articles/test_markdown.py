import pytest
from hypothesis import given
from hypothesis import strategies as st

from waywell.articles.blocks import parse_blocks
from waywell.articles.markdown import build_excerpt, render_markdown

MARKDOWN_FRAGMENTS = [*"#*_`>-[]()!<&\\ \n", "1. ", "```", "    ", "a", "https://a.test", "data:x"]


def list_spans(source):
    return [span for block in parse_blocks(source) for span in block.spans]


def test_raw_html_is_displayed_as_text():
    assert render_markdown("<b>Hello</b>") == "<p>&lt;b&gt;Hello&lt;/b&gt;</p>\n"


@pytest.mark.parametrize(
    "source",
    [
        "[Open](javascript:alert(1))",
        "[Open](JaVaScRiPt:alert(1))",
        "[Open](&#106;avascript:alert(1))",
        "<javascript:alert(1)>",
        "[Open][link]\n\n[link]: javascript:alert(1)",
        "[Open](data:image/png;base64,AAAA)",
        "[Open](tel:123)",
        "[Open](//example.org)",
    ],
)
def test_link_with_another_scheme_is_inert(source):
    assert "<a" not in render_markdown(source)
    assert {span.url for span in list_spans(source)} == {None}


@pytest.mark.parametrize("url", ["https://example.org", "http://example.org", "mailto:a@b.org"])
def test_web_and_mail_links_are_kept(url):
    assert render_markdown(f"[Open]({url})") == f'<p><a href="{url}">Open</a></p>\n'
    assert [(span.text, span.url) for span in list_spans(f"[Open]({url})")] == [("Open", url)]


def test_image_is_reduced_to_its_alt_text():
    source = "![A <ramp>](https://example.org/ramp.jpg)"

    assert render_markdown(source) == "<p>A &lt;ramp&gt;</p>\n"
    assert [(span.text, span.url) for span in list_spans(source)] == [("A <ramp>", None)]


def test_body_has_no_level_one_heading():
    assert render_markdown("# Trains") == "<h2>Trains</h2>\n"


def test_excerpt_is_the_first_paragraph_as_plain_text():
    assert build_excerpt("## Trains\n\nBook **a day**\nahead.\n\nMore.") == "Book a day ahead."


def test_long_excerpt_ends_at_a_word_boundary():
    assert build_excerpt("platform " * 40) == "platform " * 16 + "platform…"


def test_blocks_carry_list_markers_and_depth():
    blocks = parse_blocks("3. Book\n   - Online\n3. Travel")

    assert [(block.list_marker, block.list_depth, block.spans[0].text) for block in blocks] == [
        ("3.", 1, "Book"),
        ("•", 2, "Online"),
        ("4.", 1, "Travel"),
    ]


def test_blocks_carry_their_kind_and_quotation():
    blocks = parse_blocks("## A\n### B\n> C\n\n---\n```\nD\n```")

    assert [(block.kind, block.is_quoted) for block in blocks] == [
        ("heading", False),
        ("subheading", False),
        ("paragraph", True),
        ("rule", False),
        ("code", False),
    ]


def test_nested_emphasis_is_inherited():
    spans = list_spans("**Book *early***")

    assert [(span.text, span.is_bold, span.is_italic) for span in spans] == [
        ("Book ", True, False),
        ("early", True, True),
    ]


def test_deeply_nested_emphasis_is_parsed():
    assert "".join(span.text for span in list_spans("*" * 4000 + "a" + "*" * 4000)) == "a"


@given(st.lists(st.sampled_from(MARKDOWN_FRAGMENTS), max_size=40).map("".join))
def test_any_source_yields_only_allowed_links(source):
    urls = [span.url for span in list_spans(source) if span.url is not None]

    assert all(url.startswith(("https://", "mailto:")) for url in urls)
