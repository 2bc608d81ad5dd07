"""The text of each event, shared by the in-app list and push."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Literal
from zoneinfo import ZoneInfo

from slipway.bookings.models import Booking
from slipway.core.context import BusinessContext
from slipway.core.phrases import format_count

ActionKind = Literal["booking_created", "waiver_signed", "check_in_flagged"]

NEW_BOOKING_TITLES = {
    "manual": "New booking",
    "walkup": "New walk-up",
    "online": "New online booking",
}


@dataclass(frozen=True)
class EventText:
    title: str
    body: str


def format_time(context: BusinessContext, timestamp: datetime) -> str:
    """`9:30 AM`, followed by the date unless it is the business's current day."""
    local_time = timestamp.astimezone(ZoneInfo(context.business.time_zone))
    text = f"{local_time.hour % 12 or 12}:{local_time:%M} {'AM' if local_time.hour < 12 else 'PM'}"
    if local_time.date() == context.today:
        return text
    return f"{text} on {local_time:%a, %b} {local_time.day}"


def describe_action(
    context: BusinessContext, kind: ActionKind, booking: Booking, subject_name: str
) -> EventText:
    match kind:
        case "booking_created":
            body = f"{subject_name} booked for {format_time(context, booking.starts_at)}."
            return EventText(NEW_BOOKING_TITLES[booking.source], body)
        case "waiver_signed":
            return EventText("Waiver signed", f"{subject_name}, booking #{booking.number}.")
        case "check_in_flagged":
            body = f"Damage or missing vests on booking #{booking.number}."
            return EventText(f"{subject_name} needs a review", body)


def describe_overdue_return(
    context: BusinessContext, customer_name: str, fleet_item_names: Sequence[str], due_at: datetime
) -> EventText:
    count = len(fleet_item_names)
    title = f"{fleet_item_names[0]} is overdue" if count == 1 else f"{count} craft are overdue"
    return EventText(title, f"{customer_name} was due back at {format_time(context, due_at)}.")


def describe_no_show(
    context: BusinessContext, customer_name: str, starts_at: datetime
) -> EventText:
    body = f"{customer_name} was due out at {format_time(context, starts_at)}. Mark as a no-show?"
    return EventText("Still not checked out", body)


def describe_day(rental_count: int, delivery_count: int, unsigned_waiver_count: int) -> EventText:
    counts = (
        format_count(rental_count, "rental"),
        format_count(delivery_count, "delivery", "deliveries"),
        format_count(unsigned_waiver_count, "unsigned waiver"),
    )
    return EventText("Today at the dock", ", ".join(counts) + ".")
