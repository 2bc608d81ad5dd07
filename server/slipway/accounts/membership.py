"""An account's business, or its invitations while it has none."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, select
from sqlmodel import col

from slipway.accounts.dependencies import Caller
from slipway.accounts.models import Account
from slipway.accounts.schemas import (
    ConnectedServices,
    SessionAccount,
    SessionInvitation,
    SessionResponse,
    SessionStaffMember,
)
from slipway.business.models import Business
from slipway.business.schemas import BusinessResponse
from slipway.core.context import bind_business
from slipway.core.errors import ConflictError, NotFoundError
from slipway.staff.models import StaffMember


def match_invitations(account: Account) -> ColumnElement[bool]:
    return and_(
        col(StaffMember.account_id).is_(None),
        col(StaffMember.deleted_at).is_(None),
        col(StaffMember.email) == account.email
        if account.email
        else col(StaffMember.phone) == account.phone,
    )


async def list_invitations(caller: Caller) -> list[SessionInvitation]:
    rows = await caller.context.session.execute(
        select(col(StaffMember.id), col(StaffMember.role), col(Business.name))
        .join(Business, col(Business.id) == StaffMember.business_id)
        .where(match_invitations(caller.account))
        .order_by(col(StaffMember.created_at))
    )
    return [
        SessionInvitation(staff_id=row.id, business_name=row.name, role=row.role) for row in rows
    ]


async def describe_session(caller: Caller) -> SessionResponse:
    context, business, staff_member = caller.context, caller.business, caller.staff_member
    return SessionResponse(
        account=SessionAccount.from_record(caller.account),
        staff_member=SessionStaffMember.from_record(staff_member) if staff_member else None,
        business=BusinessResponse.from_record(business) if business else None,
        invitations=[] if business else await list_invitations(caller),
        services=ConnectedServices(
            sms=context.adapters.sms_sender is not None,
            push=context.adapters.push_sender is not None,
            card_gateway=bool(business and bind_business(context, business).card_gateway),
        ),
        public_url=context.settings.public_url,
    )


async def lock_account_without_business(caller: Caller) -> None:
    """Keep two concurrent requests from joining one account to two businesses."""
    session = caller.context.session
    await session.refresh(caller.account, with_for_update={"key_share": True})
    staff_id = await session.scalar(
        select(col(StaffMember.id)).where(
            col(StaffMember.account_id) == caller.account.id, col(StaffMember.deleted_at).is_(None)
        )
    )
    if staff_id:
        message = f"account_id={caller.account.id} already belongs to a business"
        raise ConflictError("already_in_business", message)


async def join_business(caller: Caller, staff_id: UUID) -> Caller:
    context = caller.context
    staff_member = await context.session.scalar(
        select(StaffMember)
        .where(col(StaffMember.id) == staff_id, match_invitations(caller.account))
        .with_for_update(key_share=True)
    )
    if staff_member is None:
        raise NotFoundError("Invitation", staff_id)
    await lock_account_without_business(caller)
    staff_member.account_id = caller.account.id
    business = await context.session.get_one(Business, staff_member.business_id)
    await bind_business(context, business).commit()
    return Caller(context, caller.account, staff_member, business)
