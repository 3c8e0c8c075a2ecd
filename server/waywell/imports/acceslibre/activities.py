"""Maps Acceslibre's `activite` to a category and an English subcategory."""

import csv
import re
from functools import cache, lru_cache
from importlib.resources import files

from waywell.imports.records import PlaceKind
from waywell.places.models import Category
from waywell.text import normalize_text

LODGING_NAME = re.compile(r"\b(hotel|gites?|chambres? dhotes?|camping)\b(?! de ville| dieu)")


@cache
def load_place_kinds() -> dict[str, PlaceKind]:
    text = files(__package__).joinpath("activities.csv").read_text(encoding="utf-8")
    return {
        normalize_text(row["activity"]): PlaceKind(Category(row["category"]), row["subcategory"])
        for row in csv.DictReader(text.splitlines())
    }


@lru_cache(maxsize=1024)
def find_place_kind(activity: str) -> PlaceKind | None:
    return load_place_kinds().get(normalize_text(activity))


def infer_place_kind(name: str) -> PlaceKind:
    """For a row with a blank activity, as in the schema's own sample files."""
    is_lodging = LODGING_NAME.search(normalize_text(name))
    return PlaceKind(Category.LODGING if is_lodging else Category.SERVICE, None)
