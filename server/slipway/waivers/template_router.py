from fastapi import APIRouter

from slipway.accounts.dependencies import OwnerContext, StaffContext
from slipway.waivers import templates
from slipway.waivers.agreement import preview_template
from slipway.waivers.placeholders import PLACEHOLDER_LABELS
from slipway.waivers.requests import WaiverTemplateDraft, WaiverTemplateUpdate
from slipway.waivers.responses import AgreementBlock, Placeholder, WaiverTemplateResponse
from slipway.waivers.templates import MAX_TEMPLATE_LENGTH, WaiverTemplateVersion

router = APIRouter(prefix="/waiver-template")

PLACEHOLDERS = [
    Placeholder(text="{{" + name + "}}", label=label) for name, label in PLACEHOLDER_LABELS.items()
]


def build_response(template: WaiverTemplateVersion) -> WaiverTemplateResponse:
    return WaiverTemplateResponse(
        version=template.version,
        text=template.text,
        max_length=MAX_TEMPLATE_LENGTH,
        placeholders=PLACEHOLDERS,
    )


@router.get("")
async def get_waiver_template(context: StaffContext) -> WaiverTemplateResponse:
    return build_response(await templates.read_current_template(context))


@router.put("")
async def update_waiver_template(
    context: OwnerContext, body: WaiverTemplateUpdate
) -> WaiverTemplateResponse:
    return build_response(await templates.save_template(context, body.text, body.base_version))


@router.get("/versions")
async def list_waiver_template_versions(context: StaffContext) -> list[WaiverTemplateVersion]:
    return await templates.list_template_versions(context)


@router.post("/preview")
async def preview_waiver_template(
    context: StaffContext, body: WaiverTemplateDraft
) -> list[AgreementBlock]:
    return preview_template(context, body.text)
