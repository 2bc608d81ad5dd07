"""Which rental lengths the widget offers. Nothing here reads the database."""

from collections.abc import Sequence
from datetime import date, datetime
from decimal import Decimal

from slipway.bookings.pricing import calculate_line_price
from slipway.business.models import Business
from slipway.core.dates import count_minutes
from slipway.core.errors import InvalidFieldError
from slipway.fleet.models import FleetItem
from slipway.widget.requests import MAX_ONLINE_DURATION_MINUTES
from slipway.widget.responses import WidgetDuration

# Offered for a fleet item that has no preset short enough for a business day.
HOURLY_DURATIONS = (60, 120, 180, 240)


def get_max_duration_minutes(business: Business) -> int:
    """The length of the longest business day, up to the limit for online bookings."""
    day_lengths = [
        count_minutes(
            datetime.combine(date.min, hours.opens_at), datetime.combine(date.min, hours.closes_at)
        )
        for hours in business.weekly_hours
        if hours.is_open
    ]
    return min(max(day_lengths, default=0), MAX_ONLINE_DURATION_MINUTES)


def is_duration_priced(fleet_item: FleetItem, duration_minutes: int) -> bool:
    """A fleet item with presets and no hourly price is not free for other durations."""
    preset_durations = {preset.duration_minutes for preset in fleet_item.presets}
    has_hourly_price = fleet_item.hourly_price > 0 or not preset_durations
    return has_hourly_price or duration_minutes in preset_durations


def validate_duration(fleet_item: FleetItem, duration_minutes: int) -> None:
    if not is_duration_priced(fleet_item, duration_minutes):
        message = f"fleet_item_id={fleet_item.id} has no price for {duration_minutes=}"
        raise InvalidFieldError("durationMinutes", "duration_not_offered", message)


def list_offered_durations(business: Business, fleet_items: Sequence[FleetItem]) -> list[int]:
    """One hour and the presets of `fleet_items`, where all of them have a price, ascending."""
    max_minutes = get_max_duration_minutes(business)
    durations = {HOURLY_DURATIONS[0]}
    for fleet_item in fleet_items:
        presets = [preset.duration_minutes for preset in fleet_item.presets]
        durations.update([value for value in presets if value <= max_minutes] or HOURLY_DURATIONS)
    return [
        minutes
        for minutes in sorted(durations)
        if minutes <= max_minutes and all(is_duration_priced(item, minutes) for item in fleet_items)
    ]


def list_priced_durations(
    business: Business, fleet_items: Sequence[FleetItem]
) -> list[WidgetDuration]:
    """Each price is the sum for `fleet_items`, before tax."""
    return [
        WidgetDuration(
            duration_minutes=minutes,
            price=sum(
                (calculate_line_price(item, minutes, business.currency) for item in fleet_items),
                Decimal(0),
            ),
        )
        for minutes in list_offered_durations(business, fleet_items)
    ]
