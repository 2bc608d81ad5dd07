from typing import Annotated

from fastapi import APIRouter, Query

from slipway.accounts.dependencies import OwnerContext, StaffContext
from slipway.core.idempotency import Idempotency
from slipway.core.parameters import RecordId, SearchText
from slipway.customers import reading, service
from slipway.customers.schemas import (
    CustomerCreate,
    CustomerDetail,
    CustomerSummary,
    CustomerUpdate,
)

router = APIRouter(prefix="/customers", tags=["customers"])


@router.get("")
async def list_customers(
    context: StaffContext,
    search: SearchText = "",
    limit: Annotated[int, Query(ge=1, le=100)] = 20,
    offset: Annotated[int, Query(ge=0, le=100_000)] = 0,
) -> list[CustomerSummary]:
    return await reading.search_customers(context, search, limit, offset)


@router.post("", status_code=201)
async def create_customer(
    context: StaffContext, idempotency: Idempotency, body: CustomerCreate
) -> CustomerDetail:
    async def write() -> CustomerDetail:
        customer = service.create_customer(context, body, body.notes)
        return await reading.read_customer(context, customer.id)

    return await idempotency.run_once(context, body, CustomerDetail, write)


@router.get("/{id}")
async def get_customer(context: StaffContext, customer_id: RecordId) -> CustomerDetail:
    return await reading.read_customer(context, customer_id)


@router.patch("/{id}")
async def update_customer(
    context: StaffContext, customer_id: RecordId, body: CustomerUpdate
) -> CustomerDetail:
    await service.update_customer(context, customer_id, body)
    return await reading.read_customer(context, customer_id)


@router.delete("/{id}", status_code=204)
async def delete_customer(context: OwnerContext, customer_id: RecordId) -> None:
    await service.delete_customer(context, customer_id)
