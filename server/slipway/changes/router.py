from fastapi import APIRouter

from slipway.accounts.dependencies import StaffContext
from slipway.business.counters import read_counter
from slipway.core.schemas import ApiModel

router = APIRouter(tags=["changes"])


class Revision(ApiModel):
    revision: int


@router.get("/changes")
async def get_revision(context: StaffContext) -> Revision:
    """A number that grows with every write to the business. Clients poll it."""
    return Revision(revision=await read_counter(context.session, context.business.id, "revision"))
