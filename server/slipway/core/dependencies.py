from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends, Request

from slipway.core.context import Context, open_context


async def open_request_context(request: Request) -> AsyncIterator[Context]:
    async with open_context(request.app.state.runtime) as context:
        yield context


async def get_client_address(request: Request) -> str:
    return request.client.host if request.client else "unknown"


# scope="function" commits before the response is sent, so a failed commit is an error response.
PublicContext = Annotated[Context, Depends(open_request_context, scope="function")]
ClientAddress = Annotated[str, Depends(get_client_address)]
