"""Day boundaries in a business's time zone."""

from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from slipway.core.errors import InvalidInputError


def convert_to_utc(local_date: date, local_time: time, time_zone: str) -> datetime:
    return datetime.combine(local_date, local_time, ZoneInfo(time_zone)).astimezone(UTC)


def get_local_date(timestamp: datetime, time_zone: str) -> date:
    return timestamp.astimezone(ZoneInfo(time_zone)).date()


def get_date_bounds(start_date: date, end_date: date, time_zone: str) -> tuple[datetime, datetime]:
    """The half-open UTC interval that covers `start_date` to `end_date` inclusive."""
    return (
        convert_to_utc(start_date, time.min, time_zone),
        convert_to_utc(end_date + timedelta(days=1), time.min, time_zone),
    )


def validate_date_range(start_date: date, end_date: date, max_day_count: int) -> None:
    if not 0 <= (end_date - start_date).days < max_day_count:
        raise InvalidInputError(
            "invalid_date_range",
            f"start_date={start_date} to end_date={end_date} must cover 1 to {max_day_count} days",
            max_day_count=max_day_count,
        )


def count_minutes(starts_at: datetime, ends_at: datetime) -> int:
    return (ends_at - starts_at) // timedelta(minutes=1)


def truncate_to_minute(timestamp: datetime) -> datetime:
    return timestamp.replace(second=0, microsecond=0)


def list_dates(start_date: date, end_date: date) -> list[date]:
    return [start_date + timedelta(days=index) for index in range((end_date - start_date).days + 1)]
