"""Load the criteria, and vacuum `place` early so that search scans only its index."""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"

CRITERION_IDS = [
    "wheelchair_access",
    "step_free_entrance",
    "wide_entrance",
    "automatic_door",
    "step_free_floors",
    "accessible_toilet",
    "adult_changing_table",
    "accessible_parking",
    "accessible_bedroom",
    "roll_in_shower",
    "induction_loop",
    "sign_language",
    "captions",
    "visual_alarm",
    "visual_announcements",
    "tactile_paving",
    "braille_information",
    "large_print",
    "audio_description",
    "audio_beacon",
    "assistance_dogs",
    "trained_staff",
    "clear_signage",
    "easy_read_information",
    "quiet_hours",
    "quiet_room",
    "visitor_toilet",
    "rest_seating",
    "priority_queue",
    "gluten_free_food",
    "air_conditioning",
    "no_flashing_lights",
]


def upgrade() -> None:
    op.bulk_insert(
        sa.table("criterion", sa.column("id"), sa.column("bit_index")),
        [
            {"id": criterion_id, "bit_index": index}
            for index, criterion_id in enumerate(CRITERION_IDS)
        ],
    )
    op.execute(
        "ALTER TABLE place SET "
        "(autovacuum_vacuum_scale_factor = 0.01, autovacuum_vacuum_insert_scale_factor = 0.01)"
    )


def downgrade() -> None:
    op.execute(
        "ALTER TABLE place RESET "
        "(autovacuum_vacuum_scale_factor, autovacuum_vacuum_insert_scale_factor)"
    )
    op.execute("DELETE FROM place_criterion")
    op.execute("DELETE FROM criterion")
