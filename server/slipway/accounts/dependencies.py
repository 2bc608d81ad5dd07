"""Route dependencies that authenticate the caller and enforce the role."""

from collections.abc import AsyncIterator
from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy import and_, bindparam, or_, select
from sqlmodel import col

from slipway.accounts.models import Account
from slipway.accounts.sign_in import SESSION_AUDIENCE
from slipway.business.models import Business
from slipway.core.context import BusinessContext, Context, bind_business
from slipway.core.dependencies import PublicContext
from slipway.core.errors import ForbiddenError, UnauthenticatedError
from slipway.core.tokens import read_token_subject
from slipway.staff.models import StaffMember

SELECT_CALLER = (
    select(Account, StaffMember, Business)
    .outerjoin(
        StaffMember,
        and_(col(StaffMember.account_id) == Account.id, col(StaffMember.deleted_at).is_(None)),
    )
    .outerjoin(Business, col(Business.id) == StaffMember.business_id)
    .where(
        col(Account.id) == bindparam("account_id"),
        or_(col(Account.email).is_not(None), col(Account.phone).is_not(None)),
    )
)


@dataclass(frozen=True)
class Caller:
    """A signed-in account, which may not belong to a business yet."""

    context: Context
    account: Account
    staff_member: StaffMember | None
    business: Business | None


async def authenticate_caller(
    context: PublicContext,
    credentials: Annotated[
        HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
    ],
) -> Caller:
    if credentials is None:
        raise UnauthenticatedError("missing_token", "Authorization header has no bearer token")
    account_id = UUID(read_token_subject(context, SESSION_AUDIENCE, credentials.credentials))
    row = (await context.session.execute(SELECT_CALLER, {"account_id": account_id})).first()
    if row is None:
        raise UnauthenticatedError("invalid_token", f"account_id={account_id} does not exist")
    return Caller(context, *row)


SignedInCaller = Annotated[Caller, Depends(authenticate_caller, scope="function")]


async def open_staff_context(
    request: Request, caller: SignedInCaller
) -> AsyncIterator[BusinessContext]:
    if caller.business is None:
        message = f"account_id={caller.account.id} belongs to no business"
        raise ForbiddenError("business_required", message)
    context = bind_business(caller.context, caller.business, caller.staff_member)
    yield context
    if request.method != "GET":
        await context.commit()


StaffContext = Annotated[BusinessContext, Depends(open_staff_context, scope="function")]


async def get_owner_context(context: StaffContext) -> BusinessContext:
    context.require_owner()
    return context


OwnerContext = Annotated[BusinessContext, Depends(get_owner_context, scope="function")]
