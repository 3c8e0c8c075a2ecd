from datetime import timedelta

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
