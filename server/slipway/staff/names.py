from typing import Any

from sqlalchemy import ScalarSelect, select
from sqlalchemy.orm import Mapped
from sqlmodel import col

from slipway.staff.models import StaffMember


def select_staff_name(staff_id: Mapped[Any]) -> ScalarSelect[str]:
    """The name behind a `staff_id` column, also after that member was removed."""
    return select(col(StaffMember.name)).where(col(StaffMember.id) == staff_id).scalar_subquery()
