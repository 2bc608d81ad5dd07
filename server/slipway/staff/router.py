from typing import Annotated

from fastapi import APIRouter, Query

from slipway.accounts.dependencies import OwnerContext, SignedInCaller, StaffContext
from slipway.core.idempotency import Idempotency
from slipway.core.parameters import RecordId
from slipway.core.rate_limits import enforce_rate_limit
from slipway.core.schemas import ApiModel
from slipway.staff import account_deletion, invitations, reading, team
from slipway.staff.schemas import (
    ProfileUpdate,
    StaffInvitationCreate,
    StaffMemberResponse,
    StaffRoleUpdate,
)

router = APIRouter(tags=["staff"])


@router.get("/staff")
async def list_staff_members(context: StaffContext) -> list[StaffMemberResponse]:
    return await reading.list_staff_members(context)


@router.post("/staff", status_code=201)
async def invite_staff_member(
    context: OwnerContext, idempotency: Idempotency, body: StaffInvitationCreate
) -> StaffMemberResponse:
    async def write() -> StaffMemberResponse:
        invitation = await invitations.create_invitation(context, body)
        return await reading.read_staff_member(context, invitation.id)

    await enforce_rate_limit(context, invitations.INVITATION_LIMIT, str(context.business.id))
    return await idempotency.run_once(context, body, StaffMemberResponse, write)


@router.post("/staff/{id}/resend")
async def resend_invitation(
    context: OwnerContext, idempotency: Idempotency, staff_id: RecordId
) -> StaffMemberResponse:
    async def write() -> StaffMemberResponse:
        await invitations.resend_invitation(context, staff_id)
        return await reading.read_staff_member(context, staff_id)

    await enforce_rate_limit(context, invitations.RESEND_LIMIT, f"{context.business.id}:{staff_id}")
    await enforce_rate_limit(context, invitations.INVITATION_LIMIT, str(context.business.id))
    return await idempotency.run_once(context, ApiModel(), StaffMemberResponse, write)


@router.patch("/staff/{id}")
async def change_staff_role(
    context: OwnerContext, staff_id: RecordId, body: StaffRoleUpdate
) -> StaffMemberResponse:
    await team.change_role(context, staff_id, body.role)
    return await reading.read_staff_member(context, staff_id)


@router.delete("/staff/{id}", status_code=204)
async def remove_staff_member(context: OwnerContext, staff_id: RecordId) -> None:
    await team.remove_member(context, staff_id)


@router.patch("/profile", status_code=204)
async def update_profile(context: StaffContext, body: ProfileUpdate) -> None:
    if context.staff_member:
        context.staff_member.name = body.name


@router.delete("/account", status_code=204)
async def delete_account(
    caller: SignedInCaller,
    may_close_business: Annotated[bool, Query(alias="closeBusiness")] = False,
) -> None:
    """The only member of a business must send `closeBusiness=true`, which also closes it."""
    await account_deletion.delete_account(caller, may_close_business)
