from typing import Any

from sqlalchemy import ColumnElement, and_, bindparam
from sqlalchemy.orm import Mapped

MAX_REPORT_DAY_COUNT = 366


def match_period(timestamp: Mapped[Any] | ColumnElement[Any]) -> ColumnElement[bool]:
    """Filter on the half-open interval bound as `starts_at` and `ends_at`."""
    return and_(timestamp >= bindparam("starts_at"), timestamp < bindparam("ends_at"))
