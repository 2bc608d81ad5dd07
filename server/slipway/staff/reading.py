from uuid import UUID

from sqlalchemy import func, select
from sqlmodel import col

from slipway.core.context import BusinessContext, match_tenant
from slipway.core.queries import get_schema_columns
from slipway.outbox.models import OutboxMessage
from slipway.staff.models import StaffMember
from slipway.staff.schemas import StaffMemberResponse

SELECT_STAFF_MEMBERS = (
    select(
        *get_schema_columns(
            StaffMemberResponse,
            StaffMember,
            has_joined=col(StaffMember.account_id).is_not(None),
            invitation_status=col(OutboxMessage.status),
            invitation_sent_at=col(OutboxMessage.sent_at),
        )
    )
    .outerjoin_from(
        StaffMember, OutboxMessage, col(OutboxMessage.id) == StaffMember.invitation_message_id
    )
    .where(match_tenant(StaffMember))
    .order_by(col(StaffMember.role), func.lower(StaffMember.name))
)


async def list_staff_members(context: BusinessContext) -> list[StaffMemberResponse]:
    rows = await context.execute(SELECT_STAFF_MEMBERS)
    return [StaffMemberResponse.model_validate(row) for row in rows.mappings()]


async def read_staff_member(context: BusinessContext, staff_id: UUID) -> StaffMemberResponse:
    rows = await context.execute(SELECT_STAFF_MEMBERS.where(col(StaffMember.id) == staff_id))
    return StaffMemberResponse.model_validate(rows.mappings().one())
