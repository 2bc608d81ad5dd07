from tests.support.access import AccessCase


async def build_access_cases(owner, jet_ski, booking):
    preferences = {"json": {"pushOptIn": True, "mutedKinds": []}}
    return [
        AccessCase("list_notifications", "/notifications", "staff"),
        AccessCase(
            "mark_notifications_as_read",
            "/notifications/read",
            "staff",
            False,
            {"json": {"ids": []}},
        ),
        AccessCase("get_notification_preferences", "/notification-preferences", "staff"),
        AccessCase(
            "update_notification_preferences",
            "/notification-preferences",
            "staff",
            False,
            preferences,
        ),
    ]
