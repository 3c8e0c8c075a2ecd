"""Mail that is waiting to be sent."""

from datetime import datetime

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from waywell.database import Base, CreationTime, PrimaryKey, get_current_time


class OutgoingMail(Base):
    """Deleted once sent. The address is read from the account at that time."""

    __tablename__ = "outgoing_mail"

    id: Mapped[PrimaryKey]
    user_id: Mapped[int] = mapped_column(ForeignKey("account.id", ondelete="CASCADE"), index=True)
    subject: Mapped[str]
    body: Mapped[str]
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime] = mapped_column(default=get_current_time, index=True)
    created_at: Mapped[CreationTime]
