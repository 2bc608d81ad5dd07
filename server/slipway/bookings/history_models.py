from typing import Literal
from uuid import UUID

from sqlalchemy import BigInteger, Column, Identity, Text
from sqlmodel import Field

from slipway.core.schemas import ApiModel
from slipway.core.tables import BusinessRecord, json_field, reference_field

HistoryKind = Literal[
    "created",
    "edited",
    "confirmed",
    "cancelled",
    "released",
    "no_show",
    "deleted",
    "payment_recorded",
    "payment_failed",
    "payment_voided",
    "refund_recorded",
    "adjustment_added",
    "adjustment_removed",
    "checked_out",
    "checked_in",
    "line_swapped",
    "waiver_link_sent",
    "waiver_signed",
    "waiver_voided",
    "waiver_overridden",
    "review_resolved",
]
ChangedField = Literal[
    "customer",
    "line",
    "fleet_item",
    "starts_at",
    "duration_minutes",
    "rider_count",
    "delivery",
    "notes",
    "total",
]


class FieldChange(ApiModel):
    """Values are names, ISO times or numbers. A `line` change has no `before` when the line was
    added and no `after` when it was removed."""

    field: ChangedField
    fleet_item_name: str | None = None
    before: str | None = None
    after: str | None = None


class HistoryDetails(ApiModel):
    amount: str | None = None
    # The payment method or the adjustment kind.
    category: str | None = None
    # The fleet item or the rider that the entry is about.
    subject_name: str | None = None
    reason: str | None = None
    changes: list[FieldChange] = Field(default_factory=list)


class BookingHistoryEntry(BusinessRecord, table=True):
    __tablename__ = "booking_history_entry"

    # Orders the entries that one request writes at the same `created_at`.
    sequence: int | None = Field(default=None, sa_column=Column(BigInteger, Identity()))
    booking_id: UUID = reference_field("booking", index=True)
    staff_id: UUID | None = None
    kind: HistoryKind = Field(sa_type=Text)
    details: HistoryDetails = json_field(HistoryDetails)
