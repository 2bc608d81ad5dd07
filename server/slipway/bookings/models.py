from datetime import datetime
from decimal import Decimal
from typing import Literal
from uuid import UUID

from sqlalchemy import Column, Computed, Index, Text, column, func, text
from sqlalchemy.dialects.postgresql import TSTZRANGE, ExcludeConstraint
from sqlmodel import Field

from slipway.core.dates import count_minutes
from slipway.core.tables import BusinessRecord, DeletableRecord, reference_field

BookingSource = Literal["manual", "walkup", "online"]
BookingStatus = Literal["pending", "confirmed", "checked_out", "completed", "cancelled", "no_show"]
BookingLineState = Literal["reserved", "out", "returned", "cancelled"]
DeliveryKind = Literal["pickup", "dropoff"]
CancellationReason = Literal["cancelled_by_staff", "deposit_expired"]

DELIVERY_LABELS: dict[DeliveryKind, str] = {"dropoff": "Drop-off", "pickup": "Pickup"}

OPEN_STATUSES = ("pending", "confirmed", "checked_out")
# Open, and not waiting for a deposit.
CONFIRMED_STATUSES = ("confirmed", "checked_out")
CANCELLED_STATUSES = ("cancelled", "no_show")

# The time that a line keeps its fleet item, without the turnaround buffer. A line that is out
# has no upper bound, because it may become overdue.
OCCUPIED_RANGE_SQL = (
    "CASE state"
    " WHEN 'reserved' THEN tstzrange(starts_at, ends_at)"
    " WHEN 'out' THEN tstzrange(LEAST(starts_at, checked_out_at), NULL)"
    " WHEN 'returned' THEN tstzrange(checked_out_at, returned_at, '[]')"
    " END"
)
OCCUPIED_RANGE = Column("occupied_range", TSTZRANGE, Computed(OCCUPIED_RANGE_SQL, persisted=True))


class Booking(DeletableRecord, table=True):
    __table_args__ = (
        Index(None, "business_id", "number", unique=True),
        Index(None, "business_id", "starts_at"),
        # Search reads a customer's bookings and counts their rentals from this index alone.
        Index(
            None,
            "customer_id",
            "starts_at",
            postgresql_include=["id", "business_id", "deleted_at", "number", "status"],
        ),
        Index(
            "ix_booking_time_range",
            text("tstzrange(starts_at, ends_at)"),
            "business_id",
            postgresql_using="gist",
        ),
        Index("ix_booking_out", "business_id", postgresql_where=text("status = 'checked_out'")),
        Index("ix_booking_confirmed", "starts_at", postgresql_where=text("status = 'confirmed'")),
        Index("ix_booking_pending", "expires_at", postgresql_where=text("status = 'pending'")),
        Index("ix_booking_flagged", "business_id", postgresql_where=text("review_flag")),
        Index(
            "ix_booking_unpaid", "business_id", "starts_at", postgresql_where=text("balance > 0")
        ),
        Index(
            None,
            "contact_search_text",
            postgresql_using="gin",
            postgresql_ops={"contact_search_text": "gin_trgm_ops"},
            postgresql_with={"fastupdate": "off"},
            postgresql_where=text("contact_search_text IS NOT NULL"),
        ),
    )

    number: int
    # Counts changes to the lines, customer, delivery and status; an edit must name the latest.
    version: int = 1
    customer_id: UUID = reference_field("customer")
    source: BookingSource = Field(sa_type=Text)
    status: BookingStatus = Field(sa_type=Text)
    starts_at: datetime
    ends_at: datetime
    rider_count: int
    notes: str = ""

    # What an online customer typed. When set, it replaces the stored customer's details.
    contact_name: str | None = None
    contact_phone: str | None = None
    contact_email: str | None = None
    contact_search_text: str | None = None

    tax_pct: Decimal
    subtotal: Decimal = Decimal(0)
    delivery_fee: Decimal = Decimal(0)
    tax: Decimal = Decimal(0)
    total: Decimal = Decimal(0)
    paid_amount: Decimal
    balance: Decimal = Decimal(0)

    # A pending booking is released at this time.
    expires_at: datetime | None = None
    cancellation_reason: CancellationReason | None = Field(default=None, sa_type=Text)
    review_flag: bool = False
    # Distinct riders with a signed waiver.
    signed_waiver_count: int = 0
    waiver_link_sent_at: datetime | None = None


class BookingLine(DeletableRecord, table=True):
    __tablename__ = "booking_line"
    __mapper_args__ = {"exclude_properties": ["occupied_range"]}  # noqa: RUF012
    __table_args__ = (
        Index(None, "booking_id"),
        OCCUPIED_RANGE,
        # A GiST index splits by its first column, so the range goes first.
        Index(None, "occupied_range", "business_id", postgresql_using="gist"),
        Index(
            "ix_booking_line_out",
            "fleet_item_id",
            unique=True,
            postgresql_where=text("state = 'out'"),
        ),
        # The backstop behind the locks in `availability`. Deferred, so that one edit can
        # exchange the fleet items of two lines.
        ExcludeConstraint(
            ("fleet_item_id", "="),
            (func.tstzrange(column("starts_at"), column("ends_at")), "&&"),
            name="ex_booking_line_overlap",
            where=text("state IN ('reserved', 'out')"),
            deferrable=True,
            initially="DEFERRED",
        ),
    )

    booking_id: UUID = reference_field("booking")
    fleet_item_id: UUID = reference_field("fleet_item")
    position: int
    starts_at: datetime
    ends_at: datetime
    price: Decimal
    # Time already paid for on the line that this one replaced in a mid-rental swap.
    prepaid_minutes: int = 0
    state: BookingLineState = Field(default="reserved", sa_type=Text)
    checked_out_at: datetime | None = None
    returned_at: datetime | None = None

    @property
    def duration_minutes(self) -> int:
        return count_minutes(self.starts_at, self.ends_at)


class Delivery(BusinessRecord, table=True):
    booking_id: UUID = reference_field("booking", unique=True)
    kind: DeliveryKind = Field(sa_type=Text)
    zone_id: UUID = reference_field("delivery_zone")
    zone_name: str
    address: str
    postcode: str = ""
    fee: Decimal
