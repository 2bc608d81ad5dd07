from fastapi import APIRouter

from slipway.accounts.dependencies import OwnerContext, SignedInCaller, StaffContext
from slipway.business import service
from slipway.business.locales import LocaleOptions, get_locale_options
from slipway.business.schemas import (
    BusinessCreate,
    BusinessResponse,
    BusinessUpdate,
    CurrencyStatus,
)
from slipway.core.idempotency import Idempotency

router = APIRouter(tags=["business"])


@router.get("/locales")
async def list_locales() -> LocaleOptions:
    return get_locale_options()


@router.post("/business", status_code=201)
async def create_business(
    caller: SignedInCaller, idempotency: Idempotency, body: BusinessCreate
) -> BusinessResponse:
    async def write() -> BusinessResponse:
        return BusinessResponse.from_record((await service.create_business(caller, body)).business)

    return await idempotency.run_once_as(
        caller.context, caller.account.id, body, BusinessResponse, write
    )


@router.get("/business")
async def get_business(context: StaffContext) -> BusinessResponse:
    return BusinessResponse.from_record(context.business)


@router.patch("/business")
async def update_business(context: OwnerContext, body: BusinessUpdate) -> BusinessResponse:
    return BusinessResponse.from_record(await service.update_business(context, body))


@router.get("/business/currency-status")
async def get_currency_status(context: StaffContext) -> CurrencyStatus:
    return CurrencyStatus(is_fixed=await service.has_bookings(context))
