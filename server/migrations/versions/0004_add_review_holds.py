"""Add review holds, and queue the pending reviews that they cause."""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_table(
        "review_hold",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), primary_key=True),
        sa.Column(
            "user_id",
            sa.BigInteger(),
            sa.ForeignKey("account.id", ondelete="CASCADE"),
            nullable=False,
            index=True,
        ),
        sa.Column("place_id", sa.BigInteger(), sa.ForeignKey("place.id", ondelete="CASCADE")),
        sa.Column("event_id", sa.BigInteger(), sa.ForeignKey("event.id", ondelete="CASCADE")),
        sa.CheckConstraint("num_nonnulls(place_id, event_id) = 1", name="one_target"),
        sa.UniqueConstraint("place_id", "user_id"),
        sa.UniqueConstraint("event_id", "user_id"),
    )
    replace_queue_index("status IN ('reported', 'pending')")


def downgrade() -> None:
    op.execute("UPDATE review SET status = 'hidden' WHERE status = 'pending'")
    replace_queue_index("status = 'reported'")
    op.drop_table("review_hold")


def replace_queue_index(condition: str) -> None:
    op.drop_index("ix_review_queue", "review")
    op.create_index("ix_review_queue", "review", ["id"], postgresql_where=sa.text(condition))
