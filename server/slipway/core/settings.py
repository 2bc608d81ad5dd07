from pydantic import Field, SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_SECRET_DISTINCT_CHARACTER_COUNT = 12


class DatabaseSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(pattern=r"^postgres(ql)?://", repr=False)
    database_pool_size: int = Field(default=10, ge=4)


class Settings(DatabaseSettings):
    secret_key: SecretStr = Field(min_length=32)
    public_url: str = Field(pattern=r"^https?://")
    # Multiplies every per-client rate limit, for sites where many clients share one IP address.
    client_rate_limit_factor: int = Field(default=1, ge=1)

    @field_validator("secret_key")
    @classmethod
    def require_strong_secret(cls, secret_key: SecretStr) -> SecretStr:
        if len(set(secret_key.get_secret_value())) < MIN_SECRET_DISTINCT_CHARACTER_COUNT:
            raise ValueError(
                f"needs at least {MIN_SECRET_DISTINCT_CHARACTER_COUNT} distinct characters"
            )
        return secret_key

    @field_validator("public_url")
    @classmethod
    def strip_trailing_slash(cls, public_url: str) -> str:
        return public_url.rstrip("/")
