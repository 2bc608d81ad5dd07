from datetime import UTC, datetime, timedelta


class OffsetClock:
    """Runs at the normal speed from `start_time`."""

    def __init__(self, start_time: datetime | None) -> None:
        self.offset = start_time - datetime.now(UTC) if start_time else timedelta(0)

    def get_time(self) -> datetime:
        return datetime.now(UTC) + self.offset
