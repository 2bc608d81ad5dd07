"""Phrases that several tools' answers share."""

from datetime import date

from slipway.core.formatting import RegionalFormatter
from slipway.fleet.models import FleetItemType

TYPE_PLURALS: dict[FleetItemType, str] = {
    "jet_ski": "jet skis",
    "boat": "boats",
    "kayak": "kayaks",
    "paddleboard": "paddleboards",
    "other": "other craft",
}
DAY_NAMES_BY_OFFSET = {-1: "yesterday", 0: "today", 1: "tomorrow"}


def format_period(
    formatter: RegionalFormatter, today: date, start_date: date, end_date: date
) -> str:
    """`tomorrow`, `on Friday, June 18` or `from June 1 to June 30`."""
    is_current_year = start_date.year == end_date.year == today.year
    if start_date != end_date:
        format_date = formatter.format_month_day if is_current_year else formatter.format_date
        return f"from {format_date(start_date)} to {format_date(end_date)}"
    format_date = formatter.format_weekday_date if is_current_year else formatter.format_date
    return DAY_NAMES_BY_OFFSET.get((start_date - today).days) or f"on {format_date(start_date)}"
