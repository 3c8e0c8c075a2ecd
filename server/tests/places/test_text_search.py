import pytest

from tests.cities.factories import create_city
from tests.places.factories import create_place
from tests.places.searching import create_place_at, search, search_all_pages, search_names
from waywell.places.derived import refresh_search_words


@pytest.mark.parametrize(
    ("q", "name"),
    [
        ("cafe", "Café Lumière"),
        ("büch", "Büchel"),
        ("BUCH", "Büchel"),
        ("lumière café", "Cafe Lumiere"),
        ("mcdonalds", "McDonald’s"),
        ("église", "Café de l’Église"),
        ("saint jean", "Saint-Jean"),
        ("аптек", "Аптека Марешки"),
        ("寿司", "すきや寿司店"),
        ("h&m", "H & M"),
    ],
)
def test_text_matches_without_exact_accents_case_punctuation_or_whole_words(client, q, name):
    create_place(name=name)
    create_place(name="Zoo")

    page = search(client, q=q)

    assert ([item["name"] for item in page["items"]], page["correctedQuery"]) == ([name], None)


def test_words_may_occur_in_different_fields(client):
    create_place(name="Boots", subcategory="Pharmacy", address="14 Linden Road", city="Bath")

    assert search_names(client, q="bath pharmacy linden boots") == ["Boots"]


def test_near_city_matches_when_the_place_has_no_city(client):
    create_city(name="Bristol")
    create_place(name="Boots", city=None)

    assert search_names(client, q="boots bristol") == ["Boots"]


def test_every_word_must_occur(client):
    create_place(name="Harbour Kitchen")
    create_place(name="Harbour Hotel")

    assert search_names(client, q="harbour hotel") == ["Harbour Hotel"]


def test_like_wildcard_is_punctuation(client):
    create_place(name="Cafe")

    assert search_names(client, q="x_fe") == []


def test_place_with_a_very_long_name_and_address_is_found(client):
    long_text = "".join(chr(0x20000 + index * 37) for index in range(1000))
    create_place(name=f"Museum {long_text}", address=long_text)

    assert len(search_names(client, q="museum")) == 1


@pytest.mark.parametrize(
    ("q", "corrected_query"),
    [
        ("pharmcy", "pharmacy"),
        ("pahrmacy", "pharmacy"),
        ("cent farmacy", "cent pharmacy"),
        ("аптика", "аптека"),
    ],
)
def test_spelling_is_corrected_when_nothing_matches(client, q, corrected_query):
    create_place(name="Central Аптека", subcategory="Pharmacy")

    page = search(client, q=q)

    assert (len(page["items"]), page["correctedQuery"]) == (1, corrected_query)


def test_spelling_is_not_corrected_when_something_matches(client):
    create_place(name="Pharmacy")
    create_place(name="Pharmcy")

    assert search_names(client, q="pharmcy") == ["Pharmcy"]


def test_correction_prefers_the_more_frequent_word(client):
    for name in ("Baker", "Bakery", "Bakery"):
        create_place(name=name)
    refresh_search_words()

    assert search(client, q="bakerx")["correctedQuery"] == "bakery"


def test_known_word_is_not_replaced_by_a_similar_one(client):
    create_place(name="Hostel")
    create_place_at(100, "Hotel")

    assert search_names(client, q="hotel") == []


def test_house_number_is_not_corrected(client):
    create_place(address="1234 Linden Road")

    assert search_names(client, q="1235 linden") == []


def test_correction_without_a_match_is_not_reported(client):
    create_place_at(100, "Pharmacy")

    assert search(client, q="pharmcy")["correctedQuery"] is None


def test_later_pages_keep_the_correction(client):
    create_place_at(1, "Pharmacy A")
    create_place_at(2, "Pharmacy B")

    pages = search_all_pages(client, q="pharmcy", limit=1)

    assert [(page["items"][0]["name"], page["correctedQuery"]) for page in pages] == [
        ("Pharmacy A", "pharmacy"),
        ("Pharmacy B", "pharmacy"),
    ]
