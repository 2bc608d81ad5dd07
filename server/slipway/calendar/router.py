from typing import Annotated

from fastapi import APIRouter, Query

from slipway.accounts.dependencies import StaffContext
from slipway.calendar import loads, timelines
from slipway.calendar.schemas import CalendarDay, CalendarWeek, DayLoad
from slipway.core.dates import validate_date_range
from slipway.core.parameters import EndDate, StartDate
from slipway.core.schemas import BusinessDate
from slipway.fleet.models import FleetItemType

router = APIRouter(prefix="/calendar", tags=["calendar"])

MAX_LOAD_DAY_COUNT = 42


@router.get("/day")
async def get_calendar_day(context: StaffContext, date: BusinessDate) -> CalendarDay:
    return await timelines.read_day(context, date)


@router.get("/week")
async def get_calendar_week(context: StaffContext, start_date: StartDate) -> CalendarWeek:
    """The seven days from `startDate`."""
    return await timelines.read_week(context, start_date)


@router.get("/loads")
async def list_calendar_loads(
    context: StaffContext,
    start_date: StartDate,
    end_date: EndDate,
    item_type: Annotated[FleetItemType | None, Query(alias="type")] = None,
) -> list[DayLoad]:
    """One entry per business date, for the whole fleet or one type."""
    validate_date_range(start_date, end_date, MAX_LOAD_DAY_COUNT)
    return await loads.list_day_loads(context, start_date, end_date, item_type)
