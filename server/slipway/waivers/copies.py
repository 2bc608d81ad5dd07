"""Expiring links to one stored PDF, for a browser that has no session token."""

from datetime import timedelta
from uuid import UUID

from slipway.bookings.models import Booking
from slipway.core.context import Context
from slipway.core.tokens import issue_token, read_token_subject
from slipway.documents.rendering import PdfFile
from slipway.waivers.models import Waiver

COPY_AUDIENCE = "waiver-copy"
SIGNER_COPY_LIFETIME = timedelta(days=30)
STAFF_COPY_LIFETIME = timedelta(minutes=15)


def build_copy_url(context: Context, waiver_id: UUID, lifetime: timedelta) -> str:
    token = issue_token(context, COPY_AUDIENCE, waiver_id.hex, lifetime)
    return f"{context.settings.public_url}/waiver-copy/{token}"


async def read_file_name(context: Context, waiver: Waiver) -> str:
    booking = await context.session.get_one(Booking, waiver.booking_id)
    return f"Waiver-{booking.number}-{waiver.id.hex[:6]}.pdf"


async def read_linked_copy(context: Context, token: str) -> PdfFile:
    waiver_id = UUID(read_token_subject(context, COPY_AUDIENCE, token))
    waiver = await context.session.get_one(Waiver, waiver_id)
    content = await context.adapters.media_store.read_file(waiver.pdf_key)
    return PdfFile(await read_file_name(context, waiver), content)
