from datetime import timedelta

from tests.cities.factories import create_city
from waywell.database import db, get_current_time
from waywell.events.models import Event, EventStatus
from waywell.places.models import Category


def create_event(**overrides):
    """Create an approved two-hour event in central Paris that starts in a week."""
    start_at = overrides.pop("start_at", get_current_time() + timedelta(days=7))
    is_rejected = overrides.get("status") == EventStatus.REJECTED
    values = {
        "title": "Relaxed concert",
        "description": "An hour of chamber music with the lights up.",
        "category": Category.OUTING,
        "accessibility_notes": "Step-free entrance and a quiet room.",
        "start_at": start_at,
        "end_at": start_at + timedelta(hours=2),
        "time_zone": "Europe/Paris",
        "address": "1 rue de Rivoli",
        "city": "Paris",
        "lat": 48.8566,
        "lon": 2.3522,
        "status": EventStatus.APPROVED,
        "reject_reason": "Duplicate" if is_rejected else None,
    }
    event = Event(**(values | overrides))
    db.session.add(event)
    db.session.flush()
    return event


def create_paris():
    return create_city(name="Paris", lat=48.8566, lon=2.3522, time_zone="Europe/Paris")


def build_proposal(**overrides):
    """A valid `POST /events` body while the clock is at `JANUARY_2027`."""
    proposal = {
        "title": "Relaxed concert",
        "description": "An hour of chamber music with the lights up.",
        "category": "outing",
        "accessibilityNotes": "Step-free entrance and a quiet room.",
        "startAt": "2027-07-10T20:00",
        "endAt": "2027-07-10T22:00",
    }
    if not {"placeId", "cityId"} & overrides.keys():
        proposal |= {"address": "1 rue de Rivoli", "cityId": str(create_paris().id)}
    return proposal | overrides
