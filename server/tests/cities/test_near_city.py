import pytest

from tests.cities.factories import create_city
from waywell.cities.near_city import NearCityIndex, load_near_city_index

HELSINKI = (60.1695, 24.9354, 658_000, "Helsinki")
KALLIO = (60.1843, 24.9493, 27_000, "Kallio")
PORVOO = (60.3923, 25.6651, 51_000, "Porvoo")
LABASA = (-16.4332, 179.3645, 28_000, "Labasa")
WAIYEVO = (-16.79, 179.98, 0, "Waiyevo")


@pytest.mark.parametrize(
    ("position", "expected_name"),
    [
        pytest.param((60.1843, 24.9493), "Helsinki", id="a city outweighs its district"),
        pytest.param((60.40, 25.60), "Porvoo", id="a close town outweighs a distant city"),
        pytest.param((-16.80, -179.95), "Waiyevo", id="across the antimeridian"),
        pytest.param((59.70, 24.9354), None, id="52 km from the closest city"),
        pytest.param((90, 0), None, id="at the pole"),
    ],
)
def test_near_city_has_the_highest_population_over_squared_distance(position, expected_name):
    index = NearCityIndex([HELSINKI, KALLIO, PORVOO, LABASA, WAIYEVO])

    assert index.find_names([position]) == [expected_name]


def test_names_keep_the_order_of_the_positions():
    index = NearCityIndex([HELSINKI, PORVOO])

    names = index.find_names([(60.17, 24.94), (60.39, 25.66), (0, 0), (60.17, 24.94)])

    assert names == ["Helsinki", "Porvoo", None, "Helsinki"]


def test_index_without_cities_finds_nothing():
    assert NearCityIndex([]).find_names([(60.17, 24.94)]) == [None]


def test_index_is_loaded_from_the_database(app):
    create_city(name="Bristol")

    assert load_near_city_index().find_names([(51.5, -2.6)]) == ["Bristol"]
