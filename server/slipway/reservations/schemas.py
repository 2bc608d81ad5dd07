from datetime import datetime
from decimal import Decimal
from typing import Literal
from uuid import UUID

from slipway.core.schemas import ApiModel

FleetItemAvailabilityStatus = Literal["free", "booked", "overdue", "closed", "maintenance"]


class FleetItemAvailability(ApiModel):
    fleet_item_id: UUID
    status: FleetItemAvailabilityStatus
    price: Decimal
    # The first later start at which the same duration fits, if that is known.
    next_free_at: datetime | None = None


class Replacement(ApiModel):
    """A free fleet item of the same type for a line that conflicts."""

    line_index: int
    fleet_item_id: UUID
    fleet_item_name: str
    price: Decimal


class BookingAlternatives(ApiModel):
    replacements: list[Replacement]
    # Starts of the first line at which every line is free, nearest first.
    start_times: list[datetime]


class ZoneMatch(ApiModel):
    # None for a postcode outside the delivery area.
    zone_id: UUID | None
