from tests.support.access import AccessCase
from tests.support.api import CUSTOMER


async def build_access_cases(owner, jet_ski, booking):
    url = f"/customers/{booking['customerId']}"
    return [
        AccessCase("list_customers", "/customers", "staff"),
        AccessCase("create_customer", "/customers", "staff", request={"json": CUSTOMER}),
        AccessCase("get_customer", url, "staff", True),
        AccessCase("update_customer", url, "staff", True, {"json": {"notes": "Regular"}}),
        AccessCase("delete_customer", url, "owner", True),
    ]
