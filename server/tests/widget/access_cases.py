from tests.support.access import AccessCase


async def build_access_cases(owner, jet_ski, booking):
    widget_key = owner.business["widgetKey"]
    url = f"/public/widgets/{widget_key}"
    return [
        AccessCase("get_widget_setup", "/business/widget", "staff"),
        AccessCase("get_widget_page", f"/book/{widget_key}", "public"),
        AccessCase("get_widget_config", url, "public"),
        AccessCase("list_widget_fleet_items", f"{url}/fleet-items", "public"),
        AccessCase("list_widget_durations", f"{url}/durations", "public"),
        AccessCase("list_widget_slots", f"{url}/slots", "public"),
        AccessCase("get_widget_alternatives", f"{url}/alternatives", "public"),
        AccessCase("quote_online_booking", f"{url}/quote", "public"),
        AccessCase("create_online_booking", f"{url}/bookings", "public"),
        AccessCase("read_online_booking", f"{url}/bookings/token", "public"),
        AccessCase("pay_online_deposit", f"{url}/bookings/token/deposit", "public"),
        AccessCase("release_online_booking", f"{url}/bookings/token/release", "public"),
    ]
