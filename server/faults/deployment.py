"""Two processes of the production entry, with a database, a mail server and a gateway."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import ExitStack, asynccontextmanager
from pathlib import Path
from secrets import token_urlsafe
from tempfile import TemporaryDirectory
from typing import Any, LiteralString

import psycopg

from dev.databases import prepare_database
from faults.mail_server import MailServer
from faults.postgres import PostgresCluster, run_postgres_cluster
from faults.processes import HOST, UvicornProcess


class Deployment:
    def __init__(self, directory: Path, postgres: PostgresCluster) -> None:
        self.postgres = postgres
        self.mail_server = MailServer()
        self.ledger_path = directory / "ledger.jsonl"
        self.ledger_path.touch()
        self.gateway = UvicornProcess(
            "gateway", "faults.gateway_server:create_gateway_app", directory
        )
        self.gateway.environment = {"LEDGER_PATH": str(self.ledger_path)}
        self.servers = [
            UvicornProcess(name, "slipway.production:create_production_app", directory)
            for name in ("server-1", "server-2")
        ]
        media_directory = directory / "media"
        media_directory.mkdir()
        settings = {
            "SECRET_KEY": token_urlsafe(32),
            "PUBLIC_URL": self.servers[0].url,
            "MEDIA_DIRECTORY": str(media_directory),
            "SMTP_HOST": HOST,
            "SMTP_PORT": str(self.mail_server.port),
            "SMTP_SECURITY": "none",
            "SMTP_SENDER_ADDRESS": "bookings@example.com",
            "CARD_GATEWAY": "faults.gateway_adapter:HttpCardGateway",
            "GATEWAY_URL": self.gateway.url,
            # All clients share the loopback address.
            "CLIENT_RATE_LIMIT_FACTOR": "1000",
        }
        for server in self.servers:
            database_url = f"{postgres.database_url}?application_name={server.name}"
            server.environment = {**settings, "DATABASE_URL": database_url}

    async def fetch_rows(self, query: LiteralString, *parameters: object) -> list[tuple[Any, ...]]:
        async with await psycopg.AsyncConnection.connect(self.postgres.database_url) as connection:
            return await (await connection.execute(query, parameters)).fetchall()


@asynccontextmanager
async def run_deployment() -> AsyncIterator[Deployment]:
    with ExitStack() as stack:
        directory = Path(stack.enter_context(TemporaryDirectory(prefix="slipway-faults-")))
        deployment = Deployment(directory, stack.enter_context(run_postgres_cluster()))
        prepare_database(deployment.postgres.database_url)
        await deployment.mail_server.start()
        stack.callback(deployment.mail_server.stop)
        processes = [deployment.gateway, *deployment.servers]
        for process in processes:
            stack.callback(process.kill)
        await asyncio.gather(*(process.start() for process in processes))
        yield deployment
