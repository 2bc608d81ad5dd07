"""The production entry: `uvicorn --factory slipway.production:create_production_app`."""

import os
import sys
from collections.abc import Callable
from pathlib import Path

from fastapi import FastAPI
from pydantic import ImportString, ValidationError, field_validator

from slipway.adapters.cards import CardGateway
from slipway.adapters.clock import SystemClock
from slipway.adapters.media import DirectoryMediaStore
from slipway.adapters.push import PushSender
from slipway.adapters.sms import SmsSender
from slipway.adapters.smtp import SmtpMailSender, SmtpSettings
from slipway.assistant.model_factory import create_assistant_model
from slipway.core.logs import configure_logging
from slipway.core.runtime import Adapters
from slipway.core.settings import Settings
from slipway.main import create_app
from slipway.pages.responses import BUILD_DIRECTORY


class ProductionSettings(Settings):
    media_directory: Path
    # Each names a callable without arguments that returns the adapter, as `package.module:name`.
    sms_sender: ImportString[Callable[[], SmsSender]] | None = None
    push_sender: ImportString[Callable[[], PushSender]] | None = None
    card_gateway: ImportString[Callable[[], CardGateway]] | None = None

    @field_validator("media_directory")
    @classmethod
    def require_writable_directory(cls, media_directory: Path) -> Path:
        """It is never created here, since a missing one may be a volume that is not mounted."""
        if not (media_directory.is_dir() and os.access(media_directory, os.W_OK)):
            raise ValueError(f"{media_directory} is not an existing, writable directory")
        return media_directory


def create_adapters(settings: ProductionSettings) -> Adapters:
    return Adapters(
        clock=SystemClock(),
        mail_sender=SmtpMailSender(SmtpSettings()),
        media_store=DirectoryMediaStore(settings.media_directory),
        assistant_model=create_assistant_model(),
        sms_sender=settings.sms_sender() if settings.sms_sender else None,
        push_sender=settings.push_sender() if settings.push_sender else None,
        card_gateway=settings.card_gateway() if settings.card_gateway else None,
    )


def create_production_app() -> FastAPI:
    configure_logging()
    if not (BUILD_DIRECTORY / "embed.js").is_file():
        sys.exit(f"{BUILD_DIRECTORY} has no web pages. Run `npm run build:web` first.")
    try:
        settings = ProductionSettings()
        adapters = create_adapters(settings)
    except ValidationError as error:
        problems = (f"{'.'.join(map(str, item['loc']))}: {item['msg']}" for item in error.errors())
        sys.exit(f"Invalid {error.title}. {'; '.join(problems)}")
    return create_app(settings, adapters)
