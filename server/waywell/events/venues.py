"""Resolves a proposal's venue to a position and a time zone."""

from dataclasses import dataclass

from waywell.cities.models import City
from waywell.database import db
from waywell.errors import InvalidInputError
from waywell.events.schemas import EventContent
from waywell.places.models import Place, PlaceStatus


@dataclass(frozen=True)
class Venue:
    """The venue columns of `Event`."""

    place_id: int | None
    address: str | None
    city_id: int | None
    city: str
    lat: float
    lon: float
    time_zone: str


def resolve_venue(content: EventContent) -> Venue:
    if content.place_id is None:
        return resolve_typed_address(content.address, content.city_id)
    if content.address or content.city_id:
        raise InvalidInputError.for_field("placeId", "Choose a place or type an address, not both.")
    return resolve_place(content.place_id)


def resolve_place(place_id: int) -> Venue:
    place = db.session.get(Place, place_id)
    if place is None or place.status != PlaceStatus.LISTED:
        raise InvalidInputError.for_field(
            "placeId", "That place is no longer listed. Choose another or type the address."
        )
    return Venue(
        place_id=place.id,
        address=place.address,
        city_id=None,
        city=place.city or (f"Near {place.near_city}" if place.near_city else ""),
        lat=place.lat,
        lon=place.lon,
        time_zone=place.time_zone,
    )


def resolve_typed_address(address: str | None, city_id: int | None) -> Venue:
    if not address:
        raise InvalidInputError.for_field("address", "Choose a place or type an address.")
    city = db.session.get(City, city_id) if city_id else None
    if city is None:
        raise InvalidInputError.for_field("cityId", "Choose the city.")
    return Venue(
        place_id=None,
        address=address,
        city_id=city.id,
        city=city.name,
        lat=city.lat,
        lon=city.lon,
        time_zone=city.time_zone,
    )
