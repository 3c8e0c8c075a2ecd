"""An event as an iCalendar file."""

from icalendar import Calendar, Event

from waywell.database import get_current_time
from waywell.events.schemas import EventDetail


def build_calendar_file(event: EventDetail) -> bytes:
    """A yearly event has no recurrence rule: next year's dates are not known."""
    entry = Event()
    entry.add("uid", event.web_url)
    entry.add("dtstamp", get_current_time())
    entry.add("dtstart", event.start_at)
    entry.add("dtend", event.end_at)
    entry.add("summary", event.title)
    entry.add("description", f"{event.description}\n\nAccess: {event.accessibility_notes}")
    entry.add("location", ", ".join(filter(None, [event.place_name, event.address, event.city])))
    entry.add("url", event.web_url)
    calendar = Calendar(prodid="-//Waywell//Events//EN", version="2.0")
    calendar.add_component(entry)
    return bytes(calendar.to_ical())
