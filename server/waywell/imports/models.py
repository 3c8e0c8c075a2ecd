"""What each source says about each place, kept apart from the values that users see."""

from datetime import date, datetime
from typing import Any

from sqlalchemy import BigInteger, ForeignKey, Text, UniqueConstraint
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from waywell.database import Base, PrimaryKey
from waywell.places.models import Category, FactSource


class Dataset(Base):
    """A file that is imported repeatedly. Each import replaces the previous one."""

    __tablename__ = "dataset"

    id: Mapped[PrimaryKey]
    name: Mapped[str] = mapped_column(unique=True)
    source: Mapped[FactSource]
    record_count: Mapped[int]
    imported_at: Mapped[datetime]


class SourceRecord(Base):
    """The latest version of one record of one source."""

    __tablename__ = "source_record"

    # The scope in which `source_id` is unique: an open-data source, or one spreadsheet dataset.
    namespace: Mapped[str] = mapped_column(Text(collation="C"), primary_key=True)
    source_id: Mapped[str] = mapped_column(Text(collation="C"), primary_key=True)
    source: Mapped[FactSource]
    # Extracts overlap, so several datasets can hold a record. The row outlives the last of them,
    # so that a record that returns gets its place back.
    dataset_ids: Mapped[list[int]] = mapped_column(ARRAY(BigInteger))
    # Deferred because an import stores records before it creates their places.
    place_id: Mapped[int] = mapped_column(
        ForeignKey("place.id", ondelete="CASCADE", deferrable=True, initially="DEFERRED"),
        index=True,
    )
    # An edited row of our own export. It holds only the edited cells and keeps no place listed.
    is_amendment: Mapped[bool]
    # Orders a place's records: details come from the first one that has them.
    created_at: Mapped[datetime]
    # The date of the import that last changed the record.
    recorded_at: Mapped[date]

    normalized_name: Mapped[str]
    name: Mapped[str | None]
    category: Mapped[Category | None]
    subcategory: Mapped[str | None]
    lat: Mapped[float | None]
    lon: Mapped[float | None]
    address: Mapped[str | None]
    city: Mapped[str | None]
    postal_code: Mapped[str | None]
    opening_hours: Mapped[str | None]
    # A list of `records.Statement`: value, note, raw value and survey date of each criterion.
    statements: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)


class CertifiedDifference(Base):
    """A change that the sources would make to a place if it were not certified."""

    __tablename__ = "certified_difference"
    __table_args__ = (UniqueConstraint("place_id", "subject"),)

    id: Mapped[PrimaryKey]
    place_id: Mapped[int] = mapped_column(ForeignKey("place.id", ondelete="CASCADE"))
    # A criterion id, or the name of a `place` column.
    subject: Mapped[str]
    imported_value: Mapped[str | None]
    imported_note: Mapped[str | None]
    dataset_id: Mapped[int] = mapped_column(ForeignKey("dataset.id", ondelete="CASCADE"))
    found_at: Mapped[datetime]
    # A dismissed difference returns only when the imported value changes.
    is_dismissed: Mapped[bool] = mapped_column(server_default="false")
