"""The dev server: the real API with stand-ins for outside services, and a demo marina."""

import sys

import psycopg
import uvicorn
import uvloop
from fastapi.middleware.cors import CORSMiddleware
from pydantic import AwareDatetime, SecretStr
from pydantic_settings import BaseSettings
from sqlalchemy import make_url

from dev.clock import OffsetClock
from dev.databases import SERVER_DIRECTORY, get_database_url, prepare_database
from dev.demo.marina import OWNER_EMAIL, STAFF_EMAIL
from dev.demo.seed import seed_demo_once
from dev.router import create_dev_router
from dev.senders import RecordingSender, SentMessage
from slipway.adapters.media import DirectoryMediaStore
from slipway.assistant.model_factory import create_assistant_model
from slipway.core.logs import configure_logging
from slipway.core.runtime import Adapters
from slipway.core.settings import Settings
from slipway.main import create_app
from tests.support.card_gateway import FakeCardGateway

DEV_SECRET_KEY = "slipway-dev-server-key-0123456789-not-for-production"


class DevSettings(BaseSettings):
    # Phones on the local network must reach the server.
    host: str = "0.0.0.0"
    port: int = 8000
    public_url: str | None = None
    demo: bool = True
    # Every browser and test on this machine shares one client address.
    client_rate_limit_factor: int = 100
    clock_start: AwareDatetime | None = None


def print_message(message: SentMessage) -> None:
    print(
        f"{message.channel} to {message.recipient}: {message.subject or message.body}", flush=True
    )


async def serve(dev_settings: DevSettings, database_url: str) -> None:
    local_url = f"http://localhost:{dev_settings.port}"
    settings = Settings(
        database_url=database_url,
        secret_key=SecretStr(DEV_SECRET_KEY),
        public_url=dev_settings.public_url or local_url,
        client_rate_limit_factor=dev_settings.client_rate_limit_factor,
    )
    sender = RecordingSender(print_message)
    adapters = Adapters(
        clock=OffsetClock(dev_settings.clock_start),
        mail_sender=sender,
        media_store=DirectoryMediaStore(SERVER_DIRECTORY / ".media"),
        assistant_model=create_assistant_model(),
        sms_sender=sender,
        push_sender=sender,
        card_gateway=FakeCardGateway(),
    )
    app = create_app(settings, adapters)
    app.include_router(create_dev_router(sender, adapters.clock))
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=r"http://(localhost|127\.0\.0\.1)(:\d+)?",
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Content-Disposition"],
        max_age=7200,
    )
    if dev_settings.demo:
        await seed_demo_once(app.state.runtime)
        print(f"Demo sign-in: {OWNER_EMAIL} (owner) or {STAFF_EMAIL} (staff). Codes print here.")
    print(f"Server: {local_url}  Sent messages: {local_url}/dev/", flush=True)
    config = uvicorn.Config(app, dev_settings.host, dev_settings.port, log_level="warning")
    await uvicorn.Server(config).serve()


def main() -> None:
    configure_logging()
    database_url = get_database_url()
    try:
        prepare_database(database_url)
    except psycopg.OperationalError:
        sys.exit(
            f"Cannot reach PostgreSQL at {make_url(database_url)}. Start it, or set DATABASE_URL"
            " to postgresql://user:password@host:5432/slipway."
        )
    try:
        uvloop.run(serve(DevSettings(), database_url))
    except KeyboardInterrupt:
        print("Server stopped.")


if __name__ == "__main__":
    main()
