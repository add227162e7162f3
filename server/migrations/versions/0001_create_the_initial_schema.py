"""Create the initial schema."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "imported_batches",
        sa.Column("feed_name", sa.Text(), nullable=False),
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("outcome", sa.Text(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("feed_name", "key", name=op.f("pk_imported_batches")),
    )
    op.create_table(
        "listing_changes",
        sa.Column("property_id", sa.Uuid(), nullable=False),
        sa.Column("previous_price", sa.Integer(), nullable=True),
        sa.Column(
            "previous_status",
            sa.Enum(
                "active",
                "pending",
                "sold",
                "offMarket",
                "hidden",
                name="propertystatus",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("property_id", name=op.f("pk_listing_changes")),
    )
    op.create_table(
        "properties",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("feed_name", sa.Text(), nullable=False),
        sa.Column("source_system", sa.Text(), nullable=False),
        sa.Column("source_id", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "active",
                "pending",
                "sold",
                "offMarket",
                "hidden",
                name="propertystatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "feed_status",
            sa.Enum(
                "active",
                "pending",
                "sold",
                "offMarket",
                "hidden",
                name="propertystatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("hidden_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "type",
            sa.Enum(
                "house",
                "condo",
                "townhouse",
                "multiFamily",
                "manufactured",
                "land",
                name="propertytype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("address", sa.Text(), nullable=True),
        sa.Column("address_key", sa.LargeBinary(), nullable=True),
        sa.Column("is_address_withheld", sa.Boolean(), nullable=False),
        sa.Column("city", sa.Text(), nullable=False),
        sa.Column("state", sa.Text(), nullable=False),
        sa.Column("zip", sa.String(length=5, collation="C"), nullable=False),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column("geo_verified", sa.Boolean(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("price", sa.Integer(), nullable=False),
        sa.Column("previous_price", sa.Integer(), nullable=True),
        sa.Column("beds", sa.Integer(), nullable=True),
        sa.Column("baths", sa.Double(), nullable=True),
        sa.Column("sqft", sa.Integer(), nullable=True),
        sa.Column("lot_sqft", sa.Integer(), nullable=True),
        sa.Column("year_built", sa.Integer(), nullable=True),
        sa.Column("hoa_monthly", sa.Integer(), nullable=True),
        sa.Column("tax_annual", sa.Integer(), nullable=True),
        sa.Column("feature_mask", sa.BigInteger(), nullable=False),
        sa.Column("listed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("fit_vector", sa.LargeBinary(), nullable=True),
        sa.Column("fit_spans", sa.LargeBinary(), nullable=True),
        sa.Column("fit_model_version", sa.Text(), nullable=True),
        sa.Column("list_office", sa.Text(), nullable=True),
        sa.Column("photos", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("schools", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("feed_prices", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("observed_prices", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_properties")),
        sa.UniqueConstraint(
            "source_id",
            "source_system",
            "feed_name",
            name=op.f("uq_properties_source_id_source_system_feed_name"),
        ),
    )
    op.create_index(
        "ix_properties_active_unverified_location",
        "properties",
        ["lat", "lng"],
        unique=False,
        postgresql_where=sa.text("status = 'active' AND NOT geo_verified"),
    )
    op.create_index(
        "ix_properties_active_zip",
        "properties",
        ["zip"],
        unique=False,
        postgresql_include=[
            "id",
            "listed_at",
            "price",
            "beds",
            "baths",
            "type",
            "lat",
            "lng",
            "geo_verified",
            "feature_mask",
            "fit_vector",
            "sqft",
        ],
        postgresql_where=sa.text("status = 'active'"),
    )
    op.create_index(op.f("ix_properties_address_key"), "properties", ["address_key"], unique=False)
    op.create_index(
        op.f("ix_properties_fit_model_version"), "properties", ["fit_model_version"], unique=False
    )
    op.create_index(
        op.f("ix_properties_hidden_at"),
        "properties",
        ["hidden_at"],
        unique=False,
        postgresql_where=sa.text("hidden_at IS NOT NULL"),
    )
    op.create_table(
        "rematch_requests",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("set_id", sa.Uuid(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_rematch_requests")),
    )
    op.create_index(
        op.f("ix_rematch_requests_set_id"), "rematch_requests", ["set_id"], unique=False
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "role",
            sa.Enum("buyer", "agent", "operator", name="role", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column("phone_verified", sa.Boolean(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("email_confirmed", sa.Boolean(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=True),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("home_lat", sa.Double(), nullable=True),
        sa.Column("home_lng", sa.Double(), nullable=True),
        sa.Column("muted_notification_kinds", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("terms_accepted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
    )
    op.create_index(op.f("ix_users_email"), "users", ["email"], unique=False)
    op.create_index(
        "ix_users_unverified",
        "users",
        ["created_at"],
        unique=False,
        postgresql_where=sa.text("NOT phone_verified"),
    )
    op.create_index(
        "uq_users_email",
        "users",
        ["email"],
        unique=True,
        postgresql_where=sa.text("email_confirmed"),
    )
    op.create_index(
        "uq_users_phone",
        "users",
        ["phone"],
        unique=True,
        postgresql_where=sa.text("phone_verified"),
    )
    op.create_table(
        "verification_codes",
        sa.Column("scope_hash", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("scope_hash", name=op.f("pk_verification_codes")),
    )
    op.create_table(
        "zip_changes",
        sa.Column("zip", sa.Text(), nullable=False),
        sa.Column("changed_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("zip", name=op.f("pk_zip_changes")),
    )
    op.create_table(
        "zip_statistics",
        sa.Column("zip", sa.String(length=5, collation="C"), nullable=False),
        sa.Column("is_stale", sa.Boolean(), nullable=False),
        sa.Column("listing_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("median_price", sa.Integer(), nullable=True),
        sa.Column("median_price_per_sqft", sa.Double(), nullable=True),
        sa.PrimaryKeyConstraint("zip", name=op.f("pk_zip_statistics")),
    )
    op.create_index(
        "ix_zip_statistics_stale",
        "zip_statistics",
        ["zip"],
        unique=False,
        postgresql_where=sa.text("is_stale"),
    )
    op.create_table(
        "admin_actions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("operator_id", sa.Uuid(), nullable=False),
        sa.Column("operator_name", sa.Text(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "agentApproved",
                "agentRejected",
                "agentSetPending",
                "premiumGranted",
                "premiumRevoked",
                "listingHidden",
                "listingCleared",
                "listingRestored",
                "conductReportResolved",
                name="adminactionkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("subject_user_id", sa.Uuid(), nullable=True),
        sa.Column("property_id", sa.Uuid(), nullable=True),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["property_id"],
            ["properties.id"],
            name=op.f("fk_admin_actions_property_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["subject_user_id"],
            ["users.id"],
            name=op.f("fk_admin_actions_subject_user_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_admin_actions")),
        sa.UniqueConstraint("sequence", name=op.f("uq_admin_actions_sequence")),
    )
    op.create_index(
        op.f("ix_admin_actions_property_id"), "admin_actions", ["property_id"], unique=False
    )
    op.create_index(
        op.f("ix_admin_actions_subject_user_id"), "admin_actions", ["subject_user_id"], unique=False
    )
    op.create_table(
        "agent_links",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("buyer_id", sa.Uuid(), nullable=False),
        sa.Column("agent_id", sa.Uuid(), nullable=False),
        sa.Column(
            "source",
            sa.Enum("code", "premiumMatch", name="linksource", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "state",
            sa.Enum("active", "ended", name="linkstate", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("since", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("last_activity_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "last_activity_kind",
            sa.Enum(
                "linked",
                "opened",
                "viewFirst",
                "saved",
                "dismissed",
                "preferencesChanged",
                "showingRequested",
                "showingCancelled",
                "offerStarted",
                "offerSubmitted",
                "offerWithdrawn",
                "letterUploaded",
                "messageSent",
                name="activitykind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("last_activity_property_id", sa.Uuid(), nullable=True),
        sa.Column("badges", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["agent_id"], ["users.id"], name=op.f("fk_agent_links_agent_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["buyer_id"], ["users.id"], name=op.f("fk_agent_links_buyer_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_agent_links")),
    )
    op.create_index(
        op.f("ix_agent_links_agent_id_last_activity_at_id"),
        "agent_links",
        ["agent_id", "last_activity_at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_agent_links_buyer_id"), "agent_links", ["buyer_id"], unique=False)
    op.create_index(
        "uq_agent_links_active_buyer",
        "agent_links",
        ["buyer_id"],
        unique=True,
        postgresql_where=sa.text("state = 'active'"),
    )
    op.create_table(
        "agent_profiles",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("license_no", sa.Text(), nullable=False),
        sa.Column("license_state", sa.Text(), nullable=False),
        sa.Column("brokerage", sa.Text(), nullable=False),
        sa.Column("service_zips", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending", "approved", "rejected", name="agentstatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("reject_reason", sa.Text(), nullable=True),
        sa.Column("submitted_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("premium", sa.Boolean(), nullable=False),
        sa.Column("rotation_index", sa.BigInteger(), nullable=False),
        sa.Column("agent_code", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_agent_profiles_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_agent_profiles")),
        sa.UniqueConstraint("agent_code", name=op.f("uq_agent_profiles_agent_code")),
    )
    op.create_index(
        op.f("ix_agent_profiles_license_no"), "agent_profiles", ["license_no"], unique=False
    )
    op.create_index(
        op.f("ix_agent_profiles_service_zips"),
        "agent_profiles",
        ["service_zips"],
        unique=False,
        postgresql_using="gin",
        postgresql_where=sa.text("premium"),
    )
    op.create_index(
        op.f("ix_agent_profiles_status_submitted_at_user_id"),
        "agent_profiles",
        ["status", "submitted_at", "user_id"],
        unique=False,
    )
    op.create_table(
        "approval_letters",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("buyer_id", sa.Uuid(), nullable=False),
        sa.Column("previous_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("image", sa.LargeBinary(), nullable=False),
        sa.Column("lender", sa.Text(), nullable=False),
        sa.Column("amount", sa.Integer(), nullable=False),
        sa.Column("expires_on", sa.Date(), nullable=False),
        sa.Column("uploaded_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "review_state",
            sa.Enum(
                "uploaded",
                "verified",
                "rejected",
                "expired",
                name="letterstate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("reviewed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("reject_reason", sa.Text(), nullable=True),
        sa.Column("verified_by", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["buyer_id"],
            ["users.id"],
            name=op.f("fk_approval_letters_buyer_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["verified_by"],
            ["users.id"],
            name=op.f("fk_approval_letters_verified_by"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_approval_letters")),
        sa.UniqueConstraint("buyer_id", name=op.f("uq_approval_letters_buyer_id")),
    )
    op.create_index(
        op.f("ix_approval_letters_verified_by"), "approval_letters", ["verified_by"], unique=False
    )
    op.create_table(
        "conduct_reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("reporter_id", sa.Uuid(), nullable=False),
        sa.Column("reported_user_id", sa.Uuid(), nullable=False),
        sa.Column("message_id", sa.Uuid(), nullable=True),
        sa.Column(
            "reason",
            sa.Enum(
                "harassment",
                "discrimination",
                "scam",
                "spam",
                "other",
                name="conductreason",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["reported_user_id"],
            ["users.id"],
            name=op.f("fk_conduct_reports_reported_user_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["reporter_id"],
            ["users.id"],
            name=op.f("fk_conduct_reports_reporter_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_conduct_reports")),
    )
    op.create_index(
        op.f("ix_conduct_reports_reported_user_id"),
        "conduct_reports",
        ["reported_user_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_conduct_reports_reporter_id"), "conduct_reports", ["reporter_id"], unique=False
    )
    op.create_index(
        "uq_conduct_reports_open",
        "conduct_reports",
        ["reporter_id", "reported_user_id", "message_id"],
        unique=True,
        postgresql_nulls_not_distinct=True,
        postgresql_where=sa.text("closed_at IS NULL"),
    )
    op.create_table(
        "crm_connections",
        sa.Column("agent_id", sa.Uuid(), nullable=False),
        sa.Column("url", sa.Text(), nullable=False),
        sa.Column("encrypted_secret", sa.LargeBinary(), nullable=False),
        sa.ForeignKeyConstraint(
            ["agent_id"], ["users.id"], name=op.f("fk_crm_connections_agent_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("agent_id", name=op.f("pk_crm_connections")),
    )
    op.create_table(
        "idempotency_records",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("request_hash", sa.LargeBinary(), nullable=False),
        sa.Column("response_body", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_idempotency_records_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", "key", name=op.f("pk_idempotency_records")),
    )
    op.create_index(
        op.f("ix_idempotency_records_created_at"),
        "idempotency_records",
        ["created_at"],
        unique=False,
    )
    op.create_table(
        "login_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("push_token", sa.Text(), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_login_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_login_sessions")),
        sa.UniqueConstraint("push_token", name=op.f("uq_login_sessions_push_token")),
    )
    op.create_index(op.f("ix_login_sessions_user_id"), "login_sessions", ["user_id"], unique=False)
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=True),
        sa.Column(
            "kind",
            sa.Enum(
                "newMatch",
                "listingUpdate",
                "prefChange",
                "newClient",
                "showing",
                "offer",
                "letter",
                "message",
                "agentStatus",
                "adminReview",
                name="notificationkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("ref_id", sa.Text(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("read", sa.Boolean(), nullable=False),
        sa.Column("push_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["client_id"], ["users.id"], name=op.f("fk_notifications_client_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_notifications_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
    )
    op.create_index(
        op.f("ix_notifications_client_id"),
        "notifications",
        ["client_id"],
        unique=False,
        postgresql_where=sa.text("client_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_notifications_push_due_at"),
        "notifications",
        ["push_due_at"],
        unique=False,
        postgresql_where=sa.text("push_due_at IS NOT NULL"),
    )
    op.create_index(
        "ix_notifications_unread",
        "notifications",
        ["user_id"],
        unique=False,
        postgresql_where=sa.text("NOT read"),
    )
    op.create_index(
        op.f("ix_notifications_user_id_sequence"),
        "notifications",
        ["user_id", "sequence"],
        unique=False,
    )
    op.create_table(
        "preference_changes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("buyer_id", sa.Uuid(), nullable=False),
        sa.Column("set_id", sa.Uuid(), nullable=False),
        sa.Column("set_name", sa.Text(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "created", "updated", "deleted", name="changekind", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("changed_fields", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column(
            "old_values", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column(
            "new_values", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["buyer_id"],
            ["users.id"],
            name=op.f("fk_preference_changes_buyer_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_preference_changes")),
    )
    op.create_index(
        op.f("ix_preference_changes_buyer_id_sequence"),
        "preference_changes",
        ["buyer_id", "sequence"],
        unique=False,
    )
    op.create_table(
        "preference_sets",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("buyer_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "purpose",
            sa.Enum(
                "home",
                "investment",
                "vacation",
                "other",
                name="purpose",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("area_label", sa.Text(), nullable=True),
        sa.Column("zips", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("center_lat", sa.Double(), nullable=True),
        sa.Column("center_lng", sa.Double(), nullable=True),
        sa.Column("radius_mi", sa.Double(), nullable=True),
        sa.Column("south", sa.Double(), nullable=True),
        sa.Column("west", sa.Double(), nullable=True),
        sa.Column("north", sa.Double(), nullable=True),
        sa.Column("east", sa.Double(), nullable=True),
        sa.Column("price_min", sa.Integer(), nullable=True),
        sa.Column("price_max", sa.Integer(), nullable=True),
        sa.Column("beds_min", sa.Integer(), nullable=True),
        sa.Column("baths_min", sa.Double(), nullable=True),
        sa.Column("types", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("must_have_mask", sa.BigInteger(), nullable=False),
        sa.Column("lifestyle", sa.Text(), nullable=False),
        sa.Column("removed_attributes", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("alerts_on", sa.Boolean(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["buyer_id"], ["users.id"], name=op.f("fk_preference_sets_buyer_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_preference_sets")),
    )
    op.create_index(
        "ix_preference_sets_bounds",
        "preference_sets",
        [sa.literal_column("box(point(west, south), point(east, north))")],
        unique=False,
        postgresql_using="gist",
        postgresql_where=sa.text("radius_mi IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_preference_sets_buyer_id"), "preference_sets", ["buyer_id"], unique=False
    )
    op.create_index(
        op.f("ix_preference_sets_zips"),
        "preference_sets",
        ["zips"],
        unique=False,
        postgresql_using="gin",
        postgresql_with={"fastupdate": "off"},
    )
    op.create_table(
        "reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("property_id", sa.Uuid(), nullable=False),
        sa.Column("buyer_id", sa.Uuid(), nullable=False),
        sa.Column(
            "reason",
            sa.Enum(
                "wrongPrice",
                "sold",
                "wrongPhotos",
                "wrongLocation",
                "other",
                name="reportreason",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["buyer_id"], ["users.id"], name=op.f("fk_reports_buyer_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["property_id"],
            ["properties.id"],
            name=op.f("fk_reports_property_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reports")),
    )
    op.create_index(op.f("ix_reports_buyer_id"), "reports", ["buyer_id"], unique=False)
    op.create_index(
        "uq_reports_open",
        "reports",
        ["property_id", "buyer_id"],
        unique=True,
        postgresql_where=sa.text("closed_at IS NULL"),
    )
    op.create_table(
        "suspicions",
        sa.Column("property_id", sa.Uuid(), nullable=False),
        sa.Column(
            "reason",
            sa.Enum(
                "priceOutlier",
                "duplicateAddress",
                "outsideZip",
                name="suspicionreason",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("evidence", sa.Text(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["property_id"],
            ["properties.id"],
            name=op.f("fk_suspicions_property_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("property_id", "reason", name=op.f("pk_suspicions")),
    )
    op.create_table(
        "triage",
        sa.Column("buyer_id", sa.Uuid(), nullable=False),
        sa.Column("property_id", sa.Uuid(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "viewFirst", "saved", "dismissed", name="triagestate", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("rank", sa.Integer(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["buyer_id"], ["users.id"], name=op.f("fk_triage_buyer_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["property_id"],
            ["properties.id"],
            name=op.f("fk_triage_property_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("buyer_id", "property_id", name=op.f("pk_triage")),
    )
    op.create_index(
        op.f("ix_triage_buyer_id_state_rank_property_id"),
        "triage",
        ["buyer_id", "state", "rank", "property_id"],
        unique=False,
    )
    op.create_index(op.f("ix_triage_property_id"), "triage", ["property_id"], unique=False)
    op.create_table(
        "client_activities",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("link_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "linked",
                "opened",
                "viewFirst",
                "saved",
                "dismissed",
                "preferencesChanged",
                "showingRequested",
                "showingCancelled",
                "offerStarted",
                "offerSubmitted",
                "offerWithdrawn",
                "letterUploaded",
                "messageSent",
                name="activitykind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("property_id", sa.Uuid(), nullable=True),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["link_id"],
            ["agent_links.id"],
            name=op.f("fk_client_activities_link_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_client_activities")),
        sa.UniqueConstraint(
            "link_id",
            "kind",
            "property_id",
            name=op.f("uq_client_activities_link_id_kind_property_id"),
            postgresql_nulls_not_distinct=True,
        ),
    )
    op.create_index(
        op.f("ix_client_activities_link_id_sequence"),
        "client_activities",
        ["link_id", "sequence"],
        unique=False,
    )
    op.create_table(
        "crm_deliveries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("agent_id", sa.Uuid(), nullable=False),
        sa.Column("link_id", sa.Uuid(), nullable=False),
        sa.Column(
            "event",
            sa.Enum(
                "lead.created",
                "preferences.changed",
                "showing.requested",
                "offer.started",
                name="crmevent",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("payload", sa.Text(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "pending", "sent", "failed", name="deliverystate", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("attempts", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("last_attempt_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "last_error",
            sa.Enum(
                "invalidUrl",
                "httpsRequired",
                "addressNotAllowed",
                "hostNotFound",
                "connectionFailed",
                "tlsFailed",
                "timeout",
                "redirect",
                "errorStatus",
                "secretUnreadable",
                name="failurecause",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("last_status_code", sa.Integer(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["agent_id"],
            ["crm_connections.agent_id"],
            name=op.f("fk_crm_deliveries_agent_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["link_id"],
            ["agent_links.id"],
            name=op.f("fk_crm_deliveries_link_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_crm_deliveries")),
    )
    op.create_index(
        op.f("ix_crm_deliveries_agent_id_sequence"),
        "crm_deliveries",
        ["agent_id", "sequence"],
        unique=False,
    )
    op.create_index(
        op.f("ix_crm_deliveries_created_at"), "crm_deliveries", ["created_at"], unique=False
    )
    op.create_index(
        "ix_crm_deliveries_failed",
        "crm_deliveries",
        ["agent_id"],
        unique=False,
        postgresql_where=sa.text("state = 'failed'"),
    )
    op.create_index(op.f("ix_crm_deliveries_link_id"), "crm_deliveries", ["link_id"], unique=False)
    op.create_index(
        op.f("ix_crm_deliveries_next_attempt_at"),
        "crm_deliveries",
        ["next_attempt_at"],
        unique=False,
        postgresql_where=sa.text("next_attempt_at IS NOT NULL"),
    )
    op.create_table(
        "interactions",
        sa.Column("set_id", sa.Uuid(), nullable=False),
        sa.Column("property_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "open",
                "save",
                "dismiss",
                "showing",
                "offer",
                name="interactionkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("buyer_id", sa.Uuid(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["buyer_id"], ["users.id"], name=op.f("fk_interactions_buyer_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["property_id"],
            ["properties.id"],
            name=op.f("fk_interactions_property_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["set_id"],
            ["preference_sets.id"],
            name=op.f("fk_interactions_set_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("set_id", "property_id", "kind", name=op.f("pk_interactions")),
    )
    op.create_index(
        op.f("ix_interactions_buyer_id_property_id"),
        "interactions",
        ["buyer_id", "property_id"],
        unique=False,
    )
    op.create_table(
        "match_states",
        sa.Column("set_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("matched_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("preference_vector", sa.LargeBinary(), nullable=False),
        sa.Column("fit_model_version", sa.Text(), nullable=False),
        sa.Column("learned_coefficients", sa.LargeBinary(), nullable=True),
        sa.Column("learned_intercept", sa.Double(), nullable=False),
        sa.Column("tendency_indexes", postgresql.ARRAY(sa.SmallInteger()), nullable=False),
        sa.Column("cutoff_score", sa.Integer(), nullable=True),
        sa.Column("cutoff_listed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("last_alert_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["set_id"],
            ["preference_sets.id"],
            name=op.f("fk_match_states_set_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("set_id", name=op.f("pk_match_states")),
    )
    op.create_table(
        "messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("link_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.Integer(), nullable=False),
        sa.Column("sender_id", sa.Uuid(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("property_id", sa.Uuid(), nullable=True),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["link_id"], ["agent_links.id"], name=op.f("fk_messages_link_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["property_id"],
            ["properties.id"],
            name=op.f("fk_messages_property_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["sender_id"], ["users.id"], name=op.f("fk_messages_sender_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_messages")),
        sa.UniqueConstraint("link_id", "sequence", name=op.f("uq_messages_link_id_sequence")),
    )
    op.create_index(
        op.f("ix_messages_property_id"),
        "messages",
        ["property_id"],
        unique=False,
        postgresql_where=sa.text("property_id IS NOT NULL"),
    )
    op.create_index(op.f("ix_messages_sender_id"), "messages", ["sender_id"], unique=False)
    op.create_index(
        "ix_messages_unread",
        "messages",
        ["link_id", "sequence"],
        unique=False,
        postgresql_where=sa.text("read_at IS NULL"),
    )
    op.create_table(
        "offers",
        sa.Column(
            "state",
            sa.Enum(
                "draft",
                "submitted",
                "reviewing",
                "sent",
                "accepted",
                "rejected",
                "withdrawn",
                name="offerstate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("price", sa.Integer(), nullable=False),
        sa.Column("earnest", sa.Integer(), nullable=False),
        sa.Column(
            "financing",
            sa.Enum(
                "cash",
                "conventional",
                "FHA",
                "VA",
                "other",
                name="financing",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("closing_date", sa.Date(), nullable=False),
        sa.Column("contingencies", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("buyer_id", sa.Uuid(), nullable=False),
        sa.Column("link_id", sa.Uuid(), nullable=True),
        sa.Column("property_id", sa.Uuid(), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("timeline", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["buyer_id"], ["users.id"], name=op.f("fk_offers_buyer_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["link_id"], ["agent_links.id"], name=op.f("fk_offers_link_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["property_id"],
            ["properties.id"],
            name=op.f("fk_offers_property_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_offers")),
    )
    op.create_index(op.f("ix_offers_buyer_id"), "offers", ["buyer_id"], unique=False)
    op.create_index(op.f("ix_offers_link_id"), "offers", ["link_id"], unique=False)
    op.create_index(op.f("ix_offers_property_id"), "offers", ["property_id"], unique=False)
    op.create_table(
        "showings",
        sa.Column(
            "state",
            sa.Enum(
                "requested",
                "confirmed",
                "declined",
                "cancelled",
                "done",
                name="showingstate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("slots", postgresql.ARRAY(sa.DateTime(timezone=True)), nullable=False),
        sa.Column("confirmed_slot", sa.DateTime(timezone=True), nullable=True),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("buyer_id", sa.Uuid(), nullable=False),
        sa.Column("link_id", sa.Uuid(), nullable=True),
        sa.Column("property_id", sa.Uuid(), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("timeline", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["buyer_id"], ["users.id"], name=op.f("fk_showings_buyer_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["link_id"], ["agent_links.id"], name=op.f("fk_showings_link_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["property_id"],
            ["properties.id"],
            name=op.f("fk_showings_property_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_showings")),
    )
    op.create_index(op.f("ix_showings_buyer_id"), "showings", ["buyer_id"], unique=False)
    op.create_index(op.f("ix_showings_link_id"), "showings", ["link_id"], unique=False)
    op.create_index(op.f("ix_showings_property_id"), "showings", ["property_id"], unique=False)
    op.create_table(
        "match_alerts",
        sa.Column("set_id", sa.Uuid(), nullable=False),
        sa.Column("property_id", sa.Uuid(), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["set_id"],
            ["match_states.set_id"],
            name=op.f("fk_match_alerts_set_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("set_id", "property_id", name=op.f("pk_match_alerts")),
    )
    op.create_index(
        op.f("ix_match_alerts_due_at"),
        "match_alerts",
        ["due_at"],
        unique=False,
        postgresql_where=sa.text("due_at IS NOT NULL"),
    )
    op.create_index(
        "ix_match_alerts_unsent",
        "match_alerts",
        ["set_id"],
        unique=False,
        postgresql_where=sa.text("due_at IS NOT NULL"),
    )
    op.create_table(
        "matches",
        sa.Column("set_id", sa.Uuid(), nullable=False),
        sa.Column("property_id", sa.Uuid(), nullable=False),
        sa.Column("score", sa.SmallInteger(), nullable=False),
        sa.Column("listed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("must_have_share", sa.Double(), nullable=False),
        sa.Column("fit", sa.Double(), nullable=False),
        sa.Column("learned_weight", sa.Double(), nullable=False),
        sa.Column("is_lifted", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["set_id"], ["match_states.set_id"], name=op.f("fk_matches_set_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("set_id", "property_id", name=op.f("pk_matches")),
    )
    op.create_index(op.f("ix_matches_property_id"), "matches", ["property_id"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_matches_property_id"), table_name="matches")
    op.drop_table("matches")
    op.drop_index(
        "ix_match_alerts_unsent",
        table_name="match_alerts",
        postgresql_where=sa.text("due_at IS NOT NULL"),
    )
    op.drop_index(
        op.f("ix_match_alerts_due_at"),
        table_name="match_alerts",
        postgresql_where=sa.text("due_at IS NOT NULL"),
    )
    op.drop_table("match_alerts")
    op.drop_index(op.f("ix_showings_property_id"), table_name="showings")
    op.drop_index(op.f("ix_showings_link_id"), table_name="showings")
    op.drop_index(op.f("ix_showings_buyer_id"), table_name="showings")
    op.drop_table("showings")
    op.drop_index(op.f("ix_offers_property_id"), table_name="offers")
    op.drop_index(op.f("ix_offers_link_id"), table_name="offers")
    op.drop_index(op.f("ix_offers_buyer_id"), table_name="offers")
    op.drop_table("offers")
    op.drop_index(
        "ix_messages_unread", table_name="messages", postgresql_where=sa.text("read_at IS NULL")
    )
    op.drop_index(op.f("ix_messages_sender_id"), table_name="messages")
    op.drop_index(
        op.f("ix_messages_property_id"),
        table_name="messages",
        postgresql_where=sa.text("property_id IS NOT NULL"),
    )
    op.drop_table("messages")
    op.drop_table("match_states")
    op.drop_index(op.f("ix_interactions_buyer_id_property_id"), table_name="interactions")
    op.drop_table("interactions")
    op.drop_index(
        op.f("ix_crm_deliveries_next_attempt_at"),
        table_name="crm_deliveries",
        postgresql_where=sa.text("next_attempt_at IS NOT NULL"),
    )
    op.drop_index(op.f("ix_crm_deliveries_link_id"), table_name="crm_deliveries")
    op.drop_index(
        "ix_crm_deliveries_failed",
        table_name="crm_deliveries",
        postgresql_where=sa.text("state = 'failed'"),
    )
    op.drop_index(op.f("ix_crm_deliveries_created_at"), table_name="crm_deliveries")
    op.drop_index(op.f("ix_crm_deliveries_agent_id_sequence"), table_name="crm_deliveries")
    op.drop_table("crm_deliveries")
    op.drop_index(op.f("ix_client_activities_link_id_sequence"), table_name="client_activities")
    op.drop_table("client_activities")
    op.drop_index(op.f("ix_triage_property_id"), table_name="triage")
    op.drop_index(op.f("ix_triage_buyer_id_state_rank_property_id"), table_name="triage")
    op.drop_table("triage")
    op.drop_table("suspicions")
    op.drop_index(
        "uq_reports_open", table_name="reports", postgresql_where=sa.text("closed_at IS NULL")
    )
    op.drop_index(op.f("ix_reports_buyer_id"), table_name="reports")
    op.drop_table("reports")
    op.drop_index(
        op.f("ix_preference_sets_zips"),
        table_name="preference_sets",
        postgresql_using="gin",
        postgresql_with={"fastupdate": "off"},
    )
    op.drop_index(op.f("ix_preference_sets_buyer_id"), table_name="preference_sets")
    op.drop_index(
        "ix_preference_sets_bounds",
        table_name="preference_sets",
        postgresql_using="gist",
        postgresql_where=sa.text("radius_mi IS NOT NULL"),
    )
    op.drop_table("preference_sets")
    op.drop_index(op.f("ix_preference_changes_buyer_id_sequence"), table_name="preference_changes")
    op.drop_table("preference_changes")
    op.drop_index(op.f("ix_notifications_user_id_sequence"), table_name="notifications")
    op.drop_index(
        "ix_notifications_unread", table_name="notifications", postgresql_where=sa.text("NOT read")
    )
    op.drop_index(
        op.f("ix_notifications_push_due_at"),
        table_name="notifications",
        postgresql_where=sa.text("push_due_at IS NOT NULL"),
    )
    op.drop_index(
        op.f("ix_notifications_client_id"),
        table_name="notifications",
        postgresql_where=sa.text("client_id IS NOT NULL"),
    )
    op.drop_table("notifications")
    op.drop_index(op.f("ix_login_sessions_user_id"), table_name="login_sessions")
    op.drop_table("login_sessions")
    op.drop_index(op.f("ix_idempotency_records_created_at"), table_name="idempotency_records")
    op.drop_table("idempotency_records")
    op.drop_table("crm_connections")
    op.drop_index(
        "uq_conduct_reports_open",
        table_name="conduct_reports",
        postgresql_nulls_not_distinct=True,
        postgresql_where=sa.text("closed_at IS NULL"),
    )
    op.drop_index(op.f("ix_conduct_reports_reporter_id"), table_name="conduct_reports")
    op.drop_index(op.f("ix_conduct_reports_reported_user_id"), table_name="conduct_reports")
    op.drop_table("conduct_reports")
    op.drop_index(op.f("ix_approval_letters_verified_by"), table_name="approval_letters")
    op.drop_table("approval_letters")
    op.drop_index(
        op.f("ix_agent_profiles_status_submitted_at_user_id"), table_name="agent_profiles"
    )
    op.drop_index(
        op.f("ix_agent_profiles_service_zips"),
        table_name="agent_profiles",
        postgresql_using="gin",
        postgresql_where=sa.text("premium"),
    )
    op.drop_index(op.f("ix_agent_profiles_license_no"), table_name="agent_profiles")
    op.drop_table("agent_profiles")
    op.drop_index(
        "uq_agent_links_active_buyer",
        table_name="agent_links",
        postgresql_where=sa.text("state = 'active'"),
    )
    op.drop_index(op.f("ix_agent_links_buyer_id"), table_name="agent_links")
    op.drop_index(op.f("ix_agent_links_agent_id_last_activity_at_id"), table_name="agent_links")
    op.drop_table("agent_links")
    op.drop_index(op.f("ix_admin_actions_subject_user_id"), table_name="admin_actions")
    op.drop_index(op.f("ix_admin_actions_property_id"), table_name="admin_actions")
    op.drop_table("admin_actions")
    op.drop_index(
        "ix_zip_statistics_stale", table_name="zip_statistics", postgresql_where=sa.text("is_stale")
    )
    op.drop_table("zip_statistics")
    op.drop_table("zip_changes")
    op.drop_table("verification_codes")
    op.drop_index("uq_users_phone", table_name="users", postgresql_where=sa.text("phone_verified"))
    op.drop_index("uq_users_email", table_name="users", postgresql_where=sa.text("email_confirmed"))
    op.drop_index(
        "ix_users_unverified", table_name="users", postgresql_where=sa.text("NOT phone_verified")
    )
    op.drop_index(op.f("ix_users_email"), table_name="users")
    op.drop_table("users")
    op.drop_index(op.f("ix_rematch_requests_set_id"), table_name="rematch_requests")
    op.drop_table("rematch_requests")
    op.drop_index(
        op.f("ix_properties_hidden_at"),
        table_name="properties",
        postgresql_where=sa.text("hidden_at IS NOT NULL"),
    )
    op.drop_index(op.f("ix_properties_fit_model_version"), table_name="properties")
    op.drop_index(op.f("ix_properties_address_key"), table_name="properties")
    op.drop_index(
        "ix_properties_active_zip",
        table_name="properties",
        postgresql_include=[
            "id",
            "listed_at",
            "price",
            "beds",
            "baths",
            "type",
            "lat",
            "lng",
            "geo_verified",
            "feature_mask",
            "fit_vector",
            "sqft",
        ],
        postgresql_where=sa.text("status = 'active'"),
    )
    op.drop_index(
        "ix_properties_active_unverified_location",
        table_name="properties",
        postgresql_where=sa.text("status = 'active' AND NOT geo_verified"),
    )
    op.drop_table("properties")
    op.drop_table("listing_changes")
    op.drop_table("imported_batches")
