from pydantic_core import from_json, to_json
from sqlalchemy import URL, make_url
from sqlalchemy.exc import DBAPIError, OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine

from slipway.core.settings import DatabaseSettings

SESSION_SETTINGS = {
    "timezone": "UTC",
    "datestyle": "ISO",
    # JIT compilation costs more than any of this server's queries take to run.
    "jit": "off",
    # The default assumes spinning disks, and so prefers slower bitmap scans for a few rows.
    "random_page_cost": "1.1",
    # Requests that wait for one business's stuck lock must not occupy the whole pool.
    "lock_timeout": "10s",
    # These free the locks of a server whose host vanished, or whose process hangs.
    "tcp_keepalives_idle": "15s",
    "tcp_keepalives_interval": "5s",
    "tcp_keepalives_count": "3",
    "idle_in_transaction_session_timeout": "5min",
}
CONNECTION_ARGUMENTS = {
    "options": " ".join(f"-c {name}={value}" for name, value in SESSION_SETTINGS.items()),
    "connect_timeout": 5,
    # These end the wait for a database whose host vanished, as in a failover.
    "keepalives_idle": 15,
    "keepalives_interval": 5,
    "keepalives_count": 3,
    "tcp_user_timeout": 30_000,
}


def build_driver_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_database_engine(settings: DatabaseSettings) -> AsyncEngine:
    return create_async_engine(
        build_driver_url(settings.database_url),
        pool_size=settings.database_pool_size,
        max_overflow=0,
        # The connection used last has the most statements prepared.
        pool_use_lifo=True,
        hide_parameters=True,
        json_serializer=to_json,
        json_deserializer=from_json,
        connect_args=CONNECTION_ARGUMENTS,
    )


def describe_transient_error(error: Exception) -> str | None:
    """One line for an outage, a timeout or a deadlock, which a retry can pass; otherwise None."""
    if isinstance(error, PoolTimeoutError):
        return "no pooled connection became free"
    if isinstance(error, DBAPIError) and (
        isinstance(error, OperationalError) or error.connection_invalidated
    ):
        return str(error.orig).partition("\n")[0]
    return None
