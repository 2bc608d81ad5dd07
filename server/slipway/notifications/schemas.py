from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from slipway.core.schemas import ApiModel
from slipway.notifications.models import EventKind

MAX_NOTIFICATION_COUNT = 100


class NotificationResponse(ApiModel):
    id: UUID
    kind: EventKind
    title: str
    body: str
    booking_id: UUID | None
    created_at: datetime
    is_read: bool
    # Whether the caller's preferences turn off alerts for it. It is listed either way.
    is_muted: bool


class NotificationReadCreate(ApiModel):
    ids: Annotated[list[UUID], Field(max_length=MAX_NOTIFICATION_COUNT)]


class NotificationPreferences(ApiModel):
    push_opt_in: bool
    muted_kinds: Annotated[list[EventKind], Field(max_length=20)]

    def mutes(self, kind: EventKind) -> bool:
        return not self.push_opt_in or kind in self.muted_kinds
