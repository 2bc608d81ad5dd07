"""Changes to who belongs to a business. They run one at a time, so an owner always remains."""

from collections.abc import Sequence
from uuid import UUID

from sqlmodel import col

from slipway.business.locks import lock_business
from slipway.core.context import BusinessContext
from slipway.core.errors import ConflictError, ForbiddenError
from slipway.staff.models import StaffMember, StaffRole


async def lock_team(context: BusinessContext) -> list[StaffMember]:
    """Lock and reload the members and invitations, including the caller's own row."""
    await lock_business(context)
    team = await context.list_records(StaffMember, order_by=col(StaffMember.id), lock=True)
    if all(member.id != context.staff_id for member in team):
        raise ForbiddenError("business_required", f"staff_id={context.staff_id} was removed")
    return team


async def lock_team_as_owner(context: BusinessContext) -> list[StaffMember]:
    """Check the role again under the lock: the caller may have been demoted while waiting."""
    team = await lock_team(context)
    context.require_owner()
    return team


def require_other_owner(team: Sequence[StaffMember], staff_id: UUID | None) -> None:
    """An invited owner does not count until the invitation is accepted."""
    if not any(
        member.role == "owner" and member.account_id and member.id != staff_id for member in team
    ):
        raise ConflictError("last_owner", f"staff_id={staff_id} is the last owner")


async def change_role(context: BusinessContext, staff_id: UUID, role: StaffRole) -> None:
    team = await lock_team_as_owner(context)
    member = await context.get_record(StaffMember, staff_id)
    if role != "owner":
        require_other_owner(team, staff_id)
    member.role = role


async def remove_member(context: BusinessContext, staff_id: UUID) -> None:
    """Remove a member or revoke an invitation."""
    team = await lock_team_as_owner(context)
    member = await context.get_record(StaffMember, staff_id)
    require_other_owner(team, staff_id)
    member.deleted_at = context.now
