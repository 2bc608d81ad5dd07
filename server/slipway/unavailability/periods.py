"""Stores unavailability periods and finds the bookings that they overlap."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, and_, bindparam, distinct, func, or_, select
from sqlmodel import col

from slipway.bookings.blocks import (
    LINE_STATE,
    OCCUPIED_UNTIL,
    match_occupied_range,
)
from slipway.bookings.models import Booking, BookingLine
from slipway.bookings.responses import BookingSummary
from slipway.bookings.summaries import SELECT_SUMMARIES, START_ORDER, fetch_summaries
from slipway.core.context import BusinessContext, match_tenant
from slipway.core.errors import InvalidFieldError
from slipway.core.queries import SqlExpression, get_schema_columns, inline_text
from slipway.fleet.models import FleetItem
from slipway.unavailability.models import UnavailabilityPeriod as Period
from slipway.unavailability.schemas import (
    PeriodScope,
    UnavailabilityPeriodDetail,
    UnavailabilityPeriodInput,
    UnavailabilityPeriodResponse,
    UnavailabilityPeriodSummary,
)

MAX_PERIOD_DAY_COUNT = 366


def match_affected_lines(starts_at: SqlExpression, ends_at: SqlExpression) -> ColumnElement[bool]:
    """Reserved and out lines inside the range; their turnaround may overlap it. Binds `now`."""
    return and_(
        match_tenant(BookingLine),
        match_occupied_range(starts_at, ends_at),
        inline_text("returned") != LINE_STATE,
        starts_at < OCCUPIED_UNTIL,
    )


AFFECTED_BOOKING_COUNT = (
    select(func.count(distinct(col(BookingLine.booking_id))))
    .where(
        match_affected_lines(col(Period.starts_at), col(Period.ends_at)),
        or_(
            col(Period.fleet_item_id).is_(None),
            col(Period.fleet_item_id) == BookingLine.fleet_item_id,
        ),
    )
    .correlate(Period)
    .scalar_subquery()
)
SELECT_UPCOMING_PERIODS = (
    select(
        *get_schema_columns(
            UnavailabilityPeriodSummary, Period, affected_booking_count=AFFECTED_BOOKING_COUNT
        )
    )
    .where(match_tenant(Period), col(Period.ends_at) > bindparam("now"))
    .order_by(col(Period.starts_at), col(Period.id))
)
SELECT_OVERLAPPING_PERIODS = (
    select(*get_schema_columns(UnavailabilityPeriodResponse, Period))
    .where(
        match_tenant(Period),
        col(Period.ends_at) > bindparam("starts_at"),
        col(Period.starts_at) < bindparam("ends_at"),
    )
    .order_by(col(Period.starts_at), col(Period.id))
)


async def list_upcoming_periods(context: BusinessContext) -> list[UnavailabilityPeriodSummary]:
    rows = await context.execute(SELECT_UPCOMING_PERIODS, now=context.now)
    return [UnavailabilityPeriodSummary.model_validate(row) for row in rows.mappings()]


async def list_overlapping_periods(
    context: BusinessContext, starts_at: datetime, ends_at: datetime
) -> list[UnavailabilityPeriodResponse]:
    rows = await context.execute(SELECT_OVERLAPPING_PERIODS, starts_at=starts_at, ends_at=ends_at)
    return [UnavailabilityPeriodResponse.model_validate(row) for row in rows.mappings()]


async def list_affected_bookings(
    context: BusinessContext, scope: PeriodScope | Period
) -> list[BookingSummary]:
    booking_ids = select(col(BookingLine.booking_id)).where(
        match_affected_lines(bindparam("starts_at"), bindparam("ends_at"))
    )
    if scope.fleet_item_id:
        booking_ids = booking_ids.where(col(BookingLine.fleet_item_id) == scope.fleet_item_id)
    return await fetch_summaries(
        context,
        SELECT_SUMMARIES.where(col(Booking.id).in_(booking_ids)).order_by(*START_ORDER),
        starts_at=scope.starts_at,
        ends_at=scope.ends_at,
        now=context.now,
    )


async def build_period_detail(
    context: BusinessContext, period: Period
) -> UnavailabilityPeriodDetail:
    return UnavailabilityPeriodDetail(
        **dict(UnavailabilityPeriodResponse.from_record(period)),
        affected_bookings=await list_affected_bookings(context, period),
    )


async def validate_scope(context: BusinessContext, scope: PeriodScope) -> None:
    if scope.ends_at <= scope.starts_at:
        message = f"ends_at={scope.ends_at} must be after starts_at={scope.starts_at}"
        raise InvalidFieldError("endsAt", "period_not_ascending", message)
    if (scope.ends_at - scope.starts_at).days > MAX_PERIOD_DAY_COUNT:
        message = f"ends_at={scope.ends_at} exceeds max_day_count={MAX_PERIOD_DAY_COUNT}"
        raise InvalidFieldError(
            "endsAt", "period_too_long", message, max_day_count=MAX_PERIOD_DAY_COUNT
        )
    if scope.fleet_item_id:
        await context.get_record(FleetItem, scope.fleet_item_id)


async def create_period(context: BusinessContext, request: UnavailabilityPeriodInput) -> Period:
    await validate_scope(context, request)
    return context.add_record(Period, **dict(request))


async def update_period(
    context: BusinessContext, period_id: UUID, request: UnavailabilityPeriodInput
) -> Period:
    period = await context.get_record(Period, period_id, lock=True)
    await validate_scope(context, request)
    return period.sqlmodel_update(dict(request))


async def delete_period(context: BusinessContext, period_id: UUID) -> None:
    period = await context.get_record(Period, period_id, lock=True)
    period.deleted_at = context.now
