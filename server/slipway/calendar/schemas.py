from datetime import date, datetime
from typing import Literal
from uuid import UUID

from slipway.core.schemas import ApiModel
from slipway.unavailability.schemas import UnavailabilityPeriodResponse

OccupancyStatus = Literal["pending", "confirmed", "out", "returned"]


class Occupancy(ApiModel):
    """The time that a booking line takes its fleet item, without the turnaround buffer."""

    status: OccupancyStatus
    starts_at: datetime
    ends_at: datetime
    # The scheduled end of a line that is out. Past it, a client extends the line to its own clock.
    due_at: datetime | None


class CalendarLine(Occupancy):
    id: UUID
    booking_id: UUID
    fleet_item_id: UUID
    customer_name: str
    has_delivery: bool


class CalendarDay(ApiModel):
    lines: list[CalendarLine]
    periods: list[UnavailabilityPeriodResponse]


class FleetItemOccupancies(ApiModel):
    fleet_item_id: UUID
    occupancies: list[Occupancy]


class CalendarWeek(ApiModel):
    # Only fleet items that have an occupancy.
    fleet_items: list[FleetItemOccupancies]
    periods: list[UnavailabilityPeriodResponse]


class DayLoad(ApiModel):
    date: date
    booking_count: int
    # Booked time as a share of the bookable time in opening hours, from 0 to 100.
    booked_pct: int
    # The business does not open, or periods cover all of its opening hours.
    is_closed: bool
    has_period: bool
