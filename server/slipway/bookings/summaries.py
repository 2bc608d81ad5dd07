"""Booking lists. Each is one query, whatever the number of rows."""

from datetime import date
from typing import Any
from uuid import UUID

from pydantic import BaseModel, TypeAdapter
from sqlalchemy import (
    ColumnElement,
    Select,
    Text,
    and_,
    bindparam,
    case,
    cast,
    literal_column,
    or_,
    select,
    true,
)
from sqlalchemy.orm import aliased
from sqlmodel import col

from slipway.bookings.contacts import CUSTOMER_EMAIL, CUSTOMER_NAME, CUSTOMER_PHONE
from slipway.bookings.models import Booking, BookingLine, Delivery
from slipway.bookings.responses import BookingCustomer, BookingLineSummary, BookingSummary
from slipway.core.context import BusinessContext, match_tenant
from slipway.core.dates import get_date_bounds
from slipway.core.queries import (
    SqlExpression,
    build_json_array,
    build_json_object,
    build_time_range,
    get_schema_columns,
    inline_text,
)
from slipway.customers.models import Customer
from slipway.fleet.models import FleetItem

MAX_CUSTOMER_BOOKING_COUNT = 50
SUMMARY_LIST = TypeAdapter(list[BookingSummary])
OutLine = aliased(BookingLine, name="out_line")

CUSTOMER = (
    select(
        build_json_object(
            get_schema_columns(
                BookingCustomer,
                Customer,
                name=CUSTOMER_NAME,
                phone=CUSTOMER_PHONE,
                email=CUSTOMER_EMAIL,
            )
        )
    )
    .where(col(Customer.id) == Booking.customer_id)
    .correlate(Booking)
    .scalar_subquery()
)
# The limit makes this one look-up per line. A join would hash the whole fleet for each booking.
LINE_FLEET_ITEM = (
    select(FleetItem)
    .where(col(FleetItem.id) == BookingLine.fleet_item_id)
    .limit(literal_column("1"))
    .lateral()
)
DELIVERY_KIND = select(col(Delivery.kind)).where(col(Delivery.booking_id) == Booking.id)
FLEET_ITEM_DUE_BACK_AT = case(
    (
        col(BookingLine.state) == inline_text("reserved"),
        select(col(OutLine.ends_at))
        .where(
            col(OutLine.fleet_item_id) == BookingLine.fleet_item_id,
            col(OutLine.state) == inline_text("out"),
        )
        .scalar_subquery(),
    )
)
# Bookings that touch the range, and those still out from before it when it includes now.
MATCH_RANGE = or_(
    build_time_range(Booking.starts_at, Booking.ends_at).bool_op("&&")(
        build_time_range(bindparam("starts_at"), bindparam("ends_at"))
    ),
    and_(col(Booking.status) == inline_text("checked_out"), bindparam("includes_now")),
)
START_ORDER = (col(Booking.starts_at), col(Booking.number))


def select_lines(schema: type[BaseModel], **expressions: SqlExpression) -> ColumnElement[Any]:
    columns = get_schema_columns(
        schema,
        BookingLine,
        fleet_item_name=LINE_FLEET_ITEM.c.name,
        fleet_item_type=LINE_FLEET_ITEM.c.type,
        fleet_item_due_back_at=FLEET_ITEM_DUE_BACK_AT,
        **expressions,
    )
    return (
        select(build_json_array(columns, col(BookingLine.position)))
        .join_from(BookingLine, LINE_FLEET_ITEM, true())
        .where(col(BookingLine.booking_id) == Booking.id, col(BookingLine.deleted_at).is_(None))
        .scalar_subquery()
    )


def select_bookings(schema: type[BaseModel], **expressions: SqlExpression) -> Select[Any]:
    columns = get_schema_columns(
        schema,
        Booking,
        customer=CUSTOMER,
        delivery_kind=DELIVERY_KIND.scalar_subquery(),
        **expressions,
    )
    return select(*columns).where(match_tenant(Booking))


SELECT_SUMMARIES = select_bookings(BookingSummary, lines=select_lines(BookingLineSummary))
SELECT_RANGE_SUMMARIES = SELECT_SUMMARIES.where(MATCH_RANGE).order_by(*START_ORDER)
RANGE_ROWS = SELECT_SUMMARIES.where(MATCH_RANGE).subquery()
SELECT_RANGE_JSON = select(
    cast(
        build_json_array(
            [column.label(column.name) for column in RANGE_ROWS.c],
            RANGE_ROWS.c.starts_at,
            RANGE_ROWS.c.number,
        ),
        Text,
    )
)


def get_range_parameters(
    context: BusinessContext, start_date: date, end_date: date
) -> dict[str, Any]:
    """The parameters of `MATCH_RANGE` for inclusive business dates."""
    starts_at, ends_at = get_date_bounds(start_date, end_date, context.business.time_zone)
    includes_now = starts_at <= context.now < ends_at
    return {"starts_at": starts_at, "ends_at": ends_at, "includes_now": includes_now}


async def fetch_summaries(
    context: BusinessContext, statement: Select[Any], **parameters: Any
) -> list[BookingSummary]:
    """Run a statement derived from `SELECT_SUMMARIES`."""
    result = await context.execute(statement, **parameters)
    names = list(result.keys())
    return SUMMARY_LIST.validate_python([dict(zip(names, row, strict=True)) for row in result])


async def list_summaries(
    context: BusinessContext, *conditions: ColumnElement[bool]
) -> list[BookingSummary]:
    statement = SELECT_SUMMARIES.where(*conditions).order_by(*START_ORDER)
    return await fetch_summaries(context, statement)


async def list_range_summaries(
    context: BusinessContext, start_date: date, end_date: date
) -> list[BookingSummary]:
    parameters = get_range_parameters(context, start_date, end_date)
    return await fetch_summaries(context, SELECT_RANGE_SUMMARIES, **parameters)


async def encode_range_summaries(context: BusinessContext, start_date: date, end_date: date) -> str:
    """`list_range_summaries` as JSON from PostgreSQL, which spares a model per booking and line."""
    parameters = get_range_parameters(context, start_date, end_date)
    return str((await context.execute(SELECT_RANGE_JSON, **parameters)).scalar_one())


async def list_customer_bookings(
    context: BusinessContext, customer_id: UUID
) -> list[BookingSummary]:
    statement = (
        SELECT_SUMMARIES.where(col(Booking.customer_id) == customer_id)
        .order_by(col(Booking.starts_at).desc())
        .limit(MAX_CUSTOMER_BOOKING_COUNT)
    )
    return await fetch_summaries(context, statement)


async def list_upcoming_bookings(
    context: BusinessContext, fleet_item_id: UUID
) -> list[BookingSummary]:
    """Bookings that have the fleet item out, or reserved for a time that has not ended."""
    booking_ids = select(col(BookingLine.booking_id)).where(
        col(BookingLine.fleet_item_id) == fleet_item_id,
        col(BookingLine.state).in_([inline_text("reserved"), inline_text("out")]),
        or_(col(BookingLine.state) == "out", col(BookingLine.ends_at) > context.now),
    )
    return await list_summaries(context, col(Booking.id).in_(booking_ids))
