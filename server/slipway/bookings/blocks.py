"""Loads the blocks that the quote, the widget's slots and the write all check against."""

from collections.abc import Collection
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Executable,
    bindparam,
    case,
    false,
    func,
    null,
    select,
    union_all,
)
from sqlmodel import col

from slipway.bookings.expiry import IS_EXPIRED
from slipway.bookings.models import OCCUPIED_RANGE, Booking, BookingLine
from slipway.bookings.occupancy import Block
from slipway.core.context import BusinessContext, match_tenant
from slipway.core.dates import truncate_to_minute
from slipway.core.queries import build_time_range, match_ids
from slipway.unavailability.models import UnavailabilityPeriod as Period

LINE_STATE = col(BookingLine.state)
# When a line takes and frees its fleet item, without the buffer. Binds `now`.
OCCUPIED_FROM = case(
    (
        col(BookingLine.returned_at).is_(None),
        func.least(BookingLine.starts_at, BookingLine.checked_out_at),
    ),
    else_=BookingLine.checked_out_at,
)
OCCUPIED_UNTIL = case(
    (col(BookingLine.checked_out_at).is_(None), BookingLine.ends_at),
    else_=func.coalesce(
        BookingLine.returned_at, func.greatest(BookingLine.ends_at, bindparam("now"))
    ),
)


def match_occupied_range(starts_at: Any, ends_at: Any) -> ColumnElement[bool]:
    """An indexed filter for lines that may occupy the range, including every line that is out."""
    return OCCUPIED_RANGE.bool_op("&&")(build_time_range(starts_at, ends_at))


SELECT_LINE_BLOCKS = select(
    col(BookingLine.fleet_item_id),
    OCCUPIED_FROM.label("occupied_from"),
    OCCUPIED_UNTIL.label("occupied_until"),
    col(BookingLine.booking_id),
    col(BookingLine.id),
    LINE_STATE,
    select(IS_EXPIRED).where(col(Booking.id) == BookingLine.booking_id).label("is_expired"),
).where(
    match_tenant(BookingLine), match_occupied_range(bindparam("starts_at"), bindparam("ends_at"))
)
SELECT_PERIOD_BLOCKS = select(
    col(Period.fleet_item_id),
    col(Period.starts_at),
    col(Period.ends_at),
    null(),
    null(),
    null(),
    false(),
).where(
    match_tenant(Period),
    col(Period.ends_at) > bindparam("starts_at"),
    col(Period.starts_at) < bindparam("ends_at"),
)
SELECT_FLEET_BLOCKS: Executable = union_all(SELECT_LINE_BLOCKS, SELECT_PERIOD_BLOCKS)
SELECT_ITEM_BLOCKS: Executable = union_all(
    SELECT_LINE_BLOCKS.where(match_ids(col(BookingLine.fleet_item_id), "fleet_item_ids")),
    SELECT_PERIOD_BLOCKS,
)


async def load_blocks(
    context: BusinessContext,
    starts_at: datetime,
    ends_at: datetime,
    fleet_item_ids: Collection[UUID] | None = None,
    ignored_booking_id: UUID | None = None,
    include_expired: bool = False,
) -> list[Block]:
    """Every block that a line between `starts_at` and `ends_at` could overlap, and maybe more."""
    buffer = context.business.buffer
    rows = await context.execute(
        SELECT_FLEET_BLOCKS if fleet_item_ids is None else SELECT_ITEM_BLOCKS,
        starts_at=starts_at - buffer,
        ends_at=ends_at + buffer,
        fleet_item_ids=list(fleet_item_ids or ()),
        now=context.now,
    )
    return [
        Block(
            row.fleet_item_id,
            row.occupied_from,
            # Bookings start on whole minutes, so a return at 10:00:40 counts as 10:00.
            truncate_to_minute(row.occupied_until),
            buffer if row.booking_id else timedelta(0),
            row.booking_id,
            row.id,
            row.state,
            row.is_expired,
        )
        for row in rows
        if (include_expired or not row.is_expired)
        and (row.booking_id is None or row.booking_id != ignored_booking_id)
    ]
