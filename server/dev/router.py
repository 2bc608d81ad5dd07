"""Routes of the dev server that show what the stand-ins have recorded."""

from datetime import datetime
from ipaddress import ip_address
from pathlib import Path

from fastapi import APIRouter, Depends, Response
from fastapi.responses import HTMLResponse
from jinja2 import Template

from dev.senders import RecordingSender, SentMessage
from slipway.adapters.clock import Clock
from slipway.core.dependencies import ClientAddress
from slipway.core.errors import ForbiddenError, NotFoundError

OUTBOX_PAGE = Template(Path(__file__).with_name("outbox.html").read_text(), autoescape=True)


async def require_loopback_client(client_address: ClientAddress) -> None:
    if not ip_address(client_address).is_loopback:
        raise ForbiddenError("loopback_required", f"client_address={client_address} is remote")


def create_dev_router(sender: RecordingSender, clock: Clock) -> APIRouter:
    router = APIRouter(
        prefix="/dev", dependencies=[Depends(require_loopback_client)], include_in_schema=False
    )

    def get_message(index: int) -> SentMessage:
        if index not in range(len(sender.messages)):
            raise NotFoundError("SentMessage", index)
        return sender.messages[index]

    @router.get("/")
    async def show_outbox() -> HTMLResponse:
        return HTMLResponse(OUTBOX_PAGE.render(messages=list(enumerate(sender.messages))[::-1]))

    @router.get("/outbox")
    async def list_outbox() -> list[dict[str, str]]:
        names = ("channel", "recipient", "subject", "body")
        return [{name: getattr(message, name) for name in names} for message in sender.messages]

    @router.get("/outbox/{index}/html")
    async def show_email(index: int) -> HTMLResponse:
        return HTMLResponse(get_message(index).html)

    @router.get("/outbox/{index}/attachments/{attachment_index}")
    async def show_attachment(index: int, attachment_index: int) -> Response:
        attachment = get_message(index).attachments[attachment_index]
        return Response(attachment.content, media_type=attachment.content_type)

    @router.get("/clock")
    async def get_clock() -> dict[str, datetime]:
        return {"now": clock.get_time()}

    return router
