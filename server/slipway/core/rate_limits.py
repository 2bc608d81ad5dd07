"""Fixed-window rate limits, counted in PostgreSQL so that all server processes share them."""

from dataclasses import dataclass, replace
from datetime import timedelta
from math import ceil

from sqlalchemy import case, delete
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col

from slipway.core.context import Context, open_context
from slipway.core.errors import RateLimitedError
from slipway.core.models import RateLimitWindow
from slipway.core.runtime import Runtime


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_request_count: int
    window: timedelta


async def enforce_rate_limit(context: Context, limit: RateLimit, subject: str) -> None:
    """Count one request by `subject`. It commits, so call it before the request's own writes."""
    ends_at = col(RateLimitWindow.ends_at)
    request_count = col(RateLimitWindow.request_count)
    has_ended = ends_at <= context.now
    new_ends_at = context.now + limit.window
    statement = (
        insert(RateLimitWindow)
        .values(key=f"{limit.name}:{subject}", ends_at=new_ends_at, request_count=1)
        .on_conflict_do_update(
            index_elements=["key"],
            set_={
                "ends_at": case((has_ended, new_ends_at), else_=ends_at),
                "request_count": case((has_ended, 1), else_=request_count + 1),
            },
        )
        .returning(ends_at, request_count)
    )
    window = (await context.session.execute(statement)).one()
    await context.session.commit()
    if window.request_count > limit.max_request_count:
        raise RateLimitedError(
            "rate_limited",
            f"limit={limit.name} allows {limit.max_request_count} requests in {limit.window}",
            retry_after_seconds=ceil((window.ends_at - context.now).total_seconds()),
        )


async def enforce_client_rate_limit(context: Context, limit: RateLimit, address: str) -> None:
    max_request_count = limit.max_request_count * context.settings.client_rate_limit_factor
    await enforce_rate_limit(context, replace(limit, max_request_count=max_request_count), address)


async def reset_rate_limit(context: Context, limit: RateLimit, subject: str) -> None:
    has_key = col(RateLimitWindow.key) == f"{limit.name}:{subject}"
    await context.session.execute(delete(RateLimitWindow).where(has_key))


async def delete_ended_windows(runtime: Runtime) -> None:
    async with open_context(runtime) as context:
        has_ended = col(RateLimitWindow.ends_at) <= context.now
        await context.session.execute(delete(RateLimitWindow).where(has_ended))
