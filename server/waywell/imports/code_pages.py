"""The Windows code page of a CSV file that is not Unicode and whose encoding is not declared.

Bytes cannot tell: one is "è" in Windows-1252 and "č" in Windows-1250. Excel saves in the code page
of the user's country, so the rows' positions decide, and a row that does not fit stops the import.
"""

import re
from collections.abc import Iterator
from functools import cache
from importlib.resources import files

from waywell.imports.encodings import TextEncodingError
from waywell.imports.records import PlaceRecord, ReaderItem
from waywell.places.derived import find_time_zone

WESTERN = "windows-1252"
CYRILLIC = "windows-1251"
CYRILLIC_COUNTRIES = "BG BY KG KZ MK MN RS RU TJ UA"
# Where another code page, or more than one, is in use.
OTHER_COUNTRIES = """
    AL AZ BA CY CZ EE GR HR HU LT LV MD ME PL RO SI SK TM TR UZ
    AE AF BH DZ EG IL IQ IR JO KW LB LY MA OM PK PS QA SA SD SY TN YE
    CN HK JP KP KR MO TH TW VN
"""
# What another encoding looks like when it is decoded with each code page.
GARBLED_TEXT = {
    WESTERN: re.compile(
        r"""
        [ƒ†‡ˆ‰˜‹›¤]                           # Mac Roman, MS-DOS or ISO 8859-15
        | [a-z][À-ÖØ-ÞŠŒŽŸ]
        | [A-Z][ŠŒŽŸ][a-z]
        | [A-Za-z][‚„“”…•¡¿¢£§™½¾šž][a-z]
        | [À-ÿ]{4}                            # another alphabet
        | Ã[¡-¿]                              # UTF-8
        """,
        re.VERBOSE,
    ),
    CYRILLIC: re.compile(
        r"""
        [A-Za-z][a-z][Ѐ-ӿ] | [Ѐ-ӿ][a-z]{2}    # accented Latin letters
        | (?:[РС][^\x00-\x7fА-я\s]){2}        # UTF-8
        """,
        re.VERBOSE,
    ),
}


@cache
def load_countries_by_time_zone() -> dict[str, str]:
    lines = files("tzdata.zoneinfo").joinpath("zone.tab").read_text("utf-8").splitlines()
    rows = (line.split("\t") for line in lines if not line.startswith("#"))
    return {time_zone: country for country, _position, time_zone, *_comment in rows}


def find_code_page(record: PlaceRecord) -> str | None:
    """Return `None` where the code page has to be declared."""
    country = load_countries_by_time_zone().get(find_time_zone(record.lat, record.lon))
    if country in OTHER_COUNTRIES.split():
        return None
    return CYRILLIC if country in CYRILLIC_COUNTRIES.split() else WESTERN


def choose_code_page(items: Iterator[ReaderItem]) -> str:
    """Go by the first record that is not ASCII. `check_code_page` tests the choice."""
    records = (item for item in items if isinstance(item, PlaceRecord))
    record = next((record for record in records if not join_texts(record).isascii()), None)
    return (record and find_code_page(record)) or WESTERN


def check_code_page(items: Iterator[ReaderItem], code_page: str) -> Iterator[ReaderItem]:
    """Yield `items`, and raise at a record whose position or text does not fit `code_page`."""
    for item in items:
        if isinstance(item, PlaceRecord) and not fits_code_page(item, code_page):
            raise TextEncodingError(item.row_number)
        yield item


def fits_code_page(record: PlaceRecord, code_page: str) -> bool:
    text = join_texts(record)
    return text.isascii() or (
        find_code_page(record) == code_page and not GARBLED_TEXT[code_page].search(text)
    )


def join_texts(record: PlaceRecord) -> str:
    details = (record.name, record.subcategory, record.address, record.city, record.opening_hours)
    notes = (statement.note for statement in record.statements)
    return " ".join(filter(None, (*details, *notes)))
