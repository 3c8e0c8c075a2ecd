"""Stored photos and videos, and the photos of a place."""

from enum import StrEnum

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from waywell.config import get_settings
from waywell.database import Base, CreationTime, PrimaryKey


class MediaKind(StrEnum):
    PHOTO = "photo"
    VIDEO = "video"


class Media(Base):
    """A row that no foreign key references is deleted, with its files, after a day."""

    __tablename__ = "media"

    id: Mapped[PrimaryKey]
    owner_id: Mapped[int | None] = mapped_column(
        ForeignKey("account.id", ondelete="SET NULL"), index=True
    )
    kind: Mapped[MediaKind]
    # Random, so that the URL of an unpublished file cannot be guessed.
    storage_key: Mapped[str] = mapped_column(unique=True)
    width: Mapped[int]
    height: Mapped[int]
    created_at: Mapped[CreationTime]

    @property
    def file_name(self) -> str:
        extension = "jpg" if self.kind == MediaKind.PHOTO else "mp4"
        return f"{self.storage_key}.{extension}"

    @property
    def thumbnail_file_name(self) -> str:
        """The list-sized copy of a photo, or the first frame of a tour's rendition."""
        return f"{self.storage_key}-thumbnail.jpg"

    @property
    def url(self) -> str:
        return f"{get_settings().public_url}/media/{self.file_name}"

    @property
    def thumbnail_url(self) -> str:
        return f"{get_settings().public_url}/media/{self.thumbnail_file_name}"


class PlacePhoto(Base):
    __tablename__ = "place_photo"
    __table_args__ = (CheckConstraint("description <> ''", name="description_present"),)

    id: Mapped[PrimaryKey]
    place_id: Mapped[int] = mapped_column(ForeignKey("place.id", ondelete="CASCADE"), index=True)
    media_id: Mapped[int] = mapped_column(ForeignKey("media.id"), index=True)
    # The text alternative that screen readers announce.
    description: Mapped[str]
    # Ascending; a place's first photo is its cover.
    position: Mapped[int]

    media: Mapped[Media] = relationship(lazy="joined", innerjoin=True)
