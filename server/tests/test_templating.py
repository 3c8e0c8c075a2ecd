import re
from pathlib import Path

import pytest
from flask import url_for

from waywell.places.criteria import CRITERIA
from waywell.places.models import Category
from waywell.templating import STATIC_DIRECTORY, load_icon_paths

TOKENS_PATH = Path(__file__).parents[2] / "src" / "theme" / "tokens.ts"


def read_app_colors(theme_name):
    block = re.search(rf"const {theme_name}Colors[^{{]*{{(.*?)\n}}", TOKENS_PATH.read_text(), re.S)
    return {
        re.sub("[A-Z]", r"-\g<0>", name).lower(): color.lower()
        for name, color in re.findall(r"(\w+): '(#\w+)'", block[1])
    }


@pytest.mark.parametrize(("theme_name", "block_index"), [("light", 0), ("dark", 1)])
def test_stylesheet_has_the_apps_colors(theme_name, block_index):
    blocks = re.findall(
        r":root {(.*?)}", (STATIC_DIRECTORY / "css/shared/tokens.css").read_text(), re.S
    )

    colors = dict(re.findall(r"--([\w-]+): (#\w+);", blocks[block_index]))

    assert "primary" in colors
    assert colors == read_app_colors(theme_name)


def test_every_category_and_criterion_has_an_icon():
    expected_names = {f"category-{category}" for category in Category} | {
        f"criterion-{criterion.id}" for criterion in CRITERIA
    }

    assert expected_names - load_icon_paths().keys() == set()


def test_static_file_is_cached_under_a_url_that_holds_its_digest(app, client):
    with app.test_request_context():
        url = url_for("static", filename="css/shared/tokens.css")

    with client.get(url) as response:
        assert re.fullmatch(r"/static/css/shared/tokens\.css\?v=[0-9a-f]{10}", url)
        assert response.headers["Cache-Control"] == "public, max-age=2592000"
