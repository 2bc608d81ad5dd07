"""The count and load of each day, aggregated in SQL by one index scan per day."""

from datetime import date, timedelta

from sqlalchemy import JSON, DateTime, bindparam, column, distinct, func, select, true
from sqlmodel import col

from slipway.bookings.blocks import OCCUPIED_FROM, OCCUPIED_UNTIL, match_occupied_range
from slipway.bookings.models import BookingLine
from slipway.calendar.capacity import (
    build_business_day,
    calculate_bookable_time,
    calculate_booked_pct,
)
from slipway.calendar.schemas import DayLoad
from slipway.calendar.timelines import IS_NOT_EXPIRED
from slipway.core.context import BusinessContext, match_tenant
from slipway.core.dates import list_dates
from slipway.core.queries import match_ids
from slipway.fleet.models import FleetItem, FleetItemType
from slipway.unavailability.periods import list_overlapping_periods

# One JSON parameter encodes much faster than an array of timestamps per column.
DAYS = (
    func.json_to_recordset(bindparam("days", type_=JSON))
    .table_valued(
        *(
            column(name, DateTime(timezone=True))
            for name in ("starts_at", "ends_at", "opens_at", "closes_at")
        )
    )
    .render_derived("day", with_types=True)
)
BOOKED_TIME = func.greatest(
    func.least(OCCUPIED_UNTIL, DAYS.c.closes_at) - func.greatest(OCCUPIED_FROM, DAYS.c.opens_at),
    timedelta(0),
)
SELECT_DAY_TOTALS = (
    select(func.count(distinct(col(BookingLine.booking_id))), func.sum(BOOKED_TIME))
    .where(
        match_tenant(BookingLine),
        match_occupied_range(DAYS.c.starts_at, DAYS.c.ends_at),
        DAYS.c.starts_at < OCCUPIED_UNTIL,
        IS_NOT_EXPIRED,
    )
    .correlate(DAYS)
)
FLEET_TOTALS = SELECT_DAY_TOTALS.lateral()
ITEM_TOTALS = SELECT_DAY_TOTALS.where(
    match_ids(col(BookingLine.fleet_item_id), "fleet_item_ids")
).lateral()
SELECT_FLEET_TOTALS, SELECT_ITEM_TOTALS = (
    select(totals).join_from(DAYS, totals, true()).order_by(DAYS.c.starts_at)
    for totals in (FLEET_TOTALS, ITEM_TOTALS)
)
SELECT_FLEET_ITEMS = select(col(FleetItem.id), col(FleetItem.type), col(FleetItem.status)).where(
    match_tenant(FleetItem)
)


async def list_day_loads(
    context: BusinessContext, start_date: date, end_date: date, item_type: FleetItemType | None
) -> list[DayLoad]:
    days = [build_business_day(context.business, day) for day in list_dates(start_date, end_date)]
    statuses = {
        fleet_item_id: status
        for fleet_item_id, row_type, status in await context.execute(SELECT_FLEET_ITEMS)
        if item_type in (None, row_type)
    }
    active_ids = {fleet_item_id for fleet_item_id, status in statuses.items() if status == "active"}
    periods = [
        period
        for period in await list_overlapping_periods(context, days[0].starts_at, days[-1].ends_at)
        if period.fleet_item_id is None or period.fleet_item_id in statuses
    ]
    totals = await context.execute(
        SELECT_ITEM_TOTALS if item_type else SELECT_FLEET_TOTALS,
        days=days,
        fleet_item_ids=list(statuses),
        now=context.now,
    )

    loads = []
    for day, (booking_count, booked_time) in zip(days, totals, strict=True):
        day_periods = [
            period
            for period in periods
            if period.starts_at < day.ends_at and day.starts_at < period.ends_at
        ]
        bookable_time = calculate_bookable_time(day, active_ids, day_periods)
        loads.append(
            DayLoad(
                date=day.date,
                booking_count=booking_count,
                booked_pct=calculate_booked_pct(booked_time or timedelta(0), bookable_time),
                is_closed=not day.is_open or (bool(day_periods) and not bookable_time),
                has_period=bool(day_periods),
            )
        )
    return loads
