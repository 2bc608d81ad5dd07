"""Builds selects from response schemas, so that read routes load columns instead of objects."""

from collections.abc import Iterable
from typing import Any
from uuid import UUID

from pydantic import BaseModel
from pydantic.alias_generators import to_camel
from sqlalchemy import (
    ARRAY,
    ColumnElement,
    ColumnExpressionArgument,
    Label,
    Numeric,
    Text,
    Uuid,
    any_,
    bindparam,
    cast,
    func,
    literal_column,
)
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.orm import Mapped
from sqlmodel import SQLModel
from sqlmodel.sql.sqltypes import UTCDateTime

SqlExpression = ColumnExpressionArgument[Any]


def get_schema_columns(
    schema: type[BaseModel], model: type[SQLModel], **expressions: SqlExpression
) -> list[Label[Any]]:
    """Label `expressions`, and each other field of `schema` that is a column of `model`."""
    table = SQLModel.metadata.tables[str(model.__tablename__)]
    columns: dict[str, Any] = {
        name: table.c[name] for name in schema.model_fields if name in table.c
    }
    columns.update(expressions)
    return [column.label(name) for name, column in columns.items()]


def encode_json_value(column: Label[Any]) -> ColumnElement[Any]:
    """Write amounts and times as Pydantic does, so that every route agrees on their form."""
    if isinstance(column.type, Numeric):
        # A JSON number would be parsed as a float and lose its scale.
        return cast(column, Text)
    if isinstance(column.type, UTCDateTime):
        iso_time = func.replace(cast(column, Text), inline_text(" "), inline_text("T"))
        return func.replace(iso_time, inline_text("+00"), inline_text("Z"))
    return column


def build_json_object(columns: Iterable[Label[Any]]) -> ColumnElement[Any]:
    """An object with the API's camelCase keys."""
    arguments: list[ColumnElement[Any]] = []
    for column in columns:
        arguments += [inline_text(to_camel(column.name)), encode_json_value(column)]
    return func.json_build_object(*arguments)


def build_json_array(columns: Iterable[Label[Any]], *order_by: SqlExpression) -> ColumnElement[Any]:
    """Aggregate the selected rows into an array of objects, which is empty for no rows."""
    rows = func.json_agg(aggregate_order_by(build_json_object(columns), *order_by))
    return func.coalesce(rows, literal_column("'[]'::json"))


def inline_text(constant: str) -> ColumnElement[str]:
    """A constant of the source code as an SQL literal, which lets a partial index match."""
    return literal_column(f"'{constant}'", Text)


def build_time_range(starts_at: Any, ends_at: Any) -> ColumnElement[Any]:
    """The half-open range [starts_at, ends_at)."""
    return func.tstzrange(starts_at, ends_at)


def match_ids(id_column: Mapped[UUID], parameter_name: str) -> ColumnElement[bool]:
    """Binds a list as one array, so the prepared statement is the same for any length."""
    return id_column == any_(bindparam(parameter_name, type_=ARRAY(Uuid)))
