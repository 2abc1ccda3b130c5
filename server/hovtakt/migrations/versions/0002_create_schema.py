"""Create schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "email_links",
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column(
            "purpose",
            sa.Enum(
                "signIn",
                "verification",
                "passwordReset",
                name="linkpurpose",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("code_hash", name=op.f("pk_email_links")),
    )
    op.create_index(op.f("ix_email_links_email"), "email_links", ["email"], unique=False)
    op.create_table(
        "rate_limit_counters",
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_rate_limit_counters")),
    )
    op.create_table(
        "stables",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "search_name",
            sa.Text(),
            sa.Computed("normalize_search_text(COALESCE(name, ''::text))", persisted=True),
            nullable=False,
        ),
        sa.Column("region", sa.Text(), nullable=False),
        sa.Column(
            "search_region",
            sa.Text(),
            sa.Computed("normalize_search_text(COALESCE(region, ''::text))", persisted=True),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_stables")),
        sa.UniqueConstraint(
            "search_name", "search_region", name=op.f("uq_stables_search_name_search_region")
        ),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("email_verified_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("password_hash", sa.Text(), nullable=True),
        sa.Column("display_name", sa.Text(), nullable=True),
        sa.Column(
            "search_name",
            sa.Text(),
            sa.Computed("normalize_search_text(COALESCE(display_name, ''::text))", persisted=True),
            nullable=False,
        ),
        sa.Column("photo_id", sa.Uuid(), nullable=True),
        sa.Column("stable_id", sa.Uuid(), nullable=True),
        sa.Column(
            "language",
            sa.Enum(
                "sv", "en", name="language", native_enum=False, create_constraint=True, length=40
            ),
            nullable=False,
        ),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column(
            "default_visibility",
            sa.Enum(
                "private",
                "followers",
                "public",
                name="visibility",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("privacy_seed", sa.LargeBinary(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["stable_id"], ["stables.id"], name=op.f("fk_users_stable_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
    )
    op.create_index(
        op.f("ix_users_deleted_at"),
        "users",
        ["deleted_at"],
        unique=False,
        postgresql_where=sa.text("deleted_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_users_email"),
        "users",
        ["email"],
        unique=True,
        postgresql_where=sa.text("deleted_at IS NULL"),
    )
    op.create_index(op.f("ix_users_photo_id"), "users", ["photo_id"], unique=False)
    op.create_index(
        op.f("ix_users_search_name"),
        "users",
        ["search_name"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_name": "gin_trgm_ops"},
    )
    op.create_index(op.f("ix_users_stable_id"), "users", ["stable_id"], unique=False)
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("token_hash", sa.Text(), nullable=False),
        sa.Column("previous_token_hash", sa.Text(), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("password_reset_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
        sa.UniqueConstraint(
            "previous_token_hash", name=op.f("uq_auth_sessions_previous_token_hash")
        ),
        sa.UniqueConstraint("token_hash", name=op.f("uq_auth_sessions_token_hash")),
    )
    op.create_index(op.f("ix_auth_sessions_user_id"), "auth_sessions", ["user_id"], unique=False)
    op.create_table(
        "awards",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("reached_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_shared", sa.Boolean(), nullable=False),
        sa.Column("is_celebrated", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_awards_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_awards")),
        sa.UniqueConstraint("user_id", "kind", name=op.f("uq_awards_user_id_kind")),
    )
    op.create_table(
        "blocks",
        sa.Column("blocker_id", sa.Uuid(), nullable=False),
        sa.Column("blocked_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("blocker_id <> blocked_id", name=op.f("ck_blocks_distinct_users")),
        sa.ForeignKeyConstraint(
            ["blocked_id"], ["users.id"], name=op.f("fk_blocks_blocked_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["blocker_id"], ["users.id"], name=op.f("fk_blocks_blocker_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("blocker_id", "blocked_id", name=op.f("pk_blocks")),
    )
    op.create_index(op.f("ix_blocks_blocked_id"), "blocks", ["blocked_id"], unique=False)
    op.create_table(
        "challenges",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("organizer_id", sa.Uuid(), nullable=True),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=False),
        sa.Column("goal_km", sa.Integer(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("start_date <= end_date", name=op.f("ck_challenges_period")),
        sa.ForeignKeyConstraint(
            ["organizer_id"],
            ["users.id"],
            name=op.f("fk_challenges_organizer_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_challenges")),
    )
    op.create_index(
        op.f("ix_challenges_end_date_id"), "challenges", ["end_date", "id"], unique=False
    )
    op.create_index(
        op.f("ix_challenges_organizer_id"), "challenges", ["organizer_id"], unique=False
    )
    op.create_table(
        "disabled_notification_categories",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "plan",
                "shoeing",
                "horses",
                "followers",
                "engagement",
                "events",
                "liveRides",
                "treatCaches",
                name="notificationcategory",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_disabled_notification_categories_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint(
            "user_id", "category", name=op.f("pk_disabled_notification_categories")
        ),
    )
    op.create_table(
        "events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("organizer_id", sa.Uuid(), nullable=True),
        sa.Column(
            "kind",
            sa.Enum(
                "training",
                "competition",
                "other",
                name="eventkind",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("start_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("location", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column("is_cancelled", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("num_nulls(lat, lng) <> 1", name=op.f("ck_events_coordinate")),
        sa.ForeignKeyConstraint(
            ["organizer_id"], ["users.id"], name=op.f("fk_events_organizer_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_events")),
    )
    op.create_index(op.f("ix_events_organizer_id"), "events", ["organizer_id"], unique=False)
    op.create_index(op.f("ix_events_start_at_id"), "events", ["start_at", "id"], unique=False)
    op.create_table(
        "identities",
        sa.Column(
            "provider",
            sa.Enum(
                "apple",
                "google",
                name="identityprovider",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("refresh_token", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_identities_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("provider", "subject", "user_id", name=op.f("pk_identities")),
    )
    op.create_index(op.f("ix_identities_user_id"), "identities", ["user_id"], unique=False)
    op.create_table(
        "live_shares",
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("rider_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_position", postgresql.JSONB(), nullable=True),
        sa.Column("silence_alert_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "end_reason",
            sa.Enum(
                "rideEnded",
                "stopped",
                name="liveendreason",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=True,
        ),
        sa.CheckConstraint(
            "end_reason IS NULL OR last_position IS NULL",
            name=op.f("ck_live_shares_erased_after_end"),
        ),
        sa.ForeignKeyConstraint(
            ["rider_id"], ["users.id"], name=op.f("fk_live_shares_rider_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("session_id", name=op.f("pk_live_shares")),
    )
    op.create_index(op.f("ix_live_shares_rider_id"), "live_shares", ["rider_id"], unique=False)
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("actor_id", sa.Uuid(), nullable=True),
        sa.Column("key", sa.Text(collation="C"), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "plan",
                "shoeing",
                "horses",
                "followers",
                "engagement",
                "events",
                "liveRides",
                "treatCaches",
                name="notificationcategory",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("texts", postgresql.JSONB(), nullable=False),
        sa.Column("url", sa.Text(), nullable=False),
        sa.Column("is_read", sa.Boolean(), nullable=False),
        sa.Column("is_withdrawn", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["actor_id"], ["users.id"], name=op.f("fk_notifications_actor_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_notifications_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
        sa.UniqueConstraint("key", "user_id", name=op.f("uq_notifications_key_user_id")),
    )
    op.create_index(op.f("ix_notifications_actor_id"), "notifications", ["actor_id"], unique=False)
    op.create_index(
        op.f("ix_notifications_created_at"), "notifications", ["created_at"], unique=False
    )
    op.create_index(
        op.f("ix_notifications_user_id_created_at_id"),
        "notifications",
        ["user_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "photos",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("uploader_id", sa.Uuid(), nullable=False),
        sa.Column("width", sa.Integer(), nullable=False),
        sa.Column("height", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("uploaded_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("was_attached", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.ForeignKeyConstraint(
            ["uploader_id"], ["users.id"], name=op.f("fk_photos_uploader_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_photos")),
    )
    op.create_index(op.f("ix_photos_uploader_id"), "photos", ["uploader_id"], unique=False)
    op.create_table(
        "reminder_runs",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("local_date", sa.Date(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_reminder_runs_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_reminder_runs")),
    )
    op.create_table(
        "session_tombstones",
        sa.Column("rider_id", sa.Uuid(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["rider_id"],
            ["users.id"],
            name=op.f("fk_session_tombstones_rider_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("rider_id", "session_id", name=op.f("pk_session_tombstones")),
    )
    op.create_table(
        "treat_cache_tombstones",
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("cache_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id"],
            ["users.id"],
            name=op.f("fk_treat_cache_tombstones_owner_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("owner_id", "cache_id", name=op.f("pk_treat_cache_tombstones")),
    )
    op.create_table(
        "treat_caches",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("center_lat", sa.Double(), nullable=False),
        sa.Column("center_lng", sa.Double(), nullable=False),
        sa.Column("radius_m", sa.Integer(), nullable=False),
        sa.Column("hint", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("radius_m > 0", name=op.f("ck_treat_caches_positive_radius")),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_treat_caches_owner_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_treat_caches")),
    )
    op.create_index(op.f("ix_treat_caches_owner_id"), "treat_caches", ["owner_id"], unique=False)
    op.create_table(
        "user_follows",
        sa.Column("follower_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("follower_id <> user_id", name=op.f("ck_user_follows_distinct_users")),
        sa.ForeignKeyConstraint(
            ["follower_id"],
            ["users.id"],
            name=op.f("fk_user_follows_follower_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_user_follows_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("follower_id", "user_id", name=op.f("pk_user_follows")),
    )
    op.create_index(
        op.f("ix_user_follows_user_id_created_at_follower_id"),
        "user_follows",
        ["user_id", "created_at", "follower_id"],
        unique=False,
    )
    op.create_table(
        "challenge_clubs",
        sa.Column("challenge_id", sa.Uuid(), nullable=False),
        sa.Column("stable_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["challenge_id"],
            ["challenges.id"],
            name=op.f("fk_challenge_clubs_challenge_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["stable_id"],
            ["stables.id"],
            name=op.f("fk_challenge_clubs_stable_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("challenge_id", "stable_id", name=op.f("pk_challenge_clubs")),
    )
    op.create_index(
        op.f("ix_challenge_clubs_stable_id"), "challenge_clubs", ["stable_id"], unique=False
    )
    op.create_table(
        "challenge_participants",
        sa.Column("challenge_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("stable_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["challenge_id"],
            ["challenges.id"],
            name=op.f("fk_challenge_participants_challenge_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["stable_id"],
            ["stables.id"],
            name=op.f("fk_challenge_participants_stable_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_challenge_participants_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("challenge_id", "user_id", name=op.f("pk_challenge_participants")),
    )
    op.create_index(
        op.f("ix_challenge_participants_stable_id"),
        "challenge_participants",
        ["stable_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_challenge_participants_user_id"),
        "challenge_participants",
        ["user_id"],
        unique=False,
    )
    op.create_table(
        "event_signups",
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["event_id"], ["events.id"], name=op.f("fk_event_signups_event_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_event_signups_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("event_id", "user_id", name=op.f("pk_event_signups")),
    )
    op.create_index(op.f("ix_event_signups_user_id"), "event_signups", ["user_id"], unique=False)
    op.create_table(
        "horses",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "search_name",
            sa.Text(),
            sa.Computed("normalize_search_text(COALESCE(name, ''::text))", persisted=True),
            nullable=False,
        ),
        sa.Column(
            "sex",
            sa.Enum(
                "mare",
                "stallion",
                "gelding",
                name="horsesex",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("birth_year", sa.Integer(), nullable=True),
        sa.Column("registry_id", sa.Text(), nullable=True),
        sa.Column("sire", sa.Text(), nullable=True),
        sa.Column("dam", sa.Text(), nullable=True),
        sa.Column("sire_sire", sa.Text(), nullable=True),
        sa.Column("sire_dam", sa.Text(), nullable=True),
        sa.Column("dam_sire", sa.Text(), nullable=True),
        sa.Column("dam_dam", sa.Text(), nullable=True),
        sa.Column("shoeing_interval_days", sa.Integer(), nullable=True),
        sa.Column("last_shoeing_date", sa.Date(), nullable=True),
        sa.Column(
            "shoeing_due_date",
            sa.Date(),
            sa.Computed("last_shoeing_date + shoeing_interval_days", persisted=True),
            nullable=True,
        ),
        sa.Column("photo_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["photo_id"], ["photos.id"], name=op.f("fk_horses_photo_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_horses")),
    )
    op.create_index(op.f("ix_horses_photo_id"), "horses", ["photo_id"], unique=False)
    op.create_index(
        op.f("ix_horses_search_name"),
        "horses",
        ["search_name"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_name": "gin_trgm_ops"},
    )
    op.create_table(
        "live_viewers",
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("watched_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["live_shares.session_id"],
            name=op.f("fk_live_viewers_session_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_live_viewers_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("session_id", "user_id", name=op.f("pk_live_viewers")),
    )
    op.create_index(op.f("ix_live_viewers_user_id"), "live_viewers", ["user_id"], unique=False)
    op.create_table(
        "posts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("event_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("edited_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["author_id"], ["users.id"], name=op.f("fk_posts_author_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["event_id"], ["events.id"], name=op.f("fk_posts_event_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_posts")),
    )
    op.create_index(op.f("ix_posts_author_id"), "posts", ["author_id"], unique=False)
    op.create_index(op.f("ix_posts_event_id"), "posts", ["event_id"], unique=False)
    op.create_table(
        "push_tokens",
        sa.Column("auth_session_id", sa.Uuid(), nullable=False),
        sa.Column("token", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["auth_session_id"],
            ["auth_sessions.id"],
            name=op.f("fk_push_tokens_auth_session_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("auth_session_id", name=op.f("pk_push_tokens")),
        sa.UniqueConstraint("token", name=op.f("uq_push_tokens_token")),
    )
    op.create_table(
        "treat_cache_finds",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("cache_id", sa.Uuid(), nullable=True),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("found_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["cache_id"],
            ["treat_caches.id"],
            name=op.f("fk_treat_cache_finds_cache_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_treat_cache_finds_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_treat_cache_finds")),
        sa.UniqueConstraint(
            "cache_id", "user_id", name=op.f("uq_treat_cache_finds_cache_id_user_id")
        ),
    )
    op.create_index(
        op.f("ix_treat_cache_finds_user_id"), "treat_cache_finds", ["user_id"], unique=False
    )
    op.create_table(
        "assessments",
        sa.Column("event", sa.Text(), nullable=True),
        sa.Column("conformation_parts", postgresql.JSONB(), nullable=False),
        sa.Column("riding_parts", postgresql.JSONB(), nullable=False),
        sa.Column(
            "published_total", sa.Numeric(precision=4, scale=2, asdecimal=False), nullable=True
        ),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("horse_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "published_total BETWEEN 5 AND 10", name=op.f("ck_assessments_published_total")
        ),
        sa.ForeignKeyConstraint(
            ["horse_id"], ["horses.id"], name=op.f("fk_assessments_horse_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_assessments")),
    )
    op.create_index(op.f("ix_assessments_horse_id"), "assessments", ["horse_id"], unique=False)
    op.create_table(
        "competition_results",
        sa.Column("event", sa.Text(), nullable=False),
        sa.Column("discipline", sa.Text(), nullable=False),
        sa.Column(
            "round",
            sa.Enum(
                "preliminary",
                "b_final",
                "a_final",
                name="competitionround",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("score", sa.Numeric(precision=4, scale=2, asdecimal=False), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("horse_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("score BETWEEN 0 AND 10", name=op.f("ck_competition_results_score")),
        sa.ForeignKeyConstraint(
            ["horse_id"],
            ["horses.id"],
            name=op.f("fk_competition_results_horse_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_competition_results")),
    )
    op.create_index(
        op.f("ix_competition_results_horse_id"), "competition_results", ["horse_id"], unique=False
    )
    op.create_table(
        "gait_calibration_resets",
        sa.Column("horse_id", sa.Uuid(), nullable=False),
        sa.Column("reset_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["horse_id"],
            ["horses.id"],
            name=op.f("fk_gait_calibration_resets_horse_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("horse_id", name=op.f("pk_gait_calibration_resets")),
    )
    op.create_table(
        "horse_follows",
        sa.Column("follower_id", sa.Uuid(), nullable=False),
        sa.Column("horse_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["follower_id"],
            ["users.id"],
            name=op.f("fk_horse_follows_follower_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["horse_id"], ["horses.id"], name=op.f("fk_horse_follows_horse_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("follower_id", "horse_id", name=op.f("pk_horse_follows")),
    )
    op.create_index(
        op.f("ix_horse_follows_horse_id_created_at_follower_id"),
        "horse_follows",
        ["horse_id", "created_at", "follower_id"],
        unique=False,
    )
    op.create_table(
        "horse_members",
        sa.Column("horse_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "role",
            sa.Enum(
                "owner",
                "coowner",
                "rider",
                name="horserole",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["horse_id"], ["horses.id"], name=op.f("fk_horse_members_horse_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_horse_members_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("horse_id", "user_id", name=op.f("pk_horse_members")),
    )
    op.create_index(
        op.f("ix_horse_members_horse_id"),
        "horse_members",
        ["horse_id"],
        unique=True,
        postgresql_where=sa.text("role = 'owner'"),
    )
    op.create_index(op.f("ix_horse_members_user_id"), "horse_members", ["user_id"], unique=False)
    op.create_table(
        "post_photos",
        sa.Column("post_id", sa.Uuid(), nullable=False),
        sa.Column("photo_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["photo_id"], ["photos.id"], name=op.f("fk_post_photos_photo_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["post_id"], ["posts.id"], name=op.f("fk_post_photos_post_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("post_id", "photo_id", name=op.f("pk_post_photos")),
    )
    op.create_index(op.f("ix_post_photos_photo_id"), "post_photos", ["photo_id"], unique=False)
    op.create_table(
        "post_tags",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("post_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("horse_id", sa.Uuid(), nullable=True),
        sa.CheckConstraint(
            "num_nonnulls(user_id, horse_id) = 1", name=op.f("ck_post_tags_one_target")
        ),
        sa.ForeignKeyConstraint(
            ["horse_id"], ["horses.id"], name=op.f("fk_post_tags_horse_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["post_id"], ["posts.id"], name=op.f("fk_post_tags_post_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_post_tags_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_post_tags")),
    )
    op.create_index(op.f("ix_post_tags_horse_id"), "post_tags", ["horse_id"], unique=False)
    op.create_index(op.f("ix_post_tags_post_id"), "post_tags", ["post_id"], unique=False)
    op.create_index(op.f("ix_post_tags_user_id"), "post_tags", ["user_id"], unique=False)
    op.create_table(
        "training_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("rider_id", sa.Uuid(), nullable=False),
        sa.Column("horse_id", sa.Uuid(), nullable=True),
        sa.Column(
            "type",
            sa.Enum(
                "ride",
                "groundwork",
                "other",
                name="sessiontype",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "source",
            sa.Enum(
                "gps",
                "manual",
                name="sessionsource",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "visibility",
            sa.Enum(
                "private",
                "followers",
                "public",
                name="visibility",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("local_date", sa.Date(), nullable=False),
        sa.Column("duration_s", sa.Integer(), nullable=False),
        sa.Column("distance_m", sa.Integer(), nullable=False),
        sa.Column("notes", sa.Text(), nullable=False),
        sa.Column("is_imported", sa.Boolean(), nullable=False),
        sa.Column("class_program_id", sa.Text(), nullable=True),
        sa.Column("completed_program_count", sa.Integer(), nullable=False),
        sa.Column("plan_item_id", sa.Uuid(), nullable=True),
        sa.Column("plan_week_start", sa.Date(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("sections", postgresql.JSONB(), nullable=False),
        sa.Column("program_runs", postgresql.JSONB(), nullable=False),
        sa.Column("gait_runs", postgresql.JSONB(), nullable=False),
        sa.Column("walk_duration_s", sa.Integer(), nullable=False),
        sa.Column("walk_distance_m", sa.Integer(), nullable=False),
        sa.Column("trot_duration_s", sa.Integer(), nullable=False),
        sa.Column("trot_distance_m", sa.Integer(), nullable=False),
        sa.Column("tolt_duration_s", sa.Integer(), nullable=False),
        sa.Column("tolt_distance_m", sa.Integer(), nullable=False),
        sa.Column("canter_duration_s", sa.Integer(), nullable=False),
        sa.Column("canter_distance_m", sa.Integer(), nullable=False),
        sa.Column("pace_duration_s", sa.Integer(), nullable=False),
        sa.Column("pace_distance_m", sa.Integer(), nullable=False),
        sa.CheckConstraint(
            "distance_m BETWEEN 0 AND 300000", name=op.f("ck_training_sessions_distance")
        ),
        sa.CheckConstraint(
            "duration_s BETWEEN 1 AND 86400", name=op.f("ck_training_sessions_duration")
        ),
        sa.ForeignKeyConstraint(
            ["horse_id"],
            ["horses.id"],
            name=op.f("fk_training_sessions_horse_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["rider_id"],
            ["users.id"],
            name=op.f("fk_training_sessions_rider_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_training_sessions")),
    )
    op.create_index(
        "ix_training_sessions_gait_corrections",
        "training_sessions",
        ["horse_id", "started_at"],
        unique=False,
        postgresql_where=sa.text(
            "sections @? '$[*] ? (@.userCorrected == true && @.gait != @.guessedGait)'"
        ),
    )
    op.create_index(
        op.f("ix_training_sessions_horse_id_local_date"),
        "training_sessions",
        ["horse_id", "local_date"],
        unique=False,
    )
    op.create_index(
        op.f("ix_training_sessions_horse_id_started_at_id"),
        "training_sessions",
        ["horse_id", "started_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_training_sessions_rider_id_local_date"),
        "training_sessions",
        ["rider_id", "local_date"],
        unique=False,
        postgresql_include=["distance_m", "tolt_duration_s", "completed_program_count"],
    )
    op.create_index(
        op.f("ix_training_sessions_rider_id_started_at_id"),
        "training_sessions",
        ["rider_id", "started_at", "id"],
        unique=False,
    )
    op.create_table(
        "week_plans",
        sa.Column("horse_id", sa.Uuid(), nullable=False),
        sa.Column("week_start", sa.Date(), nullable=False),
        sa.Column("revision", sa.Uuid(), nullable=False),
        sa.Column(
            "template",
            sa.Enum(
                "basic",
                "competition",
                "young_horse",
                name="plantemplate",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=True,
        ),
        sa.CheckConstraint(
            "EXTRACT(ISODOW FROM week_start) = 1", name=op.f("ck_week_plans_week_start")
        ),
        sa.ForeignKeyConstraint(
            ["horse_id"], ["horses.id"], name=op.f("fk_week_plans_horse_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("horse_id", "week_start", name=op.f("pk_week_plans")),
    )
    op.create_table(
        "feed_items",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "session",
                "post",
                "result",
                "assessment",
                "award",
                name="feeditemkind",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("author_id", sa.Uuid(), nullable=True),
        sa.Column("horse_id", sa.Uuid(), nullable=True),
        sa.Column(
            "visibility",
            sa.Enum(
                "private",
                "followers",
                "public",
                name="visibility",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("published_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=True),
        sa.Column("post_id", sa.Uuid(), nullable=True),
        sa.Column("result_id", sa.Uuid(), nullable=True),
        sa.Column("assessment_id", sa.Uuid(), nullable=True),
        sa.Column("award_id", sa.Uuid(), nullable=True),
        sa.CheckConstraint(
            "num_nonnulls(session_id, post_id, result_id, assessment_id, award_id) = 1",
            name=op.f("ck_feed_items_one_subject"),
        ),
        sa.ForeignKeyConstraint(
            ["assessment_id"],
            ["assessments.id"],
            name=op.f("fk_feed_items_assessment_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["author_id"], ["users.id"], name=op.f("fk_feed_items_author_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["award_id"], ["awards.id"], name=op.f("fk_feed_items_award_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["horse_id"], ["horses.id"], name=op.f("fk_feed_items_horse_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["post_id"], ["posts.id"], name=op.f("fk_feed_items_post_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["result_id"],
            ["competition_results.id"],
            name=op.f("fk_feed_items_result_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["training_sessions.id"],
            name=op.f("fk_feed_items_session_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_feed_items")),
    )
    op.create_index(
        op.f("ix_feed_items_assessment_id"),
        "feed_items",
        ["assessment_id"],
        unique=False,
        postgresql_where=sa.text("assessment_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_feed_items_author_id_published_at_id"),
        "feed_items",
        ["author_id", "published_at", "id"],
        unique=False,
        postgresql_include=["horse_id", "visibility"],
    )
    op.create_index(
        op.f("ix_feed_items_award_id"),
        "feed_items",
        ["award_id"],
        unique=False,
        postgresql_where=sa.text("award_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_feed_items_horse_id_published_at_id"),
        "feed_items",
        ["horse_id", "published_at", "id"],
        unique=False,
        postgresql_include=["author_id", "visibility"],
    )
    op.create_index(
        op.f("ix_feed_items_post_id"),
        "feed_items",
        ["post_id"],
        unique=False,
        postgresql_where=sa.text("post_id IS NOT NULL"),
    )
    op.create_index(
        "ix_feed_items_public",
        "feed_items",
        ["author_id", "published_at", "id"],
        unique=False,
        postgresql_include=["horse_id", "visibility"],
        postgresql_where=sa.text("visibility = 'public'"),
    )
    op.create_index(
        op.f("ix_feed_items_result_id"),
        "feed_items",
        ["result_id"],
        unique=False,
        postgresql_where=sa.text("result_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_feed_items_session_id"),
        "feed_items",
        ["session_id"],
        unique=False,
        postgresql_where=sa.text("session_id IS NOT NULL"),
    )
    op.create_table(
        "plan_items",
        sa.Column("horse_id", sa.Uuid(), nullable=False),
        sa.Column("week_start", sa.Date(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("day", sa.Integer(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "ride",
                "groundwork",
                "other",
                name="sessiontype",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("duration_min", sa.Integer(), nullable=False),
        sa.Column("assignee_id", sa.Uuid(), nullable=True),
        sa.CheckConstraint("day BETWEEN 0 AND 6", name=op.f("ck_plan_items_day")),
        sa.CheckConstraint("duration_min BETWEEN 1 AND 1440", name=op.f("ck_plan_items_duration")),
        sa.ForeignKeyConstraint(
            ["horse_id", "assignee_id"],
            ["horse_members.horse_id", "horse_members.user_id"],
            name=op.f("fk_plan_items_horse_id_assignee_id"),
            ondelete="SET NULL (assignee_id)",
        ),
        sa.ForeignKeyConstraint(
            ["horse_id", "week_start"],
            ["week_plans.horse_id", "week_plans.week_start"],
            name=op.f("fk_plan_items_horse_id_week_start"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("horse_id", "week_start", "id", name=op.f("pk_plan_items")),
    )
    op.create_index(op.f("ix_plan_items_id"), "plan_items", ["id"], unique=False)
    op.create_table(
        "plan_ticks",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("horse_id", sa.Uuid(), nullable=False),
        sa.Column("week_start", sa.Date(), nullable=False),
        sa.Column("item_id", sa.Uuid(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "EXTRACT(ISODOW FROM week_start) = 1", name=op.f("ck_plan_ticks_week_start")
        ),
        sa.ForeignKeyConstraint(
            ["horse_id"], ["horses.id"], name=op.f("fk_plan_ticks_horse_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["training_sessions.id"],
            name=op.f("fk_plan_ticks_session_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_plan_ticks")),
        sa.UniqueConstraint(
            "horse_id",
            "week_start",
            "item_id",
            "session_id",
            name=op.f("uq_plan_ticks_horse_id_week_start_item_id_session_id"),
            postgresql_nulls_not_distinct=True,
        ),
    )
    op.create_index(op.f("ix_plan_ticks_session_id"), "plan_ticks", ["session_id"], unique=False)
    op.create_table(
        "session_companions",
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["training_sessions.id"],
            name=op.f("fk_session_companions_session_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_session_companions_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("session_id", "user_id", name=op.f("pk_session_companions")),
    )
    op.create_index(
        op.f("ix_session_companions_user_id"), "session_companions", ["user_id"], unique=False
    )
    op.create_table(
        "session_photos",
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("photo_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["photo_id"], ["photos.id"], name=op.f("fk_session_photos_photo_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["training_sessions.id"],
            name=op.f("fk_session_photos_session_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("session_id", "photo_id", name=op.f("pk_session_photos")),
    )
    op.create_index(
        op.f("ix_session_photos_photo_id"), "session_photos", ["photo_id"], unique=False
    )
    op.create_table(
        "tracks",
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("compressed_track", sa.LargeBinary(), nullable=False),
        sa.Column("public_ranges", postgresql.JSONB(), nullable=False),
        sa.Column("full_preview", postgresql.JSONB(), nullable=False),
        sa.Column("trimmed_preview", postgresql.JSONB(), nullable=False),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["training_sessions.id"],
            name=op.f("fk_tracks_session_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("session_id", name=op.f("pk_tracks")),
    )
    op.create_table(
        "challenge_entries",
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("horse_id", sa.Uuid(), nullable=True),
        sa.Column("local_date", sa.Date(), nullable=False),
        sa.Column("distance_m", sa.Integer(), nullable=False),
        sa.Column(
            "session_source",
            sa.Enum(
                "gps",
                "manual",
                name="sessionsource",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("session_started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("session_duration_s", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["horse_id"],
            ["horses.id"],
            name=op.f("fk_challenge_entries_horse_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["session_id", "user_id"],
            ["session_companions.session_id", "session_companions.user_id"],
            name=op.f("fk_challenge_entries_session_id_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("session_id", "user_id", name=op.f("pk_challenge_entries")),
    )
    op.create_index(
        op.f("ix_challenge_entries_horse_id"), "challenge_entries", ["horse_id"], unique=False
    )
    op.create_index(
        op.f("ix_challenge_entries_user_id_local_date"),
        "challenge_entries",
        ["user_id", "local_date"],
        unique=False,
        postgresql_include=[
            "distance_m",
            "session_source",
            "session_started_at",
            "session_duration_s",
        ],
    )
    op.create_table(
        "comments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("item_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["author_id"], ["users.id"], name=op.f("fk_comments_author_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["item_id"], ["feed_items.id"], name=op.f("fk_comments_item_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_comments")),
    )
    op.create_index(op.f("ix_comments_author_id"), "comments", ["author_id"], unique=False)
    op.create_index(
        op.f("ix_comments_item_id_created_at_id"),
        "comments",
        ["item_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "likes",
        sa.Column("item_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["item_id"], ["feed_items.id"], name=op.f("fk_likes_item_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_likes_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("item_id", "user_id", name=op.f("pk_likes")),
    )
    op.create_index(op.f("ix_likes_user_id"), "likes", ["user_id"], unique=False)
    op.create_table(
        "reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("reporter_id", sa.Uuid(), nullable=False),
        sa.Column(
            "target_type",
            sa.Enum(
                "item",
                "comment",
                "user",
                name="reporttargettype",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("target_id", sa.Uuid(), nullable=False),
        sa.Column(
            "reason",
            sa.Enum(
                "harassment",
                "inappropriate",
                "animal_welfare",
                "spam",
                "other",
                name="reportreason",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("reported_text", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("item_id", sa.Uuid(), nullable=True),
        sa.Column("comment_id", sa.Uuid(), nullable=True),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.CheckConstraint(
            "num_nonnulls(item_id, comment_id, user_id) = 1", name=op.f("ck_reports_one_target")
        ),
        sa.ForeignKeyConstraint(
            ["comment_id"], ["comments.id"], name=op.f("fk_reports_comment_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["item_id"], ["feed_items.id"], name=op.f("fk_reports_item_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["reporter_id"], ["users.id"], name=op.f("fk_reports_reporter_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_reports_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reports")),
        sa.UniqueConstraint(
            "reporter_id",
            "target_type",
            "target_id",
            name=op.f("uq_reports_reporter_id_target_type_target_id"),
        ),
    )
    op.create_index(op.f("ix_reports_comment_id"), "reports", ["comment_id"], unique=False)
    op.create_index(op.f("ix_reports_item_id"), "reports", ["item_id"], unique=False)
    op.create_index(op.f("ix_reports_user_id"), "reports", ["user_id"], unique=False)
    op.create_foreign_key(
        op.f("fk_users_photo_id"), "users", "photos", ["photo_id"], ["id"], ondelete="SET NULL"
    )


def downgrade() -> None:
    op.drop_constraint(op.f("fk_users_photo_id"), "users", type_="foreignkey")
    op.drop_table("reports")
    op.drop_table("likes")
    op.drop_table("comments")
    op.drop_table("challenge_entries")
    op.drop_table("tracks")
    op.drop_table("session_photos")
    op.drop_table("session_companions")
    op.drop_table("plan_ticks")
    op.drop_table("plan_items")
    op.drop_table("feed_items")
    op.drop_table("week_plans")
    op.drop_table("training_sessions")
    op.drop_table("post_tags")
    op.drop_table("post_photos")
    op.drop_table("horse_members")
    op.drop_table("horse_follows")
    op.drop_table("gait_calibration_resets")
    op.drop_table("competition_results")
    op.drop_table("assessments")
    op.drop_table("treat_cache_finds")
    op.drop_table("push_tokens")
    op.drop_table("posts")
    op.drop_table("live_viewers")
    op.drop_table("horses")
    op.drop_table("event_signups")
    op.drop_table("challenge_participants")
    op.drop_table("challenge_clubs")
    op.drop_table("user_follows")
    op.drop_table("treat_caches")
    op.drop_table("treat_cache_tombstones")
    op.drop_table("session_tombstones")
    op.drop_table("reminder_runs")
    op.drop_table("photos")
    op.drop_table("notifications")
    op.drop_table("live_shares")
    op.drop_table("identities")
    op.drop_table("events")
    op.drop_table("disabled_notification_categories")
    op.drop_table("challenges")
    op.drop_table("blocks")
    op.drop_table("awards")
    op.drop_table("auth_sessions")
    op.drop_table("users")
    op.drop_table("stables")
    op.drop_table("rate_limit_counters")
    op.drop_table("email_links")
