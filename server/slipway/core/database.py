from pydantic_core import from_json, to_json
from sqlalchemy import URL, make_url
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine

from slipway.core.settings import DatabaseSettings

# JIT compilation costs more than any of this server's queries take to run.
CONNECTION_OPTIONS = "-c timezone=UTC -c jit=off"


def build_driver_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_database_engine(settings: DatabaseSettings) -> AsyncEngine:
    return create_async_engine(
        build_driver_url(settings.database_url),
        pool_size=settings.database_pool_size,
        max_overflow=0,
        hide_parameters=True,
        json_serializer=to_json,
        json_deserializer=from_json,
        connect_args={"options": CONNECTION_OPTIONS, "connect_timeout": 5},
    )
