"""A booking with everything attached to it, in one query."""

from datetime import date
from typing import Any
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import ColumnElement, Integer, bindparam, cast, extract, select
from sqlmodel import col

from slipway.bookings.models import Booking, BookingLine, Delivery
from slipway.bookings.responses import BookingDetail, BookingLineDetail, DeliveryResponse
from slipway.bookings.summaries import (
    LINE_FLEET_ITEM,
    MATCH_RANGE,
    START_ORDER,
    get_range_parameters,
    select_bookings,
    select_lines,
)
from slipway.core.context import BusinessContext
from slipway.core.errors import NotFoundError
from slipway.core.queries import build_json_array, build_json_object, get_schema_columns
from slipway.core.tables import DeletableRecord
from slipway.inspections.models import Inspection
from slipway.inspections.schemas import InspectionResponse
from slipway.outbox.models import OutboxMessage
from slipway.outbox.schemas import MessageSummary
from slipway.payments.models import Adjustment, Payment, Refund
from slipway.payments.responses import AdjustmentResponse, PaymentResponse, RefundResponse
from slipway.staff.names import select_staff_name
from slipway.waivers.models import Waiver
from slipway.waivers.summary import WaiverSummary


def select_children(schema: type[BaseModel], model: Any) -> ColumnElement[Any]:
    """The booking's rows of `model`, oldest first, as a JSON array of `schema`."""
    columns = get_schema_columns(schema, model)
    if "staff_name" in schema.model_fields:
        columns.append(select_staff_name(model.staff_id).label("staff_name"))
    statement = select(build_json_array(columns, model.created_at, model.id)).where(
        model.booking_id == Booking.id
    )
    if issubclass(model, DeletableRecord):
        statement = statement.where(col(model.deleted_at).is_(None))
    return statement.scalar_subquery()


LINE_SECONDS = extract("epoch", col(BookingLine.ends_at) - col(BookingLine.starts_at))
SELECT_DETAILS = select_bookings(
    BookingDetail,
    lines=select_lines(
        BookingLineDetail,
        duration_minutes=cast(LINE_SECONDS, Integer) // 60,
        capacity=LINE_FLEET_ITEM.c.capacity,
        standard_vest_count=LINE_FLEET_ITEM.c.standard_vest_count,
    ),
    delivery=select(build_json_object(get_schema_columns(DeliveryResponse, Delivery)))
    .where(col(Delivery.booking_id) == Booking.id)
    .scalar_subquery(),
    adjustments=select_children(AdjustmentResponse, Adjustment),
    payments=select_children(PaymentResponse, Payment),
    refunds=select_children(RefundResponse, Refund),
    inspections=select_children(InspectionResponse, Inspection),
    waivers=select_children(WaiverSummary, Waiver),
    messages=select_children(MessageSummary, OutboxMessage),
)
SELECT_DETAIL = SELECT_DETAILS.where(col(Booking.id) == bindparam("booking_id"))
SELECT_RANGE_DETAILS = SELECT_DETAILS.where(MATCH_RANGE).order_by(*START_ORDER)


async def read_booking_detail(context: BusinessContext, booking_id: UUID) -> BookingDetail:
    row = (await context.execute(SELECT_DETAIL, booking_id=booking_id)).mappings().first()
    if row is None:
        raise NotFoundError("Booking", booking_id)
    return BookingDetail.model_validate(dict(row))


async def list_range_details(
    context: BusinessContext, start_date: date, end_date: date
) -> list[BookingDetail]:
    parameters = get_range_parameters(context, start_date, end_date)
    rows = await context.execute(SELECT_RANGE_DETAILS, **parameters)
    return [BookingDetail.model_validate(dict(row)) for row in rows.mappings()]
