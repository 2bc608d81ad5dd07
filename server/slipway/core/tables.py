"""Base classes and column helpers for table models."""

from datetime import datetime
from typing import Any
from uuid import UUID, uuid4

from pydantic import TypeAdapter
from sqlalchemy import Column, Dialect, ForeignKey, TypeDecorator
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, SQLModel

SQLModel.metadata.naming_convention = {
    "pk": "pk_%(table_name)s",
    "fk": "fk_%(table_name)s_%(column_0_name)s",
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
}


class PydanticJson(TypeDecorator[Any]):
    """A JSONB column whose value is read and written as `value_type`."""

    impl = JSONB(none_as_null=True)
    cache_ok = True

    def __init__(self, value_type: Any) -> None:
        super().__init__()
        self.value_type = value_type
        self.adapter: TypeAdapter[Any] = TypeAdapter(value_type)

    def process_bind_param(self, value: Any, dialect: Dialect) -> Any:
        return None if value is None else self.adapter.dump_python(value, mode="json")

    def process_result_value(self, value: Any, dialect: Dialect) -> Any:
        return None if value is None else self.adapter.validate_python(value)


def json_field(value_type: Any, nullable: bool = False, **options: Any) -> Any:
    """Assign a new value to change it: in-place mutation is not detected."""
    return Field(sa_column=Column(PydanticJson(value_type), nullable=nullable), **options)


def reference_field(table_name: str, **options: Any) -> Any:
    """A foreign key checked at commit, so rows may be added to a session in any order."""
    foreign_key = ForeignKey(f"{table_name}.id", deferrable=True, initially="DEFERRED")
    return Field(sa_column_args=[foreign_key], **options)


class Record(SQLModel):
    id: UUID = Field(default_factory=uuid4, primary_key=True)
    created_at: datetime


class BusinessRecord(Record):
    """A row that belongs to one business. Read it through `BusinessContext`."""

    # No foreign key: each insert would take a share lock on the one business row.
    business_id: UUID


class DeletableRecord(BusinessRecord):
    deleted_at: datetime | None = None
