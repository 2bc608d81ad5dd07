"""Events that the passing of time causes.

Each function publishes whatever is due and has no event yet, so a run after downtime catches up.
The deduplication key makes parallel runs safe.
"""

from datetime import time, timedelta
from typing import Any

from sqlalchemy import ColumnElement, Select, bindparam, exists, func, select
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlmodel import col

from slipway.bookings.cancellation import NO_SHOW_DELAY
from slipway.bookings.contacts import CUSTOMER_NAME
from slipway.bookings.models import CANCELLED_STATUSES, OPEN_STATUSES, Booking, BookingLine
from slipway.bookings.summaries import list_range_summaries
from slipway.business.models import Business
from slipway.core.context import BusinessContext, fetch_rows, open_business_context
from slipway.core.dates import convert_to_utc, get_local_date
from slipway.core.queries import inline_text
from slipway.core.runtime import Runtime
from slipway.customers.models import Customer
from slipway.fleet.models import FleetItem
from slipway.notifications import wording
from slipway.notifications.models import EventKind, NotificationEvent
from slipway.notifications.publishing import record_event

NO_SHOW_CATCH_UP_PERIOD = timedelta(days=7)
SUMMARY_TIME = time(7)


def build_booking_key(kind: EventKind, timestamp: Any) -> ColumnElement[str]:
    """The key includes `timestamp`, so that a moved or extended booking is reported again."""
    return func.concat_ws(":", inline_text(kind), Booking.id, func.extract("epoch", timestamp))


def match_unpublished(business_id: Any, deduplication_key: Any) -> ColumnElement[bool]:
    return ~exists().where(
        col(NotificationEvent.business_id) == business_id,
        col(NotificationEvent.deduplication_key) == deduplication_key,
    )


def select_unpublished_bookings(kind: EventKind, timestamp: Any) -> Select[*tuple[Any, ...]]:
    deduplication_key = build_booking_key(kind, timestamp)
    return (
        select(
            col(Booking.id),
            col(Booking.business_id),
            CUSTOMER_NAME.label("customer_name"),
            timestamp.label("due_at"),
            deduplication_key.label("deduplication_key"),
        )
        .join_from(Booking, Customer)
        .where(
            col(Booking.deleted_at).is_(None),
            match_unpublished(Booking.business_id, deduplication_key),
        )
    )


GRACE_PERIOD = func.make_interval(0, 0, 0, 0, 0, Business.late_grace_minutes)
SELECT_OVERDUE_RETURNS = (
    select_unpublished_bookings("return_overdue", BookingLine.ends_at)
    .add_columns(
        func.array_agg(aggregate_order_by(col(FleetItem.name), col(BookingLine.position))).label(
            "fleet_item_names"
        )
    )
    .join(BookingLine, col(BookingLine.booking_id) == Booking.id)
    .join(FleetItem, col(FleetItem.id) == BookingLine.fleet_item_id)
    .join(Business, col(Business.id) == Booking.business_id)
    .where(
        col(BookingLine.state) == inline_text("out"),
        col(BookingLine.ends_at) + GRACE_PERIOD < bindparam("now"),
    )
    .group_by(col(Booking.id), col(Customer.id), col(BookingLine.ends_at))
)
SELECT_NO_SHOWS = select_unpublished_bookings("no_show_due", Booking.starts_at).where(
    col(Booking.status) == inline_text("confirmed"),
    col(Booking.starts_at).between(bindparam("earliest_start"), bindparam("latest_start")),
)


async def publish_overdue_returns(runtime: Runtime) -> None:
    now = runtime.adapters.clock.get_time()
    for row in await fetch_rows(runtime, SELECT_OVERDUE_RETURNS, now=now):
        async with open_business_context(runtime, row.business_id) as context:
            text = wording.describe_overdue_return(
                context, row.customer_name, row.fleet_item_names, row.due_at
            )
            await record_event(context, "return_overdue", text, row.id, row.deduplication_key)


async def publish_no_show_prompts(runtime: Runtime) -> None:
    latest_start = runtime.adapters.clock.get_time() - NO_SHOW_DELAY
    earliest_start = latest_start - NO_SHOW_CATCH_UP_PERIOD
    rows = await fetch_rows(
        runtime, SELECT_NO_SHOWS, earliest_start=earliest_start, latest_start=latest_start
    )
    for row in rows:
        async with open_business_context(runtime, row.business_id) as context:
            text = wording.describe_no_show(context, row.customer_name, row.due_at)
            await record_event(context, "no_show_due", text, row.id, row.deduplication_key)


async def summarize_day(context: BusinessContext) -> wording.EventText:
    bookings = await list_range_summaries(context, context.today, context.today)
    rentals = [booking for booking in bookings if booking.status not in CANCELLED_STATUSES]
    return wording.describe_day(
        rental_count=len(rentals),
        delivery_count=sum(rental.delivery_kind is not None for rental in rentals),
        unsigned_waiver_count=sum(
            max(rental.rider_count - rental.signed_waiver_count, 0)
            for rental in rentals
            if rental.status in OPEN_STATUSES
        ),
    )


async def publish_morning_summaries(runtime: Runtime) -> None:
    """A summary that was missed is sent later on its own day, never on the next."""
    now = runtime.adapters.clock.get_time()
    for (time_zone,) in await fetch_rows(runtime, select(col(Business.time_zone)).distinct()):
        local_date = get_local_date(now, time_zone)
        due_at = convert_to_utc(local_date, SUMMARY_TIME, time_zone)
        if now < due_at:
            continue
        deduplication_key = f"morning_summary:{local_date}"
        statement = select(col(Business.id)).where(
            col(Business.time_zone) == time_zone,
            col(Business.created_at) <= due_at,
            match_unpublished(Business.id, deduplication_key),
        )
        for (business_id,) in await fetch_rows(runtime, statement):
            async with open_business_context(runtime, business_id) as context:
                text = await summarize_day(context)
                await record_event(context, "morning_summary", text, None, deduplication_key)
