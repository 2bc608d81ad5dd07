"""How much time the fleet can be booked on a day. Nothing here reads the database."""

from collections.abc import Collection, Iterable, Sequence
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from uuid import UUID

from slipway.business.hours import get_weekday_range, is_open_on
from slipway.business.models import Business
from slipway.core.dates import get_date_bounds
from slipway.unavailability.schemas import UnavailabilityPeriodResponse as Period


@dataclass(frozen=True, slots=True)
class BusinessDay:
    date: date
    starts_at: datetime
    ends_at: datetime
    # A day on which the business does not open keeps its weekday's stored hours.
    opens_at: datetime
    closes_at: datetime
    is_open: bool


def build_business_day(business: Business, day: date) -> BusinessDay:
    opens_at, closes_at = get_weekday_range(business, day)
    return BusinessDay(
        day,
        *get_date_bounds(day, day, business.time_zone),
        opens_at=opens_at,
        closes_at=closes_at,
        is_open=is_open_on(business, day),
    )


def calculate_uncovered_time(day: BusinessDay, periods: Iterable[Period]) -> timedelta:
    """The opening hours that none of `periods`, which are in start order, covers."""
    uncovered_time = timedelta(0)
    cursor = day.opens_at
    for period in periods:
        uncovered_time += max(min(period.starts_at, day.closes_at) - cursor, timedelta(0))
        cursor = max(cursor, period.ends_at)
    return uncovered_time + max(day.closes_at - cursor, timedelta(0))


def calculate_bookable_time(
    day: BusinessDay, fleet_item_ids: Collection[UUID], periods: Sequence[Period]
) -> timedelta:
    closed_ids = {period.fleet_item_id for period in periods}.intersection(fleet_item_ids)

    def calculate_item_time(fleet_item_id: UUID | None) -> timedelta:
        return calculate_uncovered_time(
            day, (period for period in periods if period.fleet_item_id in (None, fleet_item_id))
        )

    other_items_time = calculate_item_time(None) * (len(fleet_item_ids) - len(closed_ids))
    return sum(map(calculate_item_time, closed_ids), other_items_time)


def calculate_booked_pct(booked_time: timedelta, bookable_time: timedelta) -> int:
    """Any booked time is at least 1, and bookings inside a period cannot exceed 100."""
    if not booked_time:
        return 0
    return max(1, round(100 * booked_time / max(bookable_time, booked_time)))
