from collections.abc import Collection
from uuid import UUID

from sqlalchemy import bindparam, exists, select
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col

from slipway.bookings.models import Booking
from slipway.core.context import BusinessContext, match_tenant
from slipway.core.errors import NotFoundError
from slipway.core.queries import get_schema_columns
from slipway.notifications.models import NotificationEvent, NotificationRead
from slipway.notifications.preferences import read_preferences
from slipway.notifications.schemas import MAX_NOTIFICATION_COUNT, NotificationResponse

IS_READ = exists().where(
    col(NotificationRead.staff_id) == bindparam("staff_id"),
    col(NotificationRead.event_id) == NotificationEvent.id,
)
# A scalar subquery keeps this to one primary key look-up per event.
BOOKING_DELETED_AT = select(col(Booking.deleted_at)).where(
    col(Booking.id) == NotificationEvent.booking_id
)
SELECT_NOTIFICATIONS = (
    select(*get_schema_columns(NotificationResponse, NotificationEvent, is_read=IS_READ))
    .where(
        match_tenant(NotificationEvent),
        col(NotificationEvent.actor_staff_id).is_distinct_from(bindparam("staff_id")),
        BOOKING_DELETED_AT.scalar_subquery().is_(None),
    )
    .order_by(col(NotificationEvent.created_at).desc(), col(NotificationEvent.id))
    .limit(MAX_NOTIFICATION_COUNT)
)


async def list_notifications(context: BusinessContext) -> list[NotificationResponse]:
    preferences = await read_preferences(context)
    rows = await context.execute(SELECT_NOTIFICATIONS, staff_id=context.staff_id)
    return [
        NotificationResponse(**row, is_muted=preferences.mutes(row["kind"]))
        for row in rows.mappings()
    ]


async def mark_as_read(context: BusinessContext, event_ids: Collection[UUID]) -> None:
    result = await context.execute(
        select(col(NotificationEvent.id)).where(
            match_tenant(NotificationEvent), col(NotificationEvent.id).in_(event_ids)
        )
    )
    if unknown_ids := set(event_ids) - set(result.scalars()):
        raise NotFoundError("NotificationEvent", unknown_ids.pop())
    # Sorted, so that two requests from one person cannot deadlock.
    rows = [{"staff_id": context.staff_id, "event_id": event_id} for event_id in sorted(event_ids)]
    if rows:
        await context.session.execute(
            insert(NotificationRead).values(rows).on_conflict_do_nothing()
        )
