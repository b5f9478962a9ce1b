"""Create schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "energy_mixes",
        sa.Column("zone", sa.Text(), nullable=False),
        sa.Column("first_day", sa.Date(), nullable=False),
        sa.Column("source_shares", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("credit", sa.Text(), nullable=True),
        sa.PrimaryKeyConstraint("zone", "first_day", name=op.f("pk_energy_mixes")),
    )
    op.create_table(
        "screen_view_counts",
        sa.Column("day", sa.Date(), nullable=False),
        sa.Column("screen", sa.Text(), nullable=False),
        sa.Column("view_count", sa.BigInteger(), nullable=False),
        sa.PrimaryKeyConstraint("day", "screen", name=op.f("pk_screen_view_counts")),
    )
    op.create_table(
        "sign_in_challenges",
        sa.Column("email_hash", sa.LargeBinary(), nullable=False),
        sa.Column("code_hash", sa.LargeBinary(), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("failure_count", sa.Integer(), nullable=False),
        sa.Column("locked_until", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("email_hash", name=op.f("pk_sign_in_challenges")),
    )
    op.create_table(
        "tesla_cleanups",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("region", sa.Enum("na", "eu", native_enum=False, length=32), nullable=False),
        sa.Column("vin", sa.Text(), nullable=True),
        sa.Column("subject", sa.Text(), nullable=True),
        sa.Column("encrypted_refresh_token", sa.LargeBinary(), nullable=True),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_tesla_cleanups")),
    )
    op.create_index(op.f("ix_tesla_cleanups_due_at"), "tesla_cleanups", ["due_at"], unique=False)
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("timezone", sa.Text(), nullable=False),
        sa.Column("energy_zone", sa.Text(), nullable=False),
        sa.Column("distance_unit", sa.Enum("km", "mi", native_enum=False, length=32), nullable=False),
        sa.Column("temperature_unit", sa.Enum("C", "F", native_enum=False, length=32), nullable=False),
        sa.Column("pressure_unit", sa.Enum("bar", "psi", native_enum=False, length=32), nullable=False),
        sa.Column("consent_reviewed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("has_location_consent", sa.Boolean(), nullable=False),
        sa.Column("has_trips_consent", sa.Boolean(), nullable=False),
        sa.Column("has_diagnostics_consent", sa.Boolean(), nullable=False),
        sa.Column("has_usage_consent", sa.Boolean(), nullable=False),
        sa.Column("home_lat", sa.Double(), nullable=True),
        sa.Column("home_lon", sa.Double(), nullable=True),
        sa.Column("quiet_start", sa.Time(), nullable=True),
        sa.Column("quiet_end", sa.Time(), nullable=True),
        sa.Column("is_alert_email_enabled", sa.Boolean(), nullable=False),
        sa.Column("low_soc_pct", sa.Integer(), nullable=False),
        sa.Column("low_tire_bar", sa.Double(), nullable=False),
        sa.Column("disabled_alert_categories", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("muted_alert_types", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("token_hash", sa.LargeBinary(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_used_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
        sa.UniqueConstraint("token_hash", name=op.f("uq_auth_sessions_token_hash")),
    )
    op.create_index(op.f("ix_auth_sessions_user_id"), "auth_sessions", ["user_id"], unique=False)
    op.create_table(
        "cars",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("vin", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("model", sa.Enum("S", "3", "X", "Y", "Cybertruck", native_enum=False, length=32), nullable=False),
        sa.Column("model_year", sa.Integer(), nullable=True),
        sa.Column("trim", sa.Text(), nullable=True),
        sa.Column("default_capacity_kwh", sa.Double(), nullable=False),
        sa.Column("capacity_override_kwh", sa.Double(), nullable=True),
        sa.Column("linked_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "status", sa.Enum("linked", "token_expired", "removed", native_enum=False, length=32), nullable=False
        ),
        sa.Column("is_recording", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_cars_user_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_cars")),
    )
    op.create_index(op.f("ix_cars_user_id"), "cars", ["user_id"], unique=False)
    op.create_index("uq_cars_recording_vin", "cars", ["vin"], unique=True, postgresql_where=sa.text("is_recording"))
    op.create_table(
        "erasure_requests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "category",
            sa.Enum("location", "trips", "diagnostics", "usage", native_enum=False, length=32),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_erasure_requests_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_erasure_requests")),
    )
    op.create_index(op.f("ix_erasure_requests_user_id"), "erasure_requests", ["user_id"], unique=False)
    op.create_table(
        "subscriptions",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("plan", sa.Enum("monthly", "yearly", native_enum=False, length=32), nullable=False),
        sa.Column(
            "state", sa.Enum("trial", "active", "grace", "expired", native_enum=False, length=32), nullable=False
        ),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_subscriptions_user_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_subscriptions")),
    )
    op.create_table(
        "tariffs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.Enum("home", "fast", native_enum=False, length=32), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("seasons", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("is_current", sa.Boolean(), nullable=False),
        sa.Column("locked_timezone", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_tariffs_user_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_tariffs")),
    )
    op.create_index(op.f("ix_tariffs_user_id"), "tariffs", ["user_id"], unique=False)
    op.create_index(
        "uq_tariffs_current", "tariffs", ["user_id", "kind"], unique=True, postgresql_where=sa.text("is_current")
    )
    op.create_table(
        "tesla_accounts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("region", sa.Enum("na", "eu", native_enum=False, length=32), nullable=False),
        sa.Column("authorized_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("has_location_scope", sa.Boolean(), nullable=False),
        sa.Column("encrypted_access_token", sa.LargeBinary(), nullable=False),
        sa.Column("encrypted_refresh_token", sa.LargeBinary(), nullable=False),
        sa.Column("access_token_expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_expired", sa.Boolean(), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_tesla_accounts_user_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_tesla_accounts")),
        sa.UniqueConstraint("user_id", "subject", name=op.f("uq_tesla_accounts_user_id_subject")),
    )
    op.create_index(op.f("ix_tesla_accounts_due_at"), "tesla_accounts", ["due_at"], unique=False)
    op.create_index(op.f("ix_tesla_accounts_subject"), "tesla_accounts", ["subject"], unique=False)
    op.create_table(
        "alert_events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("car_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "charge_finished",
                "charge_interrupted",
                "charge_no_power",
                "not_plugged_in",
                "left_unlocked",
                "window_open",
                "low_tire_pressure",
                "low_battery",
                "software_update",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("details", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("deferred_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_scheduled", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("delivered_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("acknowledged_session_ids", postgresql.ARRAY(sa.Uuid()), server_default="{}", nullable=False),
        sa.Column("email_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("emailed_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["car_id"], ["cars.id"], name=op.f("fk_alert_events_car_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_alert_events")),
    )
    op.create_index(op.f("ix_alert_events_car_id_at"), "alert_events", ["car_id", "at"], unique=False)
    op.create_index(
        "ix_alert_events_email_due_at",
        "alert_events",
        ["email_due_at"],
        unique=False,
        postgresql_where=sa.text("email_due_at IS NOT NULL"),
    )
    op.create_index(
        "ix_alert_events_undelivered",
        "alert_events",
        ["at"],
        unique=False,
        postgresql_where=sa.text("delivered_at IS NULL"),
    )
    op.create_table(
        "car_links",
        sa.Column("car_id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("vin", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "active",
                "key_missing",
                "key_limit_reached",
                "streaming_disabled",
                "unsupported_firmware",
                "unsupported_hardware",
                "max_configs",
                "rejected",
                "not_in_account",
                "subscription_lapsed",
                "token_expired",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("config_digest", sa.Text(), nullable=True),
        sa.Column("config_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["account_id"], ["tesla_accounts.id"], name=op.f("fk_car_links_account_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["car_id"], ["cars.id"], name=op.f("fk_car_links_car_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("car_id", name=op.f("pk_car_links")),
        sa.UniqueConstraint("vin", name=op.f("uq_car_links_vin")),
    )
    op.create_index(op.f("ix_car_links_account_id"), "car_links", ["account_id"], unique=False)
    op.create_table(
        "car_logbooks",
        sa.Column("car_id", sa.Uuid(), nullable=False),
        sa.Column("encoded_state", sa.LargeBinary(), nullable=True),
        sa.Column("encoded_alert_history", sa.LargeBinary(), nullable=True),
        sa.Column("town", sa.Text(), nullable=True),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("processed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("retry_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("purged_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column("trips_hidden_until", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["car_id"], ["cars.id"], name=op.f("fk_car_logbooks_car_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("car_id", name=op.f("pk_car_logbooks")),
    )
    op.create_index(op.f("ix_car_logbooks_due_at"), "car_logbooks", ["due_at"], unique=False)
    op.create_table(
        "charge_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("car_id", sa.Uuid(), nullable=False),
        sa.Column("start_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("end_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "status",
            sa.Enum("active", "completed", "interrupted", "no_power", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("is_dc", sa.Boolean(), nullable=False),
        sa.Column("is_unrecorded", sa.Boolean(), nullable=False),
        sa.Column("has_gaps", sa.Boolean(), nullable=False),
        sa.Column("energy_added_kwh", sa.Double(), nullable=True),
        sa.Column("battery_energy_kwh", sa.Double(), nullable=True),
        sa.Column("energy_estimated", sa.Boolean(), nullable=False),
        sa.Column("start_soc", sa.Double(), nullable=True),
        sa.Column("end_soc", sa.Double(), nullable=True),
        sa.Column("charge_limit_soc", sa.Double(), nullable=True),
        sa.Column("max_kw", sa.Double(), nullable=True),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lon", sa.Double(), nullable=True),
        sa.Column("label", sa.Text(), nullable=True),
        sa.Column("located_at_home", sa.Boolean(), nullable=True),
        sa.Column("encoded_curves", sa.LargeBinary(), nullable=True),
        sa.Column(
            "location_type",
            sa.Enum("home", "fast", "other", native_enum=False, length=32),
            server_default="other",
            nullable=False,
        ),
        sa.Column("cost_amount", sa.Numeric(), nullable=True),
        sa.Column("currency", sa.Text(), nullable=True),
        sa.Column("eta_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("override_rate", sa.Numeric(), nullable=True),
        sa.Column("override_total", sa.Numeric(), nullable=True),
        sa.Column("override_currency", sa.Text(), nullable=True),
        sa.Column("locked_tariff_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(["car_id"], ["cars.id"], name=op.f("fk_charge_sessions_car_id"), ondelete="CASCADE"),
        sa.ForeignKeyConstraint(
            ["locked_tariff_id"], ["tariffs.id"], name=op.f("fk_charge_sessions_locked_tariff_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_charge_sessions")),
    )
    op.create_index(op.f("ix_charge_sessions_car_id_end_at"), "charge_sessions", ["car_id", "end_at"], unique=False)
    op.create_index(
        op.f("ix_charge_sessions_car_id_start_at_id"), "charge_sessions", ["car_id", "start_at", "id"], unique=False
    )
    op.create_index(op.f("ix_charge_sessions_locked_tariff_id"), "charge_sessions", ["locked_tariff_id"], unique=False)
    op.create_table(
        "logbook_checkpoints",
        sa.Column("car_id", sa.Uuid(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("encoded_state", sa.LargeBinary(), nullable=False),
        sa.ForeignKeyConstraint(
            ["car_id"], ["cars.id"], name=op.f("fk_logbook_checkpoints_car_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("car_id", "at", name=op.f("pk_logbook_checkpoints")),
    )
    op.create_index(op.f("ix_logbook_checkpoints_at"), "logbook_checkpoints", ["at"], unique=False)
    op.create_table(
        "recompute_requests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("car_id", sa.Uuid(), nullable=False),
        sa.Column("since", sa.DateTime(timezone=True), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["car_id"], ["cars.id"], name=op.f("fk_recompute_requests_car_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_recompute_requests")),
    )
    op.create_index(op.f("ix_recompute_requests_car_id"), "recompute_requests", ["car_id"], unique=False)
    op.create_index(op.f("ix_recompute_requests_due_at"), "recompute_requests", ["due_at"], unique=False)
    op.create_table(
        "socket_connections",
        sa.Column("socket_id", sa.Text(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["session_id"], ["auth_sessions.id"], name=op.f("fk_socket_connections_session_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("socket_id", name=op.f("pk_socket_connections")),
    )
    op.create_index(op.f("ix_socket_connections_session_id"), "socket_connections", ["session_id"], unique=False)
    op.create_table(
        "telemetry_pending_ranges",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("car_id", sa.Uuid(), nullable=False),
        sa.Column("first_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("record_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["car_id"], ["cars.id"], name=op.f("fk_telemetry_pending_ranges_car_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_telemetry_pending_ranges")),
    )
    op.create_index(op.f("ix_telemetry_pending_ranges_car_id"), "telemetry_pending_ranges", ["car_id"], unique=False)
    op.create_table(
        "telemetry_records",
        sa.Column("car_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("signals", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(["car_id"], ["cars.id"], name=op.f("fk_telemetry_records_car_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("car_id", "created_at", name=op.f("pk_telemetry_records")),
    )
    op.create_table(
        "trips",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("car_id", sa.Uuid(), nullable=False),
        sa.Column("start_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("end_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("distance_km", sa.Double(), nullable=False),
        sa.Column("max_speed_kmh", sa.Double(), nullable=True),
        sa.Column("avg_speed_kmh", sa.Double(), nullable=True),
        sa.Column("start_soc", sa.Double(), nullable=True),
        sa.Column("end_soc", sa.Double(), nullable=True),
        sa.Column("outside_temp_c", sa.Double(), nullable=True),
        sa.Column("has_gaps", sa.Boolean(), nullable=False),
        sa.Column("is_unrecorded", sa.Boolean(), nullable=False),
        sa.Column("start_lat", sa.Double(), nullable=True),
        sa.Column("start_lon", sa.Double(), nullable=True),
        sa.Column("end_lat", sa.Double(), nullable=True),
        sa.Column("end_lon", sa.Double(), nullable=True),
        sa.Column("start_label", sa.Text(), nullable=True),
        sa.Column("end_label", sa.Text(), nullable=True),
        sa.Column("start_located_at_home", sa.Boolean(), nullable=True),
        sa.Column("end_located_at_home", sa.Boolean(), nullable=True),
        sa.Column("encoded_outline", sa.LargeBinary(), nullable=True),
        sa.Column("encoded_points", sa.LargeBinary(), nullable=True),
        sa.Column(
            "has_route", sa.Boolean(), sa.Computed("encoded_outline IS NOT NULL", persisted=True), nullable=False
        ),
        sa.Column("energy_kwh", sa.Double(), nullable=True),
        sa.Column("cost_amount", sa.Numeric(), nullable=True),
        sa.Column("currency", sa.Text(), nullable=True),
        sa.Column("tags", postgresql.ARRAY(sa.Text()), server_default="{}", nullable=False),
        sa.Column("note", sa.Text(), server_default="", nullable=False),
        sa.Column("is_deleted", sa.Boolean(), server_default="false", nullable=False),
        sa.ForeignKeyConstraint(["car_id"], ["cars.id"], name=op.f("fk_trips_car_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_trips")),
    )
    op.create_index(
        op.f("ix_trips_car_id_start_at_id"),
        "trips",
        ["car_id", "start_at", "id"],
        unique=False,
        postgresql_include=["distance_km", "tags", "is_deleted", "has_route"],
    )
    op.create_table(
        "capacity_estimates",
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("car_id", sa.Uuid(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("capacity_kwh", sa.Double(), nullable=False),
        sa.Column("margin_kwh", sa.Double(), nullable=False),
        sa.Column("is_reliable", sa.Boolean(), nullable=False),
        sa.Column("is_efficiency_measured", sa.Boolean(), nullable=False),
        sa.Column("median_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("median_capacity_kwh", sa.Double(), nullable=True),
        sa.Column("median_margin_kwh", sa.Double(), nullable=True),
        sa.ForeignKeyConstraint(["car_id"], ["cars.id"], name=op.f("fk_capacity_estimates_car_id"), ondelete="CASCADE"),
        sa.ForeignKeyConstraint(
            ["session_id"], ["charge_sessions.id"], name=op.f("fk_capacity_estimates_session_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("session_id", name=op.f("pk_capacity_estimates")),
    )
    op.create_index(op.f("ix_capacity_estimates_car_id_at"), "capacity_estimates", ["car_id", "at"], unique=False)
    op.create_table(
        "trip_point_chunks",
        sa.Column("trip_id", sa.Uuid(), nullable=False),
        sa.Column("first_index", sa.Integer(), nullable=False),
        sa.Column("encoded_points", sa.LargeBinary(), nullable=False),
        sa.ForeignKeyConstraint(
            ["trip_id"], ["trips.id"], name=op.f("fk_trip_point_chunks_trip_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("trip_id", "first_index", name=op.f("pk_trip_point_chunks")),
    )


def downgrade() -> None:
    op.drop_table("trip_point_chunks")
    op.drop_index(op.f("ix_capacity_estimates_car_id_at"), table_name="capacity_estimates")
    op.drop_table("capacity_estimates")
    op.drop_index(
        op.f("ix_trips_car_id_start_at_id"),
        table_name="trips",
        postgresql_include=["distance_km", "tags", "is_deleted", "has_route"],
    )
    op.drop_table("trips")
    op.drop_table("telemetry_records")
    op.drop_index(op.f("ix_telemetry_pending_ranges_car_id"), table_name="telemetry_pending_ranges")
    op.drop_table("telemetry_pending_ranges")
    op.drop_index(op.f("ix_socket_connections_session_id"), table_name="socket_connections")
    op.drop_table("socket_connections")
    op.drop_index(op.f("ix_recompute_requests_due_at"), table_name="recompute_requests")
    op.drop_index(op.f("ix_recompute_requests_car_id"), table_name="recompute_requests")
    op.drop_table("recompute_requests")
    op.drop_index(op.f("ix_logbook_checkpoints_at"), table_name="logbook_checkpoints")
    op.drop_table("logbook_checkpoints")
    op.drop_index(op.f("ix_charge_sessions_locked_tariff_id"), table_name="charge_sessions")
    op.drop_index(op.f("ix_charge_sessions_car_id_start_at_id"), table_name="charge_sessions")
    op.drop_index(op.f("ix_charge_sessions_car_id_end_at"), table_name="charge_sessions")
    op.drop_table("charge_sessions")
    op.drop_index(op.f("ix_car_logbooks_due_at"), table_name="car_logbooks")
    op.drop_table("car_logbooks")
    op.drop_index(op.f("ix_car_links_account_id"), table_name="car_links")
    op.drop_table("car_links")
    op.drop_index(
        "ix_alert_events_undelivered", table_name="alert_events", postgresql_where=sa.text("delivered_at IS NULL")
    )
    op.drop_index(
        "ix_alert_events_email_due_at", table_name="alert_events", postgresql_where=sa.text("email_due_at IS NOT NULL")
    )
    op.drop_index(op.f("ix_alert_events_car_id_at"), table_name="alert_events")
    op.drop_table("alert_events")
    op.drop_index(op.f("ix_tesla_accounts_subject"), table_name="tesla_accounts")
    op.drop_index(op.f("ix_tesla_accounts_due_at"), table_name="tesla_accounts")
    op.drop_table("tesla_accounts")
    op.drop_index("uq_tariffs_current", table_name="tariffs", postgresql_where=sa.text("is_current"))
    op.drop_index(op.f("ix_tariffs_user_id"), table_name="tariffs")
    op.drop_table("tariffs")
    op.drop_table("subscriptions")
    op.drop_index(op.f("ix_erasure_requests_user_id"), table_name="erasure_requests")
    op.drop_table("erasure_requests")
    op.drop_index("uq_cars_recording_vin", table_name="cars", postgresql_where=sa.text("is_recording"))
    op.drop_index(op.f("ix_cars_user_id"), table_name="cars")
    op.drop_table("cars")
    op.drop_index(op.f("ix_auth_sessions_user_id"), table_name="auth_sessions")
    op.drop_table("auth_sessions")
    op.drop_table("users")
    op.drop_index(op.f("ix_tesla_cleanups_due_at"), table_name="tesla_cleanups")
    op.drop_table("tesla_cleanups")
    op.drop_table("sign_in_challenges")
    op.drop_table("screen_view_counts")
    op.drop_table("energy_mixes")
