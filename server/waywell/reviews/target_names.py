"""Looks up the places and events that reviews and saved items refer to."""

from collections.abc import Iterable

from sqlalchemy import literal, select, union_all

from waywell.database import db
from waywell.errors import NotFoundError
from waywell.events.models import Event, EventStatus
from waywell.places.models import Place
from waywell.targets import Target, TargetType


def require_public_target(target: Target) -> None:
    """Raise `NotFoundError` unless `target` is a place or an approved event."""
    query = (
        select(Place.id).where(Place.id == target.id)
        if target.type == TargetType.PLACE
        else select(Event.id).where(Event.id == target.id, Event.status == EventStatus.APPROVED)
    )
    if db.session.scalar(query) is None:
        raise NotFoundError(f"We could not find that {target.type}.")


def get_target_names(targets: Iterable[Target]) -> dict[Target, str]:
    """The name of each place and the title of each event, in one statement."""
    ids: dict[TargetType, list[int]] = {target_type: [] for target_type in TargetType}
    for target in targets:
        ids[target.type].append(target.id)
    query = union_all(
        select(literal(TargetType.PLACE.value), Place.id, Place.name).where(
            Place.id.in_(ids[TargetType.PLACE])
        ),
        select(literal(TargetType.EVENT.value), Event.id, Event.title).where(
            Event.id.in_(ids[TargetType.EVENT])
        ),
    )
    return {
        Target(TargetType(target_type), target_id): name
        for target_type, target_id, name in db.session.execute(query)
    }
