from typing import Literal
from uuid import UUID

from sqlalchemy import Index, Text
from sqlmodel import Field, SQLModel

from slipway.core.tables import BusinessRecord, json_field, reference_field

EventKind = Literal[
    "booking_created",
    "waiver_signed",
    "return_overdue",
    "check_in_flagged",
    "no_show_due",
    "morning_summary",
]


class NotificationEvent(BusinessRecord, table=True):
    __tablename__ = "notification_event"
    __table_args__ = (
        Index(None, "business_id", "created_at"),
        Index(None, "business_id", "deduplication_key", unique=True),
    )

    kind: EventKind = Field(sa_type=Text)
    title: str
    body: str
    booking_id: UUID | None = None
    # Whose action caused the event. They are not notified of it.
    actor_staff_id: UUID | None = None
    # Set by scheduled jobs, so that any number of runs publishes the event once.
    deduplication_key: str | None = None


class NotificationRead(SQLModel, table=True):
    __tablename__ = "notification_read"

    staff_id: UUID = reference_field("staff_member", primary_key=True)
    event_id: UUID = reference_field("notification_event", primary_key=True)


class NotificationPreference(SQLModel, table=True):
    """A staff member without a row has muted nothing."""

    __tablename__ = "notification_preference"

    staff_id: UUID = reference_field("staff_member", primary_key=True)
    muted_kinds: list[EventKind] = json_field(list[EventKind], default_factory=list)
