"""Resolves the business of a public route from its widget key, after the rate limit."""

from collections.abc import AsyncIterator, Callable
from datetime import timedelta
from typing import Annotated

from fastapi import Depends, Path
from sqlalchemy import bindparam, select
from sqlmodel import col

from slipway.business.models import Business
from slipway.core.context import BusinessContext, Context, bind_business
from slipway.core.dependencies import ClientAddress, PublicContext
from slipway.core.errors import NotFoundError
from slipway.core.rate_limits import RateLimit, enforce_client_rate_limit

READ_LIMIT = RateLimit("widget_read", 300, timedelta(minutes=1))
WRITE_LIMIT = RateLimit("widget_write", 30, timedelta(minutes=10))

SELECT_BUSINESS = select(Business).where(col(Business.widget_key) == bindparam("widget_key"))

WidgetKey = Annotated[str, Path(alias="widgetKey")]


async def find_business(context: Context, widget_key: str) -> Business | None:
    business: Business | None = await context.session.scalar(
        SELECT_BUSINESS, {"widget_key": widget_key}
    )
    return business


def build_context_dependency(
    limit: RateLimit, is_write: bool
) -> Callable[..., AsyncIterator[BusinessContext]]:
    async def open_widget_context(
        context: PublicContext, client_address: ClientAddress, widget_key: WidgetKey
    ) -> AsyncIterator[BusinessContext]:
        await enforce_client_rate_limit(context, limit, client_address)
        business = await find_business(context, widget_key)
        if business is None:
            raise NotFoundError("Widget", widget_key)
        business_context = bind_business(context, business)
        yield business_context
        if is_write:
            await business_context.commit()

    return open_widget_context


WidgetReadContext = Annotated[
    BusinessContext, Depends(build_context_dependency(READ_LIMIT, False), scope="function")
]
WidgetWriteContext = Annotated[
    BusinessContext, Depends(build_context_dependency(WRITE_LIMIT, True), scope="function")
]
