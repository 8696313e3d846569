"""Create tables"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "cities",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name_en", sa.Text(), nullable=False),
        sa.Column("name_ar", sa.Text(), nullable=False),
        sa.Column("country", sa.Text(), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("radius_km", sa.Double(), nullable=False),
        sa.Column("commission_percent", sa.Numeric(precision=14, scale=6), nullable=False),
        sa.Column("rider_base_pay", sa.Numeric(precision=18, scale=3), nullable=False),
        sa.Column("rider_pay_per_km", sa.Numeric(precision=18, scale=3), nullable=False),
        sa.Column("rider_cash_limit", sa.Numeric(precision=18, scale=3), nullable=False),
        sa.Column("parcel_base_fee", sa.Numeric(precision=18, scale=3), nullable=False),
        sa.Column("parcel_fee_per_km", sa.Numeric(precision=18, scale=3), nullable=False),
        sa.Column("parcel_medium_surcharge", sa.Numeric(precision=18, scale=3), nullable=False),
        sa.Column("parcel_large_surcharge", sa.Numeric(precision=18, scale=3), nullable=False),
        sa.Column("points_per_unit", sa.Numeric(precision=14, scale=6), nullable=False),
        sa.Column("point_value", sa.Numeric(precision=14, scale=6), nullable=False),
        sa.Column("cashback_percent", sa.Numeric(precision=14, scale=6), nullable=False),
        sa.Column("referral_bonus", sa.Numeric(precision=18, scale=3), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "cashback_percent BETWEEN 0 AND 100", name=op.f("ck_cities_cashback_percent_range")
        ),
        sa.CheckConstraint(
            "commission_percent BETWEEN 0 AND 100", name=op.f("ck_cities_commission_percent_range")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_cities")),
    )
    op.create_table(
        "deleted_identities",
        sa.Column("identity_hash", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("identity_hash", name=op.f("pk_deleted_identities")),
    )
    op.create_table(
        "payable_balances",
        sa.Column("party_id", sa.Uuid(), nullable=False),
        sa.Column("amount", sa.Numeric(precision=18, scale=3), nullable=False),
        sa.PrimaryKeyConstraint("party_id", name=op.f("pk_payable_balances")),
    )
    op.create_table(
        "sign_in_challenges",
        sa.Column("recipient", sa.Text(), nullable=False),
        sa.Column(
            "channel",
            sa.Enum("phone", "email", name="signinchannel", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "language", sa.Enum("en", "ar", name="language", native_enum=False, length=32), nullable=False
        ),
        sa.Column("code_hash", sa.Text(), nullable=True),
        sa.Column("requested_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("request_count", sa.Integer(), nullable=False),
        sa.Column("request_window_started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("failed_attempt_count", sa.Integer(), nullable=False),
        sa.Column("locked_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column("retry_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("recipient", name=op.f("pk_sign_in_challenges")),
    )
    op.create_index(
        op.f("ix_sign_in_challenges_requested_at"), "sign_in_challenges", ["requested_at"], unique=False
    )
    op.create_index(op.f("ix_sign_in_challenges_retry_at"), "sign_in_challenges", ["retry_at"], unique=False)
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "role",
            sa.Enum(
                "customer", "rider", "store_operator", "admin", name="role", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("contact_phone", sa.Text(), nullable=True),
        sa.Column(
            "language", sa.Enum("en", "ar", name="language", native_enum=False, length=32), nullable=False
        ),
        sa.Column(
            "theme",
            sa.Enum("light", "dark", "system", name="theme", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("preferred_cuisines", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("notify_orders", sa.Boolean(), nullable=False),
        sa.Column("notify_offers", sa.Boolean(), nullable=False),
        sa.Column("notify_chat", sa.Boolean(), nullable=False),
        sa.Column("referral_code", sa.Text(), nullable=False),
        sa.Column("referred_by_id", sa.Uuid(), nullable=True),
        sa.Column("referral_settled_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_deletion_pending", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "phone IS NOT NULL OR email IS NOT NULL OR deleted_at IS NOT NULL",
            name=op.f("ck_users_has_identity"),
        ),
        sa.CheckConstraint("referred_by_id <> id", name=op.f("ck_users_no_self_referral")),
        sa.ForeignKeyConstraint(["referred_by_id"], ["users.id"], name=op.f("fk_users_referred_by_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
        sa.UniqueConstraint("phone", name=op.f("uq_users_phone")),
        sa.UniqueConstraint("referral_code", name=op.f("uq_users_referral_code")),
    )
    op.create_index(op.f("ix_users_contact_phone"), "users", ["contact_phone"], unique=False)
    op.create_table(
        "addresses",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("city_id", sa.Uuid(), nullable=False),
        sa.Column("label", sa.Text(), nullable=False),
        sa.Column("line", sa.Text(), nullable=False),
        sa.Column("notes", sa.Text(), nullable=True),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["city_id"], ["cities.id"], name=op.f("fk_addresses_city_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_addresses_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_addresses")),
    )
    op.create_index(op.f("ix_addresses_user_id"), "addresses", ["user_id"], unique=False)
    op.create_table(
        "deletion_requests",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("received", "done", name="deletionstatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_deletion_requests_user_id")),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_deletion_requests")),
    )
    op.create_index(op.f("ix_deletion_requests_status"), "deletion_requests", ["status"], unique=False)
    op.create_table(
        "dispatch_cycles",
        sa.Column("city_id", sa.Uuid(), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["city_id"], ["cities.id"], name=op.f("fk_dispatch_cycles_city_id")),
        sa.PrimaryKeyConstraint("city_id", name=op.f("pk_dispatch_cycles")),
    )
    op.create_table(
        "payment_methods",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum("cash", "card", "wallet", name="paymethod", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("token", sa.Text(), nullable=False),
        sa.Column("brand", sa.Text(), nullable=False),
        sa.Column("last_digits", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_payment_methods_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_payment_methods")),
        sa.UniqueConstraint("user_id", "token", name=op.f("uq_payment_methods_user_id_token")),
    )
    op.create_table(
        "photos",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("uploader_id", sa.Uuid(), nullable=False),
        sa.Column("may_be_unused", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["uploader_id"], ["users.id"], name=op.f("fk_photos_uploader_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_photos")),
    )
    op.create_index(
        op.f("ix_photos_created_at"),
        "photos",
        ["created_at"],
        unique=False,
        postgresql_where=sa.text("may_be_unused"),
    )
    op.create_index(op.f("ix_photos_uploader_id"), "photos", ["uploader_id"], unique=False)
    op.create_table(
        "reward_balances",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("points", sa.BigInteger(), nullable=False),
        sa.Column("cashback", sa.Numeric(precision=18, scale=3), nullable=False),
        sa.CheckConstraint("points >= 0 AND cashback >= 0", name=op.f("ck_reward_balances_not_negative")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_reward_balances_user_id")),
        sa.PrimaryKeyConstraint("user_id", "currency", name=op.f("pk_reward_balances")),
    )
    op.create_table(
        "riders",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("city_id", sa.Uuid(), nullable=False),
        sa.Column(
            "vehicle_type",
            sa.Enum("motorcycle", "bicycle", "car", name="vehicletype", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("plate_number", sa.Text(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "approved",
                "declined",
                "suspended",
                name="approvalstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("status_reason", sa.Text(), nullable=True),
        sa.Column("submitted_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_available", sa.Boolean(), nullable=False),
        sa.Column("consecutive_expired_offer_count", sa.Integer(), nullable=False),
        sa.Column("cash_balance", sa.Numeric(precision=18, scale=3), nullable=False),
        sa.Column("rating_sum", sa.Integer(), nullable=False),
        sa.Column("rating_count", sa.Integer(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column("heading", sa.Double(), nullable=True),
        sa.Column("located_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["city_id"], ["cities.id"], name=op.f("fk_riders_city_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_riders_user_id")),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_riders")),
    )
    op.create_index(op.f("ix_riders_city_id"), "riders", ["city_id"], unique=False)
    op.create_index(op.f("ix_riders_status_city_id"), "riders", ["status", "city_id"], unique=False)
    op.create_table(
        "user_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_user_sessions_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_user_sessions")),
    )
    op.create_index(op.f("ix_user_sessions_expires_at"), "user_sessions", ["expires_at"], unique=False)
    op.create_index(op.f("ix_user_sessions_user_id"), "user_sessions", ["user_id"], unique=False)
    op.create_table(
        "stores",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("city_id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "restaurant", "grocery", "pharmacy", "shop", name="storetype", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("name_en", sa.Text(), nullable=False),
        sa.Column("name_ar", sa.Text(), nullable=False),
        sa.Column(
            "search_text",
            sa.Text(),
            sa.Computed("build_search_text(name_en, name_ar)", persisted=True),
            nullable=False,
        ),
        sa.Column("cuisines", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("photo_id", sa.Uuid(), nullable=True),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("address_line", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("delivery_radius_km", sa.Double(), nullable=False),
        sa.Column("delivery_fee", sa.Numeric(precision=18, scale=3), nullable=False),
        sa.Column("min_order", sa.Numeric(precision=18, scale=3), nullable=False),
        sa.Column("prep_minutes", sa.Integer(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "approved",
                "declined",
                "suspended",
                name="approvalstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("status_reason", sa.Text(), nullable=True),
        sa.Column("submitted_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_accepting_orders", sa.Boolean(), nullable=False),
        sa.Column("paused_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column("hours", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("hours_overrides", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("busy_extra_minutes", sa.Integer(), nullable=False),
        sa.Column("busy_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column("consecutive_unanswered_count", sa.Integer(), nullable=False),
        sa.Column("rating_sum", sa.Integer(), nullable=False),
        sa.Column("rating_count", sa.Integer(), nullable=False),
        sa.Column("catalog_version", sa.Integer(), nullable=False),
        sa.CheckConstraint(
            "delivery_fee >= 0 AND min_order >= 0", name=op.f("ck_stores_amounts_not_negative")
        ),
        sa.ForeignKeyConstraint(["city_id"], ["cities.id"], name=op.f("fk_stores_city_id")),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_stores_owner_id")),
        sa.ForeignKeyConstraint(["photo_id"], ["photos.id"], name=op.f("fk_stores_photo_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_stores")),
        sa.UniqueConstraint("owner_id", name=op.f("uq_stores_owner_id")),
    )
    op.create_index(op.f("ix_stores_city_id"), "stores", ["city_id"], unique=False)
    op.create_index(op.f("ix_stores_photo_id"), "stores", ["photo_id"], unique=False)
    op.create_index(op.f("ix_stores_status_city_id"), "stores", ["status", "city_id"], unique=False)
    op.create_table(
        "catalog_imports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("file_name", sa.Text(), nullable=False),
        sa.Column("content", sa.LargeBinary(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "reading",
                "previewed",
                "applying",
                "applied",
                "failed",
                name="importstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("requested_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "error_code",
            sa.Enum(
                "validation_failed",
                "malformed_request",
                "request_too_large",
                "unauthorized",
                "forbidden",
                "not_found",
                "method_not_allowed",
                "rate_limited",
                "limit_reached",
                "service_unavailable",
                "internal_error",
                "invalid_phone",
                "invalid_email",
                "channel_unavailable",
                "resend_too_soon",
                "code_incorrect",
                "code_expired",
                "sign_in_locked",
                "role_locked",
                "application_not_editable",
                "approval_status_changed",
                "deletion_pending",
                "active_orders_exist",
                "city_not_served",
                "currency_locked",
                "store_closed",
                "outside_delivery_area",
                "different_city",
                "hours_overlap",
                "dates_overlap",
                "section_not_empty",
                "sku_taken",
                "photo_unreadable",
                "photo_too_large",
                "file_unreadable",
                "file_encoding_unsupported",
                "file_too_large",
                "file_empty",
                "too_many_rows",
                "columns_missing",
                "import_already_started",
                "item_unavailable",
                "invalid_addons",
                "below_minimum_order",
                "order_too_large",
                "price_changed",
                "slot_unavailable",
                "idempotency_key_reused",
                "pay_method_unavailable",
                "payment_declined",
                "payment_timeout",
                "payment_in_progress",
                "payment_setup_incomplete",
                "coupon_not_found",
                "coupon_not_started",
                "coupon_expired",
                "coupon_exhausted",
                "coupon_already_used",
                "coupon_below_minimum",
                "coupon_not_applicable",
                "coupon_code_taken",
                "flash_sale_overlap",
                "flash_price_too_high",
                "deal_in_use",
                "referral_code_not_found",
                "referral_not_allowed",
                "referral_closed",
                "invalid_transition",
                "reason_required",
                "cash_not_collected",
                "pin_incorrect",
                "pin_locked",
                "order_not_editable",
                "order_not_delivered",
                "replacement_pending",
                "replacement_unavailable",
                "review_exists",
                "review_locked",
                "problem_already_open",
                "already_resolved",
                "refund_too_large",
                "payment_not_captured",
                "amount_exceeds_balance",
                "offer_unavailable",
                "rider_busy",
                "rider_unavailable",
                "location_required",
                "cash_limit_reached",
                "chat_unavailable",
                "chat_read_only",
                name="reasoncode",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("error_row_number", sa.Integer(), nullable=True),
        sa.Column("sheet_name", sa.Text(), nullable=True),
        sa.Column("columns", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("counts", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("applied_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["store_id"], ["stores.id"], name=op.f("fk_catalog_imports_store_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_catalog_imports")),
        sa.UniqueConstraint("store_id", name=op.f("uq_catalog_imports_store_id")),
    )
    op.create_table(
        "coupons",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("city_id", sa.Uuid(), nullable=False),
        sa.Column("store_id", sa.Uuid(), nullable=True),
        sa.Column(
            "funded_by",
            sa.Enum("platform", "store", "rider", name="costbearer", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("code", sa.Text(), nullable=True),
        sa.Column("title_en", sa.Text(), nullable=False),
        sa.Column("title_ar", sa.Text(), nullable=False),
        sa.Column(
            "season",
            sa.Enum(
                "ramadan",
                "eid",
                "summer",
                "winter",
                "back_to_school",
                "new_year",
                name="season",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("percent", sa.Integer(), nullable=True),
        sa.Column("fixed", sa.Numeric(precision=18, scale=3), nullable=True),
        sa.Column("max_discount", sa.Numeric(precision=18, scale=3), nullable=True),
        sa.Column("min_subtotal", sa.Numeric(precision=18, scale=3), nullable=False),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("max_uses", sa.Integer(), nullable=True),
        sa.Column("per_user_uses", sa.Integer(), nullable=True),
        sa.Column("used_count", sa.Integer(), nullable=False),
        sa.Column("revoked_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("(percent IS NULL) <> (fixed IS NULL)", name=op.f("ck_coupons_percent_or_fixed")),
        sa.CheckConstraint("percent BETWEEN 1 AND 100", name=op.f("ck_coupons_percent_range")),
        sa.CheckConstraint("starts_at <= ends_at", name=op.f("ck_coupons_period_order")),
        sa.CheckConstraint(
            "used_count >= 0 AND used_count <= max_uses", name=op.f("ck_coupons_used_count_range")
        ),
        sa.ForeignKeyConstraint(["city_id"], ["cities.id"], name=op.f("fk_coupons_city_id")),
        sa.ForeignKeyConstraint(["store_id"], ["stores.id"], name=op.f("fk_coupons_store_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_coupons")),
        sa.UniqueConstraint("city_id", "code", name=op.f("uq_coupons_city_id_code")),
    )
    op.create_index(op.f("ix_coupons_city_id_ends_at"), "coupons", ["city_id", "ends_at"], unique=False)
    op.create_index(
        op.f("ix_coupons_city_id_funded_by_created_at_id"),
        "coupons",
        ["city_id", "funded_by", "created_at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_coupons_store_id_ends_at"), "coupons", ["store_id", "ends_at"], unique=False)
    op.create_table(
        "favorites",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["store_id"], ["stores.id"], name=op.f("fk_favorites_store_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_favorites_user_id")),
        sa.PrimaryKeyConstraint("user_id", "store_id", name=op.f("pk_favorites")),
    )
    op.create_table(
        "menu_sections",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("name_en", sa.Text(), nullable=False),
        sa.Column("name_ar", sa.Text(), nullable=False),
        sa.Column("sort", sa.Integer(), nullable=False),
        sa.Column("archived_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["store_id"], ["stores.id"], name=op.f("fk_menu_sections_store_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_menu_sections")),
    )
    op.create_index(op.f("ix_menu_sections_store_id"), "menu_sections", ["store_id"], unique=False)
    op.create_table(
        "store_statistics",
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("popularity", sa.Double(), nullable=False),
        sa.Column("similarities", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("popular_item_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.ForeignKeyConstraint(["store_id"], ["stores.id"], name=op.f("fk_store_statistics_store_id")),
        sa.PrimaryKeyConstraint("store_id", name=op.f("pk_store_statistics")),
    )
    op.create_table(
        "catalog_import_rows",
        sa.Column("import_id", sa.Uuid(), nullable=False),
        sa.Column(
            "outcome",
            sa.Enum(
                "new", "changed", "unchanged", "refused", name="rowoutcome", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("row_number", sa.Integer(), nullable=False),
        sa.Column("summary", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["import_id"],
            ["catalog_imports.id"],
            name=op.f("fk_catalog_import_rows_import_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("import_id", "outcome", "row_number", name=op.f("pk_catalog_import_rows")),
    )
    op.create_table(
        "items",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("city_id", sa.Uuid(), nullable=False),
        sa.Column("section_id", sa.Uuid(), nullable=False),
        sa.Column("sku", sa.Text(), nullable=True),
        sa.Column("name_en", sa.Text(), nullable=False),
        sa.Column("name_ar", sa.Text(), nullable=False),
        sa.Column(
            "search_text",
            sa.Text(),
            sa.Computed("build_search_text(name_en, name_ar)", persisted=True),
            nullable=False,
        ),
        sa.Column("description_en", sa.Text(), nullable=False),
        sa.Column("description_ar", sa.Text(), nullable=False),
        sa.Column("price", sa.Numeric(precision=18, scale=3), nullable=False),
        sa.Column("photo_id", sa.Uuid(), nullable=True),
        sa.Column("in_stock", sa.Boolean(), nullable=False),
        sa.Column("addon_groups", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("sort", sa.Integer(), nullable=False),
        sa.Column("archived_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint("price >= 0", name=op.f("ck_items_price_not_negative")),
        sa.ForeignKeyConstraint(["photo_id"], ["photos.id"], name=op.f("fk_items_photo_id")),
        sa.ForeignKeyConstraint(["section_id"], ["menu_sections.id"], name=op.f("fk_items_section_id")),
        sa.ForeignKeyConstraint(["store_id"], ["stores.id"], name=op.f("fk_items_store_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_items")),
    )
    op.create_index(op.f("ix_items_photo_id"), "items", ["photo_id"], unique=False)
    op.create_index(
        "ix_items_search",
        "items",
        ["city_id", "store_id", "search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
        postgresql_where=sa.text("archived_at IS NULL"),
        postgresql_with={"gin_pending_list_limit": 256},
    )
    op.create_index(
        op.f("ix_items_section_id_sort_id"),
        "items",
        ["section_id", "sort", "id"],
        unique=False,
        postgresql_where=sa.text("archived_at IS NULL"),
    )
    op.create_index(
        op.f("ix_items_store_id_sku"),
        "items",
        ["store_id", "sku"],
        unique=True,
        postgresql_where=sa.text("archived_at IS NULL"),
    )
    op.create_index(
        op.f("ix_items_store_id_sort_id"),
        "items",
        ["store_id", "sort", "id"],
        unique=False,
        postgresql_where=sa.text("archived_at IS NULL AND NOT in_stock"),
    )
    op.create_table(
        "orders",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.BigInteger(), sa.Identity(always=False, start=1001), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column(
            "kind", sa.Enum("goods", "parcel", name="orderkind", native_enum=False, length=32), nullable=False
        ),
        sa.Column(
            "status",
            sa.Enum(
                "scheduled",
                "placed",
                "accepted",
                "preparing",
                "ready",
                "picked_up",
                "delivered",
                "rejected",
                "cancelled",
                name="orderstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("city_id", sa.Uuid(), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column("store_id", sa.Uuid(), nullable=True),
        sa.Column("rider_id", sa.Uuid(), nullable=True),
        sa.Column("idempotency_key", sa.Text(), nullable=False),
        sa.Column("request_hash", sa.Text(), nullable=False),
        sa.Column("store_name_en", sa.Text(), nullable=True),
        sa.Column("store_name_ar", sa.Text(), nullable=True),
        sa.Column("pickup_line", sa.Text(), nullable=False),
        sa.Column("pickup_notes", sa.Text(), nullable=True),
        sa.Column("pickup_phone", sa.Text(), nullable=True),
        sa.Column("pickup_lat", sa.Double(), nullable=False),
        sa.Column("pickup_lng", sa.Double(), nullable=False),
        sa.Column("address_id", sa.Uuid(), nullable=True),
        sa.Column("dropoff_label", sa.Text(), nullable=False),
        sa.Column("dropoff_line", sa.Text(), nullable=False),
        sa.Column("dropoff_notes", sa.Text(), nullable=True),
        sa.Column("dropoff_phone", sa.Text(), nullable=True),
        sa.Column("dropoff_lat", sa.Double(), nullable=False),
        sa.Column("dropoff_lng", sa.Double(), nullable=False),
        sa.Column("distance_km", sa.Double(), nullable=False),
        sa.Column(
            "parcel_size",
            sa.Enum("small", "medium", "large", name="parcelsize", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("parcel_description", sa.Text(), nullable=True),
        sa.Column("recipient_name", sa.Text(), nullable=True),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("subtotal", sa.Numeric(precision=18, scale=3), nullable=False),
        sa.Column("delivery_fee", sa.Numeric(precision=18, scale=3), nullable=False),
        sa.Column("discount", sa.Numeric(precision=18, scale=3), nullable=False),
        sa.Column("points_used", sa.BigInteger(), nullable=False),
        sa.Column("points_amount", sa.Numeric(precision=18, scale=3), nullable=False),
        sa.Column("cashback_used", sa.Numeric(precision=18, scale=3), nullable=False),
        sa.Column("total", sa.Numeric(precision=18, scale=3), nullable=False),
        sa.Column("coupon_id", sa.Uuid(), nullable=True),
        sa.Column("coupon_code", sa.Text(), nullable=True),
        sa.Column(
            "discount_funded_by",
            sa.Enum("platform", "store", "rider", name="costbearer", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("point_value", sa.Numeric(precision=14, scale=6), nullable=False),
        sa.Column("points_per_unit", sa.Numeric(precision=14, scale=6), nullable=False),
        sa.Column("cashback_percent", sa.Numeric(precision=14, scale=6), nullable=False),
        sa.Column("commission_percent", sa.Numeric(precision=14, scale=6), nullable=False),
        sa.Column("points_earned", sa.BigInteger(), nullable=False),
        sa.Column("cashback_earned", sa.Numeric(precision=18, scale=3), nullable=False),
        sa.Column("rider_pay", sa.Numeric(precision=18, scale=3), nullable=True),
        sa.Column("refunded_amount", sa.Numeric(precision=18, scale=3), nullable=False),
        sa.Column(
            "pay_method",
            sa.Enum("cash", "card", "wallet", name="paymethod", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "payment_status",
            sa.Enum(
                "pending",
                "authorized",
                "captured",
                "failed",
                "refunded",
                "cash_due",
                "cash_collected",
                name="paymentstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("payment_ref", sa.Text(), nullable=True),
        sa.Column("payment_decline_reason", sa.Text(), nullable=True),
        sa.Column(
            "missing_item_policy",
            sa.Enum(
                "replace_item",
                "remove_item",
                "cancel_order",
                name="missingitempolicy",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("delivery_pin", sa.Text(), nullable=True),
        sa.Column("pin_attempt_count", sa.Integer(), nullable=False),
        sa.Column("prep_minutes", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("confirmed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("scheduled_for", sa.DateTime(timezone=True), nullable=True),
        sa.Column("placed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ready_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("promised_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("eta_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("finished_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "(kind = 'goods') = (store_id IS NOT NULL)", name=op.f("ck_orders_goods_have_store")
        ),
        sa.CheckConstraint(
            "refunded_amount BETWEEN 0 AND total", name=op.f("ck_orders_refunded_amount_range")
        ),
        sa.CheckConstraint("total >= 0", name=op.f("ck_orders_total_not_negative")),
        sa.ForeignKeyConstraint(["city_id"], ["cities.id"], name=op.f("fk_orders_city_id")),
        sa.ForeignKeyConstraint(["coupon_id"], ["coupons.id"], name=op.f("fk_orders_coupon_id")),
        sa.ForeignKeyConstraint(["customer_id"], ["users.id"], name=op.f("fk_orders_customer_id")),
        sa.ForeignKeyConstraint(["rider_id"], ["riders.user_id"], name=op.f("fk_orders_rider_id")),
        sa.ForeignKeyConstraint(["store_id"], ["stores.id"], name=op.f("fk_orders_store_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_orders")),
        sa.UniqueConstraint(
            "customer_id", "idempotency_key", name=op.f("uq_orders_customer_id_idempotency_key")
        ),
        sa.UniqueConstraint("number", name=op.f("uq_orders_number")),
    )
    op.create_index(op.f("ix_orders_city_id_created_at"), "orders", ["city_id", "created_at"], unique=False)
    op.create_index(
        op.f("ix_orders_coupon_id_customer_id"),
        "orders",
        ["coupon_id", "customer_id"],
        unique=False,
        postgresql_where=sa.text("coupon_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_orders_customer_id_created_at"), "orders", ["customer_id", "created_at"], unique=False
    )
    op.create_index(
        "ix_orders_one_job_per_rider",
        "orders",
        ["rider_id"],
        unique=True,
        postgresql_where=sa.text("finished_at IS NULL"),
    )
    op.create_index(
        "ix_orders_payment_pending",
        "orders",
        ["created_at"],
        unique=False,
        postgresql_where=sa.text("confirmed_at IS NULL AND finished_at IS NULL"),
    )
    op.create_index(
        op.f("ix_orders_rider_id_created_at"),
        "orders",
        ["rider_id", "created_at"],
        unique=False,
        postgresql_where=sa.text("rider_id IS NOT NULL"),
    )
    op.create_index(op.f("ix_orders_store_id_created_at"), "orders", ["store_id", "created_at"], unique=False)
    op.create_index(
        "ix_orders_unfinished_by_city",
        "orders",
        ["city_id", "status"],
        unique=False,
        postgresql_where=sa.text("finished_at IS NULL"),
    )
    op.create_index(
        "ix_orders_unfinished_by_time",
        "orders",
        ["placed_at", "number"],
        unique=False,
        postgresql_where=sa.text("finished_at IS NULL"),
    )
    op.create_index(
        "ix_orders_unfinished_by_store",
        "orders",
        ["store_id"],
        unique=False,
        postgresql_where=sa.text("finished_at IS NULL"),
    )
    op.create_table(
        "audit_entries",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("admin_id", sa.Uuid(), nullable=False),
        sa.Column(
            "action",
            sa.Enum(
                "city_created",
                "city_updated",
                "city_activated",
                "city_deactivated",
                "store_approved",
                "store_declined",
                "store_suspended",
                "store_restored",
                "rider_approved",
                "rider_declined",
                "rider_suspended",
                "rider_restored",
                "review_hidden",
                "review_restored",
                "order_offered",
                "rider_unassigned",
                "order_cancelled",
                "store_pay_approved",
                "rider_pay_approved",
                "order_refunded",
                "pin_waived",
                "payment_retried",
                "problem_resolved",
                "coupon_created",
                "coupon_updated",
                "coupon_ended",
                "coupon_revoked",
                "flash_sale_created",
                "flash_sale_updated",
                "flash_sale_ended",
                "reward_rule_updated",
                "deposit_recorded",
                "payout_recorded",
                name="auditaction",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("subject_en", sa.Text(), nullable=False),
        sa.Column("subject_ar", sa.Text(), nullable=False),
        sa.Column("subject_user_id", sa.Uuid(), nullable=True),
        sa.Column("order_id", sa.Uuid(), nullable=True),
        sa.Column("reason", sa.Text(), nullable=True),
        sa.Column("amount", sa.Numeric(precision=18, scale=3), nullable=True),
        sa.Column("currency", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["admin_id"], ["users.id"], name=op.f("fk_audit_entries_admin_id")),
        sa.ForeignKeyConstraint(["order_id"], ["orders.id"], name=op.f("fk_audit_entries_order_id")),
        sa.ForeignKeyConstraint(
            ["subject_user_id"], ["users.id"], name=op.f("fk_audit_entries_subject_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_audit_entries")),
    )
    op.create_index(op.f("ix_audit_entries_order_id"), "audit_entries", ["order_id"], unique=False)
    op.create_index(
        op.f("ix_audit_entries_subject_user_id"), "audit_entries", ["subject_user_id"], unique=False
    )
    op.create_table(
        "flash_sales",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("city_id", sa.Uuid(), nullable=False),
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("item_id", sa.Uuid(), nullable=False),
        sa.Column("sale_price", sa.Numeric(precision=18, scale=3), nullable=False),
        sa.Column("reimbursed_price", sa.Numeric(precision=18, scale=3), nullable=False),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("stock_cap", sa.Integer(), nullable=False),
        sa.Column("sold_count", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "sold_count BETWEEN 0 AND stock_cap", name=op.f("ck_flash_sales_sold_count_range")
        ),
        sa.CheckConstraint("starts_at <= ends_at", name=op.f("ck_flash_sales_period_order")),
        sa.ForeignKeyConstraint(["city_id"], ["cities.id"], name=op.f("fk_flash_sales_city_id")),
        sa.ForeignKeyConstraint(["item_id"], ["items.id"], name=op.f("fk_flash_sales_item_id")),
        sa.ForeignKeyConstraint(["store_id"], ["stores.id"], name=op.f("fk_flash_sales_store_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_flash_sales")),
    )
    op.create_index(
        op.f("ix_flash_sales_city_id_created_at_id"),
        "flash_sales",
        ["city_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_flash_sales_city_id_ends_at"), "flash_sales", ["city_id", "ends_at"], unique=False
    )
    op.create_index(
        op.f("ix_flash_sales_item_id_ends_at"), "flash_sales", ["item_id", "ends_at"], unique=False
    )
    op.create_index(
        op.f("ix_flash_sales_store_id_ends_at"), "flash_sales", ["store_id", "ends_at"], unique=False
    )
    op.create_table(
        "ledger_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "points_earn",
                "points_spend",
                "points_return",
                "points_reversal",
                "cashback_earn",
                "cashback_spend",
                "cashback_return",
                "cashback_reversal",
                "cashback_refund",
                "referral",
                name="ledgerkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("amount", sa.Numeric(precision=18, scale=3), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["order_id"], ["orders.id"], name=op.f("fk_ledger_entries_order_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_ledger_entries_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ledger_entries")),
    )
    op.create_index(op.f("ix_ledger_entries_order_id"), "ledger_entries", ["order_id"], unique=False)
    op.create_index(
        op.f("ix_ledger_entries_user_id_created_at_sequence_number"),
        "ledger_entries",
        ["user_id", "created_at", "sequence_number"],
        unique=False,
    )
    op.create_table(
        "messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("sender_id", sa.Uuid(), nullable=False),
        sa.Column("recipient_id", sa.Uuid(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["order_id"], ["orders.id"], name=op.f("fk_messages_order_id")),
        sa.ForeignKeyConstraint(["recipient_id"], ["users.id"], name=op.f("fk_messages_recipient_id")),
        sa.ForeignKeyConstraint(["sender_id"], ["users.id"], name=op.f("fk_messages_sender_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_messages")),
        sa.UniqueConstraint(
            "sender_id", "order_id", "client_id", name=op.f("uq_messages_sender_id_order_id_client_id")
        ),
    )
    op.create_index(
        op.f("ix_messages_order_id_sequence_number"),
        "messages",
        ["order_id", "sequence_number"],
        unique=False,
    )
    op.create_index(op.f("ix_messages_recipient_id"), "messages", ["recipient_id"], unique=False)
    op.create_table(
        "offers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("rider_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "open",
                "accepted",
                "declined",
                "expired",
                "withdrawn",
                "unassigned",
                name="offerstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("pay", sa.Numeric(precision=18, scale=3), nullable=False),
        sa.Column("pickup_distance_km", sa.Double(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "(status = 'open') = (closed_at IS NULL)", name=op.f("ck_offers_open_until_closed")
        ),
        sa.ForeignKeyConstraint(["order_id"], ["orders.id"], name=op.f("fk_offers_order_id")),
        sa.ForeignKeyConstraint(["rider_id"], ["riders.user_id"], name=op.f("fk_offers_rider_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_offers")),
    )
    op.create_index(
        "ix_offers_one_open_per_order",
        "offers",
        ["order_id"],
        unique=True,
        postgresql_where=sa.text("closed_at IS NULL"),
    )
    op.create_index(
        "ix_offers_open_by_rider",
        "offers",
        ["rider_id"],
        unique=False,
        postgresql_where=sa.text("closed_at IS NULL"),
    )
    op.create_index(op.f("ix_offers_order_id"), "offers", ["order_id"], unique=False)
    op.create_table(
        "order_events",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "scheduled",
                "placed",
                "accepted",
                "preparing",
                "ready",
                "picked_up",
                "delivered",
                "rejected",
                "cancelled",
                name="orderstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "actor",
            sa.Enum(
                "customer",
                "rider",
                "store_operator",
                "admin",
                "system",
                name="actor",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("actor_id", sa.Uuid(), nullable=True),
        sa.Column("reason", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["actor_id"], ["users.id"], name=op.f("fk_order_events_actor_id")),
        sa.ForeignKeyConstraint(["order_id"], ["orders.id"], name=op.f("fk_order_events_order_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_order_events")),
    )
    op.create_index(
        op.f("ix_order_events_actor_id"),
        "order_events",
        ["actor_id"],
        unique=False,
        postgresql_where=sa.text("reason IS NOT NULL"),
    )
    op.create_index(op.f("ix_order_events_order_id"), "order_events", ["order_id"], unique=False)
    op.create_table(
        "payment_operations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("capture", "void", "refund", name="paymentoperationkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("amount", sa.Numeric(precision=18, scale=3), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("decline_count", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("failed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("completed_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["order_id"], ["orders.id"], name=op.f("fk_payment_operations_order_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_payment_operations")),
    )
    op.create_index(
        op.f("ix_payment_operations_failed_at"),
        "payment_operations",
        ["failed_at"],
        unique=False,
        postgresql_where=sa.text("failed_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_payment_operations_next_attempt_at"),
        "payment_operations",
        ["next_attempt_at"],
        unique=False,
        postgresql_where=sa.text("next_attempt_at IS NOT NULL"),
    )
    op.create_index(op.f("ix_payment_operations_order_id"), "payment_operations", ["order_id"], unique=False)
    op.create_table(
        "problem_reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("reporter_id", sa.Uuid(), nullable=False),
        sa.Column(
            "reporter_role",
            sa.Enum(
                "customer", "rider", "store_operator", "admin", name="role", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column(
            "category",
            sa.Enum(
                "missing_items",
                "wrong_items",
                "damaged",
                "late",
                "not_received",
                "payment",
                "customer_unreachable",
                "wrong_address",
                "pin_unavailable",
                "vehicle_trouble",
                "other",
                name="problemcategory",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("resolved_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("resolution", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(["order_id"], ["orders.id"], name=op.f("fk_problem_reports_order_id")),
        sa.ForeignKeyConstraint(["reporter_id"], ["users.id"], name=op.f("fk_problem_reports_reporter_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_problem_reports")),
    )
    op.create_index(op.f("ix_problem_reports_order_id"), "problem_reports", ["order_id"], unique=False)
    op.create_index(
        op.f("ix_problem_reports_order_id_reporter_id"),
        "problem_reports",
        ["order_id", "reporter_id"],
        unique=True,
        postgresql_where=sa.text("resolved_at IS NULL"),
    )
    op.create_index(op.f("ix_problem_reports_reporter_id"), "problem_reports", ["reporter_id"], unique=False)
    op.create_table(
        "refunds",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("amount", sa.Numeric(precision=18, scale=3), nullable=False),
        sa.Column(
            "bearer",
            sa.Enum("platform", "store", "rider", name="costbearer", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("amount > 0", name=op.f("ck_refunds_amount_positive")),
        sa.ForeignKeyConstraint(["order_id"], ["orders.id"], name=op.f("fk_refunds_order_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_refunds")),
    )
    op.create_index(op.f("ix_refunds_order_id"), "refunds", ["order_id"], unique=False)
    op.create_table(
        "reviews",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("store_id", sa.Uuid(), nullable=True),
        sa.Column("rider_id", sa.Uuid(), nullable=True),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("store_stars", sa.Integer(), nullable=True),
        sa.Column("quality_stars", sa.Integer(), nullable=True),
        sa.Column("delivery_stars", sa.Integer(), nullable=False),
        sa.Column("text", sa.Text(), nullable=True),
        sa.Column("is_hidden", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("delivery_stars BETWEEN 1 AND 5", name=op.f("ck_reviews_delivery_stars_range")),
        sa.CheckConstraint(
            "num_nulls(store_id, store_stars, quality_stars) IN (0, 3)",
            name=op.f("ck_reviews_store_has_stars"),
        ),
        sa.CheckConstraint("quality_stars BETWEEN 1 AND 5", name=op.f("ck_reviews_quality_stars_range")),
        sa.CheckConstraint("store_stars BETWEEN 1 AND 5", name=op.f("ck_reviews_store_stars_range")),
        sa.ForeignKeyConstraint(["order_id"], ["orders.id"], name=op.f("fk_reviews_order_id")),
        sa.ForeignKeyConstraint(["rider_id"], ["riders.user_id"], name=op.f("fk_reviews_rider_id")),
        sa.ForeignKeyConstraint(["store_id"], ["stores.id"], name=op.f("fk_reviews_store_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_reviews_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reviews")),
        sa.UniqueConstraint("order_id", name=op.f("uq_reviews_order_id")),
    )
    op.create_index(op.f("ix_reviews_created_at_id"), "reviews", ["created_at", "id"], unique=False)
    op.create_index(
        "ix_reviews_hidden_by_store",
        "reviews",
        ["store_id"],
        unique=False,
        postgresql_where=sa.text("is_hidden"),
    )
    op.create_index(
        "ix_reviews_hidden",
        "reviews",
        ["created_at", "id"],
        unique=False,
        postgresql_where=sa.text("is_hidden"),
    )
    op.create_index(
        op.f("ix_reviews_store_id_created_at_id"),
        "reviews",
        ["store_id", "created_at", "id"],
        unique=False,
        postgresql_include=["store_stars", "quality_stars", "delivery_stars"],
        postgresql_where=sa.text("NOT is_hidden"),
    )
    op.create_index(op.f("ix_reviews_user_id"), "reviews", ["user_id"], unique=False)
    op.create_table(
        "settlement_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("party_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "sale",
                "delivery_pay",
                "cancellation_pay",
                "refund_charge",
                "payout",
                "cash_collection",
                "cash_deposit",
                name="settlementkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("amount", sa.Numeric(precision=18, scale=3), nullable=False),
        sa.Column("items_amount", sa.Numeric(precision=18, scale=3), nullable=False),
        sa.Column("coupon_amount", sa.Numeric(precision=18, scale=3), nullable=False),
        sa.Column("commission_amount", sa.Numeric(precision=18, scale=3), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["order_id"], ["orders.id"], name=op.f("fk_settlement_entries_order_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_settlement_entries")),
    )
    op.create_index(op.f("ix_settlement_entries_order_id"), "settlement_entries", ["order_id"], unique=False)
    op.create_index(
        op.f("ix_settlement_entries_party_id_created_at_id"),
        "settlement_entries",
        ["party_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "order_lines",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("sort", sa.Integer(), nullable=False),
        sa.Column("item_id", sa.Uuid(), nullable=False),
        sa.Column("name_en", sa.Text(), nullable=False),
        sa.Column("name_ar", sa.Text(), nullable=False),
        sa.Column("qty", sa.Integer(), nullable=False),
        sa.Column("addons", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("unit_price", sa.Numeric(precision=18, scale=3), nullable=False),
        sa.Column("flash_sale_id", sa.Uuid(), nullable=True),
        sa.Column("flash_qty", sa.Integer(), nullable=False),
        sa.Column("flash_unit_price", sa.Numeric(precision=18, scale=3), nullable=True),
        sa.Column("line_total", sa.Numeric(precision=18, scale=3), nullable=False),
        sa.Column("store_total", sa.Numeric(precision=18, scale=3), nullable=False),
        sa.Column("removed_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "qty > 0 AND flash_qty BETWEEN 0 AND qty", name=op.f("ck_order_lines_quantity_range")
        ),
        sa.ForeignKeyConstraint(
            ["flash_sale_id"], ["flash_sales.id"], name=op.f("fk_order_lines_flash_sale_id")
        ),
        sa.ForeignKeyConstraint(["item_id"], ["items.id"], name=op.f("fk_order_lines_item_id")),
        sa.ForeignKeyConstraint(["order_id"], ["orders.id"], name=op.f("fk_order_lines_order_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_order_lines")),
    )
    op.create_index(op.f("ix_order_lines_order_id"), "order_lines", ["order_id"], unique=False)
    op.create_table(
        "replacement_proposals",
        sa.Column("line_id", sa.Uuid(), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("item_id", sa.Uuid(), nullable=False),
        sa.Column("item_price", sa.Numeric(precision=18, scale=3), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["item_id"], ["items.id"], name=op.f("fk_replacement_proposals_item_id")),
        sa.ForeignKeyConstraint(
            ["line_id"], ["order_lines.id"], name=op.f("fk_replacement_proposals_line_id")
        ),
        sa.ForeignKeyConstraint(["order_id"], ["orders.id"], name=op.f("fk_replacement_proposals_order_id")),
        sa.PrimaryKeyConstraint("line_id", name=op.f("pk_replacement_proposals")),
    )
    op.create_index(
        op.f("ix_replacement_proposals_order_id"), "replacement_proposals", ["order_id"], unique=False
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_replacement_proposals_order_id"), table_name="replacement_proposals")
    op.drop_table("replacement_proposals")
    op.drop_index(op.f("ix_order_lines_order_id"), table_name="order_lines")
    op.drop_table("order_lines")
    op.drop_index(op.f("ix_settlement_entries_party_id_created_at_id"), table_name="settlement_entries")
    op.drop_index(op.f("ix_settlement_entries_order_id"), table_name="settlement_entries")
    op.drop_table("settlement_entries")
    op.drop_index(op.f("ix_reviews_user_id"), table_name="reviews")
    op.drop_index(
        op.f("ix_reviews_store_id_created_at_id"),
        table_name="reviews",
        postgresql_include=["store_stars", "quality_stars", "delivery_stars"],
        postgresql_where=sa.text("NOT is_hidden"),
    )
    op.drop_index("ix_reviews_hidden_by_store", table_name="reviews", postgresql_where=sa.text("is_hidden"))
    op.drop_index("ix_reviews_hidden", table_name="reviews", postgresql_where=sa.text("is_hidden"))
    op.drop_index(op.f("ix_reviews_created_at_id"), table_name="reviews")
    op.drop_table("reviews")
    op.drop_index(op.f("ix_refunds_order_id"), table_name="refunds")
    op.drop_table("refunds")
    op.drop_index(op.f("ix_problem_reports_reporter_id"), table_name="problem_reports")
    op.drop_index(
        op.f("ix_problem_reports_order_id_reporter_id"),
        table_name="problem_reports",
        postgresql_where=sa.text("resolved_at IS NULL"),
    )
    op.drop_index(op.f("ix_problem_reports_order_id"), table_name="problem_reports")
    op.drop_table("problem_reports")
    op.drop_index(op.f("ix_payment_operations_order_id"), table_name="payment_operations")
    op.drop_index(
        op.f("ix_payment_operations_next_attempt_at"),
        table_name="payment_operations",
        postgresql_where=sa.text("next_attempt_at IS NOT NULL"),
    )
    op.drop_index(
        op.f("ix_payment_operations_failed_at"),
        table_name="payment_operations",
        postgresql_where=sa.text("failed_at IS NOT NULL"),
    )
    op.drop_table("payment_operations")
    op.drop_index(op.f("ix_order_events_order_id"), table_name="order_events")
    op.drop_index(
        op.f("ix_order_events_actor_id"),
        table_name="order_events",
        postgresql_where=sa.text("reason IS NOT NULL"),
    )
    op.drop_table("order_events")
    op.drop_index(op.f("ix_offers_order_id"), table_name="offers")
    op.drop_index(
        "ix_offers_open_by_rider", table_name="offers", postgresql_where=sa.text("closed_at IS NULL")
    )
    op.drop_index(
        "ix_offers_one_open_per_order", table_name="offers", postgresql_where=sa.text("closed_at IS NULL")
    )
    op.drop_table("offers")
    op.drop_index(op.f("ix_messages_recipient_id"), table_name="messages")
    op.drop_index(op.f("ix_messages_order_id_sequence_number"), table_name="messages")
    op.drop_table("messages")
    op.drop_index(op.f("ix_ledger_entries_user_id_created_at_sequence_number"), table_name="ledger_entries")
    op.drop_index(op.f("ix_ledger_entries_order_id"), table_name="ledger_entries")
    op.drop_table("ledger_entries")
    op.drop_index(op.f("ix_flash_sales_store_id_ends_at"), table_name="flash_sales")
    op.drop_index(op.f("ix_flash_sales_item_id_ends_at"), table_name="flash_sales")
    op.drop_index(op.f("ix_flash_sales_city_id_ends_at"), table_name="flash_sales")
    op.drop_index(op.f("ix_flash_sales_city_id_created_at_id"), table_name="flash_sales")
    op.drop_table("flash_sales")
    op.drop_index(op.f("ix_audit_entries_subject_user_id"), table_name="audit_entries")
    op.drop_index(op.f("ix_audit_entries_order_id"), table_name="audit_entries")
    op.drop_table("audit_entries")
    op.drop_index(
        "ix_orders_unfinished_by_time", table_name="orders", postgresql_where=sa.text("finished_at IS NULL")
    )
    op.drop_index(
        "ix_orders_unfinished_by_store", table_name="orders", postgresql_where=sa.text("finished_at IS NULL")
    )
    op.drop_index(
        "ix_orders_unfinished_by_city", table_name="orders", postgresql_where=sa.text("finished_at IS NULL")
    )
    op.drop_index(op.f("ix_orders_store_id_created_at"), table_name="orders")
    op.drop_index(
        op.f("ix_orders_rider_id_created_at"),
        table_name="orders",
        postgresql_where=sa.text("rider_id IS NOT NULL"),
    )
    op.drop_index(
        "ix_orders_payment_pending",
        table_name="orders",
        postgresql_where=sa.text("confirmed_at IS NULL AND finished_at IS NULL"),
    )
    op.drop_index(
        "ix_orders_one_job_per_rider", table_name="orders", postgresql_where=sa.text("finished_at IS NULL")
    )
    op.drop_index(op.f("ix_orders_customer_id_created_at"), table_name="orders")
    op.drop_index(
        op.f("ix_orders_coupon_id_customer_id"),
        table_name="orders",
        postgresql_where=sa.text("coupon_id IS NOT NULL"),
    )
    op.drop_index(op.f("ix_orders_city_id_created_at"), table_name="orders")
    op.drop_table("orders")
    op.drop_index(
        op.f("ix_items_store_id_sort_id"),
        table_name="items",
        postgresql_where=sa.text("archived_at IS NULL AND NOT in_stock"),
    )
    op.drop_index(
        op.f("ix_items_store_id_sku"), table_name="items", postgresql_where=sa.text("archived_at IS NULL")
    )
    op.drop_index(
        op.f("ix_items_section_id_sort_id"),
        table_name="items",
        postgresql_where=sa.text("archived_at IS NULL"),
    )
    op.drop_index(
        "ix_items_search",
        table_name="items",
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
        postgresql_where=sa.text("archived_at IS NULL"),
        postgresql_with={"gin_pending_list_limit": 256},
    )
    op.drop_index(op.f("ix_items_photo_id"), table_name="items")
    op.drop_table("items")
    op.drop_table("catalog_import_rows")
    op.drop_table("store_statistics")
    op.drop_index(op.f("ix_menu_sections_store_id"), table_name="menu_sections")
    op.drop_table("menu_sections")
    op.drop_table("favorites")
    op.drop_index(op.f("ix_coupons_store_id_ends_at"), table_name="coupons")
    op.drop_index(op.f("ix_coupons_city_id_funded_by_created_at_id"), table_name="coupons")
    op.drop_index(op.f("ix_coupons_city_id_ends_at"), table_name="coupons")
    op.drop_table("coupons")
    op.drop_table("catalog_imports")
    op.drop_index(op.f("ix_stores_status_city_id"), table_name="stores")
    op.drop_index(op.f("ix_stores_photo_id"), table_name="stores")
    op.drop_index(op.f("ix_stores_city_id"), table_name="stores")
    op.drop_table("stores")
    op.drop_index(op.f("ix_user_sessions_user_id"), table_name="user_sessions")
    op.drop_index(op.f("ix_user_sessions_expires_at"), table_name="user_sessions")
    op.drop_table("user_sessions")
    op.drop_index(op.f("ix_riders_status_city_id"), table_name="riders")
    op.drop_index(op.f("ix_riders_city_id"), table_name="riders")
    op.drop_table("riders")
    op.drop_table("reward_balances")
    op.drop_index(op.f("ix_photos_uploader_id"), table_name="photos")
    op.drop_index(
        op.f("ix_photos_created_at"), table_name="photos", postgresql_where=sa.text("may_be_unused")
    )
    op.drop_table("photos")
    op.drop_table("payment_methods")
    op.drop_table("dispatch_cycles")
    op.drop_index(op.f("ix_deletion_requests_status"), table_name="deletion_requests")
    op.drop_table("deletion_requests")
    op.drop_index(op.f("ix_addresses_user_id"), table_name="addresses")
    op.drop_table("addresses")
    op.drop_index(op.f("ix_users_contact_phone"), table_name="users")
    op.drop_table("users")
    op.drop_index(op.f("ix_sign_in_challenges_retry_at"), table_name="sign_in_challenges")
    op.drop_index(op.f("ix_sign_in_challenges_requested_at"), table_name="sign_in_challenges")
    op.drop_table("sign_in_challenges")
    op.drop_table("payable_balances")
    op.drop_table("deleted_identities")
    op.drop_table("cities")
