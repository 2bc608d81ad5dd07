"""The routes behind a waiver link. They need no account."""

from datetime import timedelta

from fastapi import APIRouter, Request, Response, UploadFile

from slipway.bookings.models import Booking
from slipway.core.context import BusinessContext, Context
from slipway.core.dependencies import ClientAddress, PublicContext
from slipway.core.errors import UnauthenticatedError
from slipway.core.idempotency import Idempotency
from slipway.core.rate_limits import RateLimit, enforce_rate_limit
from slipway.documents.responses import create_pdf_response
from slipway.media.uploads import MAX_UPLOAD_BYTES, MediaResponse, store_upload
from slipway.pages.responses import create_page_response
from slipway.waivers.agreement import prepare_agreement
from slipway.waivers.copies import read_linked_copy
from slipway.waivers.form import read_waiver_form
from slipway.waivers.links import open_link
from slipway.waivers.requests import WaiverCreate, WaiverParty
from slipway.waivers.responses import Agreement, WaiverConfirmation, WaiverForm
from slipway.waivers.signing import sign_waiver_once

router = APIRouter()

# Counted per booking, because a whole party may share one IP address at the dock.
UPLOAD_LIMIT = RateLimit("waiver_upload", 100, timedelta(hours=1))
SIGNING_LIMIT = RateLimit("waiver_signing", 100, timedelta(hours=1))
# Keeps a link from being used to test stolen card numbers.
CARD_LIMIT = RateLimit("waiver_card", 15, timedelta(hours=1))


async def open_limited_link(
    public_context: Context, token: str, *limits: RateLimit
) -> tuple[BusinessContext, Booking]:
    context, booking = await open_link(public_context, token)
    for limit in limits:
        await enforce_rate_limit(context, limit, str(booking.id))
    return context, booking


@router.get("/waiver/{token}", include_in_schema=False)
async def get_waiver_page(request: Request, token: str) -> Response:
    return create_page_response(request, "waiver")


@router.get("/waiver-copy/{token}", include_in_schema=False)
async def download_waiver_copy(request: Request, context: PublicContext, token: str) -> Response:
    try:
        pdf_file = await read_linked_copy(context, token)
    except UnauthenticatedError:
        # The page explains an unknown link to a person, which a JSON error would not.
        return create_page_response(request, "waiver", status_code=404)
    response = create_pdf_response(pdf_file)
    response.headers["X-Robots-Tag"] = "noindex"
    return response


@router.get("/public/waivers/{token}")
async def get_public_waiver_form(public_context: PublicContext, token: str) -> WaiverForm:
    return await read_waiver_form(*await open_link(public_context, token))


@router.post("/public/waivers/{token}/agreement")
async def prepare_public_agreement(
    public_context: PublicContext, token: str, body: WaiverParty
) -> Agreement:
    context, booking = await open_link(public_context, token)
    return (await prepare_agreement(context, booking, body)).to_agreement()


@router.post("/public/waivers/{token}/media", status_code=201, max_body_size=MAX_UPLOAD_BYTES)
async def upload_public_id_photo(
    public_context: PublicContext, idempotency: Idempotency, token: str, file: UploadFile
) -> MediaResponse:
    context, _ = await open_limited_link(public_context, token, UPLOAD_LIMIT)
    return await store_upload(context, idempotency, file)


@router.post("/public/waivers/{token}", status_code=201)
async def create_public_waiver(
    public_context: PublicContext,
    idempotency: Idempotency,
    client_address: ClientAddress,
    token: str,
    body: WaiverCreate,
) -> WaiverConfirmation:
    limits = [SIGNING_LIMIT, CARD_LIMIT] if body.card else [SIGNING_LIMIT]
    context, booking = await open_limited_link(public_context, token, *limits)
    confirmation = await sign_waiver_once(context, idempotency, booking, body, client_address)
    await context.commit()
    return confirmation
