"""Create tables"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "account",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("email", sa.String(), nullable=True),
        sa.Column("phone", sa.String(), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_account")),
        sa.UniqueConstraint("email", name=op.f("uq_account_email")),
        sa.UniqueConstraint("phone", name=op.f("uq_account_phone")),
    )
    op.create_table(
        "business",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("country", sa.String(), nullable=False),
        sa.Column("time_zone", sa.String(), nullable=False),
        sa.Column("currency", sa.String(), nullable=False),
        sa.Column("tax_pct", sa.Numeric(), nullable=False),
        sa.Column("buffer_minutes", sa.Integer(), nullable=False),
        sa.Column("weekly_hours", postgresql.JSONB(), nullable=False),
        sa.Column("closed_dates", postgresql.JSONB(), nullable=False),
        sa.Column("address", sa.String(), nullable=False),
        sa.Column("phone", sa.String(), nullable=True),
        sa.Column("email", sa.String(), nullable=True),
        sa.Column("tax_id", sa.String(), nullable=False),
        sa.Column("invoice_footer", sa.String(), nullable=False),
        sa.Column("logo_key", sa.String(), nullable=True),
        sa.Column("widget_key", sa.String(), nullable=False),
        sa.Column("deposit_pct", sa.Numeric(), nullable=False),
        sa.Column("min_notice_minutes", sa.Integer(), nullable=False),
        sa.Column("max_advance_days", sa.Integer(), nullable=False),
        sa.Column("cancellation_terms", sa.String(), nullable=False),
        sa.Column("late_grace_minutes", sa.Integer(), nullable=False),
        sa.Column("late_hourly_fee", sa.Numeric(), nullable=True),
        sa.Column("fuel_quarter_fee", sa.Numeric(), nullable=False),
        sa.Column("lost_vest_fee", sa.Numeric(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_business")),
        sa.UniqueConstraint("widget_key", name=op.f("uq_business_widget_key")),
    )
    op.create_table(
        "customer",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("phone", sa.String(), nullable=False),
        sa.Column("email", sa.String(), nullable=True),
        sa.Column("notes", sa.String(), nullable=False),
        sa.Column("search_text", sa.String(), nullable=False),
        sa.Column("last_active_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_customer")),
    )
    op.create_index(
        op.f("ix_customer_business_id_last_active_at"),
        "customer",
        ["business_id", "last_active_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_customer_business_id_phone"), "customer", ["business_id", "phone"], unique=False
    )
    op.create_index(
        op.f("ix_customer_search_text"),
        "customer",
        ["search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
        postgresql_with={"fastupdate": "off"},
    )
    op.create_table(
        "delivery_zone",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("fee", sa.Numeric(), nullable=False),
        sa.Column("postcodes", postgresql.JSONB(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_delivery_zone")),
    )
    op.create_index(
        op.f("ix_delivery_zone_business_id"), "delivery_zone", ["business_id"], unique=False
    )
    op.create_table(
        "fleet_item",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("type", sa.Text(), nullable=False),
        sa.Column("capacity", sa.Integer(), nullable=False),
        sa.Column("hourly_price", sa.Numeric(), nullable=False),
        sa.Column("presets", postgresql.JSONB(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("show_online", sa.Boolean(), nullable=False),
        sa.Column("standard_vest_count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_fleet_item")),
    )
    op.create_index(op.f("ix_fleet_item_business_id"), "fleet_item", ["business_id"], unique=False)
    op.create_table(
        "idempotency_record",
        sa.Column("caller", sa.String(), nullable=False),
        sa.Column("route", sa.String(), nullable=False),
        sa.Column("key", sa.String(), nullable=False),
        sa.Column("request_hash", sa.String(), nullable=False),
        sa.Column("response", postgresql.JSONB(), nullable=True),
        sa.PrimaryKeyConstraint("caller", "route", "key", name=op.f("pk_idempotency_record")),
    )
    op.create_table(
        "media_file",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("key", sa.String(), nullable=False),
        sa.Column("content_type", sa.String(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_media_file")),
        sa.UniqueConstraint("key", name=op.f("uq_media_file_key")),
    )
    op.create_table(
        "notification_event",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("title", sa.String(), nullable=False),
        sa.Column("body", sa.String(), nullable=False),
        sa.Column("booking_id", sa.Uuid(), nullable=True),
        sa.Column("actor_staff_id", sa.Uuid(), nullable=True),
        sa.Column("deduplication_key", sa.String(), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notification_event")),
    )
    op.create_index(
        op.f("ix_notification_event_business_id_created_at"),
        "notification_event",
        ["business_id", "created_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_notification_event_business_id_deduplication_key"),
        "notification_event",
        ["business_id", "deduplication_key"],
        unique=True,
    )
    op.create_table(
        "rate_limit_window",
        sa.Column("key", sa.String(), nullable=False),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("request_count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_rate_limit_window")),
        prefixes=["UNLOGGED"],
    )
    op.create_table(
        "sign_in_code",
        sa.Column("address", sa.String(), nullable=False),
        sa.Column("code_hash", sa.String(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("address", name=op.f("pk_sign_in_code")),
    )
    op.create_table(
        "waiver_template",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("text", sa.String(), nullable=False),
        sa.Column("staff_id", sa.Uuid(), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_waiver_template")),
    )
    op.create_index(
        op.f("ix_waiver_template_business_id_version"),
        "waiver_template",
        ["business_id", "version"],
        unique=True,
    )
    op.create_table(
        "booking",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("number", sa.Integer(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column("source", sa.Text(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("rider_count", sa.Integer(), nullable=False),
        sa.Column("notes", sa.String(), nullable=False),
        sa.Column("contact_name", sa.String(), nullable=True),
        sa.Column("contact_phone", sa.String(), nullable=True),
        sa.Column("contact_email", sa.String(), nullable=True),
        sa.Column("contact_search_text", sa.String(), nullable=True),
        sa.Column("tax_pct", sa.Numeric(), nullable=False),
        sa.Column("subtotal", sa.Numeric(), nullable=False),
        sa.Column("delivery_fee", sa.Numeric(), nullable=False),
        sa.Column("tax", sa.Numeric(), nullable=False),
        sa.Column("total", sa.Numeric(), nullable=False),
        sa.Column("paid_amount", sa.Numeric(), nullable=False),
        sa.Column("balance", sa.Numeric(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("cancellation_reason", sa.Text(), nullable=True),
        sa.Column("review_flag", sa.Boolean(), nullable=False),
        sa.Column("signed_waiver_count", sa.Integer(), nullable=False),
        sa.Column("waiver_link_sent_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["customer_id"],
            ["customer.id"],
            name=op.f("fk_booking_customer_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_booking")),
    )
    op.create_index(
        op.f("ix_booking_business_id_number"), "booking", ["business_id", "number"], unique=True
    )
    op.create_index(
        op.f("ix_booking_business_id_starts_at"),
        "booking",
        ["business_id", "starts_at"],
        unique=False,
    )
    op.create_index(
        "ix_booking_confirmed",
        "booking",
        ["starts_at"],
        unique=False,
        postgresql_where=sa.text("status = 'confirmed'"),
    )
    op.create_index(
        op.f("ix_booking_contact_search_text"),
        "booking",
        ["contact_search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"contact_search_text": "gin_trgm_ops"},
        postgresql_with={"fastupdate": "off"},
        postgresql_where=sa.text("contact_search_text IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_booking_customer_id_starts_at"),
        "booking",
        ["customer_id", "starts_at"],
        unique=False,
        postgresql_include=["id", "business_id", "deleted_at", "number", "status"],
    )
    op.create_index(
        "ix_booking_flagged",
        "booking",
        ["business_id"],
        unique=False,
        postgresql_where=sa.text("review_flag"),
    )
    op.create_index(
        "ix_booking_out",
        "booking",
        ["business_id"],
        unique=False,
        postgresql_where=sa.text("status = 'checked_out'"),
    )
    op.create_index(
        "ix_booking_pending",
        "booking",
        ["expires_at"],
        unique=False,
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_index(
        "ix_booking_time_range",
        "booking",
        [sa.literal_column("tstzrange(starts_at, ends_at)"), "business_id"],
        unique=False,
        postgresql_using="gist",
    )
    op.create_index(
        "ix_booking_unpaid",
        "booking",
        ["business_id", "starts_at"],
        unique=False,
        postgresql_where=sa.text("balance > 0"),
    )
    op.create_table(
        "business_counter",
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("value", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"],
            ["business.id"],
            name=op.f("fk_business_counter_business_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("business_id", "name", name=op.f("pk_business_counter")),
    )
    op.create_table(
        "unavailability_period",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("fleet_item_id", sa.Uuid(), nullable=True),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column("notes", sa.String(), nullable=False),
        sa.ForeignKeyConstraint(
            ["fleet_item_id"],
            ["fleet_item.id"],
            name=op.f("fk_unavailability_period_fleet_item_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_unavailability_period")),
    )
    op.create_index(
        op.f("ix_unavailability_period_business_id_ends_at"),
        "unavailability_period",
        ["business_id", "ends_at"],
        unique=False,
    )
    op.create_table(
        "adjustment",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("booking_id", sa.Uuid(), nullable=False),
        sa.Column("staff_id", sa.Uuid(), nullable=True),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("amount", sa.Numeric(), nullable=False),
        sa.Column("reason", sa.String(), nullable=False),
        sa.ForeignKeyConstraint(
            ["booking_id"],
            ["booking.id"],
            name=op.f("fk_adjustment_booking_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_adjustment")),
    )
    op.create_index(op.f("ix_adjustment_booking_id"), "adjustment", ["booking_id"], unique=False)
    op.create_table(
        "booking_history_entry",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("booking_id", sa.Uuid(), nullable=False),
        sa.Column("staff_id", sa.Uuid(), nullable=True),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("details", postgresql.JSONB(), nullable=False),
        sa.ForeignKeyConstraint(
            ["booking_id"],
            ["booking.id"],
            name=op.f("fk_booking_history_entry_booking_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_booking_history_entry")),
    )
    op.create_index(
        op.f("ix_booking_history_entry_booking_id"),
        "booking_history_entry",
        ["booking_id"],
        unique=False,
    )
    op.create_table(
        "booking_line",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("booking_id", sa.Uuid(), nullable=False),
        sa.Column("fleet_item_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("price", sa.Numeric(), nullable=False),
        sa.Column("prepaid_minutes", sa.Integer(), nullable=False),
        sa.Column("state", sa.Text(), nullable=False),
        sa.Column("checked_out_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("returned_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "occupied_range",
            postgresql.TSTZRANGE(),
            sa.Computed(
                "CASE state WHEN 'reserved' THEN tstzrange(starts_at, ends_at) WHEN 'out' THEN tstzrange(LEAST(starts_at, checked_out_at), NULL) WHEN 'returned' THEN tstzrange(checked_out_at, returned_at, '[]') END",
                persisted=True,
            ),
            nullable=True,
        ),
        postgresql.ExcludeConstraint(
            (sa.column("fleet_item_id"), "="),
            (sa.text("tstzrange(starts_at, ends_at)"), "&&"),
            where=sa.text("state IN ('reserved', 'out')"),
            deferrable="True",
            initially="DEFERRED",
            using="gist",
            name="ex_booking_line_overlap",
        ),
        sa.ForeignKeyConstraint(
            ["booking_id"],
            ["booking.id"],
            name=op.f("fk_booking_line_booking_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["fleet_item_id"],
            ["fleet_item.id"],
            name=op.f("fk_booking_line_fleet_item_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_booking_line")),
    )
    op.create_index(
        op.f("ix_booking_line_booking_id"), "booking_line", ["booking_id"], unique=False
    )
    op.create_index(
        op.f("ix_booking_line_occupied_range_business_id"),
        "booking_line",
        ["occupied_range", "business_id"],
        unique=False,
        postgresql_using="gist",
    )
    op.create_index(
        "ix_booking_line_out",
        "booking_line",
        ["fleet_item_id"],
        unique=True,
        postgresql_where=sa.text("state = 'out'"),
    )
    op.create_table(
        "delivery",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("booking_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("zone_id", sa.Uuid(), nullable=False),
        sa.Column("zone_name", sa.String(), nullable=False),
        sa.Column("address", sa.String(), nullable=False),
        sa.Column("postcode", sa.String(), nullable=False),
        sa.Column("fee", sa.Numeric(), nullable=False),
        sa.ForeignKeyConstraint(
            ["booking_id"],
            ["booking.id"],
            name=op.f("fk_delivery_booking_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["zone_id"],
            ["delivery_zone.id"],
            name=op.f("fk_delivery_zone_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_delivery")),
        sa.UniqueConstraint("booking_id", name=op.f("uq_delivery_booking_id")),
    )
    op.create_table(
        "invoice",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("booking_id", sa.Uuid(), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.Integer(), nullable=False),
        sa.Column("seller", postgresql.JSONB(), nullable=False),
        sa.Column("customer", postgresql.JSONB(), nullable=False),
        sa.Column("charges", postgresql.JSONB(), nullable=False),
        sa.ForeignKeyConstraint(
            ["booking_id"],
            ["booking.id"],
            name=op.f("fk_invoice_booking_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_invoice")),
    )
    op.create_index(op.f("ix_invoice_booking_id"), "invoice", ["booking_id"], unique=False)
    op.create_index(
        op.f("ix_invoice_business_id_number"), "invoice", ["business_id", "number"], unique=True
    )
    op.create_table(
        "online_booking",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("booking_id", sa.Uuid(), nullable=False),
        sa.Column("deposit_amount", sa.Numeric(), nullable=False),
        sa.Column("phone", sa.String(), nullable=False),
        sa.Column("client_address", sa.String(), nullable=False),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["booking_id"],
            ["booking.id"],
            name=op.f("fk_online_booking_booking_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_online_booking")),
        sa.UniqueConstraint("booking_id", name=op.f("uq_online_booking_booking_id")),
    )
    op.create_index(
        op.f("ix_online_booking_business_id_client_address_ends_at"),
        "online_booking",
        ["business_id", "client_address", "ends_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_online_booking_business_id_phone_ends_at"),
        "online_booking",
        ["business_id", "phone", "ends_at"],
        unique=False,
    )
    op.create_table(
        "outbox_message",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("channel", sa.Text(), nullable=False),
        sa.Column("kind", sa.String(), nullable=False),
        sa.Column("recipient", sa.String(), nullable=False),
        sa.Column("booking_id", sa.Uuid(), nullable=True),
        sa.Column("staff_id", sa.Uuid(), nullable=True),
        sa.Column("payload", postgresql.JSONB(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("last_error", sa.String(), nullable=True),
        sa.ForeignKeyConstraint(
            ["booking_id"],
            ["booking.id"],
            name=op.f("fk_outbox_message_booking_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_outbox_message")),
    )
    op.create_index(
        op.f("ix_outbox_message_booking_id"), "outbox_message", ["booking_id"], unique=False
    )
    op.create_index(
        op.f("ix_outbox_message_channel_next_attempt_at"),
        "outbox_message",
        ["channel", "next_attempt_at"],
        unique=False,
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_table(
        "payment",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("booking_id", sa.Uuid(), nullable=False),
        sa.Column("staff_id", sa.Uuid(), nullable=True),
        sa.Column("amount", sa.Numeric(), nullable=False),
        sa.Column("method", sa.Text(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("reference", sa.String(), nullable=False),
        sa.Column("occurred_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("void_reason", sa.String(), nullable=True),
        sa.Column("card_reference", sa.String(), nullable=True),
        sa.Column("receipt_email", sa.String(), nullable=True),
        sa.Column("card_label", sa.String(), nullable=True),
        sa.Column("processor_ref", sa.String(), nullable=True),
        sa.Column("decline_reason", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["booking_id"],
            ["booking.id"],
            name=op.f("fk_payment_booking_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_payment")),
    )
    op.create_index(op.f("ix_payment_booking_id"), "payment", ["booking_id"], unique=False)
    op.create_index(
        op.f("ix_payment_business_id_occurred_at"),
        "payment",
        ["business_id", "occurred_at"],
        unique=False,
    )
    op.create_index(
        "ix_payment_pending",
        "payment",
        ["created_at"],
        unique=False,
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_table(
        "waiver",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("booking_id", sa.Uuid(), nullable=False),
        sa.Column("rider_id", sa.Uuid(), nullable=False),
        sa.Column("rider_name", sa.String(), nullable=False),
        sa.Column("date_of_birth", sa.Date(), nullable=False),
        sa.Column("guardian_name", sa.String(), nullable=True),
        sa.Column("guardian_relationship", sa.String(), nullable=True),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("agreement_text", sa.String(), nullable=False),
        sa.Column("agreement_sha256", sa.String(), nullable=False),
        sa.Column("template_version", sa.Integer(), nullable=False),
        sa.Column("signed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ip_address", sa.String(), nullable=False),
        sa.Column("staff_id", sa.Uuid(), nullable=True),
        sa.Column("signature_key", sa.String(), nullable=False),
        sa.Column("id_photo_key", sa.String(), nullable=False),
        sa.Column("pdf_key", sa.String(), nullable=False),
        sa.Column("card_reference", sa.String(), nullable=True),
        sa.Column("card_label", sa.String(), nullable=True),
        sa.Column("cardholder_name", sa.String(), nullable=True),
        sa.Column("voided_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("void_reason", sa.String(), nullable=True),
        sa.ForeignKeyConstraint(
            ["booking_id"],
            ["booking.id"],
            name=op.f("fk_waiver_booking_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_waiver")),
    )
    op.create_index(op.f("ix_waiver_booking_id"), "waiver", ["booking_id"], unique=False)
    op.create_table(
        "inspection",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("booking_id", sa.Uuid(), nullable=False),
        sa.Column("booking_line_id", sa.Uuid(), nullable=False),
        sa.Column("staff_id", sa.Uuid(), nullable=True),
        sa.Column("phase", sa.Text(), nullable=False),
        sa.Column("fuel_pct", sa.Integer(), nullable=True),
        sa.Column("vest_count", sa.Integer(), nullable=False),
        sa.Column("notes", sa.String(), nullable=False),
        sa.Column("has_damage", sa.Boolean(), nullable=False),
        sa.Column("photo_keys", postgresql.JSONB(), nullable=False),
        sa.Column("occurred_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("late_minutes", sa.Integer(), nullable=False),
        sa.Column("missing_vest_count", sa.Integer(), nullable=False),
        sa.Column("suggested_charges", postgresql.JSONB(), nullable=False),
        sa.ForeignKeyConstraint(
            ["booking_id"],
            ["booking.id"],
            name=op.f("fk_inspection_booking_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["booking_line_id"],
            ["booking_line.id"],
            name=op.f("fk_inspection_booking_line_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_inspection")),
    )
    op.create_index(op.f("ix_inspection_booking_id"), "inspection", ["booking_id"], unique=False)
    op.create_table(
        "refund",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("booking_id", sa.Uuid(), nullable=False),
        sa.Column("payment_id", sa.Uuid(), nullable=False),
        sa.Column("staff_id", sa.Uuid(), nullable=True),
        sa.Column("amount", sa.Numeric(), nullable=False),
        sa.Column("reason", sa.String(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("occurred_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("processor_ref", sa.String(), nullable=True),
        sa.ForeignKeyConstraint(
            ["booking_id"],
            ["booking.id"],
            name=op.f("fk_refund_booking_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["payment_id"],
            ["payment.id"],
            name=op.f("fk_refund_payment_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_refund")),
    )
    op.create_index(op.f("ix_refund_booking_id"), "refund", ["booking_id"], unique=False)
    op.create_index(
        op.f("ix_refund_business_id_occurred_at"),
        "refund",
        ["business_id", "occurred_at"],
        unique=False,
    )
    op.create_index(
        "ix_refund_pending",
        "refund",
        ["created_at"],
        unique=False,
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_table(
        "staff_member",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("account_id", sa.Uuid(), nullable=True),
        sa.Column("role", sa.Text(), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("email", sa.String(), nullable=True),
        sa.Column("phone", sa.String(), nullable=True),
        sa.Column("push_opt_in", sa.Boolean(), nullable=False),
        sa.Column("invitation_message_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["account.id"],
            name=op.f("fk_staff_member_account_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["invitation_message_id"],
            ["outbox_message.id"],
            name=op.f("fk_staff_member_invitation_message_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_staff_member")),
    )
    op.create_index(
        op.f("ix_staff_member_account_id"),
        "staff_member",
        ["account_id"],
        unique=True,
        postgresql_where=sa.text("deleted_at IS NULL"),
    )
    op.create_index(
        op.f("ix_staff_member_business_id"), "staff_member", ["business_id"], unique=False
    )
    op.create_index(op.f("ix_staff_member_email"), "staff_member", ["email"], unique=False)
    op.create_index(op.f("ix_staff_member_phone"), "staff_member", ["phone"], unique=False)
    op.create_table(
        "assistant_message",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("sequence", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("staff_id", sa.Uuid(), nullable=False),
        sa.Column("role", sa.Text(), nullable=False),
        sa.Column("text", sa.String(), nullable=False),
        sa.Column("bookings", postgresql.JSONB(), nullable=False),
        sa.Column("proposal", postgresql.JSONB(), nullable=True),
        sa.Column("proposal_status", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["staff_id"],
            ["staff_member.id"],
            name=op.f("fk_assistant_message_staff_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_assistant_message")),
    )
    op.create_index(
        op.f("ix_assistant_message_staff_id_sequence"),
        "assistant_message",
        ["staff_id", "sequence"],
        unique=False,
    )
    op.create_table(
        "notification_preference",
        sa.Column("staff_id", sa.Uuid(), nullable=False),
        sa.Column("muted_kinds", postgresql.JSONB(), nullable=False),
        sa.ForeignKeyConstraint(
            ["staff_id"],
            ["staff_member.id"],
            name=op.f("fk_notification_preference_staff_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("staff_id", name=op.f("pk_notification_preference")),
    )
    op.create_table(
        "notification_read",
        sa.Column("staff_id", sa.Uuid(), nullable=False),
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["event_id"],
            ["notification_event.id"],
            name=op.f("fk_notification_read_event_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["staff_id"],
            ["staff_member.id"],
            name=op.f("fk_notification_read_staff_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("staff_id", "event_id", name=op.f("pk_notification_read")),
    )


def downgrade() -> None:
    op.drop_table("notification_read")
    op.drop_table("notification_preference")
    op.drop_index(op.f("ix_assistant_message_staff_id_sequence"), table_name="assistant_message")
    op.drop_table("assistant_message")
    op.drop_index(op.f("ix_staff_member_phone"), table_name="staff_member")
    op.drop_index(op.f("ix_staff_member_email"), table_name="staff_member")
    op.drop_index(op.f("ix_staff_member_business_id"), table_name="staff_member")
    op.drop_index(
        op.f("ix_staff_member_account_id"),
        table_name="staff_member",
        postgresql_where=sa.text("deleted_at IS NULL"),
    )
    op.drop_table("staff_member")
    op.drop_index(
        "ix_refund_pending", table_name="refund", postgresql_where=sa.text("status = 'pending'")
    )
    op.drop_index(op.f("ix_refund_business_id_occurred_at"), table_name="refund")
    op.drop_index(op.f("ix_refund_booking_id"), table_name="refund")
    op.drop_table("refund")
    op.drop_index(op.f("ix_inspection_booking_id"), table_name="inspection")
    op.drop_table("inspection")
    op.drop_index(op.f("ix_waiver_booking_id"), table_name="waiver")
    op.drop_table("waiver")
    op.drop_index(
        "ix_payment_pending", table_name="payment", postgresql_where=sa.text("status = 'pending'")
    )
    op.drop_index(op.f("ix_payment_business_id_occurred_at"), table_name="payment")
    op.drop_index(op.f("ix_payment_booking_id"), table_name="payment")
    op.drop_table("payment")
    op.drop_index(
        op.f("ix_outbox_message_channel_next_attempt_at"),
        table_name="outbox_message",
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.drop_index(op.f("ix_outbox_message_booking_id"), table_name="outbox_message")
    op.drop_table("outbox_message")
    op.drop_index(op.f("ix_online_booking_business_id_phone_ends_at"), table_name="online_booking")
    op.drop_index(
        op.f("ix_online_booking_business_id_client_address_ends_at"), table_name="online_booking"
    )
    op.drop_table("online_booking")
    op.drop_index(op.f("ix_invoice_business_id_number"), table_name="invoice")
    op.drop_index(op.f("ix_invoice_booking_id"), table_name="invoice")
    op.drop_table("invoice")
    op.drop_table("delivery")
    op.drop_index(
        "ix_booking_line_out", table_name="booking_line", postgresql_where=sa.text("state = 'out'")
    )
    op.drop_index(
        op.f("ix_booking_line_occupied_range_business_id"),
        table_name="booking_line",
        postgresql_using="gist",
    )
    op.drop_index(op.f("ix_booking_line_booking_id"), table_name="booking_line")
    op.drop_table("booking_line")
    op.drop_index(op.f("ix_booking_history_entry_booking_id"), table_name="booking_history_entry")
    op.drop_table("booking_history_entry")
    op.drop_index(op.f("ix_adjustment_booking_id"), table_name="adjustment")
    op.drop_table("adjustment")
    op.drop_index(
        op.f("ix_unavailability_period_business_id_ends_at"), table_name="unavailability_period"
    )
    op.drop_table("unavailability_period")
    op.drop_table("business_counter")
    op.drop_index(
        "ix_booking_unpaid", table_name="booking", postgresql_where=sa.text("balance > 0")
    )
    op.drop_index("ix_booking_time_range", table_name="booking", postgresql_using="gist")
    op.drop_index(
        "ix_booking_pending", table_name="booking", postgresql_where=sa.text("status = 'pending'")
    )
    op.drop_index(
        "ix_booking_out", table_name="booking", postgresql_where=sa.text("status = 'checked_out'")
    )
    op.drop_index(
        "ix_booking_flagged", table_name="booking", postgresql_where=sa.text("review_flag")
    )
    op.drop_index(
        op.f("ix_booking_customer_id_starts_at"),
        table_name="booking",
        postgresql_include=["id", "business_id", "deleted_at", "number", "status"],
    )
    op.drop_index(
        op.f("ix_booking_contact_search_text"),
        table_name="booking",
        postgresql_using="gin",
        postgresql_ops={"contact_search_text": "gin_trgm_ops"},
        postgresql_with={"fastupdate": "off"},
        postgresql_where=sa.text("contact_search_text IS NOT NULL"),
    )
    op.drop_index(
        "ix_booking_confirmed",
        table_name="booking",
        postgresql_where=sa.text("status = 'confirmed'"),
    )
    op.drop_index(op.f("ix_booking_business_id_starts_at"), table_name="booking")
    op.drop_index(op.f("ix_booking_business_id_number"), table_name="booking")
    op.drop_table("booking")
    op.drop_index(op.f("ix_waiver_template_business_id_version"), table_name="waiver_template")
    op.drop_table("waiver_template")
    op.drop_table("sign_in_code")
    op.drop_table("rate_limit_window")
    op.drop_index(
        op.f("ix_notification_event_business_id_deduplication_key"), table_name="notification_event"
    )
    op.drop_index(
        op.f("ix_notification_event_business_id_created_at"), table_name="notification_event"
    )
    op.drop_table("notification_event")
    op.drop_table("media_file")
    op.drop_table("idempotency_record")
    op.drop_index(op.f("ix_fleet_item_business_id"), table_name="fleet_item")
    op.drop_table("fleet_item")
    op.drop_index(op.f("ix_delivery_zone_business_id"), table_name="delivery_zone")
    op.drop_table("delivery_zone")
    op.drop_index(
        op.f("ix_customer_search_text"),
        table_name="customer",
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
        postgresql_with={"fastupdate": "off"},
    )
    op.drop_index(op.f("ix_customer_business_id_phone"), table_name="customer")
    op.drop_index(op.f("ix_customer_business_id_last_active_at"), table_name="customer")
    op.drop_table("customer")
    op.drop_table("business")
    op.drop_table("account")
