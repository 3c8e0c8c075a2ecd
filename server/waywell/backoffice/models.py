"""Spreadsheets that moderators upload."""

from enum import StrEnum
from typing import Any

from sqlalchemy import ForeignKey, LargeBinary
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from waywell.accounts.models import User
from waywell.database import Base, CreationTime, PrimaryKey
from waywell.imports.encodings import AUTOMATIC_ENCODING


class UploadStatus(StrEnum):
    PREVIEWING = "previewing"
    PREVIEWED = "previewed"
    IMPORTING = "importing"
    IMPORTED = "imported"
    FAILED = "failed"


PENDING_STATUSES = (UploadStatus.PREVIEWING, UploadStatus.IMPORTING)


class SpreadsheetUpload(Base):
    __tablename__ = "spreadsheet_upload"

    id: Mapped[PrimaryKey]
    uploader_id: Mapped[int | None] = mapped_column(
        ForeignKey("account.id", ondelete="SET NULL"), index=True
    )
    file_name: Mapped[str]
    dataset_name: Mapped[str]
    encoding: Mapped[str] = mapped_column(server_default=AUTOMATIC_ENCODING)
    # Null once the upload is imported or has failed.
    content: Mapped[bytes | None] = mapped_column(LargeBinary, deferred=True)
    status: Mapped[UploadStatus] = mapped_column(default=UploadStatus.PREVIEWING)
    # The moderator agreed to a removal above the import's limit.
    is_forced: Mapped[bool] = mapped_column(default=False)
    attempt_count: Mapped[int] = mapped_column(default=0)
    # The `ImportSummary` of the preview, then of the import.
    summary: Mapped[dict[str, Any] | None] = mapped_column(JSONB)
    failure_reason: Mapped[str | None]
    created_at: Mapped[CreationTime]

    uploader: Mapped[User | None] = relationship(lazy="joined")

    @property
    def is_pending(self) -> bool:
        return self.status in PENDING_STATUSES
