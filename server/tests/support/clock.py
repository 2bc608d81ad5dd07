from datetime import UTC, date, time, timedelta

from slipway.core.dates import convert_to_utc

TEST_DATE = date(2027, 7, 10)
TEST_TIME_ZONE = "America/New_York"


def get_local_time(clock_time, day=TEST_DATE):
    """`"10:00"` in the test business's time zone, as a UTC datetime."""
    return convert_to_utc(day, time.fromisoformat(clock_time), TEST_TIME_ZONE)


def get_iso_time(clock_time, day=TEST_DATE):
    """The same as the API writes it."""
    return get_local_time(clock_time, day).isoformat().replace("+00:00", "Z")


class FakeClock:
    def __init__(self):
        self.now = get_local_time("07:30")

    def get_time(self):
        return self.now.astimezone(UTC)

    def set_time(self, clock_time, day=TEST_DATE):
        self.now = get_local_time(clock_time, day)

    def advance(self, **duration):
        self.now += timedelta(**duration)
