from tests.support.access import AccessCase


async def build_access_cases(owner, jet_ski, booking):
    url = f"/bookings/{booking['id']}/emails"
    body = {"kind": "invoice"}
    message = (await owner.post_json(url, body))["messages"][-1]
    return [
        AccessCase("send_booking_email", url, "staff", True, {"json": body}),
        AccessCase(
            "resend_email", f"/messages/{message['id']}/resend", "staff", True, {"json": {}}
        ),
    ]
