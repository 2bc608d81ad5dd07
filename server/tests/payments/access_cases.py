from tests.support.access import AccessCase
from tests.support.api import build_card


async def build_access_cases(owner, jet_ski, booking):
    url = f"/bookings/{booking['id']}"
    body = {"amount": "5", "method": "cash", "kind": "fuel", "reason": "Fuel", "card": build_card()}
    request = {"json": body}
    await owner.record_payment(booking, "10")
    booking = await owner.post_json(f"{url}/adjustments", body)
    payment_url = f"/payments/{booking['payments'][0]['id']}"
    adjustment_url = f"/adjustments/{booking['adjustments'][0]['id']}"
    return [
        AccessCase("record_payment", f"{url}/payments", "staff", True, request),
        AccessCase("charge_card", f"{url}/card-charges", "staff", True, request),
        AccessCase("refund_payment", f"{payment_url}/refunds", "owner", True, request),
        AccessCase("void_payment", f"{payment_url}/void", "staff", True, request),
        AccessCase("add_adjustment", f"{url}/adjustments", "staff", True, request),
        AccessCase("remove_adjustment", adjustment_url, "owner", True),
    ]
