"""Place search: ranks the matches, then reads what their cards show."""

from collections.abc import Sequence
from typing import Any

from pydantic import TypeAdapter
from sqlalchemy import BigInteger, any_, bindparam, select
from sqlalchemy.dialects.postgresql import ARRAY

from waywell.database import db
from waywell.geography import convert_squared_chord_to_meters
from waywell.media.models import Media, PlacePhoto
from waywell.pagination import decode_cursor, split_page
from waywell.places.criteria import build_criteria_mask, list_criterion_ids
from waywell.places.models import Place
from waywell.places.ranking import Rank, rank_places
from waywell.places.schemas import PlacePage, PlaceQuery, PlaceSummary
from waywell.places.spelling import correct_spelling
from waywell.reviews.models import RatingSummary
from waywell.text import normalize_text

HIGHLIGHT_COUNT = 3
# The last rank of the previous page, and whether the search uses the corrected spelling.
CURSOR_ADAPTER = TypeAdapter(tuple[Rank, bool])

COVER_STORAGE_KEY = (
    select(Media.storage_key)
    .join(PlacePhoto, PlacePhoto.media_id == Media.id)
    .where(PlacePhoto.place_id == Place.id)
    .order_by(PlacePhoto.position, PlacePhoto.id)
    .limit(1)
    .scalar_subquery()
)
CARD_COLUMNS = (
    select(
        Place.id,
        Place.name,
        Place.category,
        Place.subcategory,
        Place.lat,
        Place.lon,
        Place.address,
        Place.city,
        Place.near_city,
        Place.certified,
        Place.yes_mask,
        Place.no_mask,
        RatingSummary.rating_avg,
        RatingSummary.rating_count,
        RatingSummary.accessibility_rating_avg,
        COVER_STORAGE_KEY.label("cover_storage_key"),
    )
    .outerjoin(RatingSummary, RatingSummary.place_id == Place.id)
    .where(Place.id == any_(bindparam("place_ids", type_=ARRAY(BigInteger))))
    .execution_options(prepare=True)
)


def search_places(query: PlaceQuery) -> PlacePage:
    after, is_corrected = (
        decode_cursor(query.cursor, CURSOR_ADAPTER) if query.cursor else (None, False)
    )
    typed_words = normalize_text(query.q).split()
    words = correct_spelling(typed_words) if is_corrected else typed_words
    ranks = rank_places(query, words, after, query.limit + 1)
    if not ranks and not after and (words := correct_spelling(typed_words)) != typed_words:
        ranks = rank_places(query, words, None, query.limit + 1)
        is_corrected = bool(ranks)

    page, next_cursor = split_page(ranks, query.limit, lambda rank: (rank, is_corrected))
    return PlacePage(
        items=build_summaries(page, build_criteria_mask(query.criteria)),
        next_cursor=next_cursor,
        corrected_query=" ".join(words) if is_corrected else None,
    )


def build_summaries(ranks: Sequence[Rank], requested_mask: int) -> list[PlaceSummary]:
    if not ranks:
        return []
    place_ids = [rank.place_id for rank in ranks]
    result = db.session.connection().execute(CARD_COLUMNS, {"place_ids": place_ids})
    column_names = list(result.keys())
    cards: dict[int, dict[str, Any]] = {
        row.id: dict(zip(column_names, row, strict=True)) for row in result.all()
    }
    summaries = []
    for rank in ranks:
        card = cards[rank.place_id]
        yes_mask, no_mask, cover_key = card["yes_mask"], card["no_mask"], card["cover_storage_key"]
        card.update(
            rating_count=card["rating_count"] or 0,
            thumbnail_url=cover_key and Media(storage_key=cover_key).thumbnail_url,
            distance_meters=round(convert_squared_chord_to_meters(rank.squared_chord)),
            met_criteria_ids=list_criterion_ids(requested_mask & yes_mask),
            unmet_criteria_ids=list_criterion_ids(requested_mask & no_mask),
            unknown_criteria_ids=list_criterion_ids(requested_mask & ~yes_mask & ~no_mask),
            highlight_criteria_ids=list_criterion_ids(yes_mask)[:HIGHLIGHT_COUNT],
            barrier_criteria_ids=list_criterion_ids(no_mask)[:HIGHLIGHT_COUNT],
        )
        summaries.append(PlaceSummary.model_validate(card))
    return summaries
