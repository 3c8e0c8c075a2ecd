"""Places and the resolved value of each of their criteria."""

from datetime import date
from enum import StrEnum

from sqlalchemy import BigInteger, CheckConstraint, Computed, ForeignKey, Index, SmallInteger, text
from sqlalchemy.orm import Mapped, mapped_column

from waywell.database import Base, PrimaryKey
from waywell.places.criteria import CriterionValue

# Both are part of generated columns: changing one needs a migration.
LAT_BANDS_PER_DEGREE = 50
MAX_YES_COUNT = 5


class Category(StrEnum):
    LODGING = "lodging"
    FOOD_DRINK = "food_drink"
    OUTING = "outing"
    TRANSPORT = "transport"
    SHOP = "shop"
    SERVICE = "service"


class PlaceStatus(StrEnum):
    LISTED = "listed"
    # No source holds the place any longer.
    UNLISTED = "unlisted"
    # A moderator closed the place. An import does not reopen it.
    CLOSED = "closed"


class FactSource(StrEnum):
    OPENSTREETMAP = "openstreetmap"
    ACCESLIBRE = "acceslibre"
    SPREADSHEET = "spreadsheet"
    # Sources that disagree; the note holds each statement.
    MULTIPLE = "multiple"
    MODERATOR = "moderator"
    # A member's suggestion that a moderator approved.
    MEMBER = "member"


# Values from these sources win over imports and survive a re-import.
MODERATED_SOURCES = (FactSource.MODERATOR, FactSource.MEMBER)


class Criterion(Base):
    """The ids and bit indexes of `criteria.CRITERIA`, for foreign keys and bulk SQL."""

    __tablename__ = "criterion"

    id: Mapped[str] = mapped_column(primary_key=True)
    bit_index: Mapped[int] = mapped_column(SmallInteger, unique=True)


class Place(Base):
    __tablename__ = "place"
    __table_args__ = (
        CheckConstraint("lat BETWEEN -90 AND 90 AND lon BETWEEN -180 AND 180", name="position"),
        CheckConstraint("certified = (certified_at IS NOT NULL)", name="certification_date"),
        Index(
            "ix_place_search",
            "certified",
            "yes_count",
            "lat_band",
            "lon",
            postgresql_include=["id", "yes_mask", "x", "y", "z", "category", "search_text"],
            postgresql_where=text("status = 'listed'"),
        ),
        Index(
            "ix_place_search_text",
            "search_text",
            postgresql_using="gin",
            postgresql_ops={"search_text": "gin_trgm_ops"},
        ),
        # For the back office's lists.
        Index(None, "certified_at", postgresql_where=text("certified_at IS NOT NULL")),
        Index("ix_place_not_listed", "status", "id", postgresql_where=text("status <> 'listed'")),
    )

    id: Mapped[PrimaryKey]
    name: Mapped[str]
    category: Mapped[Category]
    subcategory: Mapped[str | None]
    lat: Mapped[float]
    lon: Mapped[float]
    address: Mapped[str | None]
    city: Mapped[str | None]
    postal_code: Mapped[str | None]
    opening_hours: Mapped[str | None]
    status: Mapped[PlaceStatus] = mapped_column(server_default="listed")
    certified: Mapped[bool] = mapped_column(server_default="false")
    certified_at: Mapped[date | None]
    # Incremented by every change, so that a stale edit can be refused.
    version: Mapped[int] = mapped_column(server_default="1")

    # Derived columns, written in the same transaction as their source.
    near_city: Mapped[str | None]
    time_zone: Mapped[str]
    search_text: Mapped[str]
    yes_mask: Mapped[int] = mapped_column(BigInteger, server_default="0")
    no_mask: Mapped[int] = mapped_column(BigInteger, server_default="0")
    # The number of criteria met, capped. bit_count needs PostgreSQL 14 or later.
    yes_count: Mapped[int] = mapped_column(
        SmallInteger,
        Computed(f"least(bit_count(CAST(yes_mask AS bit(64))), {MAX_YES_COUNT})", persisted=True),
    )
    # Lets a B-tree bound both coordinates: search reads one longitude range in each band.
    lat_band: Mapped[int] = mapped_column(
        SmallInteger, Computed(f"floor(lat * {LAT_BANDS_PER_DEGREE})", persisted=True)
    )
    # The position as a unit vector, so that search needs no trigonometry per row.
    # Adding 360 rounds away angles so small that PostgreSQL would raise an underflow error.
    x: Mapped[float] = mapped_column(Computed("cosd(lat) * cosd(lon)", persisted=True))
    y: Mapped[float] = mapped_column(Computed("cosd(lat) * sind(lon + 360)", persisted=True))
    z: Mapped[float] = mapped_column(Computed("sind(lat + 360)", persisted=True))


class PlaceCriterion(Base):
    """The value that users see. A criterion without a row is unknown."""

    __tablename__ = "place_criterion"

    place_id: Mapped[int] = mapped_column(
        ForeignKey("place.id", ondelete="CASCADE"), primary_key=True
    )
    criterion_id: Mapped[str] = mapped_column(ForeignKey("criterion.id"), primary_key=True)
    value: Mapped[CriterionValue]
    note: Mapped[str | None]
    source: Mapped[FactSource]
    # The survey date, if the source gives one. Never the import date.
    checked_at: Mapped[date | None]
    recorded_at: Mapped[date]


class SearchWord(Base):
    """A word of some place's search text: the dictionary for spelling correction."""

    __tablename__ = "search_word"
    __table_args__ = (
        Index(None, "word", postgresql_using="gin", postgresql_ops={"word": "gin_trgm_ops"}),
    )

    word: Mapped[str] = mapped_column(primary_key=True)
    place_count: Mapped[int]
