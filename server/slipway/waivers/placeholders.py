"""`{{name}}` placeholders in the template. Case and spacing inside the braces are ignored."""

import re
from dataclasses import asdict, dataclass

from slipway.core.errors import InvalidFieldError

PLACEHOLDER_PATTERN = re.compile(r"\{\{([^{}\n]*)\}\}")
# What remains of a placeholder that lost a brace.
BRACE_FRAGMENT_PATTERN = re.compile(r"\{\{\w{0,40}\}?|\{?\w{0,40}\}\}")

PLACEHOLDER_LABELS = {
    "business_name": "Business name",
    "rider_name": "Rider name",
    "craft": "Craft",
    "rental_date": "Rental date",
    "rental_time": "Rental time",
    "booking_number": "Booking number",
}


@dataclass(frozen=True)
class PlaceholderValues:
    business_name: str
    rider_name: str
    craft: str
    rental_date: str
    rental_time: str
    booking_number: str


def get_placeholder_name(match: re.Match[str]) -> str:
    return "_".join(match.group(1).lower().split())


def validate_placeholders(text: str) -> None:
    matches = PLACEHOLDER_PATTERN.finditer(text)
    unknown = [
        match[0] for match in matches if get_placeholder_name(match) not in PLACEHOLDER_LABELS
    ]
    unknown += BRACE_FRAGMENT_PATTERN.findall(PLACEHOLDER_PATTERN.sub(" ", text))
    if unknown:
        message = f"placeholder={unknown[0]} is not one of {list(PLACEHOLDER_LABELS)}"
        raise InvalidFieldError("text", "unknown_placeholder", message, placeholder=unknown[0])


def fill_placeholders(text: str, values: PlaceholderValues) -> str:
    """`text` must have passed `validate_placeholders`. Inserted values are not scanned again."""
    values_by_name: dict[str, str] = asdict(values)
    return PLACEHOLDER_PATTERN.sub(lambda match: values_by_name[get_placeholder_name(match)], text)
