from typing import Literal
from uuid import UUID

from sqlalchemy import Text
from sqlmodel import Field

from slipway.core.tables import BusinessRecord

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

    kind: EventKind = Field(sa_type=Text)
    booking_id: UUID | None = None
    actor_staff_id: UUID | None = None
    subject_name: str | None = None
