"""Gapless per-business counters. A counter stays locked until commit, so take it last."""

from typing import Literal
from uuid import UUID

from sqlalchemy import bindparam, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlmodel import col

from slipway.business.models import BusinessCounter

CounterName = Literal["booking_number", "invoice_number", "revision"]

INITIAL_VALUES: dict[CounterName, int] = {
    "booking_number": 1000,
    "invoice_number": 0,
    "revision": 0,
}
VALUE = col(BusinessCounter.value)
MATCH_COUNTER = (
    col(BusinessCounter.business_id) == bindparam("counter_business_id"),
    col(BusinessCounter.name) == bindparam("counter_name"),
)
SELECT_VALUE = select(VALUE).where(*MATCH_COUNTER)
INCREMENT = update(BusinessCounter).where(*MATCH_COUNTER).values(value=VALUE + 1).returning(VALUE)
# PostgreSQL assigns a transaction ID on the first write.
INCREMENT_AFTER_WRITE = INCREMENT.where(func.pg_current_xact_id_if_assigned().is_not(None))


def add_counters(session: AsyncSession, business_id: UUID) -> None:
    for name, value in INITIAL_VALUES.items():
        session.add(BusinessCounter(business_id=business_id, name=name, value=value))


def identify_counter(business_id: UUID, name: CounterName) -> dict[str, object]:
    return {"counter_business_id": business_id, "counter_name": name}


async def increment_counter(session: AsyncSession, business_id: UUID, name: CounterName) -> int:
    connection = await session.connection()
    return (await connection.execute(INCREMENT, identify_counter(business_id, name))).scalar_one()


async def increment_revision(session: AsyncSession, business_id: UUID) -> None:
    """Increment the revision only if the current transaction has written."""
    await session.flush()
    connection = await session.connection()
    await connection.execute(INCREMENT_AFTER_WRITE, identify_counter(business_id, "revision"))


async def read_counter(session: AsyncSession, business_id: UUID, name: CounterName) -> int:
    return (await session.execute(SELECT_VALUE, identify_counter(business_id, name))).scalar_one()
