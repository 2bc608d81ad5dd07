from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from hashlib import sha256
from typing import Annotated, TypeVar
from uuid import UUID

from fastapi import Depends, Header, Request
from pydantic import BaseModel
from sqlalchemy import bindparam, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col

from slipway.core.context import BusinessContext, Context
from slipway.core.errors import InvalidInputError
from slipway.core.models import IdempotencyRecord

ResultT = TypeVar("ResultT", bound=BaseModel)

MATCH_RECORD = (
    col(IdempotencyRecord.caller) == bindparam("record_caller"),
    col(IdempotencyRecord.route) == bindparam("record_route"),
    col(IdempotencyRecord.key) == bindparam("record_key"),
)
# While another transaction holds the same key, this waits for it to commit or roll back.
CLAIM_KEY = (
    insert(IdempotencyRecord)
    .values(
        caller=bindparam("record_caller"),
        route=bindparam("record_route"),
        key=bindparam("record_key"),
        request_hash=bindparam("record_hash"),
    )
    .on_conflict_do_nothing()
    .returning(col(IdempotencyRecord.key))
)
SELECT_RECORD = select(col(IdempotencyRecord.request_hash), col(IdempotencyRecord.response)).where(
    *MATCH_RECORD
)
STORE_RESPONSE = (
    update(IdempotencyRecord).where(*MATCH_RECORD).values(response=bindparam("record_response"))
)


class CreatedRecord(BaseModel):
    """The stored result of a write whose response is built after a later step."""

    id: UUID


@dataclass(frozen=True)
class IdempotentWrite:
    route: str
    key: str | None

    async def run_once(
        self,
        context: BusinessContext,
        body: BaseModel,
        result_type: type[ResultT],
        write: Callable[[], Awaitable[ResultT]],
    ) -> ResultT:
        """Run `write`, or return the result that it gave the first time for this key.

        `write` must not commit. Fields of `body` named `card` stay out of the stored hash.
        """
        caller_id = context.staff_id or context.business.id
        return await self.run_once_as(context, caller_id, body, result_type, write)

    async def run_once_as(
        self,
        context: Context,
        caller_id: UUID,
        body: BaseModel,
        result_type: type[ResultT],
        write: Callable[[], Awaitable[ResultT]],
    ) -> ResultT:
        if self.key is None:
            return await write()
        identity = {
            "record_caller": str(caller_id),
            "record_route": self.route,
            "record_key": self.key,
        }
        body_json = body.model_dump_json(exclude={"card"}, exclude_defaults=True)
        request_hash = sha256(body_json.encode()).hexdigest()
        connection = await context.session.connection()
        if await connection.scalar(CLAIM_KEY, {**identity, "record_hash": request_hash}):
            result = await write()
            await connection.execute(STORE_RESPONSE, {**identity, "record_response": result})
            return result
        record = (await connection.execute(SELECT_RECORD, identity)).one()
        if record.request_hash != request_hash:
            message = f"idempotency_key={self.key} was already used with a different body"
            raise InvalidInputError("idempotency_key_reused", message)
        return result_type.model_validate(record.response)


async def read_idempotency_key(
    request: Request,
    key: Annotated[
        str | None, Header(alias="Idempotency-Key", min_length=1, max_length=200)
    ] = None,
) -> IdempotentWrite:
    return IdempotentWrite(route=f"{request.method} {request.scope['path']}", key=key)


Idempotency = Annotated[IdempotentWrite, Depends(read_idempotency_key)]
