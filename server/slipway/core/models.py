from datetime import datetime
from typing import Any

from sqlmodel import Field, SQLModel

from slipway.core.tables import json_field


class IdempotencyRecord(SQLModel, table=True):
    __tablename__ = "idempotency_record"

    caller: str = Field(primary_key=True)
    route: str = Field(primary_key=True)
    key: str = Field(primary_key=True)
    request_hash: str
    response: Any = json_field(Any, nullable=True, default=None)


class RateLimitWindow(SQLModel, table=True):
    __tablename__ = "rate_limit_window"
    # Counting a request then needs no disk flush. A database crash only resets the counts.
    __table_args__ = ({"prefixes": ["UNLOGGED"]},)

    key: str = Field(primary_key=True)
    ends_at: datetime
    request_count: int
