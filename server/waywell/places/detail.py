"""Everything that a place's page shows, for any number of places in five statements."""

from collections import defaultdict
from collections.abc import Collection

from sqlalchemy import select

from waywell.config import get_settings
from waywell.database import db, get_current_time
from waywell.errors import NotFoundError
from waywell.imports.attributions import get_attributions
from waywell.media.models import PlacePhoto
from waywell.media.place_photos import list_place_photos
from waywell.places.criteria import CRITERIA, CriterionValue
from waywell.places.labels import SOURCE_LABELS
from waywell.places.lookup import NOT_FOUND_MESSAGE
from waywell.places.models import Place, PlaceCriterion, PlaceStatus
from waywell.places.opening_hours import build_schedule
from waywell.places.schemas import (
    OpeningSchedule,
    PlaceAttribution,
    PlaceDetail,
    PlaceFact,
    PlaceImage,
)
from waywell.reviews.models import RatingSummary
from waywell.tours.service import get_published_tours

UNKNOWN_FACTS = {
    criterion.id: PlaceFact(
        criterion_id=criterion.id,
        value=CriterionValue.UNKNOWN,
        note=None,
        source=None,
        source_label=None,
        checked_at=None,
        recorded_at=None,
    )
    for criterion in CRITERIA
}


def get_place_detail(place_id: int) -> PlaceDetail:
    detail = get_place_details([place_id]).get(place_id)
    if detail is None:
        raise NotFoundError(NOT_FOUND_MESSAGE)
    return detail


def get_place_details(place_ids: Collection[int]) -> dict[int, PlaceDetail]:
    """Map ids to details, unlisted and closed places included. An unknown id has no entry."""
    rows = db.session.execute(
        select(Place, RatingSummary)
        .outerjoin(RatingSummary, RatingSummary.place_id == Place.id)
        .where(Place.id.in_(place_ids))
    )
    facts = get_facts(place_ids)
    place_photos = list_place_photos(place_ids)
    tours = get_published_tours(place_ids)
    attributions = get_attributions(place_ids)
    details = {}
    for place, ratings in rows:
        photos = [build_image(photo) for photo in place_photos[place.id]]
        tour = tours.get(place.id)
        details[place.id] = PlaceDetail(
            id=place.id,
            name=place.name,
            category=place.category,
            subcategory=place.subcategory,
            lat=place.lat,
            lon=place.lon,
            address=place.address,
            city=place.city,
            near_city=place.near_city,
            postal_code=place.postal_code,
            time_zone=place.time_zone,
            status=place.status,
            certified=place.certified,
            certified_at=place.certified_at,
            rating_avg=ratings.rating_avg if ratings else None,
            rating_count=ratings.rating_count if ratings else 0,
            accessibility_rating_avg=ratings.accessibility_rating_avg if ratings else None,
            opening_hours=place.opening_hours,
            schedule=get_schedule(place),
            thumbnail_url=photos[0].thumbnail_url if photos else None,
            photo_urls=[photo.url for photo in photos],
            photos=photos,
            tour_video_url=tour.video.url if tour and tour.video else None,
            tour_poster_url=tour.video.thumbnail_url if tour and tour.video else None,
            tour_description=tour.description if tour else None,
            criteria=list((UNKNOWN_FACTS | facts[place.id]).values()),
            attributions=list(map(PlaceAttribution.model_validate, attributions[place.id])),
            web_url=f"{get_settings().public_url}/web/places/{place.id}",
        )
    return details


def get_schedule(place: Place) -> OpeningSchedule | None:
    """A place that is closed or no longer listed must not read "Open until 18:00"."""
    if not place.opening_hours or place.status != PlaceStatus.LISTED:
        return None
    position = (place.lat, place.lon)
    return build_schedule(place.opening_hours, position, place.time_zone, get_current_time())


def get_facts(place_ids: Collection[int]) -> defaultdict[int, dict[str, PlaceFact]]:
    facts: defaultdict[int, dict[str, PlaceFact]] = defaultdict(dict)
    statement = select(PlaceCriterion).where(PlaceCriterion.place_id.in_(place_ids))
    for fact in db.session.scalars(statement):
        facts[fact.place_id][fact.criterion_id] = PlaceFact(
            criterion_id=fact.criterion_id,
            value=fact.value,
            note=fact.note,
            source=fact.source,
            source_label=SOURCE_LABELS[fact.source],
            checked_at=fact.checked_at,
            recorded_at=fact.recorded_at,
        )
    return facts


def build_image(photo: PlacePhoto) -> PlaceImage:
    return PlaceImage(
        url=photo.media.url, thumbnail_url=photo.media.thumbnail_url, description=photo.description
    )
