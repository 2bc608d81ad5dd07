from typing import Any, Literal

from alembic import context
from alembic.autogenerate.api import AutogenContext
from sqlalchemy import NullPool, create_engine
from sqlmodel import SQLModel
from sqlmodel.sql.sqltypes import AutoString, UTCDateTime

import slipway.main  # noqa: F401 (registers every table)
from slipway.core.database import build_driver_url
from slipway.core.settings import DatabaseSettings
from slipway.core.tables import PydanticJson


def render_item(kind: str, item: Any, autogen_context: AutogenContext) -> str | Literal[False]:
    """Write plain column types, so that a migration imports no application code."""
    if isinstance(item, PydanticJson):
        autogen_context.imports.add("from sqlalchemy.dialects import postgresql")
        return "postgresql.JSONB()"
    if isinstance(item, AutoString):
        return "sa.String()"
    if isinstance(item, UTCDateTime):
        return "sa.DateTime(timezone=True)"
    return False


database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url
with create_engine(build_driver_url(database_url), poolclass=NullPool).connect() as connection:
    context.configure(connection, target_metadata=SQLModel.metadata, render_item=render_item)
    with context.begin_transaction():
        context.run_migrations()
