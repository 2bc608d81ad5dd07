"""The versions of a business's agreement. A saved version never changes."""

from datetime import datetime
from typing import Annotated

from pydantic import StringConstraints
from sqlalchemy import select
from sqlmodel import col

from slipway.business.locks import lock_business
from slipway.core.context import BusinessContext, match_tenant
from slipway.core.errors import ConflictError
from slipway.core.queries import get_schema_columns
from slipway.core.schemas import ApiModel
from slipway.staff.names import select_staff_name
from slipway.waivers.default_template import DEFAULT_TEMPLATE_TEXT
from slipway.waivers.placeholders import validate_placeholders
from slipway.waivers.template_models import WaiverTemplate

MAX_TEMPLATE_LENGTH = 20_000
MAX_LISTED_VERSION_COUNT = 50

TemplateText = Annotated[str, StringConstraints(min_length=1, max_length=MAX_TEMPLATE_LENGTH)]


class WaiverTemplateVersion(ApiModel):
    version: int
    text: str
    # Both are None for the default text.
    created_at: datetime | None
    staff_name: str | None


DEFAULT_VERSION = WaiverTemplateVersion(
    version=1, text=DEFAULT_TEMPLATE_TEXT, created_at=None, staff_name=None
)
SELECT_VERSIONS = (
    select(
        *get_schema_columns(
            WaiverTemplateVersion,
            WaiverTemplate,
            staff_name=select_staff_name(col(WaiverTemplate.staff_id)),
        )
    )
    .where(match_tenant(WaiverTemplate))
    .order_by(col(WaiverTemplate.version).desc())
)


async def list_template_versions(
    context: BusinessContext, limit: int = MAX_LISTED_VERSION_COUNT
) -> list[WaiverTemplateVersion]:
    """The latest `limit` saved versions, newest first, followed by the default text."""
    rows = (await context.execute(SELECT_VERSIONS.limit(limit))).mappings()
    return [*(WaiverTemplateVersion.model_validate(dict(row)) for row in rows), DEFAULT_VERSION]


async def read_current_template(context: BusinessContext) -> WaiverTemplateVersion:
    return (await list_template_versions(context, limit=1))[0]


async def save_template(
    context: BusinessContext, text: str, base_version: int | None = None
) -> WaiverTemplateVersion:
    """Store `text` as the next version, unless it equals the current text.

    With `base_version`, raise `ConflictError` if another version has been saved since.
    """
    context.require_owner()
    text = "\n".join(text.strip().splitlines())
    validate_placeholders(text)
    # Two concurrent saves must not take the same version number.
    await lock_business(context)
    current = await read_current_template(context)
    if text == current.text:
        return current
    if base_version is not None and base_version != current.version:
        message = f"base_version={base_version} is not the current version={current.version}"
        raise ConflictError("template_changed", message, current_version=current.version)
    context.add_record(
        WaiverTemplate, version=current.version + 1, text=text, staff_id=context.staff_id
    )
    return await read_current_template(context)
