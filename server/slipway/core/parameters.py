"""Path and query parameters that several routers share."""

from typing import Annotated
from uuid import UUID

from fastapi import Path, Query

from slipway.core.schemas import BusinessDate

RecordId = Annotated[UUID, Path(alias="id")]
StartDate = Annotated[BusinessDate, Query(alias="startDate")]
EndDate = Annotated[BusinessDate, Query(alias="endDate")]
SearchText = Annotated[str, Query(max_length=100)]
