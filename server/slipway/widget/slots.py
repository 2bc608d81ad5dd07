"""Slot arithmetic: which start times a business offers online. No function here does I/O."""

from collections.abc import Iterator
from datetime import date, datetime, timedelta

from slipway.business.hours import get_opening_range
from slipway.business.models import Business
from slipway.core.dates import get_local_date
from slipway.core.errors import InvalidFieldError

SLOT_INTERVAL = timedelta(minutes=30)


def get_earliest_start(business: Business, now: datetime) -> datetime:
    return now + timedelta(minutes=business.min_notice_minutes)


def get_last_bookable_date(business: Business, now: datetime) -> date:
    return get_local_date(now, business.time_zone) + timedelta(days=business.max_advance_days)


def list_start_times(
    business: Business, local_date: date, duration: timedelta, now: datetime
) -> list[datetime]:
    """The start times of `local_date` that pass `validate_start_time`, booked or not."""
    opening_range = get_opening_range(business, local_date)
    if opening_range is None or local_date > get_last_bookable_date(business, now):
        return []
    opens_at, closes_at = opening_range
    earliest_start = get_earliest_start(business, now)
    slot_count = (closes_at - opens_at - duration) // SLOT_INTERVAL + 1
    start_times = (opens_at + index * SLOT_INTERVAL for index in range(slot_count))
    return [starts_at for starts_at in start_times if starts_at >= earliest_start]


def iterate_bookable_dates(
    business: Business, first_date: date, duration: timedelta, now: datetime
) -> Iterator[date]:
    """The dates from `first_date` to the booking horizon that have a start time."""
    first_date = max(first_date, get_local_date(now, business.time_zone))
    for offset in range((get_last_bookable_date(business, now) - first_date).days + 1):
        local_date = first_date + timedelta(days=offset)
        if list_start_times(business, local_date, duration, now):
            yield local_date


def validate_start_time(
    business: Business, starts_at: datetime, duration: timedelta, now: datetime
) -> None:
    local_date = get_local_date(starts_at, business.time_zone)
    if starts_at < get_earliest_start(business, now):
        message = f"starts_at={starts_at} violates min_notice_minutes={business.min_notice_minutes}"
        raise InvalidFieldError("startsAt", "notice_too_short", message)
    if local_date > get_last_bookable_date(business, now):
        message = f"starts_at={starts_at} exceeds max_advance_days={business.max_advance_days}"
        raise InvalidFieldError("startsAt", "too_far_ahead", message)
    opening_range = get_opening_range(business, local_date)
    if opening_range is None or not opening_range[0] <= starts_at <= opening_range[1] - duration:
        message = f"starts_at={starts_at} with duration={duration} is outside business hours"
        raise InvalidFieldError("startsAt", "outside_business_hours", message)
