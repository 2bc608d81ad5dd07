"""Decides what each requested line becomes. Nothing here reads the database."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from decimal import Decimal
from itertools import combinations
from uuid import UUID

from slipway.bookings.availability import Slot
from slipway.bookings.models import BookingLine
from slipway.bookings.pricing import calculate_line_price
from slipway.bookings.requests import BookingLineInput
from slipway.core.dates import count_minutes
from slipway.core.errors import ConflictError, InvalidFieldError, NotFoundError
from slipway.core.money import round_money
from slipway.fleet.models import FleetItem

MAX_SPAN_DAY_COUNT = 366


@dataclass(frozen=True)
class PlannedLine(Slot):
    price: Decimal
    # The line that this one updates, or None for a new line.
    stored: BookingLine | None

    @property
    def duration_minutes(self) -> int:
        return count_minutes(self.starts_at, self.ends_at)

    @property
    def is_returned(self) -> bool:
        return self.stored is not None and self.stored.state == "returned"

    @property
    def is_moved(self) -> bool:
        """Whether the fleet item or the time differs from the stored line."""
        return self.stored is None or (self.fleet_item.id, self.starts_at, self.ends_at) != (
            self.stored.fleet_item_id,
            self.stored.starts_at,
            self.stored.ends_at,
        )


def price_line(
    request: BookingLineInput, fleet_item: FleetItem, stored: BookingLine | None, currency: str
) -> Decimal:
    """A stored line is repriced only if its fleet item or its duration changes."""
    price = calculate_line_price(fleet_item, request.duration_minutes, currency)
    if stored is None:
        return price
    keeps_rate = request.keep_price or stored.fleet_item_id == fleet_item.id
    if keeps_rate and stored.duration_minutes == request.duration_minutes:
        return stored.price
    prepaid_price = calculate_line_price(fleet_item, stored.prepaid_minutes, currency)
    return max(price - prepaid_price, round_money(0, currency))


def keep_line(stored: BookingLine, fleet_items: Mapping[UUID, FleetItem]) -> PlannedLine:
    fleet_item = fleet_items[stored.fleet_item_id]
    return PlannedLine(fleet_item, stored.starts_at, stored.ends_at, stored.price, stored)


def plan_line(
    request: BookingLineInput,
    default_starts_at: datetime,
    stored: BookingLine | None,
    fleet_items: Mapping[UUID, FleetItem],
    currency: str,
) -> PlannedLine:
    if stored and stored.state == "returned":
        return keep_line(stored, fleet_items)
    fleet_item = fleet_items[request.fleet_item_id]
    starts_at = request.starts_at or default_starts_at
    if stored and stored.state == "out":
        starts_at = request.starts_at or stored.starts_at
        if (fleet_item.id, starts_at) != (stored.fleet_item_id, stored.starts_at):
            raise build_line_out_error(stored)
    ends_at = starts_at + timedelta(minutes=request.duration_minutes)
    price = price_line(request, fleet_item, stored, currency)
    return PlannedLine(fleet_item, starts_at, ends_at, price, stored)


def plan_lines(
    requests: Sequence[BookingLineInput],
    default_starts_at: datetime,
    stored_lines: Sequence[BookingLine],
    fleet_items: Mapping[UUID, FleetItem],
    currency: str,
) -> list[PlannedLine]:
    """Plan `requests` in order, followed by any returned lines that they leave out."""
    unclaimed_lines = {line.id: line for line in stored_lines}
    planned_lines = []
    for request in requests:
        if request.id and request.id not in unclaimed_lines:
            raise NotFoundError("BookingLine", request.id)
        stored = unclaimed_lines.pop(request.id) if request.id else None
        planned_lines.append(plan_line(request, default_starts_at, stored, fleet_items, currency))
    for line in unclaimed_lines.values():
        if line.state == "out":
            raise build_line_out_error(line)
        if line.state == "returned":
            planned_lines.append(keep_line(line, fleet_items))
    require_distinct_slots([line for line in planned_lines if not line.is_returned])
    require_bounded_span([line for line in planned_lines if line.is_moved])
    return planned_lines


def build_line_out_error(line: BookingLine) -> ConflictError:
    return ConflictError("line_out", f"line_id={line.id} is out; only its duration can change")


def require_bounded_span(slots: Sequence[Slot]) -> None:
    """The availability check reads everything between the first start and the last end."""
    if not slots:
        return
    span = max(slot.ends_at for slot in slots) - min(slot.starts_at for slot in slots)
    if span > timedelta(days=MAX_SPAN_DAY_COUNT):
        message = f"lines span day_count={span.days}, over max_day_count={MAX_SPAN_DAY_COUNT}"
        raise InvalidFieldError(
            "lines", "booking_too_long", message, max_day_count=MAX_SPAN_DAY_COUNT
        )


def require_distinct_slots(slots: Sequence[Slot]) -> None:
    for first, second in combinations(slots, 2):
        overlaps = first.starts_at < second.ends_at and second.starts_at < first.ends_at
        if overlaps and first.fleet_item.id == second.fleet_item.id:
            raise InvalidFieldError(
                "lines",
                "duplicate_fleet_item",
                f"fleet_item_id={first.fleet_item.id} is on two overlapping lines",
                fleet_item_name=first.fleet_item.name,
            )
