"""Opening hours as UTC ranges. Nothing here reads the database."""

from datetime import date, datetime

from slipway.business.models import Business
from slipway.core.dates import convert_to_utc, get_local_date


def is_open_on(business: Business, local_date: date) -> bool:
    hours = business.weekly_hours[local_date.weekday()]
    return hours.is_open and local_date not in business.closed_dates


def get_weekday_range(business: Business, local_date: date) -> tuple[datetime, datetime]:
    """The stored hours of the weekday on `local_date`, even if the business is closed then."""
    hours = business.weekly_hours[local_date.weekday()]
    return (
        convert_to_utc(local_date, hours.opens_at, business.time_zone),
        convert_to_utc(local_date, hours.closes_at, business.time_zone),
    )


def get_opening_range(business: Business, local_date: date) -> tuple[datetime, datetime] | None:
    """The opening and closing time of `local_date`, or None if the business is closed."""
    return get_weekday_range(business, local_date) if is_open_on(business, local_date) else None


def is_open_at(business: Business, timestamp: datetime) -> bool:
    opening_range = get_opening_range(business, get_local_date(timestamp, business.time_zone))
    return opening_range is not None and opening_range[0] <= timestamp < opening_range[1]
