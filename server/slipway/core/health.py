from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from slipway.core.dependencies import PublicContext
from slipway.core.schemas import ApiModel

router = APIRouter(tags=["health"])


class Health(ApiModel):
    status: Literal["ok"]


@router.get("/health")
async def check_health(context: PublicContext) -> Health:
    """Answers 503 while the database is unreachable."""
    await context.session.execute(select(1))
    return Health(status="ok")
