"""Create tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "account",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=True),
        sa.Column(
            "role",
            sa.Enum("member", "moderator", name="role", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_account")),
        sa.UniqueConstraint("email", name=op.f("uq_account_email")),
    )
    op.create_table(
        "city",
        sa.Column("id", sa.BigInteger(), autoincrement=False, nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("region", sa.Text(), nullable=True),
        sa.Column("country", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lon", sa.Double(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("population", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_city")),
    )
    with op.batch_alter_table("city", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_city_lat_lon"), ["lat", "lon"], unique=False)

    op.create_table(
        "city_name",
        sa.Column("name", sa.Text(collation="C"), nullable=False),
        sa.Column("city_id", sa.BigInteger(), nullable=False),
        sa.Column("weight", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("name", "city_id", name=op.f("pk_city_name")),
    )
    with op.batch_alter_table("city_name", schema=None) as batch_op:
        batch_op.create_index(
            "ix_city_name_prominent",
            ["name"],
            unique=False,
            postgresql_include=["city_id", "weight"],
            postgresql_where=sa.text("weight >= 20000"),
        )

    op.create_table(
        "criterion",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("bit_index", sa.SmallInteger(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_criterion")),
        sa.UniqueConstraint("bit_index", name=op.f("uq_criterion_bit_index")),
    )
    op.create_table(
        "dataset",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "source",
            sa.Enum(
                "openstreetmap",
                "acceslibre",
                "spreadsheet",
                "multiple",
                "moderator",
                "member",
                name="factsource",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("record_count", sa.Integer(), nullable=False),
        sa.Column("imported_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_dataset")),
        sa.UniqueConstraint("name", name=op.f("uq_dataset_name")),
    )
    op.create_table(
        "place",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "lodging",
                "food_drink",
                "outing",
                "transport",
                "shop",
                "service",
                name="category",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("subcategory", sa.Text(), nullable=True),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lon", sa.Double(), nullable=False),
        sa.Column("address", sa.Text(), nullable=True),
        sa.Column("city", sa.Text(), nullable=True),
        sa.Column("postal_code", sa.Text(), nullable=True),
        sa.Column("opening_hours", sa.Text(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "listed", "unlisted", "closed", name="placestatus", native_enum=False, length=32
            ),
            server_default="listed",
            nullable=False,
        ),
        sa.Column("certified", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("certified_at", sa.Date(), nullable=True),
        sa.Column("version", sa.Integer(), server_default="1", nullable=False),
        sa.Column("near_city", sa.Text(), nullable=True),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.Column("yes_mask", sa.BigInteger(), server_default="0", nullable=False),
        sa.Column("no_mask", sa.BigInteger(), server_default="0", nullable=False),
        sa.Column(
            "yes_count",
            sa.SmallInteger(),
            sa.Computed("least(bit_count(CAST(yes_mask AS bit(64))), 5)", persisted=True),
            nullable=False,
        ),
        sa.Column(
            "lat_band",
            sa.SmallInteger(),
            sa.Computed("floor(lat * 50)", persisted=True),
            nullable=False,
        ),
        sa.Column(
            "x", sa.Double(), sa.Computed("cosd(lat) * cosd(lon)", persisted=True), nullable=False
        ),
        sa.Column(
            "y",
            sa.Double(),
            sa.Computed("cosd(lat) * sind(lon + 360)", persisted=True),
            nullable=False,
        ),
        sa.Column("z", sa.Double(), sa.Computed("sind(lat + 360)", persisted=True), nullable=False),
        sa.CheckConstraint(
            "certified = (certified_at IS NOT NULL)", name=op.f("ck_place_certification_date")
        ),
        sa.CheckConstraint(
            "lat BETWEEN -90 AND 90 AND lon BETWEEN -180 AND 180", name=op.f("ck_place_position")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_place")),
    )
    with op.batch_alter_table("place", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_place_certified_at"),
            ["certified_at"],
            unique=False,
            postgresql_where=sa.text("certified_at IS NOT NULL"),
        )
        batch_op.create_index(
            "ix_place_not_listed",
            ["status", "id"],
            unique=False,
            postgresql_where=sa.text("status <> 'listed'"),
        )
        batch_op.create_index(
            "ix_place_search",
            ["certified", "yes_count", "lat_band", "lon"],
            unique=False,
            postgresql_include=["id", "yes_mask", "x", "y", "z", "category", "search_text"],
            postgresql_where=sa.text("status = 'listed'"),
        )
        batch_op.create_index(
            "ix_place_search_text",
            ["search_text"],
            unique=False,
            postgresql_using="gin",
            postgresql_ops={"search_text": "gin_trgm_ops"},
        )

    op.create_table(
        "rate_limit_counter",
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("hit_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_rate_limit_counter")),
    )
    with op.batch_alter_table("rate_limit_counter", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_rate_limit_counter_expires_at"), ["expires_at"], unique=False
        )

    op.create_table(
        "search_word",
        sa.Column("word", sa.Text(), nullable=False),
        sa.Column("place_count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("word", name=op.f("pk_search_word")),
    )
    with op.batch_alter_table("search_word", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_search_word_word"),
            ["word"],
            unique=False,
            postgresql_using="gin",
            postgresql_ops={"word": "gin_trgm_ops"},
        )

    op.create_table(
        "sign_in_code",
        sa.Column("email_digest", sa.Text(), nullable=False),
        sa.Column("code_digest", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("email_digest", name=op.f("pk_sign_in_code")),
    )
    with op.batch_alter_table("sign_in_code", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_sign_in_code_expires_at"), ["expires_at"], unique=False
        )

    op.create_table(
        "accessibility_profile",
        sa.Column("user_id", sa.BigInteger(), nullable=False),
        sa.Column("criteria_ids", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("default_radius_km", sa.Integer(), nullable=False),
        sa.Column("certified_only", sa.Boolean(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "default_radius_km IN (1, 5, 20, 50)", name=op.f("ck_accessibility_profile_radius")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["account.id"],
            name=op.f("fk_accessibility_profile_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_accessibility_profile")),
    )
    op.create_table(
        "certified_difference",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("place_id", sa.BigInteger(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("imported_value", sa.Text(), nullable=True),
        sa.Column("imported_note", sa.Text(), nullable=True),
        sa.Column("dataset_id", sa.BigInteger(), nullable=False),
        sa.Column("found_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_dismissed", sa.Boolean(), server_default="false", nullable=False),
        sa.ForeignKeyConstraint(
            ["dataset_id"],
            ["dataset.id"],
            name=op.f("fk_certified_difference_dataset_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["place_id"],
            ["place.id"],
            name=op.f("fk_certified_difference_place_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_certified_difference")),
        sa.UniqueConstraint(
            "place_id", "subject", name=op.f("uq_certified_difference_place_id_subject")
        ),
    )
    op.create_table(
        "correction",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "value", "closure", "new_place", name="correctionkind", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "approved",
                "rejected",
                name="correctionstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("author_id", sa.BigInteger(), nullable=True),
        sa.Column("place_id", sa.BigInteger(), nullable=True),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("criterion_id", sa.Text(), nullable=True),
        sa.Column(
            "value",
            sa.Enum("yes", "no", "unknown", name="criterionvalue", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("name", sa.Text(), nullable=True),
        sa.Column(
            "category",
            sa.Enum(
                "lodging",
                "food_drink",
                "outing",
                "transport",
                "shop",
                "service",
                name="category",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("address", sa.Text(), nullable=True),
        sa.Column("city", sa.Text(), nullable=True),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lon", sa.Double(), nullable=True),
        sa.Column("is_position_approximate", sa.Boolean(), nullable=False),
        sa.Column("decided_by_id", sa.BigInteger(), nullable=True),
        sa.Column("decided_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("reject_reason", sa.Text(), nullable=True),
        sa.CheckConstraint(
            "(kind = 'new_place') = (num_nulls(name, category, lat, lon) = 0)",
            name=op.f("ck_correction_new_place"),
        ),
        sa.CheckConstraint(
            "(kind = 'value') = (num_nulls(criterion_id, value) = 0)",
            name=op.f("ck_correction_value"),
        ),
        sa.CheckConstraint(
            "kind = 'new_place' OR place_id IS NOT NULL", name=op.f("ck_correction_place")
        ),
        sa.ForeignKeyConstraint(
            ["author_id"], ["account.id"], name=op.f("fk_correction_author_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["criterion_id"], ["criterion.id"], name=op.f("fk_correction_criterion_id")
        ),
        sa.ForeignKeyConstraint(
            ["decided_by_id"],
            ["account.id"],
            name=op.f("fk_correction_decided_by_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["place_id"], ["place.id"], name=op.f("fk_correction_place_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_correction")),
    )
    with op.batch_alter_table("correction", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_correction_author_id_id"), ["author_id", "id"], unique=False
        )
        batch_op.create_index(
            batch_op.f("ix_correction_decided_by_id"), ["decided_by_id"], unique=False
        )
        batch_op.create_index(
            "ix_correction_pending",
            ["id"],
            unique=False,
            postgresql_where=sa.text("status = 'pending'"),
        )
        batch_op.create_index(batch_op.f("ix_correction_place_id"), ["place_id"], unique=False)

    op.create_table(
        "media",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("owner_id", sa.BigInteger(), nullable=True),
        sa.Column(
            "kind",
            sa.Enum("photo", "video", name="mediakind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("storage_key", sa.Text(), nullable=False),
        sa.Column("width", sa.Integer(), nullable=False),
        sa.Column("height", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["account.id"], name=op.f("fk_media_owner_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_media")),
        sa.UniqueConstraint("storage_key", name=op.f("uq_media_storage_key")),
    )
    with op.batch_alter_table("media", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_media_owner_id"), ["owner_id"], unique=False)

    op.create_table(
        "outgoing_mail",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("user_id", sa.BigInteger(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["account.id"], name=op.f("fk_outgoing_mail_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_outgoing_mail")),
    )
    with op.batch_alter_table("outgoing_mail", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_outgoing_mail_next_attempt_at"), ["next_attempt_at"], unique=False
        )
        batch_op.create_index(batch_op.f("ix_outgoing_mail_user_id"), ["user_id"], unique=False)

    op.create_table(
        "place_change",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("place_id", sa.BigInteger(), nullable=False),
        sa.Column("author_id", sa.BigInteger(), nullable=True),
        sa.Column(
            "source",
            sa.Enum(
                "openstreetmap",
                "acceslibre",
                "spreadsheet",
                "multiple",
                "moderator",
                "member",
                name="factsource",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "kind",
            sa.Enum(
                "creation",
                "detail",
                "criterion",
                "status",
                "certification",
                "photo",
                "tour",
                name="changekind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("subject", sa.Text(), nullable=True),
        sa.Column("old_value", sa.Text(), nullable=True),
        sa.Column("new_value", sa.Text(), nullable=True),
        sa.Column("old_note", sa.Text(), nullable=True),
        sa.Column("new_note", sa.Text(), nullable=True),
        sa.Column(
            "changed_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["author_id"],
            ["account.id"],
            name=op.f("fk_place_change_author_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["place_id"], ["place.id"], name=op.f("fk_place_change_place_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_place_change")),
    )
    with op.batch_alter_table("place_change", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_place_change_author_id"), ["author_id"], unique=False)
        batch_op.create_index(
            "ix_place_change_by_moderators",
            ["id"],
            unique=False,
            postgresql_where=sa.text("author_id IS NOT NULL"),
        )
        batch_op.create_index(
            batch_op.f("ix_place_change_place_id_id"), ["place_id", "id"], unique=False
        )

    op.create_table(
        "place_criterion",
        sa.Column("place_id", sa.BigInteger(), nullable=False),
        sa.Column("criterion_id", sa.Text(), nullable=False),
        sa.Column(
            "value",
            sa.Enum("yes", "no", "unknown", name="criterionvalue", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column(
            "source",
            sa.Enum(
                "openstreetmap",
                "acceslibre",
                "spreadsheet",
                "multiple",
                "moderator",
                "member",
                name="factsource",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("checked_at", sa.Date(), nullable=True),
        sa.Column("recorded_at", sa.Date(), nullable=False),
        sa.ForeignKeyConstraint(
            ["criterion_id"], ["criterion.id"], name=op.f("fk_place_criterion_criterion_id")
        ),
        sa.ForeignKeyConstraint(
            ["place_id"], ["place.id"], name=op.f("fk_place_criterion_place_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("place_id", "criterion_id", name=op.f("pk_place_criterion")),
    )
    op.create_table(
        "place_moderation",
        sa.Column("place_id", sa.BigInteger(), nullable=False),
        sa.Column("field_names", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("is_moderator_created", sa.Boolean(), server_default="false", nullable=False),
        sa.ForeignKeyConstraint(
            ["place_id"],
            ["place.id"],
            name=op.f("fk_place_moderation_place_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("place_id", name=op.f("pk_place_moderation")),
    )
    op.create_table(
        "session_token",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.BigInteger(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["account.id"], name=op.f("fk_session_token_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_session_token")),
    )
    with op.batch_alter_table("session_token", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_session_token_expires_at"), ["expires_at"], unique=False
        )
        batch_op.create_index(batch_op.f("ix_session_token_user_id"), ["user_id"], unique=False)

    op.create_table(
        "source_record",
        sa.Column("namespace", sa.Text(collation="C"), nullable=False),
        sa.Column("source_id", sa.Text(collation="C"), nullable=False),
        sa.Column(
            "source",
            sa.Enum(
                "openstreetmap",
                "acceslibre",
                "spreadsheet",
                "multiple",
                "moderator",
                "member",
                name="factsource",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("dataset_ids", postgresql.ARRAY(sa.BigInteger()), nullable=False),
        sa.Column("place_id", sa.BigInteger(), nullable=False),
        sa.Column("is_amendment", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("recorded_at", sa.Date(), nullable=False),
        sa.Column("normalized_name", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=True),
        sa.Column(
            "category",
            sa.Enum(
                "lodging",
                "food_drink",
                "outing",
                "transport",
                "shop",
                "service",
                name="category",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("subcategory", sa.Text(), nullable=True),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lon", sa.Double(), nullable=True),
        sa.Column("address", sa.Text(), nullable=True),
        sa.Column("city", sa.Text(), nullable=True),
        sa.Column("postal_code", sa.Text(), nullable=True),
        sa.Column("opening_hours", sa.Text(), nullable=True),
        sa.Column("statements", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["place_id"],
            ["place.id"],
            name=op.f("fk_source_record_place_id"),
            ondelete="CASCADE",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("namespace", "source_id", name=op.f("pk_source_record")),
    )
    with op.batch_alter_table("source_record", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_source_record_place_id"), ["place_id"], unique=False)

    op.create_table(
        "spreadsheet_upload",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("uploader_id", sa.BigInteger(), nullable=True),
        sa.Column("file_name", sa.Text(), nullable=False),
        sa.Column("dataset_name", sa.Text(), nullable=False),
        sa.Column("content", sa.LargeBinary(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "previewing",
                "previewed",
                "importing",
                "imported",
                "failed",
                name="uploadstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("is_forced", sa.Boolean(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("summary", postgresql.JSONB(astext_type=sa.Text()), nullable=True),
        sa.Column("failure_reason", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["uploader_id"],
            ["account.id"],
            name=op.f("fk_spreadsheet_upload_uploader_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_spreadsheet_upload")),
    )
    with op.batch_alter_table("spreadsheet_upload", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_spreadsheet_upload_uploader_id"), ["uploader_id"], unique=False
        )

    op.create_table(
        "article",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("image_id", sa.BigInteger(), nullable=True),
        sa.Column("image_description", sa.Text(), nullable=True),
        sa.Column("published_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["image_id"], ["media.id"], name=op.f("fk_article_image_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_article")),
    )
    with op.batch_alter_table("article", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_article_image_id"), ["image_id"], unique=False)
        batch_op.create_index("ix_article_published_at", ["published_at", "id"], unique=False)

    op.create_table(
        "event",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("proposer_id", sa.BigInteger(), nullable=True),
        sa.Column("submission_key", sa.Text(), nullable=True),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "lodging",
                "food_drink",
                "outing",
                "transport",
                "shop",
                "service",
                name="category",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("accessibility_notes", sa.Text(), nullable=False),
        sa.Column("is_yearly", sa.Boolean(), nullable=False),
        sa.Column("photo_id", sa.BigInteger(), nullable=True),
        sa.Column("photo_description", sa.Text(), nullable=True),
        sa.Column("start_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("end_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("place_id", sa.BigInteger(), nullable=True),
        sa.Column("address", sa.Text(), nullable=True),
        sa.Column("city_id", sa.BigInteger(), nullable=True),
        sa.Column("city", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lon", sa.Double(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending", "approved", "rejected", name="eventstatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("decided_by_id", sa.BigInteger(), nullable=True),
        sa.Column("decided_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("reject_reason", sa.Text(), nullable=True),
        sa.CheckConstraint(
            "(status = 'rejected') = (reject_reason IS NOT NULL)", name=op.f("ck_event_reason")
        ),
        sa.CheckConstraint("end_at >= start_at", name=op.f("ck_event_date_order")),
        sa.ForeignKeyConstraint(
            ["decided_by_id"],
            ["account.id"],
            name=op.f("fk_event_decided_by_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(["photo_id"], ["media.id"], name=op.f("fk_event_photo_id")),
        sa.ForeignKeyConstraint(
            ["place_id"], ["place.id"], name=op.f("fk_event_place_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["proposer_id"], ["account.id"], name=op.f("fk_event_proposer_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_event")),
        sa.UniqueConstraint(
            "proposer_id", "submission_key", name=op.f("uq_event_proposer_id_submission_key")
        ),
    )
    with op.batch_alter_table("event", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_event_decided_by_id"), ["decided_by_id"], unique=False)
        batch_op.create_index(batch_op.f("ix_event_photo_id"), ["photo_id"], unique=False)
        batch_op.create_index(batch_op.f("ix_event_place_id"), ["place_id"], unique=False)
        batch_op.create_index(
            "ix_event_position",
            ["lat", "lon", "end_at"],
            unique=False,
            postgresql_where=sa.text("status = 'approved'"),
        )
        batch_op.create_index(
            "ix_event_queue", ["id"], unique=False, postgresql_where=sa.text("status = 'pending'")
        )
        batch_op.create_index(
            "ix_event_upcoming",
            ["end_at", "lat", "lon"],
            unique=False,
            postgresql_where=sa.text("status = 'approved'"),
        )

    op.create_table(
        "place_photo",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("place_id", sa.BigInteger(), nullable=False),
        sa.Column("media_id", sa.BigInteger(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.CheckConstraint("description <> ''", name=op.f("ck_place_photo_description_present")),
        sa.ForeignKeyConstraint(["media_id"], ["media.id"], name=op.f("fk_place_photo_media_id")),
        sa.ForeignKeyConstraint(
            ["place_id"], ["place.id"], name=op.f("fk_place_photo_place_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_place_photo")),
    )
    with op.batch_alter_table("place_photo", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_place_photo_media_id"), ["media_id"], unique=False)
        batch_op.create_index(batch_op.f("ix_place_photo_place_id"), ["place_id"], unique=False)

    op.create_table(
        "tour",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("place_id", sa.BigInteger(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "processing", "ready", "failed", name="tourstatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("video_id", sa.BigInteger(), nullable=True),
        sa.Column("failure_reason", sa.Text(), nullable=True),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(status = 'failed') = (failure_reason IS NOT NULL)", name=op.f("ck_tour_failure")
        ),
        sa.CheckConstraint("(status = 'failed') = (video_id IS NULL)", name=op.f("ck_tour_video")),
        sa.CheckConstraint("description <> ''", name=op.f("ck_tour_description_present")),
        sa.ForeignKeyConstraint(
            ["place_id"], ["place.id"], name=op.f("fk_tour_place_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["video_id"], ["media.id"], name=op.f("fk_tour_video_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_tour")),
    )
    with op.batch_alter_table("tour", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_tour_place_id"), ["place_id"], unique=False)
        batch_op.create_index(batch_op.f("ix_tour_video_id"), ["video_id"], unique=False)
        batch_op.create_index(
            "uq_tour_ready", ["place_id"], unique=True, postgresql_where=sa.text("status = 'ready'")
        )
        batch_op.create_index(
            "uq_tour_unpublished",
            ["place_id"],
            unique=True,
            postgresql_where=sa.text("status <> 'ready'"),
        )

    op.create_table(
        "rating_summary",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("rating_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("rating_avg", sa.Double(), nullable=True),
        sa.Column("accessibility_rating_avg", sa.Double(), nullable=True),
        sa.Column(
            "rating_distribution",
            sa.ARRAY(sa.Integer()),
            server_default="{0,0,0,0,0}",
            nullable=False,
        ),
        sa.Column(
            "experienced_counts",
            postgresql.JSONB(astext_type=sa.Text()),
            server_default="{}",
            nullable=False,
        ),
        sa.Column("place_id", sa.BigInteger(), nullable=True),
        sa.Column("event_id", sa.BigInteger(), nullable=True),
        sa.CheckConstraint(
            "num_nonnulls(place_id, event_id) = 1", name=op.f("ck_rating_summary_one_target")
        ),
        sa.ForeignKeyConstraint(
            ["event_id"], ["event.id"], name=op.f("fk_rating_summary_event_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["place_id"], ["place.id"], name=op.f("fk_rating_summary_place_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_rating_summary")),
        sa.UniqueConstraint("event_id", name=op.f("uq_rating_summary_event_id")),
        sa.UniqueConstraint("place_id", name=op.f("uq_rating_summary_place_id")),
    )
    op.create_table(
        "review",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("user_id", sa.BigInteger(), nullable=True),
        sa.Column("rating", sa.Integer(), nullable=False),
        sa.Column("access_rating", sa.Integer(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("criteria_experienced", sa.ARRAY(sa.Text()), server_default="{}", nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "published", "reported", "hidden", name="reviewstatus", native_enum=False, length=32
            ),
            server_default="published",
            nullable=False,
        ),
        sa.Column("version", sa.Integer(), server_default="1", nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("edited_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("place_id", sa.BigInteger(), nullable=True),
        sa.Column("event_id", sa.BigInteger(), nullable=True),
        sa.Column("decided_by_id", sa.BigInteger(), nullable=True),
        sa.Column("decided_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("reject_reason", sa.Text(), nullable=True),
        sa.CheckConstraint(
            "num_nonnulls(place_id, event_id) = 1", name=op.f("ck_review_one_target")
        ),
        sa.CheckConstraint(
            "rating BETWEEN 1 AND 5 AND access_rating BETWEEN 1 AND 5",
            name=op.f("ck_review_ratings"),
        ),
        sa.ForeignKeyConstraint(
            ["decided_by_id"],
            ["account.id"],
            name=op.f("fk_review_decided_by_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["event_id"], ["event.id"], name=op.f("fk_review_event_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["place_id"], ["place.id"], name=op.f("fk_review_place_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["account.id"], name=op.f("fk_review_user_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_review")),
        sa.UniqueConstraint("user_id", "event_id", name=op.f("uq_review_user_id_event_id")),
        sa.UniqueConstraint("user_id", "place_id", name=op.f("uq_review_user_id_place_id")),
    )
    with op.batch_alter_table("review", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_review_decided_by_id"), ["decided_by_id"], unique=False
        )
        batch_op.create_index(batch_op.f("ix_review_event_id_id"), ["event_id", "id"], unique=False)
        batch_op.create_index(batch_op.f("ix_review_place_id_id"), ["place_id", "id"], unique=False)
        batch_op.create_index(
            "ix_review_queue", ["id"], unique=False, postgresql_where=sa.text("status = 'reported'")
        )

    op.create_table(
        "saved_item",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("user_id", sa.BigInteger(), nullable=False),
        sa.Column("saved_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("place_id", sa.BigInteger(), nullable=True),
        sa.Column("event_id", sa.BigInteger(), nullable=True),
        sa.CheckConstraint(
            "num_nonnulls(place_id, event_id) = 1", name=op.f("ck_saved_item_one_target")
        ),
        sa.ForeignKeyConstraint(
            ["event_id"], ["event.id"], name=op.f("fk_saved_item_event_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["place_id"], ["place.id"], name=op.f("fk_saved_item_place_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["account.id"], name=op.f("fk_saved_item_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_saved_item")),
        sa.UniqueConstraint("event_id", "user_id", name=op.f("uq_saved_item_event_id_user_id")),
        sa.UniqueConstraint("place_id", "user_id", name=op.f("uq_saved_item_place_id_user_id")),
    )
    with op.batch_alter_table("saved_item", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_saved_item_user_id_id"), ["user_id", "id"], unique=False
        )

    op.create_table(
        "review_report",
        sa.Column("review_id", sa.BigInteger(), nullable=False),
        sa.Column("user_id", sa.BigInteger(), nullable=False),
        sa.Column("review_version", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["review_id"],
            ["review.id"],
            name=op.f("fk_review_report_review_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["account.id"], name=op.f("fk_review_report_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("review_id", "user_id", name=op.f("pk_review_report")),
    )
    with op.batch_alter_table("review_report", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_review_report_user_id"), ["user_id"], unique=False)


def downgrade() -> None:
    with op.batch_alter_table("review_report", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_review_report_user_id"))

    op.drop_table("review_report")
    with op.batch_alter_table("saved_item", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_saved_item_user_id_id"))

    op.drop_table("saved_item")
    with op.batch_alter_table("review", schema=None) as batch_op:
        batch_op.drop_index("ix_review_queue", postgresql_where=sa.text("status = 'reported'"))
        batch_op.drop_index(batch_op.f("ix_review_place_id_id"))
        batch_op.drop_index(batch_op.f("ix_review_event_id_id"))
        batch_op.drop_index(batch_op.f("ix_review_decided_by_id"))

    op.drop_table("review")
    op.drop_table("rating_summary")
    with op.batch_alter_table("tour", schema=None) as batch_op:
        batch_op.drop_index("uq_tour_unpublished", postgresql_where=sa.text("status <> 'ready'"))
        batch_op.drop_index("uq_tour_ready", postgresql_where=sa.text("status = 'ready'"))
        batch_op.drop_index(batch_op.f("ix_tour_video_id"))
        batch_op.drop_index(batch_op.f("ix_tour_place_id"))

    op.drop_table("tour")
    with op.batch_alter_table("place_photo", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_place_photo_place_id"))
        batch_op.drop_index(batch_op.f("ix_place_photo_media_id"))

    op.drop_table("place_photo")
    with op.batch_alter_table("event", schema=None) as batch_op:
        batch_op.drop_index("ix_event_upcoming", postgresql_where=sa.text("status = 'approved'"))
        batch_op.drop_index("ix_event_queue", postgresql_where=sa.text("status = 'pending'"))
        batch_op.drop_index("ix_event_position", postgresql_where=sa.text("status = 'approved'"))
        batch_op.drop_index(batch_op.f("ix_event_place_id"))
        batch_op.drop_index(batch_op.f("ix_event_photo_id"))
        batch_op.drop_index(batch_op.f("ix_event_decided_by_id"))

    op.drop_table("event")
    with op.batch_alter_table("article", schema=None) as batch_op:
        batch_op.drop_index("ix_article_published_at")
        batch_op.drop_index(batch_op.f("ix_article_image_id"))

    op.drop_table("article")
    with op.batch_alter_table("spreadsheet_upload", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_spreadsheet_upload_uploader_id"))

    op.drop_table("spreadsheet_upload")
    with op.batch_alter_table("source_record", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_source_record_place_id"))

    op.drop_table("source_record")
    with op.batch_alter_table("session_token", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_session_token_user_id"))
        batch_op.drop_index(batch_op.f("ix_session_token_expires_at"))

    op.drop_table("session_token")
    op.drop_table("place_moderation")
    op.drop_table("place_criterion")
    with op.batch_alter_table("place_change", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_place_change_place_id_id"))
        batch_op.drop_index(
            "ix_place_change_by_moderators", postgresql_where=sa.text("author_id IS NOT NULL")
        )
        batch_op.drop_index(batch_op.f("ix_place_change_author_id"))

    op.drop_table("place_change")
    with op.batch_alter_table("outgoing_mail", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_outgoing_mail_user_id"))
        batch_op.drop_index(batch_op.f("ix_outgoing_mail_next_attempt_at"))

    op.drop_table("outgoing_mail")
    with op.batch_alter_table("media", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_media_owner_id"))

    op.drop_table("media")
    with op.batch_alter_table("correction", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_correction_place_id"))
        batch_op.drop_index("ix_correction_pending", postgresql_where=sa.text("status = 'pending'"))
        batch_op.drop_index(batch_op.f("ix_correction_decided_by_id"))
        batch_op.drop_index(batch_op.f("ix_correction_author_id_id"))

    op.drop_table("correction")
    op.drop_table("certified_difference")
    op.drop_table("accessibility_profile")
    with op.batch_alter_table("sign_in_code", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_sign_in_code_expires_at"))

    op.drop_table("sign_in_code")
    with op.batch_alter_table("search_word", schema=None) as batch_op:
        batch_op.drop_index(
            batch_op.f("ix_search_word_word"),
            postgresql_using="gin",
            postgresql_ops={"word": "gin_trgm_ops"},
        )

    op.drop_table("search_word")
    with op.batch_alter_table("rate_limit_counter", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_rate_limit_counter_expires_at"))

    op.drop_table("rate_limit_counter")
    with op.batch_alter_table("place", schema=None) as batch_op:
        batch_op.drop_index(
            "ix_place_search_text",
            postgresql_using="gin",
            postgresql_ops={"search_text": "gin_trgm_ops"},
        )
        batch_op.drop_index(
            "ix_place_search",
            postgresql_include=["id", "yes_mask", "x", "y", "z", "category", "search_text"],
            postgresql_where=sa.text("status = 'listed'"),
        )
        batch_op.drop_index("ix_place_not_listed", postgresql_where=sa.text("status <> 'listed'"))
        batch_op.drop_index(
            batch_op.f("ix_place_certified_at"),
            postgresql_where=sa.text("certified_at IS NOT NULL"),
        )

    op.drop_table("place")
    op.drop_table("dataset")
    op.drop_table("criterion")
    with op.batch_alter_table("city_name", schema=None) as batch_op:
        batch_op.drop_index(
            "ix_city_name_prominent",
            postgresql_include=["city_id", "weight"],
            postgresql_where=sa.text("weight >= 20000"),
        )

    op.drop_table("city_name")
    with op.batch_alter_table("city", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_city_lat_lon"))

    op.drop_table("city")
    op.drop_table("account")
