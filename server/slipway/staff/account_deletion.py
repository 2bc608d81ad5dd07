from collections.abc import Sequence

from sqlalchemy import func, select, update
from sqlmodel import col

from slipway.accounts.dependencies import Caller
from slipway.accounts.membership import lock_account_without_business
from slipway.bookings.models import OPEN_STATUSES, Booking
from slipway.business.models import generate_widget_key
from slipway.core.context import BusinessContext, bind_business, match_tenant
from slipway.core.errors import ConflictError
from slipway.staff.models import StaffMember
from slipway.staff.team import lock_team, require_other_owner


async def delete_account(caller: Caller, may_close_business: bool) -> None:
    """Erase the account's addresses. The member's name stays on the records that they made."""
    if caller.business is None:
        await lock_account_without_business(caller)
        await erase_addresses(caller)
        return

    context = bind_business(caller.context, caller.business, caller.staff_member)
    team = await lock_team(context)
    is_only_member = sum(member.account_id is not None for member in team) == 1
    if not is_only_member:
        require_other_owner(team, context.staff_id)
    elif may_close_business:
        await close_business(context, team)
    else:
        message = (
            f"closeBusiness must be true for the only member of business_id={context.business.id}"
        )
        raise ConflictError("only_member", message)
    await erase_addresses(caller)
    await context.commit()


async def erase_addresses(caller: Caller) -> None:
    """Also covers the memberships that the account had in other businesses."""
    await caller.context.session.execute(
        update(StaffMember)
        .where(col(StaffMember.account_id) == caller.account.id)
        .values(
            email=None,
            phone=None,
            deleted_at=func.coalesce(StaffMember.deleted_at, caller.context.now),
        )
    )
    caller.account.email = None
    caller.account.phone = None


async def close_business(context: BusinessContext, team: Sequence[StaffMember]) -> None:
    """Revoke the invitations and take the booking page offline, unless a customer is expected."""
    upcoming_bookings = select(func.count()).where(
        match_tenant(Booking),
        col(Booking.status).in_(OPEN_STATUSES),
        col(Booking.ends_at) > context.now,
    )
    if booking_count := (await context.execute(upcoming_bookings)).scalar_one():
        message = f"business_id={context.business.id} has booking_count={booking_count} upcoming"
        raise ConflictError("business_has_bookings", message, booking_count=booking_count)
    for member in team:
        member.deleted_at = context.now
    context.business.sqlmodel_update(
        {"widget_key": generate_widget_key(), "email": None, "phone": None}
    )
