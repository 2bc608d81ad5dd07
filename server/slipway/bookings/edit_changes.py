"""Describes an edit for the booking's history."""

from collections.abc import Iterator
from datetime import datetime

from slipway.bookings.history_models import ChangedField, FieldChange
from slipway.bookings.models import DELIVERY_LABELS, Delivery
from slipway.bookings.planning import BookingPlan
from slipway.bookings.responses import DeliveryResponse


def format_value(value: object) -> str | None:
    if isinstance(value, datetime):
        return value.isoformat()
    return None if value is None else str(value)


def describe_change(
    field: ChangedField, before: object, after: object, fleet_item_name: str | None = None
) -> Iterator[FieldChange]:
    """Yield one change, or none if the values are equal."""
    if before != after:
        yield FieldChange(
            field=field,
            fleet_item_name=fleet_item_name,
            before=format_value(before),
            after=format_value(after),
        )


def describe_delivery(delivery: Delivery | DeliveryResponse | None) -> str | None:
    if delivery is None:
        return None
    return f"{DELIVERY_LABELS[delivery.kind]}, {delivery.address}, {delivery.zone_name}"


def describe_plan_changes(plan: BookingPlan) -> Iterator[FieldChange]:
    for line in plan.lines:
        name, stored = line.fleet_item.name, line.stored
        if stored is None:
            yield from describe_change("line", None, name, name)
            continue
        yield from describe_change("fleet_item", plan.fleet_items[stored.fleet_item_id].name, name)
        yield from describe_change("starts_at", stored.starts_at, line.starts_at, name)
        yield from describe_change(
            "duration_minutes", stored.duration_minutes, line.duration_minutes, name
        )
    kept_ids = {line.stored.id for line in plan.lines if line.stored}
    for stored in plan.stored_lines:
        if stored.id not in kept_ids:
            name = plan.fleet_items[stored.fleet_item_id].name
            yield from describe_change("line", name, None, name)
    yield from describe_change(
        "delivery", describe_delivery(plan.stored_delivery), describe_delivery(plan.delivery)
    )
