from tests.support.access import AccessCase
from tests.support.api import BUSINESS


async def build_access_cases(owner, jet_ski, booking):
    return [
        AccessCase("list_locales", "/locales", "public"),
        AccessCase("create_business", "/business", "account", request={"json": BUSINESS}),
        AccessCase("get_business", "/business", "staff"),
        AccessCase("update_business", "/business", "owner", request={"json": {"taxPct": "5"}}),
        AccessCase("get_currency_status", "/business/currency-status", "staff"),
        AccessCase("get_revision", "/changes", "staff"),
    ]
