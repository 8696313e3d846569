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
        "photos",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("uploader_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["uploader_id"], ["users.id"], name=op.f("fk_photos_uploader_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_photos")),
    )
    op.create_index(op.f("ix_photos_uploader_id"), "photos", ["uploader_id"], unique=False)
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
        sa.Column("season", sa.Text(), nullable=True),
        sa.Column("percent", sa.Integer(), nullable=True),
        sa.Column("fixed", sa.Numeric(precision=18, scale=3), nullable=True),
        sa.Column("max_discount", sa.Numeric(precision=18, scale=3), nullable=True),
        sa.Column("min_subtotal", sa.Numeric(precision=18, scale=3), nullable=False),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("max_uses", sa.Integer(), nullable=True),
        sa.Column("per_user_uses", sa.Integer(), nullable=True),
        sa.Column("used_count", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("(percent IS NULL) <> (fixed IS NULL)", name=op.f("ck_coupons_percent_or_fixed")),
        sa.CheckConstraint("percent BETWEEN 1 AND 100", name=op.f("ck_coupons_percent_range")),
        sa.CheckConstraint("starts_at < ends_at", name=op.f("ck_coupons_period_order")),
        sa.CheckConstraint(
            "used_count >= 0 AND used_count <= max_uses", name=op.f("ck_coupons_used_count_range")
        ),
        sa.ForeignKeyConstraint(["city_id"], ["cities.id"], name=op.f("fk_coupons_city_id")),
        sa.ForeignKeyConstraint(["store_id"], ["stores.id"], name=op.f("fk_coupons_store_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_coupons")),
        sa.UniqueConstraint("city_id", "code", name=op.f("uq_coupons_city_id_code")),
    )
    op.create_index(op.f("ix_coupons_city_id_ends_at"), "coupons", ["city_id", "ends_at"], unique=False)
    op.create_index(op.f("ix_coupons_store_id"), "coupons", ["store_id"], unique=False)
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
        "items",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("city_id", sa.Uuid(), nullable=False),
        sa.Column("section_id", sa.Uuid(), nullable=False),
        sa.Column("sku", sa.Text(), nullable=True),
        sa.Column("name_en", sa.Text(), nullable=False),
        sa.Column("name_ar", sa.Text(), nullable=False),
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
        op.f("ix_orders_rider_id_finished_at"),
        "orders",
        ["rider_id", "finished_at"],
        unique=False,
        postgresql_where=sa.text("finished_at IS NOT NULL"),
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
        "ix_orders_unfinished_by_store",
        "orders",
        ["store_id"],
        unique=False,
        postgresql_where=sa.text("finished_at IS NULL"),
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
        sa.CheckConstraint("starts_at < ends_at", name=op.f("ck_flash_sales_period_order")),
        sa.ForeignKeyConstraint(["city_id"], ["cities.id"], name=op.f("fk_flash_sales_city_id")),
        sa.ForeignKeyConstraint(["item_id"], ["items.id"], name=op.f("fk_flash_sales_item_id")),
        sa.ForeignKeyConstraint(["store_id"], ["stores.id"], name=op.f("fk_flash_sales_store_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_flash_sales")),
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
    op.create_index(op.f("ix_order_events_order_id"), "order_events", ["order_id"], unique=False)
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


def downgrade() -> None:
    op.drop_index(op.f("ix_order_lines_order_id"), table_name="order_lines")
    op.drop_table("order_lines")
    op.drop_index(op.f("ix_order_events_order_id"), table_name="order_events")
    op.drop_table("order_events")
    op.drop_index(op.f("ix_flash_sales_store_id_ends_at"), table_name="flash_sales")
    op.drop_index(op.f("ix_flash_sales_item_id_ends_at"), table_name="flash_sales")
    op.drop_index(op.f("ix_flash_sales_city_id_ends_at"), table_name="flash_sales")
    op.drop_table("flash_sales")
    op.drop_index(
        "ix_orders_unfinished_by_store", table_name="orders", postgresql_where=sa.text("finished_at IS NULL")
    )
    op.drop_index(
        "ix_orders_unfinished_by_city", table_name="orders", postgresql_where=sa.text("finished_at IS NULL")
    )
    op.drop_index(op.f("ix_orders_store_id_created_at"), table_name="orders")
    op.drop_index(
        op.f("ix_orders_rider_id_finished_at"),
        table_name="orders",
        postgresql_where=sa.text("finished_at IS NOT NULL"),
    )
    op.drop_index(
        "ix_orders_one_job_per_rider", table_name="orders", postgresql_where=sa.text("finished_at IS NULL")
    )
    op.drop_index(op.f("ix_orders_customer_id_created_at"), table_name="orders")
    op.drop_index(op.f("ix_orders_city_id_created_at"), table_name="orders")
    op.drop_table("orders")
    op.drop_index(
        op.f("ix_items_store_id_sku"), table_name="items", postgresql_where=sa.text("archived_at IS NULL")
    )
    op.drop_index(
        op.f("ix_items_section_id_sort_id"),
        table_name="items",
        postgresql_where=sa.text("archived_at IS NULL"),
    )
    op.drop_index(op.f("ix_items_photo_id"), table_name="items")
    op.drop_table("items")
    op.drop_index(op.f("ix_menu_sections_store_id"), table_name="menu_sections")
    op.drop_table("menu_sections")
    op.drop_index(op.f("ix_coupons_store_id"), table_name="coupons")
    op.drop_index(op.f("ix_coupons_city_id_ends_at"), table_name="coupons")
    op.drop_table("coupons")
    op.drop_index(op.f("ix_stores_photo_id"), table_name="stores")
    op.drop_index(op.f("ix_stores_city_id"), table_name="stores")
    op.drop_table("stores")
    op.drop_index(op.f("ix_user_sessions_user_id"), table_name="user_sessions")
    op.drop_index(op.f("ix_user_sessions_expires_at"), table_name="user_sessions")
    op.drop_table("user_sessions")
    op.drop_index(op.f("ix_riders_city_id"), table_name="riders")
    op.drop_table("riders")
    op.drop_index(op.f("ix_photos_uploader_id"), table_name="photos")
    op.drop_table("photos")
    op.drop_index(op.f("ix_deletion_requests_status"), table_name="deletion_requests")
    op.drop_table("deletion_requests")
    op.drop_index(op.f("ix_addresses_user_id"), table_name="addresses")
    op.drop_table("addresses")
    op.drop_index(op.f("ix_users_contact_phone"), table_name="users")
    op.drop_table("users")
    op.drop_index(op.f("ix_sign_in_challenges_retry_at"), table_name="sign_in_challenges")
    op.drop_index(op.f("ix_sign_in_challenges_requested_at"), table_name="sign_in_challenges")
    op.drop_table("sign_in_challenges")
    op.drop_table("deleted_identities")
    op.drop_table("cities")
