"""The base of request and response schemas, and field types that several features share."""

from datetime import UTC, date, datetime
from typing import Annotated, Any, Self

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    EmailStr,
    Field,
    StringConstraints,
)
from pydantic.alias_generators import to_camel
from pydantic_core import PydanticKnownError

MIN_TIMESTAMP = datetime(2000, 1, 1, tzinfo=UTC)
MAX_TIMESTAMP = datetime(2100, 1, 1, tzinfo=UTC)


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        str_strip_whitespace=True,
        json_schema_serialization_defaults_required=True,
    )

    @classmethod
    def from_record(cls, record: object) -> Self:
        return cls.model_validate(record, from_attributes=True, by_alias=False, by_name=True)


class PatchModel(ApiModel):
    """A partial update: an absent field stays as it is."""

    def get_changes(self) -> dict[str, Any]:
        return {name: getattr(self, name) for name in self.model_fields_set}


def unchanged_field() -> Any:
    """The default of a `PatchModel` field, which may be absent even if it may not be null."""
    return Field(default_factory=lambda: None)


def collapse_whitespace(text: str) -> str:
    return " ".join(text.split())


def normalize_name(name: str) -> str:
    """`str.split` also drops separator characters that Pydantic's stripping keeps."""
    if not (name := collapse_whitespace(name)):
        raise PydanticKnownError("string_too_short", {"min_length": 1})
    return name


def convert_blank_to_none(value: object) -> object:
    return None if isinstance(value, str) and not value.strip() else value


Name = Annotated[
    str, StringConstraints(min_length=1, max_length=100), AfterValidator(normalize_name)
]
ShortText = Annotated[str, StringConstraints(max_length=200)]
RequiredShortText = Annotated[str, StringConstraints(min_length=1, max_length=200)]
LongText = Annotated[str, StringConstraints(max_length=2000)]
PhoneText = Annotated[str, StringConstraints(min_length=1, max_length=40)]
OptionalPhoneText = Annotated[PhoneText | None, BeforeValidator(convert_blank_to_none)]
EmailAddress = Annotated[EmailStr, AfterValidator(str.lower)]
OptionalEmailAddress = Annotated[EmailAddress | None, BeforeValidator(convert_blank_to_none)]
Timestamp = Annotated[
    AwareDatetime,
    Field(ge=MIN_TIMESTAMP, lt=MAX_TIMESTAMP),
    AfterValidator(lambda timestamp: timestamp.astimezone(UTC)),
]
BusinessDate = Annotated[date, Field(ge=MIN_TIMESTAMP.date(), lt=MAX_TIMESTAMP.date())]
