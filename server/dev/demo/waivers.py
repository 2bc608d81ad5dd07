"""Adds the waivers that the demo's bookings count as signed."""

from dataclasses import replace
from datetime import date, datetime, timedelta
from random import Random
from typing import Any
from uuid import uuid4

from sqlalchemy import insert, select
from sqlmodel import col

from dev.demo.marina import FIRST_NAMES, LAST_NAMES
from dev.demo.sample_images import draw_id_card, draw_signature
from slipway.bookings.contacts import CUSTOMER_NAME
from slipway.bookings.history import record_history
from slipway.bookings.models import Booking
from slipway.core.context import BusinessContext, match_tenant
from slipway.core.dates import get_date_bounds
from slipway.customers.models import Customer
from slipway.documents.branding import load_letterhead
from slipway.media.storage import store_media
from slipway.waivers.agreement import prepare_agreement
from slipway.waivers.models import Waiver
from slipway.waivers.pdf import SignedAgreement, render_waiver_pdf
from slipway.waivers.requests import WaiverParty, WaiverPerson
from slipway.waivers.signature import render_signature

IP_ADDRESS = "203.0.113.24"
CARD_LABEL = "Visa •••• 4242"


def choose_riders(random: Random, customer_name: str, rider_count: int) -> list[WaiverPerson]:
    last_name = random.choice(LAST_NAMES.split())
    first_names = random.sample(FIRST_NAMES.split(), rider_count - 1)
    return [
        WaiverPerson(
            name=name, date_of_birth=date(1970, 1, 1) + timedelta(random.randrange(12_000))
        )
        for name in [customer_name, *(f"{first_name} {last_name}" for first_name in first_names)]
    ]


async def store_evidence(
    context: BusinessContext, booking: Booking, rider: WaiverPerson, card_label: str | None
) -> dict[str, Any]:
    """Return the waiver columns that hold the text, the images and the PDF."""
    party = WaiverParty(signer=rider)
    agreement = await prepare_agreement(context, booking, party)
    signature, id_photo = render_signature(draw_signature(rider.name)), draw_id_card(rider.name)
    signed = SignedAgreement(
        booking_number=booking.number,
        party=party,
        agreement=agreement,
        signed_at=context.now,
        ip_address=IP_ADDRESS,
        staff_name=None,
        card_label=card_label,
        signature_image=signature.content,
        id_photo=id_photo.content,
    )
    pdf = render_waiver_pdf(await load_letterhead(context), signed)
    return {
        "agreement_text": agreement.text,
        "agreement_sha256": agreement.sha256,
        "template_version": agreement.version,
        "signature_key": await store_media(context, signature),
        "id_photo_key": await store_media(context, id_photo),
        "pdf_key": await store_media(context, pdf),
    }


def build_row(
    booking: Booking, rider: WaiverPerson, signed_at: datetime, has_card: bool
) -> dict[str, Any]:
    return {
        "id": uuid4(),
        "business_id": booking.business_id,
        "created_at": signed_at,
        "booking_id": booking.id,
        "rider_id": uuid4(),
        "rider_name": rider.name,
        "date_of_birth": rider.date_of_birth,
        "status": "signed",
        "signed_at": signed_at,
        "ip_address": IP_ADDRESS,
        "card_reference": f"card_{uuid4().hex}_4242" if has_card else None,
        "card_label": CARD_LABEL if has_card else None,
        "cardholder_name": rider.name if has_card else None,
    }


async def seed_waivers(context: BusinessContext) -> None:
    """Rendering takes time, so the waivers of earlier days share one sample PDF."""
    random = Random(1)
    today_starts_at, _ = get_date_bounds(context.today, context.today, context.business.time_zone)
    bookings = await context.execute(
        select(Booking, CUSTOMER_NAME)
        .join(Customer)
        .where(match_tenant(Booking), col(Booking.signed_waiver_count) > 0)
        .order_by(col(Booking.number))
    )
    sample_rider = WaiverPerson(name="Sample Rider", date_of_birth=date(1990, 1, 1))
    sample_evidence, rows = None, []
    for booking, customer_name in bookings:
        riders = choose_riders(random, customer_name, booking.signed_waiver_count)
        for index, rider in enumerate(riders):
            signed_at = min(booking.created_at + timedelta(minutes=2 + index), context.now)
            rider_context = replace(context, now=signed_at, staff_member=None)
            row = build_row(booking, rider, signed_at, has_card=index == 0)
            if booking.ends_at > today_starts_at or booking.review_flag:
                row |= await store_evidence(rider_context, booking, rider, row["card_label"])
                record_history(rider_context, booking, "waiver_signed", subject_name=rider.name)
            else:
                sample_evidence = sample_evidence or await store_evidence(
                    rider_context, booking, sample_rider, None
                )
                row |= sample_evidence
            rows.append(row)
    await (await context.session.connection()).execute(insert(Waiver), rows)
