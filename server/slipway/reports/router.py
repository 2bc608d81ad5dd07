from datetime import date
from typing import Annotated, NamedTuple

from fastapi import APIRouter, Depends, Query, Response

from slipway.accounts.dependencies import OwnerContext, StaffContext
from slipway.core.dates import validate_date_range
from slipway.core.parameters import EndDate, StartDate
from slipway.core.schemas import BusinessDate
from slipway.reports.balances import list_outstanding_balances
from slipway.reports.booking_totals import summarize_bookings
from slipway.reports.end_of_day import build_end_of_day
from slipway.reports.exports import export_csv
from slipway.reports.fleet_usage import summarize_fleet_usage
from slipway.reports.ledger import summarize_ledger
from slipway.reports.periods import MAX_REPORT_DAY_COUNT
from slipway.reports.schemas import (
    EndOfDayResponse,
    ExportKind,
    OutstandingBalances,
    ReportResponse,
)

router = APIRouter(prefix="/reports", tags=["reports"])


class DateRange(NamedTuple):
    start_date: date
    end_date: date


async def read_date_range(start_date: StartDate, end_date: EndDate) -> DateRange:
    validate_date_range(start_date, end_date, MAX_REPORT_DAY_COUNT)
    return DateRange(start_date, end_date)


ReportPeriod = Annotated[DateRange, Depends(read_date_range)]


@router.get("/summary")
async def get_report(context: OwnerContext, period: ReportPeriod) -> ReportResponse:
    return ReportResponse(
        start_date=period.start_date,
        end_date=period.end_date,
        payments=await summarize_ledger(context, *period),
        bookings=await summarize_bookings(context, *period),
        fleet=await summarize_fleet_usage(context, *period),
    )


@router.get("/balances")
async def get_outstanding_balances(
    context: OwnerContext, limit: Annotated[int, Query(ge=1, le=1000)] = 100
) -> OutstandingBalances:
    return await list_outstanding_balances(context, limit)


@router.get("/end-of-day")
async def get_end_of_day(
    context: StaffContext, business_date: Annotated[BusinessDate | None, Query(alias="date")] = None
) -> EndOfDayResponse:
    return await build_end_of_day(context, business_date or context.today)


@router.get(
    "/exports/{kind}", response_class=Response, responses={200: {"content": {"text/csv": {}}}}
)
async def export_records(context: OwnerContext, kind: ExportKind, period: ReportPeriod) -> Response:
    return Response(
        await export_csv(context, kind, *period),
        media_type="text/csv",
        headers={
            "Content-Disposition": f'attachment; filename="{kind}.csv"',
            "Cache-Control": "no-store",
        },
    )
