from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from slipway.accounts import membership, sign_in
from slipway.accounts.dependencies import SignedInCaller
from slipway.accounts.schemas import (
    SentCode,
    SessionRequest,
    SessionResponse,
    SessionToken,
    SignInAddress,
    SignInMethods,
)
from slipway.core.dependencies import ClientAddress, PublicContext

router = APIRouter(tags=["accounts"])

StaffId = Annotated[UUID, Path(alias="staffId")]


@router.get("/auth/methods")
async def get_sign_in_methods(context: PublicContext) -> SignInMethods:
    return SignInMethods(email=True, phone=context.adapters.sms_sender is not None)


@router.post("/auth/codes", status_code=201)
async def create_sign_in_code(
    context: PublicContext, client_address: ClientAddress, body: SignInAddress
) -> SentCode:
    await sign_in.send_code(context, body, client_address)
    return SentCode(expires_in_seconds=sign_in.CODE_LIFETIME.seconds)


@router.post("/auth/sessions", status_code=201)
async def create_session(
    context: PublicContext, client_address: ClientAddress, body: SessionRequest
) -> SessionToken:
    return SessionToken(token=await sign_in.exchange_code(context, body, client_address))


@router.get("/auth/session")
async def get_session(caller: SignedInCaller) -> SessionResponse:
    return await membership.describe_session(caller)


@router.post("/invitations/{staffId}/accept")
async def accept_invitation(caller: SignedInCaller, staff_id: StaffId) -> SessionResponse:
    return await membership.describe_session(await membership.join_business(caller, staff_id))
