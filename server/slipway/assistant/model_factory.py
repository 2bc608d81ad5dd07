from typing import Self

from pydantic import Field, HttpUrl, SecretStr, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

from slipway.adapters.assistant import AssistantModel
from slipway.assistant.chat_completions import ChatCompletionsModel
from slipway.assistant.parser.command_parser import CommandParser


class AssistantSettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="ASSISTANT_", env_ignore_empty=True)

    base_url: HttpUrl | None = None
    model: str = ""
    api_key: SecretStr | None = None
    # The app abandons a message after 60 seconds, so the server must answer before that.
    timeout_seconds: float = Field(default=45, gt=0, le=55)

    @model_validator(mode="after")
    def require_model_name(self) -> Self:
        if self.base_url and not self.model:
            raise ValueError("ASSISTANT_MODEL is required when ASSISTANT_BASE_URL is set")
        return self


def create_assistant_model() -> AssistantModel:
    """Return the chat-completions client if an address is configured, else the command parser."""
    settings = AssistantSettings()
    if settings.base_url is None:
        return CommandParser()
    return ChatCompletionsModel(
        base_url=str(settings.base_url),
        model=settings.model,
        api_key=settings.api_key.get_secret_value() if settings.api_key else None,
        timeout_seconds=settings.timeout_seconds,
    )
