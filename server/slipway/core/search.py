"""Substring search that ignores case, accents and phone punctuation."""

import re
from typing import Any

import phonenumbers
from anyascii import anyascii
from sqlalchemy import ColumnElement, and_
from sqlalchemy.orm import Mapped

PHONE_FRAGMENT = re.compile(r"[\d\s()+./-]*\d[\d\s()+./-]*")
MAX_TERM_COUNT = 6


def normalize_search_text(text: str) -> str:
    return anyascii(text).lower().replace("'", "").replace("\0", "")


def build_search_text(name: str, phone: str, email: str | None) -> str:
    """The stored text that `match_search` looks in. `phone` is in E.164 format."""
    national_phone = phonenumbers.format_number(
        phonenumbers.parse(phone), phonenumbers.PhoneNumberFormat.NATIONAL
    )
    # The national format may start with a trunk prefix, which E.164 omits.
    national_digits = re.sub(r"\D", "", national_phone)
    return normalize_search_text(f"{name} {phone} {national_digits} {email or ''}")


def split_search_terms(search: str) -> list[str]:
    text = normalize_search_text(search)
    if PHONE_FRAGMENT.fullmatch(text):
        return [re.sub(r"\D", "", text)]
    return text.split()[:MAX_TERM_COUNT] or [""]


def match_search(search_text: Mapped[Any], search: str) -> ColumnElement[bool]:
    terms = split_search_terms(search)
    return and_(*(search_text.contains(term, autoescape=True) for term in terms))
