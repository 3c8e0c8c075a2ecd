import pytest

from waywell.cities import commands
from waywell.cities.geonames import count_cities, read_bundled_cities, replace_cities

SAMPLE_NAMES = {"Paris", "Munich", "São Paulo", "Sofia", "Rome", "Roma", "Bath", "Bathurst"}


@pytest.fixture(scope="module")
def sample_cities():
    """Real entries: a few cities with all their namesakes."""
    return [
        city
        for city in read_bundled_cities()
        if city["name"] in SAMPLE_NAMES
        or (city["countrycode"] == "GB" and city["name"] in ("Newport", "Cardiff", "Telford"))
    ]


@pytest.fixture
def search_cities(client, sample_cities):
    replace_cities(sample_cities)

    def search(q, **parameters):
        items = client.get("/cities", query_string={"q": q, **parameters}).json["items"]
        return [(item["name"], item["region"], item["country"]) for item in items]

    return search


@pytest.mark.parametrize(
    ("q", "name"),
    [
        ("Munich", "Munich"),
        ("München", "Munich"),
        ("munchen", "Munich"),
        ("MÜNCH", "Munich"),
        ("sao paulo", "São Paulo"),
        ("софия", "Sofia"),
        ("Roma", "Rome"),
    ],
)
def test_city_is_found_by_any_of_its_names(search_cities, q, name):
    assert search_cities(q)[0][0] == name


def test_namesakes_are_ordered_by_population(search_cities):
    assert search_cities("paris")[:2] == [
        ("Paris", None, "France"),
        ("Paris", "Texas", "United States"),
    ]


def test_namesakes_in_one_country_are_told_apart_by_a_larger_city(search_cities):
    assert search_cities("newport")[:2] == [
        ("Newport", "near Cardiff", "United Kingdom"),
        ("Newport", None, "United Kingdom"),
    ]


def test_text_after_a_comma_selects_a_namesake(search_cities):
    assert search_cities("Paris, Texas") == [("Paris", "Texas", "United States")]


def test_whole_name_comes_before_a_longer_name(search_cities):
    names = [name for name, _, _ in search_cities("bath", limit=100)]

    assert "Bath" not in names[names.index("Bathurst") :]


def test_exact_search_ignores_prefixes(search_cities):
    assert search_cities("bathur", exact="true") == []


def test_exact_search_ignores_villages(search_cities):
    assert search_cities("Paris, Idaho") == [("Paris", "Idaho", "United States")]
    assert search_cities("Paris, Idaho", exact="true") == []


def test_airport_code_is_not_a_name(search_cities):
    assert search_cities("SAO", exact="true") == []


@pytest.mark.parametrize("q", ["", "%", " , "])
def test_query_without_a_word_finds_nothing(search_cities, q):
    assert search_cities(q) == []


def test_city_has_its_position_and_time_zone(client, sample_cities):
    replace_cities(sample_cities)

    city = client.get("/cities?q=munich").json["items"][0]

    assert (city["id"], city["timeZone"]) == ("2867714", "Europe/Berlin")
    assert (city["lat"], city["lon"]) == pytest.approx((48.14, 11.58), abs=0.01)


def test_city_search_takes_at_most_three_statements(search_cities, record_statements):
    with record_statements() as statements:
        search_cities("pa")

    assert len(statements) <= 3


@pytest.mark.parametrize("second_arguments", [[], ["--replace"]])
def test_loading_twice_stores_each_city_once(app, sample_cities, monkeypatch, second_arguments):
    monkeypatch.setattr(commands, "read_bundled_cities", lambda: sample_cities)
    runner = app.test_cli_runner()

    runner.invoke(args=["cities", "load"])
    result = runner.invoke(args=["cities", "load", *second_arguments])

    assert (result.exit_code, count_cities()) == (0, len(sample_cities))
