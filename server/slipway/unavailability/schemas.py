from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from slipway.bookings.responses import BookingSummary
from slipway.core.schemas import ApiModel, BusinessDate, ShortText, Timestamp
from slipway.unavailability.models import UnavailabilityReason

MAX_BATCH_SIZE = 200

MoveFailure = Literal["no_free_fleet_item", "not_movable"]


class PeriodScope(ApiModel):
    # None closes the whole fleet.
    fleet_item_id: UUID | None = None
    starts_at: Timestamp
    ends_at: Timestamp


class UnavailabilityPeriodInput(PeriodScope):
    reason: UnavailabilityReason
    notes: ShortText = ""


class UnavailabilityPeriodResponse(ApiModel):
    id: UUID
    fleet_item_id: UUID | None
    starts_at: datetime
    ends_at: datetime
    reason: UnavailabilityReason
    notes: str


class UnavailabilityPeriodSummary(UnavailabilityPeriodResponse):
    affected_booking_count: int


class UnavailabilityPeriodDetail(UnavailabilityPeriodResponse):
    affected_bookings: list[BookingSummary]


class BookingBatch(ApiModel):
    booking_ids: Annotated[list[UUID], Field(min_length=1, max_length=MAX_BATCH_SIZE)]
    # Emails each changed booking's customer who has an address.
    notify_customers: bool = False


class MoveRequest(BookingBatch):
    # Each booking starts on this date at its own local time. None keeps its date.
    date: BusinessDate | None = None


class MovedLine(ApiModel):
    id: UUID
    fleet_item_id: UUID
    fleet_item_name: str
    starts_at: datetime
    ends_at: datetime


class BookingMove(ApiModel):
    booking_id: UUID
    # Empty when `failure` is set.
    lines: list[MovedLine]
    failure: MoveFailure | None = None


class MoveResult(ApiModel):
    moves: list[BookingMove]


class CancellationResult(ApiModel):
    cancelled_booking_ids: list[UUID]
