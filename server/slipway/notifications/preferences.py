from uuid import UUID

from sqlalchemy import func, literal_column, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col

from slipway.core.context import BusinessContext, match_tenant
from slipway.notifications.models import NotificationPreference
from slipway.notifications.schemas import NotificationPreferences
from slipway.staff.models import StaffMember

SELECT_PREFERENCES = (
    select(
        col(StaffMember.id),
        col(StaffMember.push_opt_in),
        func.coalesce(NotificationPreference.muted_kinds, literal_column("'[]'::jsonb")),
    )
    .outerjoin_from(StaffMember, NotificationPreference)
    .where(match_tenant(StaffMember), col(StaffMember.account_id).is_not(None))
)


async def list_preferences(context: BusinessContext) -> dict[UUID | None, NotificationPreferences]:
    """The preferences of each member by staff ID. Open invitations are left out."""
    return {
        staff_id: NotificationPreferences(push_opt_in=push_opt_in, muted_kinds=muted_kinds)
        for staff_id, push_opt_in, muted_kinds in await context.execute(SELECT_PREFERENCES)
    }


async def read_preferences(context: BusinessContext) -> NotificationPreferences:
    return (await list_preferences(context))[context.staff_id]


async def save_preferences(context: BusinessContext, preferences: NotificationPreferences) -> None:
    await context.session.execute(
        update(StaffMember)
        .where(col(StaffMember.id) == context.staff_id)
        .values(push_opt_in=preferences.push_opt_in)
    )
    values = {"muted_kinds": sorted(set(preferences.muted_kinds))}
    await context.session.execute(
        insert(NotificationPreference)
        .values(staff_id=context.staff_id, **values)
        .on_conflict_do_update(index_elements=["staff_id"], set_=values)
    )
