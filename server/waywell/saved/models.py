"""Saved places and events."""

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from waywell.database import Base, CreationTime, PrimaryKey
from waywell.targets import TargetColumns, build_target_constraint


class SavedItem(TargetColumns, Base):
    __tablename__ = "saved_item"
    __table_args__ = (
        build_target_constraint(),
        UniqueConstraint("place_id", "user_id"),
        UniqueConstraint("event_id", "user_id"),
        Index(None, "user_id", "id"),
    )

    id: Mapped[PrimaryKey]
    user_id: Mapped[int] = mapped_column(ForeignKey("account.id", ondelete="CASCADE"))
    saved_at: Mapped[CreationTime]
