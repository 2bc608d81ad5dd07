from tests.support.access import AccessCase


async def build_access_cases(owner, jet_ski, booking):
    fleet_item = await owner.create_fleet_item(name="Inspected")
    booking = await owner.check_out(await owner.create_booking(fleet_item, start="07:30"))
    line_url = f"/booking-lines/{booking['lines'][0]['id']}"
    charges_url = f"/inspections/{booking['inspections'][0]['id']}/charges"
    review_url = f"/bookings/{booking['id']}/resolve-review"
    body = {"phase": "in", "fuelPct": 50, "vestCount": 2, "fleetItemId": jet_ski["id"]}
    return [
        AccessCase("create_inspection", f"{line_url}/inspections", "staff", True, {"json": body}),
        AccessCase("swap_booking_line", f"{line_url}/swaps", "staff", True, {"json": body}),
        AccessCase("decide_suggested_charges", charges_url, "staff", True, {"json": {"kinds": []}}),
        AccessCase("list_flagged_bookings", "/flagged-bookings", "staff"),
        AccessCase("resolve_booking_review", review_url, "owner", True, {"json": {}}),
    ]
