from datetime import datetime

from sqlmodel import Field, SQLModel

from slipway.core.tables import Record


class Account(Record, table=True):
    """A sign-in identity. Clearing both addresses deletes it and ends its sessions."""

    email: str | None = Field(default=None, unique=True)
    phone: str | None = Field(default=None, unique=True)


class SignInCode(SQLModel, table=True):
    __tablename__ = "sign_in_code"

    # An email address or an E.164 phone number.
    address: str = Field(primary_key=True)
    code_hash: str
    expires_at: datetime
    attempt_count: int
