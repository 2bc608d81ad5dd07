"""Revenue and utilization per fleet item."""

from datetime import date, datetime

from sqlalchemy import bindparam, cast, func, select
from sqlalchemy.dialects.postgresql import TSTZMULTIRANGE, Range
from sqlmodel import col

from slipway.bookings.blocks import OCCUPIED_FROM, OCCUPIED_UNTIL, match_occupied_range
from slipway.bookings.models import Booking, BookingLine
from slipway.business.hours import get_opening_range
from slipway.business.models import Business
from slipway.core.context import BusinessContext, match_tenant
from slipway.core.dates import count_minutes, get_date_bounds, list_dates
from slipway.core.money import round_money
from slipway.core.queries import build_time_range, inline_text
from slipway.fleet.models import FleetItem
from slipway.reports.periods import match_period
from slipway.reports.schemas import FleetItemUsage, FleetUsage

# A line belongs to the period in which it took, or is due to take, its fleet item.
STARTS_IN_PERIOD = match_period(OCCUPIED_FROM)
RENTED_RANGES = func.range_agg(build_time_range(OCCUPIED_FROM, OCCUPIED_UNTIL))
OPEN_RANGES = cast(bindparam("open_ranges", type_=TSTZMULTIRANGE), TSTZMULTIRANGE)
PENDING_BOOKING_IDS = select(col(Booking.id)).where(col(Booking.status) == inline_text("pending"))
# Joining each line to its booking instead makes the planner scan the whole line table.
USAGE = (
    select(
        col(BookingLine.fleet_item_id),
        func.count().filter(STARTS_IN_PERIOD).label("rental_count"),
        func.sum(BookingLine.price).filter(STARTS_IN_PERIOD).label("revenue_amount"),
        RENTED_RANGES.op("*")(OPEN_RANGES).label("rented_ranges"),
    )
    .where(
        match_tenant(BookingLine),
        match_occupied_range(bindparam("starts_at"), bindparam("ends_at")),
        col(BookingLine.booking_id).not_in(PENDING_BOOKING_IDS),
    )
    .group_by(col(BookingLine.fleet_item_id))
    .subquery()
)
RANGE = func.unnest(USAGE.c.rented_ranges).column_valued("rented_range")
RENTED_SECONDS = select(func.extract("epoch", func.sum(func.upper(RANGE) - func.lower(RANGE))))
IS_IN_FLEET = match_tenant(FleetItem) & (col(FleetItem.status) != "retired")
# A retired or deleted fleet item is listed only for a period in which it was rented.
SELECT_USAGE = (
    select(
        col(FleetItem.id),
        col(FleetItem.name),
        col(FleetItem.type),
        USAGE.c.rental_count,
        USAGE.c.revenue_amount,
        RENTED_SECONDS.scalar_subquery().label("rented_seconds"),
    )
    .outerjoin(USAGE, USAGE.c.fleet_item_id == FleetItem.id)
    .where(
        match_tenant(FleetItem, include_deleted=True),
        IS_IN_FLEET | USAGE.c.fleet_item_id.is_not(None),
    )
    .order_by(USAGE.c.revenue_amount.desc().nulls_last(), col(FleetItem.name))
)


async def summarize_fleet_usage(
    context: BusinessContext, start_date: date, end_date: date
) -> FleetUsage:
    business = context.business
    starts_at, ends_at = get_date_bounds(start_date, end_date, business.time_zone)
    # Days that are still to come would dilute the utilization of a period in progress.
    last_date = context.today if start_date <= context.today <= end_date else end_date
    opening_ranges = list_opening_ranges(business, start_date, last_date)
    open_minutes = sum(count_minutes(*bounds) for bounds in opening_ranges)
    rows = await context.execute(
        SELECT_USAGE,
        starts_at=starts_at,
        ends_at=ends_at,
        now=context.now,
        open_ranges=[Range(*bounds) for bounds in opening_ranges],
    )
    fleet_items = []
    for row in rows:
        rented_minutes = int(row.rented_seconds or 0) // 60
        fleet_items.append(
            FleetItemUsage(
                fleet_item_id=row.id,
                name=row.name,
                type=row.type,
                rental_count=row.rental_count or 0,
                revenue_amount=round_money(row.revenue_amount or 0, business.currency),
                rented_minutes=rented_minutes,
                utilization_pct=calculate_percentage(rented_minutes, open_minutes),
            )
        )
    return FleetUsage(
        open_minutes=open_minutes,
        utilization_pct=calculate_percentage(
            sum(item.rented_minutes for item in fleet_items), open_minutes * len(fleet_items)
        ),
        fleet_items=fleet_items,
    )


def list_opening_ranges(
    business: Business, start_date: date, end_date: date
) -> list[tuple[datetime, datetime]]:
    ranges = [get_opening_range(business, day) for day in list_dates(start_date, end_date)]
    # Hours that lie in a daylight-saving gap can come out reversed.
    return [bounds for bounds in ranges if bounds and bounds[0] < bounds[1]]


def calculate_percentage(part: int, whole: int) -> float:
    return round(100 * part / whole, 1) if whole else 0
