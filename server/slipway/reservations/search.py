"""Finds bookings by number, or by a part of the customer's name, phone or email.

Every source of candidates reads a bounded number of rows, so the cost barely grows with the
history. Text that matches more than `MAX_INDEX_MATCH_COUNT` customers is searched completely only
among the recent ones and the current bookings.
"""

import re
from datetime import timedelta
from functools import cache
from typing import Any

from sqlalchemy import (
    CTE,
    ColumnElement,
    DateTime,
    FromClause,
    Select,
    Subquery,
    Text,
    and_,
    bindparam,
    func,
    literal_column,
    or_,
    select,
    true,
    union,
)
from sqlmodel import col

from slipway.bookings.models import Booking
from slipway.bookings.responses import BookingSummary
from slipway.bookings.summaries import SELECT_SUMMARIES, fetch_summaries
from slipway.core.context import BusinessContext, match_tenant
from slipway.core.search import split_search_terms
from slipway.customers.models import Customer

MAX_RESULT_COUNT = 20
MAX_INDEX_MATCH_COUNT = 200
RECENT_CUSTOMER_COUNT = 1000
CURRENT_WINDOW = timedelta(hours=18)
MIN_TEXT_LENGTH = 2
TRIGRAM_LENGTH = 3
BOOKING_NUMBER = re.compile(r"(?P<prefix>#)?\s*(?P<digits>[0-9]{1,9})")

SELECT_CANDIDATES = select(col(Booking.id), col(Booking.number), col(Booking.starts_at)).where(
    match_tenant(Booking)
)
MATCH_NUMBER = col(Booking.number) == bindparam("number")
SELECT_SUMMARY_BY_NUMBER = SELECT_SUMMARIES.where(MATCH_NUMBER)
SELECT_CUSTOMERS = select(
    col(Customer.id), col(Customer.last_active_at), col(Customer.search_text)
).where(match_tenant(Customer, include_deleted=True))


def match_patterns(search_text: Any, names: list[str]) -> ColumnElement[bool]:
    # A subquery hides each pattern from the planner, whose estimates for substrings are so rough
    # that it would scan a whole table for some names.
    patterns = (select(bindparam(name, type_=Text)).scalar_subquery() for name in names)
    return and_(*(search_text.like(pattern) for pattern in patterns))


def inline_limit(row_count: int) -> ColumnElement[int]:
    """A literal, so that a prepared plan knows it."""
    return literal_column(str(row_count))


def select_recent_matches(names: list[str]) -> CTE:
    ordered = SELECT_CUSTOMERS.order_by(col(Customer.last_active_at).desc())
    recent = ordered.limit(inline_limit(RECENT_CUSTOMER_COUNT)).subquery()
    matches = select(*recent.c).where(match_patterns(recent.c.search_text, names))
    return matches.limit(inline_limit(MAX_RESULT_COUNT)).cte()


def select_matching_customers(recent_matches: CTE, condition: ColumnElement[bool]) -> FromClause:
    older_matches = SELECT_CUSTOMERS.where(condition).limit(inline_limit(MAX_INDEX_MATCH_COUNT))
    matches = union(select(*recent_matches.c), older_matches).subquery()
    latest = select(matches.c.id).order_by(matches.c.last_active_at.desc())
    return latest.limit(inline_limit(MAX_RESULT_COUNT)).subquery()


def select_candidates(term_count: int) -> Subquery:
    names = [f"pattern_{index}" for index in range(term_count)]
    recent_matches = select_recent_matches(names)
    # Common text fills the result from recent customers, and is the slowest in a trigram index.
    is_rare = select(func.count() < MAX_RESULT_COUNT).select_from(recent_matches).scalar_subquery()

    def match_index(search_text: Any) -> ColumnElement[bool]:
        return and_(is_rare, match_patterns(search_text, [*names, "anchor"]))

    customers = select_matching_customers(recent_matches, match_index(Customer.search_text))
    customer_bookings = (
        SELECT_CANDIDATES.where(col(Booking.customer_id) == customers.c.id)
        .order_by(col(Booking.starts_at).desc())
        .limit(inline_limit(MAX_RESULT_COUNT))
        .lateral()
    )
    contact_bookings = SELECT_CANDIDATES.where(match_index(Booking.contact_search_text))
    matches_customer = select(match_patterns(Customer.search_text, names)).where(
        col(Customer.id) == Booking.customer_id
    )
    current_bookings = SELECT_CANDIDATES.where(
        col(Booking.starts_at).between(bindparam("window_start"), bindparam("window_end")),
        or_(match_patterns(Booking.contact_search_text, names), matches_customer.scalar_subquery()),
    )
    return union(
        SELECT_CANDIDATES.where(MATCH_NUMBER),
        select(
            customer_bookings.c.id, customer_bookings.c.number, customer_bookings.c.starts_at
        ).select_from(customers.join(customer_bookings, true())),
        contact_bookings.limit(inline_limit(MAX_INDEX_MATCH_COUNT)),
        current_bookings,
    ).subquery()


def rank_bookings(columns: Any) -> tuple[ColumnElement[Any], ...]:
    """The booking with the typed number, then the others by their distance from now."""
    now = bindparam("now", type_=DateTime(timezone=True))
    distance = func.greatest(columns.starts_at - now, now - columns.starts_at)
    is_other_number = columns.number.is_distinct_from(bindparam("number"))
    return is_other_number, distance, columns.number


@cache
def build_search_select(term_count: int) -> Select[Any]:
    candidates = select_candidates(term_count)
    best_ids = select(candidates.c.id).order_by(*rank_bookings(candidates.c))
    is_best = col(Booking.id).in_(best_ids.limit(inline_limit(MAX_RESULT_COUNT)))
    return SELECT_SUMMARIES.where(is_best).order_by(*rank_bookings(Booking))


def build_pattern(term: str) -> str:
    return "%{}%".format(re.sub(r"[\\%_]", r"\\\g<0>", term))


def build_anchor_pattern(terms: list[str]) -> str | None:
    """An extra pattern that ensures a trigram for the index, or None if `terms` allow none.

    A word of under three characters has a trigram only at the start of a word, as in " wu".
    """
    words = re.findall(r"[a-z0-9]+", " ".join(reversed(terms)))
    if not words:
        return None
    word = max(words, key=len)
    return "%" if len(word) >= TRIGRAM_LENGTH else build_pattern(f" {word}")


async def search_bookings(context: BusinessContext, search: str) -> list[BookingSummary]:
    number_match = BOOKING_NUMBER.fullmatch(search.strip())
    number = int(number_match["digits"]) if number_match else None
    terms = split_search_terms(search)
    is_number_only = number_match is not None and number_match["prefix"] is not None
    searches_text = not is_number_only and len("".join(terms)) >= MIN_TEXT_LENGTH

    return await fetch_summaries(
        context,
        build_search_select(len(terms)) if searches_text else SELECT_SUMMARY_BY_NUMBER,
        number=number,
        now=context.now,
        window_start=context.now - CURRENT_WINDOW,
        window_end=context.now + CURRENT_WINDOW,
        anchor=build_anchor_pattern(terms),
        **{f"pattern_{index}": build_pattern(term) for index, term in enumerate(terms)},
    )
