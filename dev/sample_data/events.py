"""Sample events, dated from today. Rows are written directly, so that no mail is queued."""

from datetime import datetime, timedelta
from typing import Any
from zoneinfo import ZoneInfo

from dev.sample_data.accounts import SampleAccounts
from dev.sample_data.content_files import read_content
from dev.sample_data.pictures import store_picture

from waywell.cities.service import search_cities
from waywell.database import db, get_current_time
from waywell.events.models import Event, EventStatus
from waywell.places.models import Category, Place


def create_events(places: dict[str, Place], accounts: SampleAccounts) -> None:
    for index, entry in enumerate(read_content("events")["events"]):
        proposer = accounts.member if entry.get("is_by_member") else accounts.reviewers[index]
        event = Event(
            proposer_id=proposer.id,
            title=entry["title"],
            description=entry["description"],
            category=Category.OUTING,
            accessibility_notes=entry["accessibility_notes"],
            is_yearly=entry.get("is_yearly", False),
            status=EventStatus(entry.get("status", EventStatus.APPROVED)),
            reject_reason=entry.get("reject_reason"),
            **build_venue_values(entry, places),
        )
        time_zone = ZoneInfo(event.time_zone)
        start_date = datetime.now(time_zone).date() + timedelta(days=entry["start_day"])
        event.start_at = datetime.combine(start_date, entry["start_time"], time_zone)
        event.end_at = event.start_at + timedelta(hours=entry["duration_hours"])
        event.photo_id, event.photo_description = store_picture(entry, proposer.id)
        if event.status != EventStatus.PENDING:
            event.decided_by_id, event.decided_at = accounts.moderator.id, get_current_time()
        db.session.add(event)


def build_venue_values(entry: dict[str, Any], places: dict[str, Place]) -> dict[str, Any]:
    if "place" in entry:
        venue = places[entry["place"]]
        values = {"place_id": venue.id, "address": venue.address, "city": venue.city}
    else:
        venue = search_cities(entry["city"])[0]
        values = {"city_id": venue.id, "address": entry["address"], "city": venue.name}
    return {**values, "lat": venue.lat, "lon": venue.lon, "time_zone": venue.time_zone}
