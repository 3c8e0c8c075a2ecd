"""Jinja filters of the public pages."""

from waywell.cities.models import City
from waywell.events.schemas import EventSummary
from waywell.places.criteria import CRITERIA_BY_ID
from waywell.places.schemas import PlaceOverview
from waywell.templating import format_date


def format_distance(meters: int) -> str:
    rounded_meters = max(10, round(meters, -1))
    return f"{rounded_meters} m" if rounded_meters < 1000 else f"{meters / 1000:.1f} km"


def format_address(place: PlaceOverview) -> str:
    if place.city or not place.near_city:
        return ", ".join(filter(None, [place.address, place.city]))
    # The nearby city is a guess, so it is set apart from the address.
    return " · ".join(filter(None, [place.address, f"Near {place.near_city}"]))


def format_city(city: City) -> str:
    return ", ".join(filter(None, [city.name, city.region, city.country]))


def format_event_time(event: EventSummary) -> str:
    start, end = event.local_start, event.local_end
    end_day = "" if end.date() == start.date() else f"{end:%a} {format_date(end)}, "
    return f"{start:%a} {format_date(start)}, {start:%H:%M} to {end_day}{end:%H:%M}"


def format_venue(event: EventSummary) -> str:
    return ", ".join(filter(None, [event.place_name or event.address, event.city]))


def format_needs(criterion_ids: list[str]) -> str:
    return ", ".join(CRITERIA_BY_ID[criterion_id].label.lower() for criterion_id in criterion_ids)
