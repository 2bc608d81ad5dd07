"""The day and week views. Both include every line that is out, which may yet become overdue."""

from collections import defaultdict
from datetime import date, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import bindparam, case, exists, or_, select
from sqlmodel import col

from slipway.bookings.blocks import (
    LINE_STATE,
    OCCUPIED_FROM,
    OCCUPIED_UNTIL,
    match_occupied_range,
)
from slipway.bookings.contacts import CUSTOMER_NAME
from slipway.bookings.expiry import IS_EXPIRED
from slipway.bookings.models import Booking, BookingLine, Delivery
from slipway.calendar.schemas import CalendarDay, CalendarWeek
from slipway.core.context import BusinessContext, match_tenant
from slipway.core.dates import get_date_bounds
from slipway.core.queries import inline_text
from slipway.customers.models import Customer
from slipway.unavailability.periods import list_overlapping_periods

WEEK_DAY_COUNT = 7

# Pending bookings are few, so one hashed scan of their index replaces a look-up per line.
PENDING_BOOKING_IDS = select(col(Booking.id)).where(
    match_tenant(Booking), col(Booking.status) == inline_text("pending")
)
# An expired booking blocks nothing, even before the job releases it. Binds `now`.
IS_NOT_EXPIRED = or_(
    col(BookingLine.checked_out_at).is_not(None),
    col(BookingLine.booking_id).not_in(PENDING_BOOKING_IDS.where(IS_EXPIRED)),
)
STATUS = case(
    (inline_text("reserved") != LINE_STATE, LINE_STATE),
    (col(BookingLine.booking_id).in_(PENDING_BOOKING_IDS), inline_text("pending")),
    else_=inline_text("confirmed"),
)
SELECT_OCCUPANCIES = (
    select(
        col(BookingLine.fleet_item_id),
        STATUS.label("status"),
        OCCUPIED_FROM.label("starts_at"),
        OCCUPIED_UNTIL.label("ends_at"),
        case((inline_text("out") == LINE_STATE, BookingLine.ends_at)).label("due_at"),
    )
    .where(
        match_tenant(BookingLine),
        match_occupied_range(bindparam("starts_at"), bindparam("ends_at")),
        IS_NOT_EXPIRED,
    )
    .order_by(OCCUPIED_FROM)
)
SELECT_DAY_LINES = SELECT_OCCUPANCIES.add_columns(
    col(BookingLine.id),
    col(BookingLine.booking_id),
    select(CUSTOMER_NAME)
    .join_from(Booking, Customer)
    .where(col(Booking.id) == BookingLine.booking_id)
    .label("customer_name"),
    exists().where(col(Delivery.booking_id) == BookingLine.booking_id).label("has_delivery"),
)


async def read_day(context: BusinessContext, day: date) -> CalendarDay:
    starts_at, ends_at = get_date_bounds(day, day, context.business.time_zone)
    # A line that ends just before midnight has its turnaround on this day.
    rows = await context.execute(
        SELECT_DAY_LINES,
        starts_at=starts_at - context.business.buffer,
        ends_at=ends_at,
        now=context.now,
    )
    names = list(rows.keys())
    lines = [dict(zip(names, row, strict=True)) for row in rows]
    periods = await list_overlapping_periods(context, starts_at, ends_at)
    return CalendarDay.model_validate({"lines": lines, "periods": periods})


async def read_week(context: BusinessContext, start_date: date) -> CalendarWeek:
    end_date = start_date + timedelta(days=WEEK_DAY_COUNT - 1)
    starts_at, ends_at = get_date_bounds(start_date, end_date, context.business.time_zone)
    rows = await context.execute(
        SELECT_OCCUPANCIES, starts_at=starts_at, ends_at=ends_at, now=context.now
    )
    occupancies: defaultdict[UUID, list[dict[str, Any]]] = defaultdict(list)
    for fleet_item_id, status, occupied_from, occupied_until, due_at in rows:
        occupancies[fleet_item_id].append(
            {"status": status, "startsAt": occupied_from, "endsAt": occupied_until, "dueAt": due_at}
        )
    fleet_items = [
        {"fleet_item_id": fleet_item_id, "occupancies": items}
        for fleet_item_id, items in occupancies.items()
    ]
    periods = await list_overlapping_periods(context, starts_at, ends_at)
    return CalendarWeek.model_validate({"fleet_items": fleet_items, "periods": periods})
