from uuid import uuid4

from tests.support.access import AccessCase


async def build_access_cases(owner, jet_ski, booking):
    return [
        AccessCase("check_health", "/health", "public"),
        AccessCase("get_sign_in_methods", "/auth/methods", "public"),
        AccessCase("create_sign_in_code", "/auth/codes", "public"),
        AccessCase("create_session", "/auth/sessions", "public"),
        AccessCase("get_session", "/auth/session", "account"),
        AccessCase("accept_invitation", f"/invitations/{uuid4()}/accept", "account", True),
    ]
