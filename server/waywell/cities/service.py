"""City search."""

from sqlalchemy import ColumnElement, func, select

from waywell.cities.models import PROMINENT_WEIGHT, City, CityName
from waywell.database import db
from waywell.errors import NotFoundError
from waywell.text import normalize_text

# One prefix can match many alternate names of a single city.
NAMES_PER_CITY = 10
MAX_QUALIFIED_CANDIDATES = 1000
# Nearly any word, such as "cafe" or "park", is the name of a village somewhere.
MIN_EXACT_WEIGHT = 5000


def get_city(city_id: int) -> City:
    city = db.session.get(City, city_id)
    if city is None:
        raise NotFoundError("We could not find that city.")
    return city


def search_cities(q: str, limit: int = 10, *, exact: bool = False) -> list[City]:
    """List whole-name matches, then prefix matches, each by descending weight.

    Text after a comma narrows by country or region, as in "Paris, Texas". With `exact`,
    list only whole-name matches of towns that people are likely to mean.
    """
    name, _, qualifier = q.partition(",")
    name, qualifier_words = normalize_text(name), normalize_text(qualifier).split()
    if not name:
        return []
    name_limit = MAX_QUALIFIED_CANDIDATES if qualifier_words else limit * NAMES_PER_CITY
    is_whole_name = CityName.name == name
    conditions: list[ColumnElement[bool]]
    if exact:
        conditions = [is_whole_name & (CityName.weight >= MIN_EXACT_WEIGHT)]
    else:
        has_prefix = CityName.name.like(f"{name}%")
        # A short prefix matches thousands of names, but the prominent ones usually fill the list.
        conditions = [is_whole_name, has_prefix & (CityName.weight >= PROMINENT_WEIGHT), has_prefix]
    cities: list[City] = []
    for condition in conditions:
        if len(cities) < limit:
            matches = list_cities_by_name(condition, name_limit)
            cities += [
                city
                for city in matches
                if city not in cities and is_located_in(city, qualifier_words)
            ]
    return cities[:limit]


def list_cities_by_name(name_condition: ColumnElement[bool], name_limit: int) -> list[City]:
    names = (
        select(CityName.city_id, CityName.weight)
        .where(name_condition)
        .order_by(CityName.weight.desc())
        .limit(name_limit)
        .subquery()
    )
    return list(
        db.session.scalars(
            select(City)
            .join(names, names.c.city_id == City.id)
            .group_by(City.id)
            .order_by(func.max(names.c.weight).desc(), City.id)
        )
    )


def is_located_in(city: City, qualifier_words: list[str]) -> bool:
    return all(
        word in normalize_text(f"{city.region or ''} {city.country}") for word in qualifier_words
    )
