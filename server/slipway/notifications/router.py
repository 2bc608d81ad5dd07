from fastapi import APIRouter

from slipway.accounts.dependencies import StaffContext
from slipway.notifications import preferences, reading
from slipway.notifications.schemas import (
    NotificationPreferences,
    NotificationReadCreate,
    NotificationResponse,
)

router = APIRouter(tags=["notifications"])


@router.get("/notifications")
async def list_notifications(context: StaffContext) -> list[NotificationResponse]:
    """The latest events that the caller did not cause, newest first."""
    return await reading.list_notifications(context)


@router.post("/notifications/read", status_code=204)
async def mark_notifications_as_read(context: StaffContext, body: NotificationReadCreate) -> None:
    await reading.mark_as_read(context, body.ids)


@router.get("/notification-preferences")
async def get_notification_preferences(context: StaffContext) -> NotificationPreferences:
    return await preferences.read_preferences(context)


@router.put("/notification-preferences")
async def update_notification_preferences(
    context: StaffContext, body: NotificationPreferences
) -> NotificationPreferences:
    await preferences.save_preferences(context, body)
    return await preferences.read_preferences(context)
