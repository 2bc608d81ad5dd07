"""A business's name, contact details and logo, as its PDFs and emails show them."""

import asyncio
from urllib.parse import urlencode

from slipway.core.context import BusinessContext
from slipway.core.formatting import RegionalFormatter
from slipway.documents.letterhead import Letterhead
from slipway.documents.logo import prepare_logo
from slipway.documents.statement import Seller
from slipway.messages.layout import EmailBrand

MAX_CACHED_LOGO_COUNT = 200
# The content of a media key never changes, so entries need no invalidation.
_logos_by_key: dict[str, bytes] = {}


async def load_logo(context: BusinessContext) -> bytes | None:
    logo_key = context.business.logo_key
    if logo_key is None:
        return None
    if logo_key not in _logos_by_key:
        image_content = await context.adapters.media_store.read_file(logo_key)
        logo = await asyncio.to_thread(prepare_logo, image_content)
        if len(_logos_by_key) >= MAX_CACHED_LOGO_COUNT:
            del _logos_by_key[next(iter(_logos_by_key))]
        _logos_by_key[logo_key] = logo
    return _logos_by_key[logo_key]


def _build_letterhead(seller: Seller, logo: bytes | None) -> Letterhead:
    return Letterhead(
        name=seller.name,
        formatter=RegionalFormatter.for_business(seller),
        address=seller.address,
        phone=seller.phone,
        email=seller.email,
        tax_id=seller.tax_id,
        logo=logo,
    )


async def load_letterhead(context: BusinessContext, seller: Seller | None = None) -> Letterhead:
    """`seller` defaults to the business's current details."""
    return _build_letterhead(
        seller or Seller.from_record(context.business), await load_logo(context)
    )


def build_email_brand(context: BusinessContext) -> EmailBrand:
    business = context.business
    logo_url = None
    if business.logo_key:
        query = urlencode({"version": business.logo_key})
        logo_url = f"{context.settings.public_url}/public/businesses/{business.id}/logo?{query}"
    return EmailBrand(
        name=business.name,
        reply_to=business.email,
        contact_lines=_build_letterhead(Seller.from_record(business), None).list_contact_lines(),
        logo_url=logo_url,
    )
