from tests.support.access import AccessCase
from tests.support.clock import TEST_DATE


async def build_access_cases(owner, jet_ski, booking):
    loads_url = f"/calendar/loads?startDate={TEST_DATE}&endDate={TEST_DATE}"
    return [
        AccessCase("get_calendar_day", f"/calendar/day?date={TEST_DATE}", "staff"),
        AccessCase("get_calendar_week", f"/calendar/week?startDate={TEST_DATE}", "staff"),
        AccessCase("list_calendar_loads", loads_url, "staff"),
    ]
