"""Passwordless sign-in with single-use codes."""

import hmac
import logging
import secrets
from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import delete, update
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col

from slipway.accounts.code_messages import send_code_message
from slipway.accounts.models import Account, SignInCode
from slipway.accounts.schemas import SessionRequest, SignInAddress
from slipway.adapters.errors import DeliveryRejectedError
from slipway.core.context import Context
from slipway.core.errors import InvalidFieldError, ServiceUnavailableError, UnauthenticatedError
from slipway.core.phone import normalize_phone
from slipway.core.rate_limits import (
    RateLimit,
    enforce_client_rate_limit,
    enforce_rate_limit,
    reset_rate_limit,
)
from slipway.core.tokens import issue_token

logger = logging.getLogger(__name__)

CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPT_COUNT = 5
SESSION_AUDIENCE = "session"
SESSION_LIFETIME = timedelta(days=90)

ADDRESS_LIMITS = (
    RateLimit("sign_in_address", 5, timedelta(minutes=15)),
    RateLimit("sign_in_address_daily", 20, timedelta(days=1)),
)
CLIENT_CODE_LIMIT = RateLimit("sign_in_client_code", 30, timedelta(hours=1))
CLIENT_ATTEMPT_LIMIT = RateLimit("sign_in_client_attempt", 60, timedelta(hours=1))


def get_address(request: SignInAddress) -> tuple[str, str]:
    """Return the name of the `Account` column and its normalized value."""
    if request.email:
        return "email", request.email
    return "phone", normalize_phone(request.phone or "", request.country)


def hash_code(context: Context, address: str, code: str) -> str:
    key = context.settings.secret_key.get_secret_value().encode()
    return hmac.new(key, f"sign-in-code:{address}:{code}".encode(), "sha256").hexdigest()


async def send_code(context: Context, request: SignInAddress, client_address: str) -> None:
    """Known and unknown addresses are treated alike, so no response reveals an account."""
    field_name, address = get_address(request)
    if field_name == "phone" and context.adapters.sms_sender is None:
        raise InvalidFieldError("phone", "sms_unavailable", "no SmsSender is configured")
    await enforce_client_rate_limit(context, CLIENT_CODE_LIMIT, client_address)
    for limit in ADDRESS_LIMITS:
        await enforce_rate_limit(context, limit, address)

    code = f"{secrets.randbelow(1_000_000):06}"
    values = {
        "code_hash": hash_code(context, address, code),
        "expires_at": context.now + CODE_LIFETIME,
        "attempt_count": 0,
    }
    await context.session.execute(
        insert(SignInCode)
        .values(address=address, **values)
        .on_conflict_do_update(index_elements=["address"], set_=values)
    )
    # The outbox would store the code in plain text, so it is sent directly, after the commit.
    await context.session.commit()
    try:
        await send_code_message(context.adapters, field_name, address, code, CODE_LIFETIME)
    except DeliveryRejectedError:
        message = f"sender rejected the {field_name} address"
        raise InvalidFieldError(field_name, "address_rejected", message) from None
    except Exception as error:
        logger.warning("sign-in code delivery failed with %s", type(error).__name__)
        message = f"sign-in code could not be sent by {field_name}"
        raise ServiceUnavailableError("code_delivery_failed", message) from None


async def exchange_code(context: Context, request: SessionRequest, client_address: str) -> str:
    field_name, address = get_address(request)
    await enforce_client_rate_limit(context, CLIENT_ATTEMPT_LIMIT, client_address)
    has_address = col(SignInCode.address) == address
    expected_hash = await context.session.scalar(
        update(SignInCode)
        .where(
            has_address,
            col(SignInCode.expires_at) > context.now,
            col(SignInCode.attempt_count) < MAX_ATTEMPT_COUNT,
        )
        .values(attempt_count=col(SignInCode.attempt_count) + 1)
        .returning(col(SignInCode.code_hash))
    )
    if expected_hash is None:
        raise UnauthenticatedError("expired_code", "address has no unexpired code with attempts")
    if not hmac.compare_digest(expected_hash, hash_code(context, address, request.code)):
        # The attempt must count although the request fails.
        await context.session.commit()
        raise UnauthenticatedError("invalid_code", "code does not match")

    await context.session.execute(delete(SignInCode).where(has_address))
    for limit in ADDRESS_LIMITS:
        await reset_rate_limit(context, limit, address)
    account_id = await upsert_account(context, field_name, address)
    return issue_session_token(context, account_id)


async def upsert_account(context: Context, field_name: str, address: str) -> UUID:
    result = await context.session.execute(
        insert(Account)
        .values(id=uuid4(), created_at=context.now, **{field_name: address})
        .on_conflict_do_update(index_elements=[field_name], set_={field_name: address})
        .returning(col(Account.id))
    )
    return result.scalar_one()


def issue_session_token(context: Context, account_id: UUID) -> str:
    return issue_token(context, SESSION_AUDIENCE, str(account_id), SESSION_LIFETIME)
