from typing import Annotated, Self
from uuid import UUID

from pydantic import BeforeValidator, StringConstraints, model_validator

from slipway.business.locales import CountryCode
from slipway.business.schemas import BusinessResponse
from slipway.core.schemas import ApiModel, OptionalEmailAddress, OptionalPhoneText
from slipway.staff.models import StaffRole


def remove_whitespace(value: object) -> object:
    return "".join(value.split()) if isinstance(value, str) else value


class EmailOrPhone(ApiModel):
    email: OptionalEmailAddress = None
    phone: OptionalPhoneText = None

    @model_validator(mode="after")
    def require_one_address(self) -> Self:
        if (self.email is None) == (self.phone is None):
            raise ValueError("exactly one of email and phone is required")
        return self


class SignInAddress(EmailOrPhone):
    # The country in which a `phone` without a country code is read.
    country: CountryCode | None = None


class SessionRequest(SignInAddress):
    code: Annotated[str, StringConstraints(max_length=20), BeforeValidator(remove_whitespace)]


class SignInMethods(ApiModel):
    email: bool
    phone: bool


class SentCode(ApiModel):
    expires_in_seconds: int


class SessionToken(ApiModel):
    token: str


class SessionAccount(ApiModel):
    id: UUID
    email: str | None
    phone: str | None


class SessionStaffMember(ApiModel):
    id: UUID
    name: str
    role: StaffRole
    push_opt_in: bool


class SessionInvitation(ApiModel):
    staff_id: UUID
    business_name: str
    role: StaffRole


class ConnectedServices(ApiModel):
    sms: bool
    push: bool
    card_gateway: bool


class SessionResponse(ApiModel):
    account: SessionAccount
    staff_member: SessionStaffMember | None
    business: BusinessResponse | None
    invitations: list[SessionInvitation]
    services: ConnectedServices
    # The base address of the pages that customers open.
    public_url: str
