from dataclasses import replace
from datetime import timedelta

from sqlalchemy import select
from sqlmodel import col

from slipway.bookings.contacts import CUSTOMER_NAME
from slipway.bookings.models import Booking
from slipway.core.context import BusinessContext, match_tenant
from slipway.core.dates import convert_to_utc
from slipway.customers.models import Customer
from slipway.notifications.models import NotificationEvent
from slipway.notifications.scheduled_events import SUMMARY_TIME, summarize_day
from slipway.notifications.wording import ActionKind, describe_action

EVENT_AGES = [timedelta(minutes=minutes) for minutes in (6, 48, 130, 840, 1100, 1500)]


async def add_morning_summary(context: BusinessContext) -> None:
    """The job skips the day on which a business was created."""
    due_at = convert_to_utc(context.today, SUMMARY_TIME, context.business.time_zone)
    if context.now >= due_at:
        text = await summarize_day(context)
        replace(context, now=due_at).add_record(
            NotificationEvent, kind="morning_summary", title=text.title, body=text.body
        )


async def seed_notifications(context: BusinessContext) -> None:
    """The scheduled jobs add overdue returns and no-shows once the server runs."""
    await add_morning_summary(context)
    rows = await context.execute(
        select(Booking, CUSTOMER_NAME)
        .join(Customer)
        .where(
            match_tenant(Booking),
            col(Booking.source) == "online",
            col(Booking.status) == "confirmed",
            col(Booking.starts_at) > context.now,
        )
        .order_by(col(Booking.starts_at))
        .limit(len(EVENT_AGES))
    )
    for age, (booking, customer_name) in zip(EVENT_AGES, rows, strict=False):
        kind: ActionKind = "waiver_signed" if booking.signed_waiver_count else "booking_created"
        past_context = replace(context, now=context.now - age)
        text = describe_action(past_context, kind, booking, customer_name)
        past_context.add_record(
            NotificationEvent, kind=kind, title=text.title, body=text.body, booking_id=booking.id
        )
