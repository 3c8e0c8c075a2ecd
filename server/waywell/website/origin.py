"""The point that a page searches around: a typed city or the browser's position."""

from dataclasses import dataclass, field

from waywell.cities.models import City
from waywell.cities.schemas import SearchText
from waywell.cities.service import search_cities
from waywell.schemas import Id, Latitude, Longitude, Schema
from waywell.website.parameters import parse_query

MAX_NAMESAKES = 8


class OriginQuery(Schema):
    city: SearchText = ""
    city_id: Id | None = None
    lat: Latitude | None = None
    lon: Longitude | None = None


@dataclass(frozen=True)
class Origin:
    lat: float
    lon: float
    # None for the browser's position.
    city: City | None = None
    namesakes: list[City] = field(default_factory=list)


def resolve_origin() -> Origin | None:
    """Typed text wins over a position. `cityId` chooses among the cities that the text matches."""
    query = parse_query(OriginQuery)
    if not query.city:
        return None if query.lat is None or query.lon is None else Origin(query.lat, query.lon)
    cities = search_cities(query.city, MAX_NAMESAKES, exact=True) or search_cities(
        query.city, MAX_NAMESAKES
    )
    if not cities:
        return None
    city = next((city for city in cities if city.id == query.city_id), cities[0])
    return Origin(city.lat, city.lon, city, [other for other in cities if other is not city])
