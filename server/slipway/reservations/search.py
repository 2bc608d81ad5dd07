"""Finds bookings by number, or by a part of the customer's name, phone or email.

Each source of candidates is limited and indexed, so the cost does not grow with the history.
"""

import re
from datetime import datetime, timedelta
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    Executable,
    Select,
    Text,
    Uuid,
    and_,
    any_,
    bindparam,
    select,
    true,
    union,
)
from sqlalchemy.orm import Mapped
from sqlmodel import col

from slipway.bookings.models import Booking
from slipway.bookings.responses import BookingSummary
from slipway.bookings.summaries import SELECT_SUMMARIES, fetch_summaries
from slipway.core.context import BusinessContext, match_tenant
from slipway.core.search import split_search_terms
from slipway.customers.models import Customer

MAX_RESULT_COUNT = 20
MIN_TEXT_LENGTH = 2
# Bookings that start this close to now are found even if many newer customers match too.
CURRENT_WINDOW = timedelta(hours=18)
BOOKING_NUMBER = re.compile(r"(?P<prefix>#)?\s*(?P<digits>[0-9]{1,9})")

CandidateSelect = Select[UUID, int, datetime]
SELECT_CANDIDATES = select(col(Booking.id), col(Booking.number), col(Booking.starts_at)).where(
    match_tenant(Booking)
)
SELECT_BY_NUMBER = SELECT_CANDIDATES.where(col(Booking.number) == bindparam("number"))
SELECT_SUMMARIES_BY_ID = SELECT_SUMMARIES.where(
    col(Booking.id) == any_(bindparam("booking_ids", type_=ARRAY(Uuid)))
)


def match_patterns(search_text: Mapped[Any], pattern_count: int) -> ColumnElement[bool]:
    # The best index depends on how common a pattern is, so the planner must see its value.
    patterns = (
        bindparam(f"pattern_{index}", type_=Text, literal_execute=True)
        for index in range(pattern_count)
    )
    return and_(*(search_text.like(pattern, escape="/") for pattern in patterns))


def limit_to_latest(statement: CandidateSelect) -> CandidateSelect:
    return statement.order_by(col(Booking.starts_at).desc()).limit(MAX_RESULT_COUNT)


@cache
def build_candidate_select(pattern_count: int) -> Executable:
    matches_customer = match_patterns(col(Customer.search_text), pattern_count)
    customers = (
        select(col(Customer.id))
        .where(match_tenant(Customer, include_deleted=True), matches_customer)
        .order_by(col(Customer.last_active_at).desc())
        .limit(MAX_RESULT_COUNT)
        .subquery()
    )
    customer_bookings = limit_to_latest(
        SELECT_CANDIDATES.where(col(Booking.customer_id) == customers.c.id)
    ).lateral()
    return union(
        SELECT_BY_NUMBER,
        select(
            customer_bookings.c.id, customer_bookings.c.number, customer_bookings.c.starts_at
        ).select_from(customers.join(customer_bookings, true())),
        limit_to_latest(
            SELECT_CANDIDATES.where(match_patterns(col(Booking.contact_search_text), pattern_count))
        ),
        SELECT_CANDIDATES.where(
            col(Booking.starts_at).between(bindparam("window_start"), bindparam("window_end")),
            select(matches_customer)
            .where(col(Customer.id) == Booking.customer_id)
            .scalar_subquery(),
        ),
    )


def build_pattern(term: str) -> str:
    return "%{}%".format(re.sub(r"[/%_]", r"/\g<0>", term))


async def search_bookings(context: BusinessContext, search: str) -> list[BookingSummary]:
    """The booking with that number comes first, then the others by their distance from now."""
    number_match = BOOKING_NUMBER.fullmatch(search.strip())
    number = int(number_match["digits"]) if number_match else None
    terms = split_search_terms(search)
    is_number_only = number_match is not None and number_match["prefix"] is not None
    searches_text = not is_number_only and len("".join(terms)) >= MIN_TEXT_LENGTH

    candidates = await context.execute(
        build_candidate_select(len(terms)) if searches_text else SELECT_BY_NUMBER,
        number=number,
        window_start=context.now - CURRENT_WINDOW,
        window_end=context.now + CURRENT_WINDOW,
        **{f"pattern_{index}": build_pattern(term) for index, term in enumerate(terms)},
    )
    ranked_rows = sorted(
        candidates,
        key=lambda row: (row.number != number, abs(row.starts_at - context.now), row.number),
    )
    booking_ids = [row.id for row in ranked_rows[:MAX_RESULT_COUNT]]
    if not booking_ids:
        return []
    summaries = await fetch_summaries(context, SELECT_SUMMARIES_BY_ID, booking_ids=booking_ids)
    return sorted(summaries, key=lambda summary: booking_ids.index(summary.id))
