from fastapi import APIRouter

from slipway.accounts.dependencies import StaffContext
from slipway.waivers.templates import WaiverTemplateVersion, list_template_versions

router = APIRouter(tags=["waivers"])


@router.get("/waiver-template/versions")
async def list_waiver_template_versions(context: StaffContext) -> list[WaiverTemplateVersion]:
    return await list_template_versions(context)
