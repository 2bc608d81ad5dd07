import re
import unicodedata
from collections.abc import Iterable

from slipway.zones.models import DeliveryZone


def normalize_postcode(postcode: str, country: str) -> str:
    # A Japanese keyboard types full-width digits, and its hyphen key a letter, U+30FC.
    characters = re.sub(r"[\W_\u30fc]", "", unicodedata.normalize("NFKC", postcode)).upper()
    is_zip_plus_four = country == "US" and len(characters) == 9 and characters.isdigit()
    return characters[:5] if is_zip_plus_four else characters


def index_zones_by_postcode(zones: Iterable[DeliveryZone], country: str) -> dict[str, DeliveryZone]:
    return {
        normalize_postcode(postcode, country): zone for zone in zones for postcode in zone.postcodes
    }
