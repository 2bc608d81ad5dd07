"""The transaction, time and tenant that every service function receives."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from datetime import date, datetime
from functools import cache
from typing import Any, TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement, Executable, Result, Row, Select, and_, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlmodel import col

from slipway.adapters.cards import CardGateway
from slipway.business.counters import increment_revision
from slipway.business.models import Business
from slipway.core.dates import get_local_date
from slipway.core.errors import ForbiddenError, NotFoundError
from slipway.core.queries import SqlExpression
from slipway.core.runtime import Adapters, Runtime
from slipway.core.settings import Settings
from slipway.core.tables import BusinessRecord, DeletableRecord
from slipway.staff.models import StaffMember

RecordT = TypeVar("RecordT", bound=BusinessRecord)


def match_tenant(model: type[BusinessRecord], include_deleted: bool = False) -> ColumnElement[bool]:
    """The only tenant filter; it also hides deleted rows. `BusinessContext.execute` binds it."""
    condition = col(model.business_id) == bindparam("tenant_id")
    if issubclass(model, DeletableRecord) and not include_deleted:
        return and_(condition, col(model.deleted_at).is_(None))
    return condition


@cache
def build_tenant_select(model: type[BusinessRecord], lock: bool) -> Select[Any]:
    """With `lock`, take FOR NO KEY UPDATE on the rows and refresh any that are already loaded."""
    statement = select(model).where(match_tenant(model))
    if lock:
        return statement.with_for_update(key_share=True).execution_options(populate_existing=True)
    return statement


@cache
def build_record_select(model: type[BusinessRecord], lock: bool) -> Select[Any]:
    return build_tenant_select(model, lock).where(col(model.id) == bindparam("record_id"))


@dataclass
class Context:
    runtime: Runtime
    session: AsyncSession
    now: datetime

    @property
    def settings(self) -> Settings:
        return self.runtime.settings

    @property
    def adapters(self) -> Adapters:
        return self.runtime.adapters

    def clamp_to_now(self, device_time: datetime | None) -> datetime:
        """When something happened, according to a device whose clock may run ahead."""
        return min(device_time, self.now) if device_time else self.now


@dataclass
class BusinessContext(Context):
    business: Business
    # None for jobs and for public routes.
    staff_member: StaffMember | None

    @property
    def staff_id(self) -> UUID | None:
        return self.staff_member.id if self.staff_member else None

    @property
    def is_owner(self) -> bool:
        return self.staff_member is not None and self.staff_member.role == "owner"

    @property
    def today(self) -> date:
        return get_local_date(self.now, self.business.time_zone)

    @property
    def card_gateway(self) -> CardGateway | None:
        gateway = self.adapters.card_gateway
        return gateway if gateway and gateway.supports_business(self.business.id) else None

    def require_owner(self) -> None:
        if not self.is_owner:
            raise ForbiddenError("owner_required", f"staff_id={self.staff_id} is not an owner")

    async def execute(self, statement: Executable, **parameters: Any) -> Result[*tuple[Any, ...]]:
        """Run a statement that filters with `match_tenant`."""
        return await self.session.execute(statement, {"tenant_id": self.business.id, **parameters})

    async def list_records(
        self,
        model: type[RecordT],
        *conditions: ColumnElement[bool],
        order_by: SqlExpression | None = None,
        lock: bool = False,
    ) -> list[RecordT]:
        statement = build_tenant_select(model, lock).where(*conditions).order_by(order_by)
        return list((await self.execute(statement)).scalars())

    async def get_record(
        self, model: type[RecordT], record_id: UUID, lock: bool = False
    ) -> RecordT:
        result = await self.execute(build_record_select(model, lock), record_id=record_id)
        record: RecordT | None = result.scalar()
        if record is None:
            raise NotFoundError(model.__name__, record_id)
        return record

    def add_record(self, model: type[RecordT], **values: Any) -> RecordT:
        record = model(business_id=self.business.id, created_at=self.now, **values)
        self.session.add(record)
        return record

    async def commit(self) -> None:
        """Commit, and tell polling clients if the transaction wrote anything."""
        await increment_revision(self.session, self.business.id)
        await self.session.commit()


@asynccontextmanager
async def open_context(runtime: Runtime) -> AsyncIterator[Context]:
    """Commit on a normal exit; roll back on an exception."""
    async with runtime.create_session() as session:
        yield Context(runtime, session, runtime.adapters.clock.get_time())
        await session.commit()


def bind_business(
    context: Context, business: Business, staff_member: StaffMember | None = None
) -> BusinessContext:
    return BusinessContext(context.runtime, context.session, context.now, business, staff_member)


@asynccontextmanager
async def open_business_context(
    runtime: Runtime, business_id: UUID
) -> AsyncIterator[BusinessContext]:
    """A transaction for a job that acts for one business."""
    async with open_context(runtime) as context:
        business = await context.session.get_one(Business, business_id)
        business_context = bind_business(context, business)
        yield business_context
        await business_context.commit()


async def fetch_rows(
    runtime: Runtime, statement: Executable, **parameters: Any
) -> list[Row[*tuple[Any, ...]]]:
    """Read across businesses in a transaction of its own, as a job does to find its work."""
    async with open_context(runtime) as context:
        return list(await context.session.execute(statement, parameters))
