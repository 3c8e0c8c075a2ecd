"""Record the text encoding that a moderator chose for a spreadsheet."""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.add_column(
        "spreadsheet_upload",
        sa.Column("encoding", sa.Text(), server_default="auto", nullable=False),
    )


def downgrade() -> None:
    op.drop_column("spreadsheet_upload", "encoding")
