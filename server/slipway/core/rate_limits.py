"""Fixed-window rate limits, counted in PostgreSQL so that all server processes share them."""

from dataclasses import dataclass, replace
from datetime import timedelta
from ipaddress import IPv6Address, IPv6Network
from math import ceil

from sqlalchemy import DateTime, bindparam, case, delete
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col

from slipway.core.context import Context, open_context
from slipway.core.errors import RateLimitedError
from slipway.core.models import RateLimitWindow
from slipway.core.runtime import Runtime

ENDS_AT = col(RateLimitWindow.ends_at)
REQUEST_COUNT = col(RateLimitWindow.request_count)
HAS_ENDED = col(RateLimitWindow.ends_at) <= bindparam("now")
NEW_ENDS_AT = bindparam("new_ends_at", type_=DateTime(timezone=True))
COUNT_REQUEST = (
    insert(RateLimitWindow)
    .values(key=bindparam("window_key"), ends_at=NEW_ENDS_AT, request_count=1)
    .on_conflict_do_update(
        index_elements=["key"],
        set_={
            "ends_at": case((HAS_ENDED, NEW_ENDS_AT), else_=ENDS_AT),
            "request_count": case((HAS_ENDED, 1), else_=REQUEST_COUNT + 1),
        },
    )
    .returning(ENDS_AT, REQUEST_COUNT)
)


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_request_count: int
    window: timedelta


async def enforce_rate_limit(context: Context, limit: RateLimit, subject: str) -> None:
    """Count one request by `subject`. It commits, so call it before the request's own writes."""
    connection = await context.session.connection()
    result = await connection.execute(
        COUNT_REQUEST,
        {
            "window_key": f"{limit.name}:{subject}",
            "now": context.now,
            "new_ends_at": context.now + limit.window,
        },
    )
    window = result.one()
    await context.session.commit()
    if window.request_count > limit.max_request_count:
        raise RateLimitedError(
            "rate_limited",
            f"limit={limit.name} allows {limit.max_request_count} requests in {limit.window}",
            retry_after_seconds=ceil((window.ends_at - context.now).total_seconds()),
        )


def get_client_network(address: str) -> str:
    """An IPv6 client can use any address of its /64 network, so the network is counted."""
    try:
        ipv6_address = IPv6Address(address)
    except ValueError:
        return address
    return str(ipv6_address.ipv4_mapped or IPv6Network((int(ipv6_address), 64), strict=False))


async def enforce_client_rate_limit(context: Context, limit: RateLimit, address: str) -> None:
    max_request_count = limit.max_request_count * context.settings.client_rate_limit_factor
    scaled_limit = replace(limit, max_request_count=max_request_count)
    await enforce_rate_limit(context, scaled_limit, get_client_network(address))


async def reset_rate_limit(context: Context, limit: RateLimit, subject: str) -> None:
    has_key = col(RateLimitWindow.key) == f"{limit.name}:{subject}"
    await context.session.execute(delete(RateLimitWindow).where(has_key))


async def delete_ended_windows(runtime: Runtime) -> None:
    async with open_context(runtime) as context:
        connection = await context.session.connection()
        await connection.execute(delete(RateLimitWindow).where(HAS_ENDED), {"now": context.now})
