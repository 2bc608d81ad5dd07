from tests.support.access import AccessCase
from tests.support.clock import TEST_DATE


async def build_access_cases(owner, jet_ski, booking):
    period = f"startDate={TEST_DATE}&endDate={TEST_DATE}"
    return [
        AccessCase("get_report", f"/reports/summary?{period}", "owner"),
        AccessCase("get_outstanding_balances", "/reports/balances", "owner"),
        AccessCase("get_end_of_day", "/reports/end-of-day", "staff"),
        AccessCase("export_records", f"/reports/exports/bookings?{period}", "owner"),
    ]
